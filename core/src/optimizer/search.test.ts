import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { costOf, isBetter } from './cost';
import { bestOfAllOrders } from './exhaustive';
import { stopsOf } from './problem';
import { seededRandom } from './random';
import { startSearch } from './search';
import { anyOrdered, anyProblem, finish, planeProblem, solve, streetProblem } from './testing';

const sorted = (order) => [...order].sort((a, b) => a - b);

function leastCost(problem, order = [], left = stopsOf(problem)) {
  if (left.length === 0) return costOf(problem, order);
  return left
    .map((stop, index) => leastCost(problem, [...order, stop], left.toSpliced(index, 1)))
    .reduce((best, cost) => (isBetter(cost, best) ? cost : best));
}

function town(stops, rest) {
  const random = seededRandom(stops);
  const places = Array.from({ length: stops + 1 }, () => [random() * 2000, random() * 2000]);
  return planeProblem(places, rest);
}

describe('the order', () => {
  test('matches exhaustive search up to 8 stops', () => {
    const property = fc.property(anyProblem(0, 8), (problem) => {
      const order = solve(problem);
      expect(sorted(order)).toEqual(stopsOf(problem));
      expect(isBetter(leastCost(problem), costOf(problem, order))).toBe(false);
    });
    fc.assert(property, { seed: 1, numRuns: 120 });
  });

  test('has the fewest late stops just beyond that, where it is no longer proven', () => {
    const property = fc.property(anyProblem(9, 9), (problem) => {
      const best = costOf(problem, finish(bestOfAllOrders(problem)));
      expect(costOf(problem, solve(problem)).lateStops).toBe(best.lateStops);
    });
    fc.assert(property, { seed: 1, numRuns: 40 });
  });

  test('holds every stop and is never worse than the start, however short the time', () => {
    const property = fc.property(anyOrdered(0, 40), fc.nat(60), ({ problem, order }, limitMs) => {
      const start = solve(problem, { order, limitMs: 40 });
      const result = solve(problem, { order: start, limitMs, seed: 2 });
      expect(sorted(result)).toEqual(stopsOf(problem));
      expect(isBetter(costOf(problem, start), costOf(problem, result))).toBe(false);
    });
    fc.assert(property, { seed: 1, numRuns: 60 });
  });

  test.each([6, 12])('stays as it is when its mirror image is only as good (%i stops)', (stops) => {
    const mirrored = solve(town(stops)).reverse();
    expect(solve(town(stops), { order: mirrored })).toEqual(mirrored);
  });

  test('is the same for the same seed', () => {
    const options = { seed: 7, limitMs: 60 };
    expect(solve(town(80), options)).toEqual(solve(town(80), options));
  });

  test('gives up a lost window in favour of one that can be met', () => {
    const problem = town(30, { service: Array(32).fill(120) });
    problem.latest[1] = -600;
    problem.latest[2] = 120 + problem.travel(0, 2);
    expect(solve(problem).slice(0, 2)).toEqual([2, 1]);
  });

  test('gives up one window when that saves several', () => {
    const houses = [1000, 0, ...Array.from({ length: 15 }, (_, index) => 1900 + index)];
    const problem = streetProblem(houses);
    problem.latest.fill(1000, 1, 6);
    expect(costOf(problem, solve(problem)).lateStops).toBe(1);
  });

  test.each([9, 10, 11, 12, 16, 20])('meets %i deadlines that force a long zigzag', (stops) => {
    const problem = town(stops);
    let time = 0;
    for (const stop of stopsOf(problem)) {
      problem.latest[stop] = time += problem.travel(stop - 1, stop);
    }
    expect(costOf(problem, solve(problem)).lateStops).toBe(0);
  });

  test('keeps neighbours and parcels for one door together on a street driven out and back', () => {
    const houses = [0, 500, 100, 300, 100, 700, 200, 300, 600, 400, 100, 800, 200, 900];
    const problem = streetProblem(houses);
    problem.latest[4] = 1900;
    const outAndBack = [2, 6, 3, 1, 5, 13, 11, 8, 9, 7, 12, 4, 10];
    const visited = solve(problem, { order: outAndBack }).map((stop) => houses[stop]);
    expect([sorted(visited), sorted(visited).reverse()]).toContainEqual(visited);
  });
});

describe('the search', () => {
  test('prices no leg until it is run, and counts only time inside slices', () => {
    const problem = town(60);
    let clock = 0;
    let legs = 0;
    const travel = (from, to) => (legs++, problem.travel(from, to));
    const search = startSearch({ ...problem, travel }, { limitMs: 400, now: () => clock++ });
    expect(legs).toBe(0);
    let slices = 1;
    for (; !search.run(8); slices++) {
      expect(sorted(search.best())).toEqual(stopsOf(problem));
      clock += 10_000;
    }
    expect(slices).toBeGreaterThan(40);
    expect(slices).toBeLessThanOrEqual(50);
  });

  test('ends by itself once it stops gaining', () => {
    const search = startSearch(town(15), { now: () => 0 });
    expect(search.run(1)).toBe(true);
  });

  test('prices a small share of the pairs on a large route with points', () => {
    const problem = town(1000);
    const pairs = new Set();
    const travel = (from, to) => (pairs.add(from * problem.size + to), problem.travel(from, to));
    const order = solve({ ...problem, travel }, { limitMs: 600 });
    expect(pairs.size).toBeLessThan(100_000);
    // The shortest tour through n random points is about 0.73 * sqrt(n * area).
    expect(costOf(problem, order).driving).toBeLessThan(0.78 * Math.sqrt(1000) * 2000);
  });
});

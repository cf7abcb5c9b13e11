import fc from 'fast-check';
import { cachedTravel } from './legCache';
import { findNeighbours } from './neighbours';
import { stopsOf, type Problem } from './problem';
import { startSearch, type SearchOptions } from './search';
import type { Work } from './work';
import { Workspace } from './workspace';

export function finish<Result>(work: Work<Result>): Result {
  for (let step = work.next(); ; step = work.next()) if (step.done) return step.value;
}

/** Runs a search on a clock that ticks when it is read, so that no test depends on speed. */
export function solve(problem: Problem, options: Partial<SearchOptions> = {}): number[] {
  let readings = 0;
  const search = startSearch(problem, { now: () => readings++ / 10, ...options });
  while (!search.run(8));
  return search.best();
}

export function workspaceOf(problem: Problem, order = stopsOf(problem)): Workspace {
  const cached = { ...problem, travel: cachedTravel(problem) };
  const workspace = new Workspace(cached, finish(findNeighbours(cached)));
  finish(workspace.load(order));
  return workspace;
}

/** A round trip over points on a plane, the first of which is the start. */
export function planeProblem(places: [number, number][], rest: Partial<Problem> = {}): Problem {
  const nodes = [...places, places[0]!];
  const points = { x: nodes.map(([x]) => x), y: nodes.map(([, y]) => y) };
  return {
    size: nodes.length,
    travel: (a, b) =>
      Math.round(Math.hypot(points.x[a]! - points.x[b]!, points.y[a]! - points.y[b]!)),
    service: nodes.map(() => 0),
    earliest: nodes.map(() => 0),
    latest: nodes.map(() => Infinity),
    points,
    ...rest,
  };
}

/** A round trip along one street, from house numbers that are also seconds from its corner. */
export const streetProblem = (houses: number[], rest?: Partial<Problem>): Problem =>
  planeProblem(
    houses.map((house) => [house, 0]),
    rest,
  );

const anyNode = fc.record({
  x: fc.nat(8),
  y: fc.nat(8),
  service: fc.nat(300),
  opens: fc.option(fc.nat(4000), { freq: 2 }),
  /** From the opening, if there is one. A negative one was lost before departure. */
  closes: fc.option(fc.integer({ min: -500, max: 4000 }), { freq: 2 }),
});

/** Towns on a coarse grid, so that doors repeat, with one-way streets and all three kinds of end. */
export const anyProblem = (minStops: number, maxStops: number): fc.Arbitrary<Problem> =>
  fc
    .record({
      nodes: fc.array(anyNode, { minLength: minStops + 2, maxLength: maxStops + 2, size: 'max' }),
      end: fc.constantFrom('open', 'round', 'fixed'),
      oneWay: fc.boolean(),
      timed: fc.constantFrom(true, true, false),
    })
    .map(({ nodes, end, oneWay, timed }) => {
      const last = nodes.length - 1;
      const place = (node: number) => nodes[node === last && end === 'round' ? 0 : node]!;
      const hasWindow = (node: number) => timed && node > 0 && node < last;
      return {
        size: nodes.length,
        travel(from, to) {
          if (to === last && end === 'open') return 0;
          const [a, b] = [place(from), place(to)];
          const detour = oneWay && b.x < a.x ? 30 + 9 * a.y + 5 * b.y : 0;
          return 60 * (Math.abs(a.x - b.x) + Math.abs(a.y - b.y)) + detour;
        },
        service: nodes.map(({ service }) => service),
        earliest: nodes.map(({ opens }, node) => (hasWindow(node) ? (opens ?? 0) : 0)),
        latest: nodes.map(({ opens, closes }, node) =>
          hasWindow(node) && closes !== null ? (opens ?? 0) + closes : Infinity,
        ),
      };
    });

/** A problem with its stops in some order. */
export const anyOrdered = (minStops: number, maxStops: number) =>
  anyProblem(minStops, maxStops).chain((problem) => {
    const stops = stopsOf(problem);
    const order = fc.shuffledSubarray(stops, { minLength: stops.length });
    return fc.record({ problem: fc.constant(problem), order });
  });

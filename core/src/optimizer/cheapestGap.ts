import { LATENESS_WEIGHT, isBetter, scatterOf, type Cost } from './cost';
import type { Problem } from './problem';

/** The index in `order` at which inserting `stop` costs least. `order` need not hold every stop. */
export function cheapestGap(problem: Problem, order: readonly number[], stop: number): number {
  const { size, travel, service, earliest, latest } = problem;
  const nodes = [0, ...order, size - 1];
  const last = nodes.length - 1;
  const legs: number[] = [];
  const times = [0];
  for (let position = 0; position < last; position++) {
    const from = nodes[position]!;
    const to = nodes[position + 1]!;
    const leg = travel(from, to);
    legs.push(leg);
    times.push(Math.max(times[position]! + service[from]! + leg, earliest[to]!));
  }

  // From each position on: the waiting that can absorb a delay, and the largest delay that makes
  // no stop later than its window. Most gaps are priced from these two alone.
  const waiting = new Float64Array(last + 1);
  const slack = new Float64Array(last + 1);
  for (let position = last; position > 0; position--) {
    const node = nodes[position]!;
    const spare = Math.max(latest[node]! - times[position]!, 0);
    if (position === last) {
      slack[position] = spare;
      continue;
    }
    const wait = times[position + 1]! - times[position]! - service[node]! - legs[position]!;
    waiting[position] = wait + waiting[position + 1]!;
    slack[position] = Math.min(spare, wait + slack[position + 1]!);
  }

  /** What the stop adds to the cost in one gap. Gives up as soon as `rival` is sure to win. */
  function addedCost(gap: number, rival: Cost | undefined): Cost {
    const from = nodes[gap]!;
    const to = nodes[gap + 1]!;
    const there = travel(from, stop);
    const onward = travel(stop, to);
    const arrival = Math.max(times[gap]! + service[from]! + there, earliest[stop]!);
    const lateness = Math.max(arrival - latest[stop]!, 0);
    const cost = {
      lateStops: lateness > 0 ? 1 : 0,
      total: LATENESS_WEIGHT * lateness,
      driving: there + onward - legs[gap]!,
      finish: 0,
      scatter: scatterOf(there) + scatterOf(onward) - scatterOf(legs[gap]!),
    };
    let time = Math.max(arrival + service[stop]! + onward, earliest[to]!);
    for (let position = gap + 1; ; position++) {
      const delay = time - times[position]!;
      if (delay >= 0 && delay <= slack[position]!) {
        cost.finish = Math.max(delay - waiting[position]!, 0);
        break;
      }
      const node = nodes[position]!;
      const closes = latest[node]!;
      const before = times[position]!;
      if (time > closes || before > closes) {
        cost.lateStops += Number(time > closes) - Number(before > closes);
        cost.total += LATENESS_WEIGHT * (Math.max(time, closes) - Math.max(before, closes));
        if (delay > 0 && rival && isBetter(rival, cost)) return cost;
      }
      if (position === last) {
        cost.finish = delay;
        break;
      }
      const opens = earliest[nodes[position + 1]!]!;
      time += service[node]! + legs[position]!;
      if (time < opens) time = opens;
    }
    cost.total += cost.finish;
    return cost;
  }

  // Late gaps delay few stops, so they are quick to price and set a bar for the early ones.
  let best = last - 1;
  let bestCost = addedCost(best, undefined);
  for (let gap = best - 1; gap >= 0; gap--) {
    const cost = addedCost(gap, bestCost);
    if (isBetter(cost, bestCost)) {
      best = gap;
      bestCost = cost;
    }
  }
  return best;
}

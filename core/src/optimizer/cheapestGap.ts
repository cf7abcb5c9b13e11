import { costOf, isBetter } from './cost';
import type { Problem } from './problem';

/** The index in `order` at which inserting `stop` costs least. */
export function cheapestGap(problem: Problem, order: readonly number[], stop: number): number {
  const costAt = (gap: number) =>
    costOf(problem, [...order.slice(0, gap), stop, ...order.slice(gap)]);
  let best = order.length;
  let bestCost = costAt(best);
  for (let gap = 0; gap < order.length; gap++) {
    const cost = costAt(gap);
    if (isBetter(cost, bestCost)) [best, bestCost] = [gap, cost];
  }
  return best;
}

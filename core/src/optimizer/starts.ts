import type { Annealer } from './annealer';
import { nearestNeighbourOrder } from './nearestNeighbour';
import { randomBelow, type Random } from './random';
import type { Solution } from './solution';
import { deadlineOrder } from './windows';
import type { Work } from './work';

/** The tour takes its shape while windows cost little, and is then bent to meet them. */
const RISING_WARP_RATES = [0.05, 0.3];
/** For an order that already meets its windows, or nearly, and should go on doing so. */
export const FIRM_WARP_RATE = 20;
const REPAIR_RATES = [5, 50, 1000];
const MAX_OTHER_STARTS = 6;
/** No further start is built once this share of the time has gone. */
const STARTS_UNTIL = 0.08;

/** Applies the moves to `order` until none gains. */
export function* firstPass(
  annealer: Annealer,
  order: readonly number[],
  warpRates = RISING_WARP_RATES,
): Work<Solution> {
  const { workspace } = annealer;
  yield* workspace.load(order);
  const rates = workspace.timetable.timedCount > 0 ? warpRates : [1];
  for (const rate of rates) {
    workspace.setWarpRate(rate);
    workspace.queue.addAll();
    yield* annealer.settle();
  }
  const start = workspace.snapshot();
  // An on-time order is wanted early, but the search goes further from the one before the repair.
  for (const rate of REPAIR_RATES) {
    if (annealer.best) break;
    workspace.setWarpRate(rate);
    workspace.queueMissed();
    yield* annealer.settle();
  }
  return start;
}

/** Tours of other shapes: kicks are local, and rarely change which district is served first. */
export function* otherStarts(annealer: Annealer, random: Random): Work<Solution[]> {
  const { problem, neighbours, timetable } = annealer.workspace;
  const stopCount = problem.size - 2;
  const starts: Solution[] = [];
  if (timetable.timedCount > stopCount / 2)
    starts.push(yield* firstPass(annealer, deadlineOrder(problem), [FIRM_WARP_RATE]));
  while (starts.length < MAX_OTHER_STARTS && annealer.budget.used() < STARTS_UNTIL) {
    const first = 1 + randomBelow(random, stopCount);
    const order = yield* nearestNeighbourOrder(problem, neighbours, first);
    starts.push(yield* firstPass(annealer, starts.length % 2 === 0 ? order.reverse() : order));
  }
  return starts;
}

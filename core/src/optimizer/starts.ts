import type { Annealer } from './annealer';
import { cheapestGap } from './cheapestGap';
import { mostOnTime } from './mostOnTime';
import { nearestNeighbourOrder } from './nearestNeighbour';
import { randomBelow } from './random';
import type { Solution } from './solution';
import { deadlineOrder } from './windows';
import type { Work } from './work';

/** A new tour takes its shape while windows cost little, and is then bent to meet them. */
export const GENTLE_RATES = [0.05, 0.3];
/** For an order that already meets its windows, or nearly, and should go on doing so. */
export const FIRM_RATES = [20];
const REPAIR_RATES = [3, 100];

/** The most time for one descent that is still missing windows. */
const DESCENT_SHARE = 0.2;
const RANDOM_STARTS = 3;
/** No random start is built once this share of the time has gone. */
const RANDOM_STARTS_UNTIL = 0.11;
/** The most time for the start that is built around the deadlines. */
const DEADLINES_FIRST_SHARE = 0.1;

/** Applies the moves to `order` until none gains, at each warp rate in turn. */
export function* descendFrom(
  annealer: Annealer,
  order: readonly number[],
  warpRates: readonly number[],
): Work<Solution> {
  const { workspace, budget } = annealer;
  const until = budget.used() + DESCENT_SHARE;
  yield* workspace.load(order);
  for (const rate of warpRates) {
    workspace.setWarpRate(rate);
    workspace.queue.addAll();
    yield* annealer.settle(until);
    if (workspace.timetable.warp === 0) break;
  }
  const start = workspace.snapshot();
  // An on-time order is wanted early, but the search goes further from the one before the repair.
  for (const rate of REPAIR_RATES) {
    if (annealer.best) break;
    workspace.setWarpRate(rate);
    workspace.queueMissed();
    yield* annealer.settle(until);
  }
  return start;
}

/** The deadlines that can be met, the late ones in their cheapest gaps, then the rest in order. */
export function* deadlinesFirst(annealer: Annealer, rest: Solution, share: number): Work<number[]> {
  const { workspace, random, budget } = annealer;
  const { problem } = workspace;
  const order = yield* mostOnTime(problem, random, budget, budget.used() + share);
  const others = rest.tour.order();
  const until = budget.used() + share;
  const onTime = new Set(order);
  for (const stop of others) {
    if (onTime.has(stop) || problem.latest[stop] === Infinity || budget.used() >= until) continue;
    order.splice(cheapestGap(problem, order, stop), 0, stop);
    yield;
  }
  return [...new Set([...order, ...others])];
}

/** Tours of other shapes: kicks are local, and rarely change which district is served first. */
export function* otherStarts(annealer: Annealer, firstPass: Solution): Work<Solution[]> {
  const { workspace, random, budget } = annealer;
  const { problem, neighbours } = workspace;
  const stopCount = problem.size - 2;
  const starts: Solution[] = [];
  if (workspace.timetable.timedCount > stopCount / 2) {
    starts.push(yield* descendFrom(annealer, deadlineOrder(problem), FIRM_RATES));
  }
  if (workspace.timetable.timedCount > 0) {
    const order = yield* deadlinesFirst(annealer, firstPass, DEADLINES_FIRST_SHARE);
    starts.push(yield* descendFrom(annealer, order, FIRM_RATES));
  }
  for (let count = 0; count < RANDOM_STARTS && budget.used() < RANDOM_STARTS_UNTIL; count++) {
    const first = 1 + randomBelow(random, stopCount);
    const order = yield* nearestNeighbourOrder(problem, neighbours, first);
    if (count % 2 === 0) order.reverse();
    starts.push(yield* descendFrom(annealer, order, GENTLE_RATES));
  }
  return starts;
}

import { Annealer } from './annealer';
import type { Budget } from './budget';
import { groupByDoor } from './doors';
import { bestOfAllOrders, EXHAUSTIVE_LIMIT } from './exhaustive';
import type { Incumbent } from './incumbent';
import { cachedTravel } from './legCache';
import { nearestNeighbourOrder } from './nearestNeighbour';
import { findNeighbours } from './neighbours';
import type { Problem } from './problem';
import { race } from './race';
import type { Random } from './random';
import { descendFrom, FIRM_RATES, GENTLE_RATES, otherStarts } from './starts';
import { tidy } from './tidy';
import { triage } from './triage';
import { lostStops, withoutIdleDeadlines } from './windows';
import type { Work } from './work';
import { Workspace } from './workspace';

/** With no on-time order by this progress, some windows are given up. */
const ON_TIME_BY = 0.4;
/** From this progress on, the search polishes the best order that it has met. */
const BACK_TO_BEST_AT = 0.9;

interface Context {
  budget: Budget;
  incumbent: Incumbent;
  random: Random;
}

/** The whole search, from a problem to the orders that it offers to the incumbent. */
export function* runStages(
  parcels: Problem,
  present: readonly number[] | undefined,
  { budget, incumbent, random }: Context,
): Work {
  if (present) incumbent.offer(present);
  yield;
  if (parcels.size - 2 <= EXHAUSTIVE_LIMIT) {
    incumbent.offer(yield* bestOfAllOrders({ ...parcels, travel: cachedTravel(parcels) }));
    return;
  }

  const doors = yield* groupByDoor(parcels);
  const neighbours = yield* findNeighbours(doors.problem);
  const nearest = yield* nearestNeighbourOrder(doors.problem, neighbours);
  yield;
  incumbent.offer(doors.toParcels(nearest));
  yield;
  const problem = {
    ...withoutIdleDeadlines(doors.problem, nearest),
    travel: cachedTravel(doors.problem),
  };
  yield;
  const workspace = new Workspace(problem, neighbours);
  workspace.concede(lostStops(problem));
  yield;

  const annealer = new Annealer(workspace, budget, random, (best) =>
    incumbent.offerLater(() => doors.toParcels(best.tour.order())),
  );
  const firstPass = yield* descendFrom(annealer, nearest, GENTLE_RATES);
  yield;
  incumbent.offer(doors.toParcels(workspace.tour.order()));
  yield;
  const starts = [firstPass];
  if (present) starts.push(yield* descendFrom(annealer, doors.fromParcels(present), FIRM_RATES));
  starts.push(...(yield* otherStarts(annealer, firstPass)));

  let leader = yield* race(annealer, starts);
  if (!annealer.best) yield* annealer.anneal(leader, ON_TIME_BY);
  if (!annealer.best) leader = yield* triage(annealer, leader);
  yield* annealer.anneal(leader, BACK_TO_BEST_AT);
  yield* annealer.anneal(annealer.best!.snapshot(), 1);

  const found = incumbent.best()!;
  yield;
  yield* workspace.load(doors.fromParcels(found));
  yield* tidy(workspace);
  yield;
  incumbent.offer(doors.toParcels(workspace.tour.order()));
}

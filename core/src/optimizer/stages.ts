import { Annealer } from './annealer';
import type { Budget } from './budget';
import { groupByDoor } from './doors';
import { bestOfAllOrders, EXHAUSTIVE_LIMIT } from './exhaustive';
import { FIRM_WARP_RATE, firstPass, otherStarts } from './starts';
import type { Incumbent } from './incumbent';
import { cachedTravel } from './legCache';
import { nearestNeighbourOrder } from './nearestNeighbour';
import { findNeighbours } from './neighbours';
import type { Problem } from './problem';
import { race } from './race';
import type { Random } from './random';
import { tidy } from './tidy';
import { lostStops, withoutIdleDeadlines } from './windows';
import type { Work } from './work';
import { Workspace } from './workspace';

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
  if (parcels.size - 2 <= EXHAUSTIVE_LIMIT) {
    incumbent.offer(yield* bestOfAllOrders({ ...parcels, travel: cachedTravel(parcels) }));
    return;
  }

  const doors = yield* groupByDoor(parcels);
  const neighbours = yield* findNeighbours(doors.problem);
  const cached = { ...doors.problem, travel: cachedTravel(doors.problem) };
  yield;
  const nearest = yield* nearestNeighbourOrder(cached, neighbours);
  incumbent.offer(doors.toParcels(nearest));
  yield;
  const problem = withoutIdleDeadlines(cached, nearest);
  yield;
  const workspace = new Workspace(problem, neighbours);
  workspace.concede(lostStops(problem));
  yield;

  const annealer = new Annealer(workspace, budget, random, (best) =>
    incumbent.offerLater(() => doors.toParcels(best.tour.order())),
  );
  const starts = [yield* firstPass(annealer, nearest)];
  incumbent.offer(doors.toParcels(workspace.tour.order()));
  yield;
  if (present)
    starts.push(yield* firstPass(annealer, doors.fromParcels(present), [FIRM_WARP_RATE]));
  starts.push(...(yield* otherStarts(annealer, random)));
  yield* race(annealer, starts);

  const found = incumbent.best();
  yield;
  yield* workspace.load(doors.fromParcels(found));
  yield* tidy(workspace);
  incumbent.offer(doors.toParcels(workspace.tour.order()));
}

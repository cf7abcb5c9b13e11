import type { Annealer } from './annealer';
import { LATENESS_WEIGHT } from './cost';
import type { Solution } from './solution';
import { deadlinesFirst, descendFrom } from './starts';
import type { Work } from './work';

const DEADLINES_FIRST_SHARE = 0.15;
const TRIAGE_UNTIL = 0.8;

/**
 * For windows that cannot all be met. Searches under the true cost for the fewest late stops, then
 * concedes those, so that the rest can be searched with warps again. Returns where to go on from.
 */
export function* triage(annealer: Annealer, leastWarped: Solution): Work<Solution> {
  const order = yield* deadlinesFirst(annealer, leastWarped, DEADLINES_FIRST_SHARE);
  yield* descendFrom(annealer, order, [Infinity]);
  yield* descendFrom(annealer, leastWarped.tour.order(), [Infinity]);
  yield* annealer.anneal(annealer.best!.snapshot(), TRIAGE_UNTIL);

  const best = annealer.best!;
  best.concede(best.timetable.missedPositions().map((position) => best.tour.nodes[position]!));
  best.setWarpRate(2 * LATENESS_WEIGHT);
  return best.snapshot();
}

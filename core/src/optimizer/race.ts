import type { Annealer } from './annealer';
import { LATENESS_WEIGHT } from './cost';
import type { Solution } from './solution';
import type { Work } from './work';

/** By this progress one start is left, and by the next some windows are given up if need be. */
const HEATS_UNTIL = 0.4;
const TRIAGE_UNTIL = 0.75;
/** Starts are compared at one warp rate, whatever each has steered its own to. */
const COMPARISON_RATE = 0.5;

/** Anneals every start for a while, drops the worse half, and repeats (successive halving). */
export function* race(annealer: Annealer, starts: readonly Solution[]): Work {
  const field = [...starts];
  const standing = ({ tour, timetable }: Solution) =>
    tour.driving + timetable.penalty + timetable.warp * (COMPARISON_RATE - timetable.warpRate);
  const until = HEATS_UNTIL;
  for (let heats = Math.ceil(Math.log2(field.length)); heats > 0; heats--) {
    const from = annealer.progress();
    const turn = (until - from) / heats / field.length;
    for (const [index, solution] of field.entries()) {
      yield* annealer.anneal(solution, from + turn * (index + 1));
    }
    field.sort((a, b) => standing(a) - standing(b));
    field.length = Math.ceil(field.length / 2);
  }

  const winner = field[0]!;
  if (!annealer.best) yield* annealer.anneal(winner, until + 0.15);
  if (!annealer.best) yield* triage(annealer, winner);
  yield* annealer.anneal(winner, 0.9);
  yield* annealer.anneal(annealer.best?.snapshot() ?? winner, 1);
}

/**
 * For windows that cannot all be met. Searches under the true cost for the fewest late stops, then
 * concedes those, so that the others can be searched with warps again.
 */
function* triage(annealer: Annealer, solution: Solution): Work {
  const { workspace } = annealer;
  workspace.copyFrom(solution);
  workspace.setWarpRate(Infinity);
  workspace.queueMissed();
  yield* annealer.settle();
  solution.copyFrom(workspace);
  yield* annealer.anneal(solution, TRIAGE_UNTIL);
  workspace.copyFrom(annealer.best!);
  yield* annealer.concedeLateStops();
  workspace.setWarpRate(2 * LATENESS_WEIGHT);
  solution.copyFrom(workspace);
}

import type { Annealer } from './annealer';
import type { Solution } from './solution';
import type { Work } from './work';

/** By this progress one start is left. */
const RACE_UNTIL = 0.25;
/** Starts set out at one warp rate and are compared at it, wherever each has steered its own. */
const COMMON_RATE = 1;

const standing = ({ tour, timetable }: Solution): number =>
  tour.driving + timetable.penalty + timetable.warp * (COMMON_RATE - timetable.warpRate);

/** Anneals every start for a while, drops the worse half, and repeats until one is left. */
export function* race(annealer: Annealer, starts: readonly Solution[]): Work<Solution> {
  const field = [...starts];
  for (const start of field) start.setWarpRate(COMMON_RATE);
  for (let heats = Math.ceil(Math.log2(field.length)); heats > 0; heats--) {
    const from = annealer.progress();
    const turn = (RACE_UNTIL - from) / heats / field.length;
    for (let index = 0; index < field.length; index++) {
      yield* annealer.anneal(field[index]!, from + turn * (index + 1));
    }
    field.sort((a, b) => standing(a) - standing(b));
    field.length = Math.ceil(field.length / 2);
  }
  return field[0]!;
}

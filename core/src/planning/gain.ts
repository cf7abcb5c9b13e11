import type { LegIndex } from '../legs';
import type { Stop } from '../model';
import { costOf } from '../optimizer';
import { isSameSequence, type Outing } from './outing';
import { nodesOf, problemOf } from './problem';

export interface Gain {
  reordered: boolean;
  /** Negative when reaching a stop on time makes the day longer. */
  savedSeconds: number;
  lateBefore: number;
  lateAfter: number;
}

/** Priced with plain estimates, as the ETAs are, so that it agrees with the screen. */
export function gainOf(outing: Outing, from: Stop[], to: Stop[], index: LegIndex): Gain {
  const problem = problemOf(outing, index.seconds, 1);
  const before = costOf(problem, nodesOf(outing, from));
  const after = costOf(problem, nodesOf(outing, to));
  return {
    reordered: !isSameSequence(from, to),
    // A window that opens late can fix the end of the day, and then the gain is in the driving.
    savedSeconds: before.finish - after.finish || before.driving - after.driving,
    lateBefore: before.lateStops,
    lateAfter: after.lateStops,
  };
}

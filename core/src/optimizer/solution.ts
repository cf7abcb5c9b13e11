import type { Problem } from './problem';
import { Timetable } from './timetable';
import { Tour } from './tour';
import type { Work } from './work';

/** A tour together with its timetable. */
export class Solution {
  readonly tour: Tour;
  readonly timetable: Timetable;

  constructor(
    readonly problem: Problem,
    /** Shared with every snapshot. */
    private readonly conceded = new Uint8Array(problem.size),
  ) {
    this.tour = new Tour(problem);
    this.timetable = new Timetable(problem, this.tour, conceded);
  }

  *load(order: readonly number[]): Work {
    yield* this.tour.load(order);
    this.timetable.update(0, this.tour.last);
  }

  /** Gives up the windows of these nodes. It counts from the next `load` or `setWarpRate`. */
  concede(nodes: readonly number[]): void {
    for (const node of nodes) this.conceded[node] = 1;
  }

  snapshot(): Solution {
    const copy = new Solution(this.problem, this.conceded);
    copy.copyFrom(this);
    return copy;
  }

  /** What the search minimizes. Without warps it ranks orders as the true cost does. */
  score(): number {
    return this.tour.driving + this.timetable.penalty;
  }

  setWarpRate(rate: number): void {
    this.timetable.warpRate = rate;
    this.timetable.update(0, this.tour.last);
  }

  copyFrom(other: Solution): void {
    this.tour.copyFrom(other.tour);
    this.timetable.copyFrom(other.timetable);
  }
}

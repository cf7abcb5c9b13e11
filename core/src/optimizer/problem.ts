/** Whole seconds from one node to another. Legs have a direction. */
export type Travel = (from: number, to: number) => number;

/** Flat coordinates of every node, in any one unit on both axes. */
export interface Points {
  x: ArrayLike<number>;
  y: ArrayLike<number>;
}

/**
 * Node 0 is the start, `size - 1` is the end, and the stops lie between. Times are seconds from
 * departure. On an open route every leg to the end takes 0.
 */
export interface Problem {
  size: number;
  travel: Travel;
  service: ArrayLike<number>;
  /** The driver waits until then. */
  earliest: ArrayLike<number>;
  /** Arriving after this is late. `Infinity` when there is no limit. */
  latest: ArrayLike<number>;
  /** With these, a large search prices only legs between near stops, and not every pair. */
  points?: Points;
}

/** The stops in the order of their numbers. */
export function stopsOf(problem: Problem): number[] {
  const stops: number[] = [];
  for (let stop = 1; stop < problem.size - 1; stop++) stops.push(stop);
  return stops;
}

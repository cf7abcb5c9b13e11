/**
 * Cuts the tour after positions `i < j <= k`, which frees two segments: the first from `i + 1` to
 * `j`, and the second from `j + 1` to `k`, empty when `j === k`. They go back in as the flags say.
 */
export interface Move {
  i: number;
  j: number;
  k: number;
  swap: boolean;
  flipFirst: boolean;
  flipSecond: boolean;
}

export const reversal = (i: number, j: number): Move => ({
  i,
  j,
  k: j,
  swap: false,
  flipFirst: true,
  flipSecond: false,
});

export const exchange = (i: number, j: number, k: number): Move => ({
  i,
  j,
  k,
  swap: true,
  flipFirst: false,
  flipSecond: false,
});

export const doubleReversal = (i: number, j: number, k: number): Move => ({
  i,
  j,
  k,
  swap: false,
  flipFirst: true,
  flipSecond: true,
});

/** Whether three different cuts are met in this order on a lap of the tour. */
export const inLapOrder = (x: number, y: number, z: number): boolean =>
  x < y ? z > y || z < x : z > y && z < x;

/** The exchange that leads cut `x` on to what followed `y`, given three cuts in lap order. */
export const exchangeOnLap = (x: number, y: number, z: number): Move =>
  x > y ? exchange(y, z, x) : z > y ? exchange(x, y, z) : exchange(z, x, y);

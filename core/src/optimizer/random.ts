/** A number from 0 up to, but not including, 1. */
export type Random = () => number;

/** Park and Miller's generator: the same seed gives the same search on every engine. */
export function seededRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = ((Math.abs(Math.trunc(seed)) % modulus) * 69621) % modulus || 1;
  return () => (state = (state * 48271) % modulus) / modulus;
}

export const randomBelow = (random: Random, bound: number): number => (random() * bound) | 0;

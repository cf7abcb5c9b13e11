import type { Problem, Travel } from './problem';

const MAX_SLOTS = 1_000_003;

/** Remembers legs in a table of bounded size, where a new leg replaces the one in its slot. */
export function cachedTravel({ size, travel }: Problem): Travel {
  const slots = Math.min(size * size + 1, MAX_SLOTS);
  const pairs = new Uint32Array(slots);
  const legs = new Int32Array(slots);
  return (from, to) => {
    const pair = from * size + to + 1;
    const slot = pair < slots ? pair : pair % slots;
    if (pairs[slot] !== pair) {
      pairs[slot] = pair;
      legs[slot] = travel(from, to);
    }
    return legs[slot]!;
  };
}

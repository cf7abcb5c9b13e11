import type { Points } from './problem';
import { Shortlist } from './shortlist';

/** Finds the `count` points nearest to one of the first `size`, nearest first. */
export function nearestFinder(
  { x, y }: Points,
  size: number,
): (node: number, count: number) => number[] {
  // The native sort takes no comparator, so each key carries its node in its low digits.
  let west = Infinity;
  let east = -Infinity;
  for (let node = 0; node < size; node++) {
    if (x[node]! < west) west = x[node]!;
    if (x[node]! > east) east = x[node]!;
  }
  const scale = 2 ** 30 / (east - west || 1);
  const keys = new Float64Array(size);
  for (let node = 0; node < size; node++) {
    keys[node] = Math.round((x[node]! - west) * scale) * size + node;
  }
  const byX = keys.sort().map((key) => key % size);
  const rank = new Int32Array(size);
  byX.forEach((node, index) => (rank[node] = index));

  return (node, count) => {
    const nearest = new Shortlist(count);
    const nodeX = x[node]!;
    const nodeY = y[node]!;
    // Sweeps west and east in turns, until the gap in x alone is too wide on both sides.
    for (let reach = 1, open = true; open; reach++) {
      open = false;
      for (let index = rank[node]! - reach, side = 0; side < 2; side++, index += 2 * reach) {
        if (index < 0 || index >= size) continue;
        const other = byX[index]!;
        const dx = x[other]! - nodeX;
        if (dx * dx >= nearest.bar) continue;
        open = true;
        const dy = y[other]! - nodeY;
        const distance = dx * dx + dy * dy;
        if (distance < nearest.bar) nearest.add(other, distance);
      }
    }
    return nearest.nodes;
  };
}

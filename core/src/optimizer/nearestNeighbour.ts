import type { Neighbours } from './neighbours';
import { stopsOf, type Problem } from './problem';
import type { Work } from './work';

/** Goes to `first`, if given, and from each stop on to the nearest that is left. */
export function* nearestNeighbourOrder(
  problem: Problem,
  neighbours: readonly Neighbours[],
  first?: number,
): Work<number[]> {
  const left = new Set(stopsOf(problem));
  const order: number[] = [];
  for (let node = 0; left.size > 0;) {
    let next = node === 0 && first ? first : neighbours[node]!.nodes.find((near) => left.has(near));
    if (next === undefined || order.length % 100 === 0) yield;
    next ??= nearestOf(problem, node, left);
    left.delete(next);
    order.push((node = next));
  }
  return order;
}

function nearestOf({ points, travel }: Problem, node: number, stops: Set<number>): number {
  let nearest = 0;
  let least = Infinity;
  for (const stop of stops) {
    const dx = points ? points.x[stop]! - points.x[node]! : travel(node, stop);
    const dy = points ? points.y[stop]! - points.y[node]! : 0;
    if (dx * dx + dy * dy < least) {
      least = dx * dx + dy * dy;
      nearest = stop;
    }
  }
  return nearest;
}

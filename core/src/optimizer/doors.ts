import type { Problem } from './problem';
import type { Work } from './work';

/** How many other nodes must see two stops alike before they count as one door. */
const WITNESSES = 24;

/** A problem with one stop for each door, and the way to and from the parcels' own stops. */
export interface Doors {
  problem: Problem;
  fromParcels(order: readonly number[]): number[];
  toParcels(order: readonly number[]): number[];
}

/**
 * Merges parcels for one door that share their opening time and have no deadline. Splitting them
 * never pays, and a block of flats would otherwise fill every neighbour list with itself.
 */
export function* groupByDoor(problem: Problem): Work<Doors> {
  const { size, travel, service, earliest, latest, points } = problem;
  const doors: number[][] = [];
  const doorOf = new Int32Array(size);
  const lookalikes = new Map<string, number[]>();
  for (let node = 0; node < size; node++) {
    let door: number | undefined;
    if (node > 0 && node < size - 1 && latest[node] === Infinity) {
      const key = `${travel(0, node)} ${travel(node, size - 1)} ${earliest[node]}`;
      const candidates = lookalikes.get(key) ?? [];
      door = candidates.find((other) => sameDoor(problem, node, doors[other]![0]!));
      if (door === undefined) lookalikes.set(key, [...candidates, doors.length]);
    }
    door ??= doors.push([]) - 1;
    doors[door]!.push(node);
    doorOf[node] = door;
    if (node % 16 === 0) yield;
  }

  if (doors.length === size) return { problem, fromParcels: unchanged, toParcels: unchanged };

  const firsts = doors.map((parcels) => parcels[0]!);
  const pick = (values: ArrayLike<number>) => firsts.map((node) => values[node]!);
  yield;
  const merged: Problem = {
    size: doors.length,
    travel: (from, to) => travel(firsts[from]!, firsts[to]!),
    service: doors.map((parcels) => parcels.reduce((sum, node) => sum + service[node]!, 0)),
    earliest: pick(earliest),
    latest: pick(latest),
    points: points && { x: pick(points.x), y: pick(points.y) },
  };
  return {
    problem: merged,
    fromParcels: (order) => [...new Set(order.map((node) => doorOf[node]!))],
    toParcels: (order) => order.flatMap((door) => doors[door]!),
  };
}

const unchanged = (order: readonly number[]) => [...order];

function sameDoor({ size, travel }: Problem, a: number, b: number): boolean {
  if (travel(a, b) !== 0 || travel(b, a) !== 0) return false;
  const step = Math.ceil(size / WITNESSES);
  for (let other = 1; other < size - 1; other += step) {
    if (other === a || other === b) continue;
    if (travel(a, other) !== travel(b, other) || travel(other, a) !== travel(other, b))
      return false;
  }
  return true;
}

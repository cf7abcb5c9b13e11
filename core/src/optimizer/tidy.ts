import { scatterOf } from './cost';
import { exchangeOnLap, inLapOrder } from './move';
import type { Work } from './work';
import type { Workspace } from './workspace';

const NEIGHBOURS_TRIED = 6;
const LONGEST_STRING = 5;

/** Brings neighbours, and parcels for one door, together wherever that costs nothing. */
export function* tidy(workspace: Workspace): Work {
  workspace.setWarpRate(Infinity);
  workspace.queue.addAll();
  for (let count = 0; workspace.queue.length > 0; count++) {
    joinNeighbour(workspace, workspace.queue.take());
    if (count % 16 === 0) yield;
  }
}

/** Moves a short string of stops so that a nearer neighbour follows `node`. */
function joinNeighbour(workspace: Workspace, node: number): void {
  const { tour, timetable, problem } = workspace;
  const { nodes, positions, legs, last } = tour;
  const near = workspace.neighbours[node]!;
  const x = positions[node]!;
  for (let a = 0; a < NEIGHBOURS_TRIED && near.legs[a]! < legs[x]!; a++) {
    const y = positions[near.nodes[a]!]! - 1;
    // The string either begins at the neighbour or ends at the node.
    for (let length = -LONGEST_STRING; length <= LONGEST_STRING; length++) {
      const z = length < 0 ? x + length : y + length;
      if (z < 0 || z >= last || !inLapOrder(x, y, z)) continue;
      const second = problem.travel(nodes[y]!, nodes[z + 1]!);
      const third = problem.travel(nodes[z]!, nodes[x + 1]!);
      const saving = legs[x]! + legs[y]! + legs[z]! - near.legs[a]! - second - third;
      if (saving < 0) continue;
      const before = scatterOf(legs[x]!) + scatterOf(legs[y]!) + scatterOf(legs[z]!);
      const after = scatterOf(near.legs[a]!) + scatterOf(second) + scatterOf(third);
      if (saving === 0 && after >= before) continue;
      const move = exchangeOnLap(x, y, z);
      if (timetable.penaltyAfter(move, Infinity) <= timetable.penalty) return workspace.apply(move);
    }
  }
}

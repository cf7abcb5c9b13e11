import { doubleReversal, exchange, inLapOrder, type Move } from '../move';
import type { Workspace } from '../workspace';

/**
 * The 3-opt moves that reverse: a segment goes elsewhere back to front. `node` is joined to a
 * nearer neighbour, and the node which that sets free is joined to a neighbour of its own.
 */
export function flipSegment(workspace: Workspace, node: number): boolean {
  const { nodes, positions, legs, last } = workspace.tour;
  const { neighbours } = workspace;
  const { travel } = workspace.problem;
  const first = neighbours[node]!;
  // Side 0 gives up the leg after `node`, and side 1 the leg before it.
  for (let side = 0; side < 2; side++) {
    const x = positions[node]! - side;
    if (x < 0 || x === last) continue;
    const loose = nodes[x + 1 - side]!;
    for (let a = 0; first.legs[a]! < legs[x]!; a++) {
      const y = positions[first.nodes[a]!]! - 1 + side;
      if (y === x || y === last) continue;
      const credit = legs[x]! - first.legs[a]! + legs[y]!;
      const { nodes: secondNodes, legs: secondLegs } = neighbours[nodes[y + side]!]!;
      const tail = side === 0 ? x : y;
      const head = side === 0 ? y : x;
      for (let b = 0; secondLegs[b]! < credit; b++) {
        const z = positions[secondNodes[b]!]! - side;
        if (z === last || !inLapOrder(tail, head, z)) continue;
        if (credit - secondLegs[b]! + legs[z]! <= travel(nodes[z + 1 - side]!, loose)) continue;
        const move = reconnection(tail, head, z);
        if (workspace.attempt(move, workspace.tour.savingOf(move))) return true;
      }
    }
  }
  return false;
}

/** The move that joins the node before cut `tail` to the node after cut `head`. */
function reconnection(tail: number, head: number, third: number): Move {
  if (tail > head) return doubleReversal(head, third, tail);
  return third > head
    ? { ...exchange(tail, head, third), flipFirst: true }
    : { ...exchange(third, tail, head), flipSecond: true };
}

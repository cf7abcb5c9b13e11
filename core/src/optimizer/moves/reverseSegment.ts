import { reversal } from '../move';
import type { Workspace } from '../workspace';

/** 2-opt: reverses a segment so that `node` lies next to a nearer neighbour. */
export function reverseSegment(workspace: Workspace, node: number): boolean {
  const { nodes, positions, legs, last } = workspace.tour;
  const { travel } = workspace.problem;
  const near = workspace.neighbours[node]!;
  // Side 0 cuts after both nodes, and side 1 before both.
  for (let side = 0; side < 2; side++) {
    const x = positions[node]! - side;
    if (x < 0 || x === last) continue;
    for (let a = 0; a < near.legs.length && near.legs[a]! < legs[x]!; a++) {
      const y = positions[near.nodes[a]!]! - side;
      const i = x < y ? x : y;
      const j = x < y ? y : x;
      if (j === last || j - i < 2) continue;
      const saving =
        legs[i]! + legs[j]! - travel(nodes[i]!, nodes[j]!) - travel(nodes[i + 1]!, nodes[j + 1]!);
      if (saving > 0 && workspace.attempt(reversal(i, j), saving)) return true;
    }
  }
  return false;
}

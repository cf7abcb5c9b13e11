import { reversal } from '../move';
import type { Workspace } from '../workspace';

/** 2-opt: reverses a segment so that `node` lies next to a nearer neighbour. */
export function reverseSegment(workspace: Workspace, node: number): boolean {
  const { nodes, positions, legs, last } = workspace.tour;
  const { travel } = workspace.problem;
  const { nodes: nearNodes, legs: nearLegs } = workspace.neighbours[node]!;
  // Side 0 cuts after both nodes, and side 1 before both.
  for (let side = 0; side < 2; side++) {
    const x = positions[node]! - side;
    if (x < 0 || x === last) continue;
    const leg = legs[x]!;
    const loose = nodes[x + 1 - side]!;
    for (let a = 0, gain; (gain = leg - nearLegs[a]!) > 0; a++) {
      const near = nearNodes[a]!;
      const y = positions[near]! - side;
      if (y === last || (y > x - 2 && y < x + 2)) continue;
      const otherLoose = nodes[y + 1 - side]!;
      const saving =
        x < y
          ? gain + legs[y]! - travel(loose, otherLoose)
          : leg + legs[y]! - travel(otherLoose, loose) - travel(near, node);
      if (saving > 0 && workspace.attempt(x < y ? reversal(x, y) : reversal(y, x), saving))
        return true;
    }
  }
  return false;
}

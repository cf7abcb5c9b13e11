import { exchangeOnLap } from '../move';
import type { Workspace } from '../workspace';

/**
 * Or-opt for segments of any length: two adjacent segments trade places and nothing is reversed,
 * which suits one-way streets. Cut `x` is led on to what followed cut `y`, `y` to what followed `z`,
 * and `z` to what followed `x`. Each step must keep the saving positive (Lin and Kernighan).
 */
export function swapSegments(workspace: Workspace, node: number): boolean {
  const { nodes, positions, legs } = workspace.tour;
  const { neighbours } = workspace;
  const { travel } = workspace.problem;
  const x = positions[node]!;
  const first = neighbours[node]!;
  for (let a = 0; a < first.legs.length && first.legs[a]! < legs[x]!; a++) {
    const y = positions[first.nodes[a]!]! - 1;
    const credit = legs[x]! - first.legs[a]! + legs[y]!;
    const { nodes: secondNodes, legs: secondLegs } = neighbours[nodes[y]!]!;
    for (let b = 0; b < secondLegs.length && secondLegs[b]! < credit; b++) {
      const z = positions[secondNodes[b]!]! - 1;
      if (x < y ? z >= x && z <= y : z >= x || z <= y) continue;
      const saving = credit - secondLegs[b]! + legs[z]! - travel(nodes[z]!, nodes[x + 1]!);
      if (saving > 0 && workspace.attempt(exchangeOnLap(x, y, z), saving)) return true;
    }
  }
  return false;
}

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
  const leg = legs[x]!;
  const next = nodes[x + 1]!;
  const { nodes: firstNodes, legs: firstLegs } = neighbours[node]!;
  for (let a = 0, firstGain; (firstGain = leg - firstLegs[a]!) > 0; a++) {
    const y = positions[firstNodes[a]!]! - 1;
    const credit = firstGain + legs[y]!;
    const { nodes: secondNodes, legs: secondLegs } = neighbours[nodes[y]!]!;
    for (let b = 0, secondGain; (secondGain = credit - secondLegs[b]!) > 0; b++) {
      const z = positions[secondNodes[b]!]! - 1;
      // `inLapOrder`, written out because this is the search's hottest loop.
      if (x < y ? z >= x && z <= y : z >= x || z <= y) continue;
      const saving = secondGain + legs[z]! - travel(nodes[z]!, next);
      if (saving > 0 && workspace.attempt(exchangeOnLap(x, y, z), saving)) return true;
    }
  }
  return false;
}

import { isBetter, LATENESS_WEIGHT, scatterOf, type Cost } from './cost';
import type { Problem } from './problem';
import type { Work } from './work';

/** Up to this many stops the best order is proven, by trying every one that could still win. */
export const EXHAUSTIVE_LIMIT = 8;

const STEPS_PER_PAUSE = 500;

/** The best order there is, by depth-first branch and bound. */
export function* bestOfAllOrders(problem: Problem): Work<number[]> {
  const end = problem.size - 1;
  let jobs = 0;
  for (let node = 0; node < end; node++) jobs += problem.service[node]!;

  let best: number[] = [];
  let bestCost: Cost | undefined;
  const path = [0];
  const costs: Cost[] = [{ lateStops: 0, total: jobs, driving: 0, finish: 0, scatter: 0 }];
  const onPath = new Uint8Array(problem.size);
  for (let next = 1, step = 1; path.length > 0; step++) {
    if (step % STEPS_PER_PAUSE === 0) yield;
    const depth = path.length - 1;
    while (onPath[next] === 1) next++;
    if (next > (depth === end - 1 ? end : end - 1)) {
      const left = path.pop()!;
      costs.pop();
      onPath[left] = 0;
      next = left + 1;
      continue;
    }
    const cost = extend(problem, costs[depth]!, path[depth]!, next);
    // No part of the cost falls as a path grows, so a path that is not ahead can be dropped.
    const ahead = !bestCost || isBetter(cost, bestCost);
    if (ahead && next < end) {
      path.push(next);
      costs.push(cost);
      onPath[next] = 1;
      next = 1;
      continue;
    }
    if (ahead) {
      best = path.slice(1);
      bestCost = cost;
    }
    next++;
  }
  return best;
}

/** The cost one leg further on. `total` has counted every job from the outset. */
function extend(problem: Problem, cost: Cost, from: number, to: number): Cost {
  const leg = problem.travel(from, to);
  const arrival = cost.finish + problem.service[from]! + leg;
  const wait = arrival < problem.earliest[to]! ? problem.earliest[to]! - arrival : 0;
  const lateness = arrival + wait - problem.latest[to]!;
  return {
    lateStops: cost.lateStops + (lateness > 0 ? 1 : 0),
    total: cost.total + leg + wait + (lateness > 0 ? LATENESS_WEIGHT * lateness : 0),
    driving: cost.driving + leg,
    finish: arrival + wait,
    scatter: cost.scatter + scatterOf(leg),
  };
}

import { nearestFinder } from './nearest';
import { stopsOf, type Problem, type Travel } from './problem';
import { Shortlist } from './shortlist';
import type { Work } from './work';

/** Up to this many stops every pair is priced. Above it `points` choose the pairs, if given. */
export const ALL_PAIRS_LIMIT = 300;
/** How many of the points nearest to a stop are priced on a larger route. */
export const NEAREST_PRICED = 32;

/** Long lists reach out of a cluster to the next one, but a long route has no time for them. */
const LIST_LENGTH = { short: 40, long: 8 };
const LONG_ROUTE = 600;
const WAIT_WEIGHT = 0.2;

/** The likeliest successors of one node, and the legs to them, shortest first. */
export interface Neighbours {
  nodes: number[];
  /** Ends with an extra `Infinity`, at which every scan for a shorter leg stops. */
  legs: number[];
}

/** The search only tries legs to neighbours, which is what keeps a step cheap on any route. */
export function* findNeighbours(problem: Problem): Work<Neighbours[]> {
  const { size, points, travel } = problem;
  const end = size - 1;
  const everyone = [...stopsOf(problem), end];
  const nearest = points && size - 2 > ALL_PAIRS_LIMIT && nearestFinder(points, end);
  yield;
  const neighbours: Neighbours[] = [];
  for (let node = 0; node < end; node++) {
    const candidates = nearest ? [...nearest(node, NEAREST_PRICED), end] : everyone;
    neighbours.push(shortestFirst(travel, node, likeliestAfter(problem, node, candidates)));
    yield;
  }
  neighbours.push({ nodes: [], legs: [Infinity] });
  return neighbours;
}

function shortestFirst(travel: Travel, node: number, successors: number[]): Neighbours {
  const sorted = new Shortlist(successors.length);
  for (const next of successors) sorted.add(next, travel(node, next));
  return { nodes: sorted.nodes, legs: [...sorted.scores, Infinity] };
}

/** Ranks by the leg plus the waiting or lateness that the two windows force (Vidal et al.). */
function likeliestAfter(problem: Problem, node: number, candidates: number[]): number[] {
  const { travel, service, earliest, latest } = problem;
  const firstDeparture = earliest[node]! + service[node]!;
  const lastDeparture = (node === 0 ? 0 : Math.max(latest[node]!, 0)) + service[node]!;
  const likeliest = new Shortlist(problem.size > LONG_ROUTE ? LIST_LENGTH.long : LIST_LENGTH.short);
  for (let index = 0; index < candidates.length; index++) {
    const next = candidates[index]!;
    const leg = travel(node, next);
    if (leg >= likeliest.bar || next === node || next === 0) continue;
    const wait = earliest[next]! - lastDeparture - leg;
    const lateness = latest[next]! > 0 ? firstDeparture + leg - latest[next]! : 0;
    const score = leg + (wait > 0 ? WAIT_WEIGHT * wait : 0) + (lateness > 0 ? lateness : 0);
    if (score < likeliest.bar) likeliest.add(next, score);
  }
  return likeliest.nodes;
}

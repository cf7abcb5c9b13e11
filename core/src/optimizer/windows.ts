import { costOf } from './cost';
import { stopsOf, type Problem } from './problem';

/** Allows for reaching the known order from anywhere. */
const DETOUR_FACTOR = 1.5;

/**
 * Drops the deadlines that no good order can miss, so that the search need not check them: after
 * every opening and every earlier deadline, there is still time to serve all stops in `order`.
 */
export function withoutIdleDeadlines(problem: Problem, order: readonly number[]): Problem {
  let round = DETOUR_FACTOR * costOf(problem, order).driving;
  let lastBinding = 0;
  for (let node = 0; node < problem.size; node++) {
    round += problem.service[node]!;
    if (problem.earliest[node]! > lastBinding) lastBinding = problem.earliest[node]!;
  }
  const latest = new Float64Array(problem.latest);
  for (const time of latest.filter((time) => time < Infinity).sort()) {
    if (time > lastBinding + round) break;
    if (time > lastBinding) lastBinding = time;
  }
  return { ...problem, latest: latest.map((time) => (time > lastBinding ? Infinity : time)) };
}

/** The stops that are late even when driven to first. */
export function lostStops(problem: Problem): number[] {
  const { travel, service, earliest, latest } = problem;
  return stopsOf(problem).filter(
    (stop) => Math.max(service[0]! + travel(0, stop), earliest[stop]!) > latest[stop]!,
  );
}

/** Earliest deadline first: a sound start when most stops have a window. */
export function deadlineOrder(problem: Problem): number[] {
  const { earliest, latest } = problem;
  return stopsOf(problem).sort((a, b) => latest[a]! - latest[b]! || earliest[a]! - earliest[b]!);
}

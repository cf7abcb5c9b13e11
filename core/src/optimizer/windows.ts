import { costOf } from './cost';
import { stopsOf, type Problem } from './problem';

/** No order worth keeping takes this many times as long as one that is already known. */
const HORIZON_FACTOR = 1.5;

/** Drops deadlines that lie beyond any sensible day, so that the search need not check them. */
export function withoutIdleDeadlines(problem: Problem, order: readonly number[]): Problem {
  const horizon = HORIZON_FACTOR * costOf(problem, order).finish;
  const latest = Float64Array.from(problem.latest, (time) => (time > horizon ? Infinity : time));
  return { ...problem, latest };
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

import type { Problem } from './problem';

/** A second late weighs as this many seconds of the day. */
export const LATENESS_WEIGHT = 10;

export interface Cost {
  lateStops: number;
  /** `finish` plus the weighted lateness. */
  total: number;
  driving: number;
  /** Arrival at the end: driving, jobs and waiting. */
  finish: number;
  /** Lower when neighbours follow one another. It only separates otherwise equal orders. */
  scatter: number;
}

/** Concave, so a short leg and a long one beat two middling legs of the same sum. */
export const scatterOf = (leg: number): number => Math.round(64 * Math.sqrt(leg));

/** The cost of visiting `order`, which lists stops only, between the start and the end. */
export function costOf(problem: Problem, order: ArrayLike<number>): Cost {
  const { size, travel, service, earliest, latest } = problem;
  let lateStops = 0;
  let lateness = 0;
  let driving = 0;
  let scatter = 0;
  let time = 0;
  let from = 0;
  for (let index = 0; index <= order.length; index++) {
    const to = order[index] ?? size - 1;
    const leg = travel(from, to);
    driving += leg;
    scatter += scatterOf(leg);
    time += service[from]! + leg;
    if (time < earliest[to]!) time = earliest[to]!;
    if (time > latest[to]!) {
      lateStops++;
      lateness += time - latest[to]!;
    }
    from = to;
  }
  return { lateStops, total: time + LATENESS_WEIGHT * lateness, driving, finish: time, scatter };
}

/** Fewer late stops win, then the lower total, then less driving, then less scatter. */
export function isBetter(a: Cost, b: Cost): boolean {
  const difference =
    a.lateStops - b.lateStops ||
    a.total - b.total ||
    a.driving - b.driving ||
    a.scatter - b.scatter;
  return difference < 0;
}

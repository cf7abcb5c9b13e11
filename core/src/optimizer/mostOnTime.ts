import type { Budget } from './budget';
import { costOf } from './cost';
import type { Problem } from './problem';
import { randomBelow, type Random } from './random';
import { deadlineOrder } from './windows';
import type { Work } from './work';

const MOST_REMOVED = 6;
/** Rounds without one more stop on time, for each stop with a deadline, before giving up. */
const PATIENCE = 20;

interface Selection {
  /** An order in which no stop is late. */
  kept: number[];
  dropped: number[];
  driving: number;
}

/**
 * Orders as many stops with deadlines as it can without one being late, by ruin and recreate
 * (Christiaens and Vanden Berghe). Every other stop can follow them, so none of those is involved.
 * It works until all fit, it stops gaining, or the budget's use reaches `until`.
 */
export function* mostOnTime(
  problem: Problem,
  random: Random,
  budget: Budget,
  until: number,
): Work<number[]> {
  function* recreate(kept: number[], stops: readonly number[]): Work<Selection> {
    const dropped: number[] = [];
    for (const stop of stops) {
      const gap = budget.used() < until ? onTimeGap(problem, kept, stop) : -1;
      if (gap < 0) dropped.push(stop);
      else kept.splice(gap, 0, stop);
      yield;
    }
    return { kept, dropped, driving: costOf(problem, kept).driving };
  }

  const due = deadlineOrder(problem).filter((stop) => problem.latest[stop]! < Infinity);
  let current = yield* recreate([], due);
  for (let idle = 0; idle < PATIENCE * due.length; idle++) {
    if (current.dropped.length === 0 || budget.used() >= until) break;
    const kept = [...current.kept];
    const removed = kept.splice(
      randomBelow(random, kept.length),
      1 + randomBelow(random, MOST_REMOVED),
    );
    const [first, second] =
      random() < 0.5 ? [current.dropped, removed] : [removed, current.dropped];
    const next = yield* recreate(kept, [...shuffled(first, random), ...shuffled(second, random)]);
    if (next.dropped.length < current.dropped.length) idle = 0;
    // Less driving leaves more room, but a little more is let through to keep the search moving.
    const roomy = next.driving <= current.driving * (1 + random() / kept.length);
    if (
      next.kept.length > current.kept.length ||
      (next.kept.length === current.kept.length && roomy)
    )
      current = next;
  }
  return current.kept;
}

/** The gap with the least detour among those that make no stop late, or -1. */
function onTimeGap(problem: Problem, order: readonly number[], stop: number): number {
  const { size, travel, service, earliest, latest } = problem;
  const legs: number[] = [];
  const departures = [service[0]!];
  for (let gap = 0, from = 0; gap <= order.length; gap++) {
    const to = order[gap] ?? size - 1;
    const arrival = departures[gap]! + (legs[gap] = travel(from, to));
    departures[gap + 1] = (arrival < earliest[to]! ? earliest[to]! : arrival) + service[to]!;
    from = to;
  }

  let best = -1;
  let least = Infinity;
  // The last moment to reach the node after the gap with no stop late from there on.
  let lastArrival = latest[size - 1]!;
  for (let gap = order.length, to = size - 1; gap >= 0; gap--) {
    const from = gap > 0 ? order[gap - 1]! : 0;
    if (departures[gap]! <= latest[stop]! && earliest[stop]! <= lastArrival) {
      const there = travel(from, stop);
      const onward = travel(stop, to);
      const arrival = Math.max(departures[gap]! + there, earliest[stop]!);
      const fits = arrival <= latest[stop]! && arrival + service[stop]! + onward <= lastArrival;
      if (fits && there + onward - legs[gap]! < least) {
        least = there + onward - legs[gap]!;
        best = gap;
      }
    }
    lastArrival -= legs[gap]! + service[from]!;
    if (lastArrival > latest[from]!) lastArrival = latest[from]!;
    to = from;
  }
  return best;
}

function shuffled(stops: readonly number[], random: Random): number[] {
  const result = [...stops];
  for (let last = result.length - 1; last > 0; last--) {
    const other = randomBelow(random, last + 1);
    [result[last], result[other]] = [result[other]!, result[last]!];
  }
  return result;
}

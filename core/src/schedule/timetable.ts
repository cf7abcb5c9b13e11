import type { OutcomeStatus, Point, RouteDoc, Stop, Territory } from '../model';
import { endOf, lineupOf, numberingOf, numbersIn, statusOfStop } from '../route';
import { estimateLeg, isSamePoint, type LegLookup } from './estimate';
import { instantOf, MINUTE_MS, plannedEndOf, plannedStartOf } from './routeClock';

export interface Visit {
  stop: Stop;
  number: number;
  status: OutcomeStatus;
  outside: boolean;
  /** When the job can begin. Null for a finished stop, and while the route has no start. */
  eta: number | null;
  /** When the driver leaves, or left. */
  leaveAt: number | null;
  arrivedAt: number | null;
  /** Whole minutes past the window's end, rounded up. */
  lateMin: number;
  /** The ETA rests on a leg that isn't from the roads. */
  estimated: boolean;
}

export interface Timetable {
  finished: Visit[];
  pending: Visit[];
  setAside: Stop[];
  /** Null while the route has no start. */
  finishAt: number | null;
  /** Whole minutes past the route's end time, rounded up. */
  overtimeMin: number;
  /** Still to drive. */
  meters: number;
  estimated: boolean;
}

const minutesPast = (instant: number, limit: number | null) =>
  limit !== null && instant > limit ? Math.ceil((instant - limit) / MINUTE_MS) : 0;

/** Where and when the driver sets off for the first pending stop. */
export function departureOf(
  doc: RouteDoc,
  territory: Territory | undefined,
): { from: Point; at: number } | null {
  const { route, drive, outcomes } = doc;
  if (!drive) return route.start && { from: route.start, at: plannedStartOf(route) };

  const { finished, pending } = lineupOf(doc, territory);
  let from: Point | undefined = route.start ?? pending[0];
  let at = drive.startedAt;
  for (const stop of finished) {
    const outcome = outcomes[stop.id];
    // A stop skipped from afar was never driven to.
    if (outcome?.status !== 'skipped' || outcome.arrivedAt !== null) from = stop;
    at = Math.max(at, outcome?.completedAt ?? 0);
  }
  return from ? { from, at } : null;
}

/** Every ETA and warning of a route. `now` matters only from Start on. */
export function timetableOf(
  doc: RouteDoc,
  territory: Territory | undefined,
  legs: LegLookup,
  now: number,
): Timetable {
  const { route } = doc;
  const lineup = lineupOf(doc, territory);
  const numbers = numbersIn(numberingOf(doc, territory));
  const untimed = (stop: Stop): Visit => ({
    stop,
    number: numbers.get(stop.id) ?? 0,
    status: statusOfStop(doc, stop.id),
    outside: lineup.outsideIds.has(stop.id),
    eta: null,
    leaveAt: doc.outcomes[stop.id]?.completedAt ?? null,
    arrivedAt: null,
    lateMin: 0,
    estimated: false,
  });
  const table: Timetable = {
    finished: lineup.finished.map(untimed),
    pending: lineup.pending.map(untimed),
    setAside: lineup.setAside,
    finishAt: null,
    overtimeMin: 0,
    meters: 0,
    estimated: false,
  };
  const departure = departureOf(doc, territory);
  if (!departure) return table;

  let { from: position, at: clock } = departure;
  const notBefore = doc.drive && table.pending.length > 0 ? now : 0;
  const driveTo = (point: Point) => {
    if (!isSamePoint(position, point)) {
      const road = legs(position, point);
      const leg = road ?? estimateLeg(position, point, route.fallbackSpeedKmh);
      table.estimated ||= !road;
      table.meters += leg.meters;
      clock += leg.seconds * 1000;
    }
    position = point;
    if (clock < notBefore) clock = notBefore;
  };

  table.pending.forEach((visit, index) => {
    const { stop } = visit;
    // An arrival counts at the current stop only: the driver has left any other.
    const arrivedAt = index === 0 ? (doc.outcomes[stop.id]?.arrivedAt ?? null) : null;
    if (arrivedAt === null) driveTo(stop);
    else [position, clock] = [stop, arrivedAt];
    if (stop.windowStart !== null) clock = Math.max(clock, instantOf(route, stop.windowStart));

    visit.eta = clock;
    visit.arrivedAt = arrivedAt;
    visit.estimated = table.estimated;
    if (stop.windowEnd !== null) {
      visit.lateMin = minutesPast(clock, instantOf(route, stop.windowEnd));
    }
    clock += stop.serviceMin * MINUTE_MS;
    if (clock < notBefore) clock = notBefore;
    visit.leaveAt = clock;
  });

  const end = endOf(route);
  if (end) driveTo(end);
  table.finishAt = clock;
  table.overtimeMin = minutesPast(clock, plannedEndOf(route));
  return table;
}

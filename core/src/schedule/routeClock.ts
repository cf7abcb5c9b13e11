import { DateTime } from 'luxon';
import { MINUTES_PER_DAY, type Route } from '../model';

type RouteDay = Pick<Route, 'date' | 'timeZone'>;

export const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

// Zone arithmetic is slow on phones, and a route asks for the same few times on every tap.
const instantsByRoute = new WeakMap<RouteDay, Map<number, number>>();

/** The instant of a wall-clock time, in minutes after midnight of the route's date. */
export function instantOf(route: RouteDay, minutes: number): number {
  const instants = instantsByRoute.get(route) ?? new Map<number, number>();
  instantsByRoute.set(route, instants);
  let instant = instants.get(minutes);
  if (instant === undefined) {
    instant = DateTime.fromISO(route.date, { zone: 'utc' })
      .plus({ minutes })
      .setZone(route.timeZone, { keepLocalTime: true })
      .toMillis();
    instants.set(minutes, instant);
  }
  return instant;
}

export const plannedStartOf = (route: Route) => instantOf(route, route.startTime);

export function plannedEndOf(route: Route): number | null {
  if (route.endTime === null) return null;
  const nextDay = route.endTime <= route.startTime;
  return instantOf(route, route.endTime + (nextDay ? MINUTES_PER_DAY : 0));
}

export const dateAt = (instant: number, timeZone: string): string =>
  DateTime.fromMillis(instant, { zone: timeZone }).toFormat('yyyy-MM-dd', {
    locale: 'en-US',
  });

/** The date to offer when a drive starts more than 12 hours from its plan, or null if none helps. */
export function dateToMoveTo(route: Route, now: number): string | null {
  if (Math.abs(now - plannedStartOf(route)) <= 12 * HOUR_MS) return null;
  // A night round that starts a little late, after midnight, still belongs to the evening before.
  const yesterday = dateAt(now - 24 * HOUR_MS, route.timeZone);
  const startedLastNight = now - plannedStartOf({ ...route, date: yesterday }) < 6 * HOUR_MS;
  const date = startedLastNight ? yesterday : dateAt(now, route.timeZone);
  return date === route.date ? null : date;
}

/** Times are shown rounded up, so that a warning always agrees with the times on screen. */
export const roundUpToMinute = (instant: number) => Math.ceil(instant / MINUTE_MS) * MINUTE_MS;

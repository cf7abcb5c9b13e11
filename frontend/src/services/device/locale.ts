import { MINUTES_PER_DAY, type Route, type TimeWindow } from '@multistop/core/model';
import { instantOf, isNextDay, MINUTE_MS, roundUpToMinute } from '@multistop/core/schedule';
import { getCalendars, getLocales } from 'expo-localization';

const [locale] = getLocales();
const [calendar] = getCalendars();

export const phoneTimeZone = () => getCalendars()[0].timeZone ?? 'UTC';

// Browsers name the region but not its measures.
const usesMiles = locale.measurementSystem
  ? locale.measurementSystem !== 'metric'
  : ['US', 'GB'].includes(locale.regionCode ?? '');

/** Formatting crosses into native code on phones, and every tap would repeat it for each row. */
function cachedFormat(options: Intl.DateTimeFormatOptions) {
  const byZone = new Map<string, { format: Intl.DateTimeFormat; texts: Map<number, string> }>();
  return (instant: number, timeZone: string): string => {
    const zone = byZone.get(timeZone) ?? {
      format: new Intl.DateTimeFormat(locale.languageTag, { ...options, timeZone }),
      texts: new Map<number, string>(),
    };
    byZone.set(timeZone, zone);
    const text = zone.texts.get(instant) ?? zone.format.format(instant);
    zone.texts.set(instant, text);
    return text;
  };
}

const uses24Hours = calendar.uses24hourClock;
const timeFormat = cachedFormat({
  hour: uses24Hours ? '2-digit' : 'numeric',
  minute: '2-digit',
  ...(uses24Hours === null ? {} : { hourCycle: uses24Hours ? 'h23' : 'h12' }),
});
const dayFormat = cachedFormat({ weekday: 'short', month: 'short', day: 'numeric' });
const weekdayFormat = cachedFormat({ weekday: 'long' });
const longDateFormat = cachedFormat({ year: 'numeric', month: 'long', day: 'numeric' });

/** A moment that has happened, as a clock showed it. */
export const showTime = (instant: number, timeZone = phoneTimeZone()) =>
  timeFormat(instant - (instant % MINUTE_MS), timeZone);

export const showEta = (instant: number, route: Route) =>
  timeFormat(roundUpToMinute(instant), route.timeZone);

/** How many of the route's midnights an instant has passed. */
function daysInto(route: Route, instant: number): number {
  // Within one of the count whatever the clock changes, and the next midnight settles which.
  const about = Math.round((instant - instantOf(route, 0)) / (MINUTES_PER_DAY * MINUTE_MS));
  return Math.max(0, instant >= instantOf(route, about * MINUTES_PER_DAY) ? about : about - 1);
}

/** "+1 day" for an ETA after the route's date, until that day has come; otherwise empty. */
export function showDaysLater(instant: number, route: Route): string {
  const days = daysInto(route, roundUpToMinute(instant)) - daysInto(route, Date.now());
  return days > 0 ? `+${showCount(days, 'day')}` : '';
}

export const showClockTime = (minutes: number) => timeFormat(minutes * MINUTE_MS, 'UTC');

/** With its `route`, a window loses its "+1 day" once that day has come. */
export function showWindow({ windowStart, windowEnd }: TimeWindow, route?: Route): string | null {
  // A narrow cell may break the line between the two times, but not inside one.
  const unbroken = (time: number) => showClockTime(time).replace(' ', '\u00a0');
  const show = (time: number) =>
    unbroken(time) +
    (isNextDay(time) && !(route && daysInto(route, Date.now()) > 0) ? ' +1 day' : '');
  if (windowStart === null) return windowEnd === null ? null : `By ${show(windowEnd)}`;
  if (windowEnd === null) return `From ${show(windowStart)}`;
  return `${unbroken(windowStart)} – ${show(windowEnd)}`;
}

/** A route's `YYYY-MM-DD`. */
export const showDay = (date: string) => dayFormat(Date.parse(date), 'UTC');
export const showDayOf = (instant: number, route: Route) => dayFormat(instant, route.timeZone);
export const showWeekday = (date: string) => weekdayFormat(Date.parse(date), 'UTC');
export const showLongDate = (instant: number) => longDateFormat(instant, phoneTimeZone());

const tenths = new Intl.NumberFormat(locale.languageTag, { maximumFractionDigits: 1 });

export const showDistance = (meters: number) =>
  usesMiles ? `${tenths.format(meters / 1609.344)} mi` : `${tenths.format(meters / 1000)} km`;

export function showMinutes(minutes: number): string {
  if (minutes < 60) return `${minutes} min`;
  return `${Math.floor(minutes / 60)} h${minutes % 60 ? ` ${minutes % 60} min` : ''}`;
}

export const showCount = (count: number, noun: string) =>
  `${tenths.format(count)} ${noun}${count === 1 ? '' : 's'}`;

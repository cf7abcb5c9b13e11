import { MINUTES_PER_DAY, type TimeWindow } from '../model';

const CLOCK_TIME =
  /^(\d{1,2})(?:(?:[:.,h ] ?)?(\d{2})(?:[:.]\d{2})?)? ?(?:h|hrs?|uhr)? ?(?:([ap])\.? ?(?:m\.?)?)?$/;

const NAMED_TIMES = new Map([
  ['noon', 12 * 60],
  ['midnight', 0],
]);

/** Reads a time as people write it (9, 9am, 9:00 PM, 09.00, 0900, 9h30) into minutes, to 24:00. */
export function parseClockTime(text: string): number | null {
  const tidy = text.trim().toLowerCase().replace(/\s+/g, ' ');
  const match = CLOCK_TIME.exec(tidy);
  if (!match) return NAMED_TIMES.get(tidy) ?? null;

  const hour = Number(match[1]);
  const minute = Number(match[2] ?? 0);
  const half = match[3];
  if (minute > 59 || (half && hour > 12)) return null;
  const minutes = (half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour) * 60 + minute;
  return minutes <= MINUTES_PER_DAY ? minutes : null;
}

/** A bare 1 to 6, which is as often meant for the afternoon as for the night. */
export const lacksHalfOfDay = (text: string) => /^[1-6]$/.test(text.trim());

/** `HH:MM`, whichever day the time falls on. */
export function writeClockTime(minutes: number): string {
  const pad = (value: number) => String(value).padStart(2, '0');
  return `${pad(Math.floor(minutes / 60) % 24)}:${pad(minutes % 60)}`;
}

export const isNextDay = (minutes: number) => minutes >= MINUTES_PER_DAY;

/**
 * Puts a window's clock times on their likely days: a time more than 12 hours before the route's
 * start means the next day, unless that would open the window after it closes. The result can
 * still be out of order (22:00 to 02:00 on a morning route); check it with `isWindowInOrder`.
 */
export function guessWindow(
  routeStartTime: number,
  from: number | null,
  to: number | null,
): TimeWindow {
  const guess = (time: number | null) =>
    time !== null && routeStartTime - time > MINUTES_PER_DAY / 2 ? time + MINUTES_PER_DAY : time;
  const windowStart = guess(from);
  const windowEnd = guess(to);
  const reversed = windowStart !== null && windowEnd !== null && windowStart > windowEnd;
  return { windowStart: reversed ? from : windowStart, windowEnd };
}

import { isWindowInOrder, MINUTES_PER_DAY, type TimeWindow } from '../../model';
import { guessWindow, parseClockTime } from '../../schedule';
import { isNumberCell, type Cell } from '../sheet';
import { readTimeNumber, readTimeText, tidy, type Moment } from './time';
import { saysNothing, Unreadable } from './unreadable';

export interface Span {
  from?: Moment;
  to?: Moment;
}

const LONGEST_TEXT = 80;
const DIVIDER = / ?(?:[-–—−~/]|\b(?:to|until|till|and|bis)\b) ?/g;
const ONLY_FROM = /^(?:after|from|ab|nach|>=?) ?(.+)$|^(.+?) ?(?:-|\+|onwards?)$/;
const ONLY_TO = /^(?:before|by|until|till|bis|vor|<=?) ?(.+)$/;
const HALF_DAY = MINUTES_PER_DAY / 2;

/** Reads a time or a range. A lone time needs `side`: which end of the window its column holds. */
export function readSpan(
  cell: Cell,
  side: keyof Span | null,
  timeZone?: string,
): Span | Unreadable {
  const place = (moment: Moment | Unreadable, end = side) => {
    if (moment instanceof Unreadable) return moment;
    return end
      ? { [end]: moment }
      : new Unreadable('could be the start or the end; write it like 9:00-11:00 or by 11:00');
  };
  if (isNumberCell(cell)) return place(readTimeNumber(cell));

  const text = tidy(cell);
  if (saysNothing(text)) return {};
  const single = readTimeText(text.slice(0, LONGEST_TEXT), timeZone);
  if (!(single instanceof Unreadable) || text.length > LONGEST_TEXT) return place(single);

  const range = text.replace(/^(?:between|from|von) /, '');
  for (const { 0: divider, index } of range.matchAll(DIVIDER)) {
    const span = readRange(range.slice(0, index), range.slice(index + divider.length), timeZone);
    if (span) return span;
  }
  const [, after, onwards] = ONLY_FROM.exec(text) ?? [];
  if (after ?? onwards) return place(readTimeText(after ?? onwards!, timeZone), 'from');
  const [, before] = ONLY_TO.exec(text) ?? [];
  return before ? place(readTimeText(before, timeZone), 'to') : single;
}

const hasHalf = (text: string) => /\d ?[ap]\.? ?m?\.?$|noon$/.test(text);
const lacksHalf = (text: string) => /^(?:[1-9]|1[0-2])(?:[:.]\d\d)?$/.test(text);

function readRange(first: string, second: string, timeZone?: string): Span | null {
  // In "2-4pm", "11-1pm" and "9am-5", the bare hour is the one nearest to the other.
  const beside = (text: string, other: Moment | Unreadable, direction: 1 | -1) => {
    const written = parseClockTime(text);
    if (other instanceof Unreadable || written === null) return new Unreadable('');
    const gap =
      (direction * (written - other.minutes) + 2 * MINUTES_PER_DAY) % HALF_DAY || HALF_DAY;
    return { minutes: (other.minutes + direction * gap + MINUTES_PER_DAY) % MINUTES_PER_DAY };
  };
  let from = readTimeText(first, timeZone);
  let to = readTimeText(second, timeZone);
  if (lacksHalf(first) && hasHalf(second)) from = beside(first, to, -1);
  else if (hasHalf(first) && lacksHalf(second)) to = beside(second, from, 1);
  return from instanceof Unreadable || to instanceof Unreadable ? null : { from, to };
}

/** Puts a span on the route's day or the next. Dates in the file don't move it. */
export function toWindow({ from, to }: Span, routeStartTime: number): TimeWindow | Unreadable {
  // A window that closes at midnight closes at the end of the day.
  const end = to?.minutes === 0 && from?.minutes ? MINUTES_PER_DAY : (to?.minutes ?? null);
  const changesDay = from?.day && to?.day && from.day !== to.day;
  if (changesDay && from.minutes < to.minutes)
    return new Unreadable('is on another day than the start');

  const window = guessWindow(routeStartTime, from?.minutes ?? null, end);
  if (isWindowInOrder(window)) return window;
  if (changesDay && end! < MINUTES_PER_DAY) return { ...window, windowEnd: end! + MINUTES_PER_DAY };
  return new Unreadable("doesn't end the window after it starts");
}

import { DateTime } from 'luxon';
import { MINUTES_PER_DAY } from '../../model';
import { lacksHalfOfDay, parseClockTime } from '../../schedule';
import { isNumberCell, type Cell, type NumberCell } from '../files/sheet';
import { BadCell, decimal, quantityText, SHORT_MONTH, shownText } from './text';

interface CellTime {
  minutes: number;
  /** Only to tell whether a window's two ends name the same day. */
  day?: string;
}

/** `at` is a lone time, which its column makes a start or an end. */
export type CellWindow = { at?: CellTime; from?: CellTime; to?: CellTime };

const MONTH = `${SHORT_MONTH}[a-z]*\\.?`;
const DATE = new RegExp(
  '^(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? )?' +
    `(\\d{4}[-/.]\\d\\d?[-/.]\\d\\d?|\\d\\d?/\\d\\d?/\\d{2,4}|\\d\\d?[-.]\\d\\d?[-.]\\d{4}|\\d\\d\\.\\d\\d\\.\\d\\d(?= \\d)|` +
    `\\d\\d?[- ]${MONTH},?[- ]\\d{2,4}|${MONTH} \\d\\d?,? \\d{4})(?:,? (?:at )?|t|$)`,
);
const DIVIDER = / ?(?:[-~]|\b(?:to|bis|until|till|and)\b) ?/g;
const OPEN_ENDED = /^(?:(after|from|ab|>=?)|(by|before|until|till|bis|vor|<=?)) ?(.+)$/;
const WITH_ZONE = /^(\d{4}-\d\d-\d\d)[t ]([\d:.]+) ?(z|utc|[+-]\d\d:?\d\d)$/;
const HALF_OF_DAY = /[ap]\.? ?m?\.?$|noon$/;
const TWELVE_HOUR = /^([1-9]|1[0-2])([:.]\d\d)?$/;
const HALF_DAY = MINUTES_PER_DAY / 2;
/** 1954. A smaller number isn't a date that anyone means. */
const FIRST_SERIAL = 20_000;

const notATime = () => new BadCell("isn't a time");
const onlyADate = () => new BadCell('is a date with no time');

function fromSerial(serial: number): CellTime {
  // Seconds are dropped, as a spreadsheet shows it, but 0.4583 was 11:00 before it was cut short.
  const minutes = Math.floor(serial * MINUTES_PER_DAY + 0.1);
  if (serial <= 1) return { minutes };
  return { minutes: minutes % MINUTES_PER_DAY, day: String(Math.floor(minutes / MINUTES_PER_DAY)) };
}

function readTimeCell({ number, format }: NumberCell): CellTime {
  // A 9 typed into a time cell shows as 0:00, on 9 January 1900.
  if (number < 0 || (number > 1 && number < FIRST_SERIAL)) throw notATime();
  if (number > 1 && Number.isInteger(number) && !/h/i.test(format)) throw onlyADate();
  return fromSerial(number);
}

function readClock(text: string): CellTime {
  // 0.30 is 00:30 or 07:12, and 9.5 is 9:30 or 9:50; 0.25 and 0.50 are round parts of a day.
  const isFraction = /^(0|\d{5})?[.,]\d+$|^\d([.,]\d+)?e-\d+$/.test(text);
  const isAmbiguous = isFraction
    ? /^0[.,][0-5]\d$/.test(text) && !Number.isInteger(decimal(text) * 4)
    : /^\d\d?[.,][1-9]$/.test(text);
  if (isAmbiguous) throw new BadCell('could be minutes or a fraction; write it like 9:30');
  if (isFraction) return fromSerial(decimal(text));
  const clock = text.replace(/^(\d+)[.,]0$|(:\d\d:\d\d)\.\d+$|^12 (?=noon)/, '$1$2');
  if (lacksHalfOfDay(clock)) throw new BadCell('could be morning or afternoon; add am or pm');
  const minutes = parseClockTime(clock);
  if (minutes === null) throw notATime();
  return { minutes };
}

/** One time, which may follow a date. */
function readMoment(text: string, timeZone: string): CellTime {
  const [, date, clock, zone] = WITH_ZONE.exec(text) ?? [];
  if (zone) {
    // An offset comes with the customer's own clock time; UTC doesn't.
    const local = /^[uz]/.test(zone) ? timeZone : 'utc';
    const time = DateTime.fromISO(`${date}T${clock}Z`, { zone: local });
    if (!time.isValid) throw notATime();
    return { minutes: time.hour * 60 + time.minute, day: time.toISODate() };
  }
  const [dated = '', day] = DATE.exec(text) ?? [];
  if (dated === text) throw onlyADate();
  return { day, ...readClock(text.slice(dated.length)) };
}

/** In "2-4pm", "11-1pm" and "9am-5", the bare hour is the one nearest to the other. */
function nearest(text: string, { minutes }: CellTime, direction: 1 | -1): CellTime {
  const written = parseClockTime(text);
  if (written === null) throw notATime();
  const gap = (direction * (written - minutes) + 2 * MINUTES_PER_DAY) % HALF_DAY;
  return { minutes: (minutes + direction * gap + MINUTES_PER_DAY) % MINUTES_PER_DAY };
}

function readRange(first: string, second: string, timeZone: string): CellWindow {
  const firstClock = first.replace(DATE, '');
  if (TWELVE_HOUR.test(firstClock) && HALF_OF_DAY.test(second)) {
    const to = readMoment(second, timeZone);
    return { from: nearest(firstClock, to, -1), to };
  }
  const from = readMoment(first, timeZone);
  const borrowsHalf = HALF_OF_DAY.test(first) && TWELVE_HOUR.test(second);
  return { from, to: borrowsHalf ? nearest(second, from, 1) : readMoment(second, timeZone) };
}

/** `timeZone` is the route's, for a time that is given in UTC. */
export function readWindowCell(cell: Cell, timeZone: string): CellWindow {
  if (isNumberCell(cell) && cell.isTime) return { at: readTimeCell(cell) };
  // 9.30 typed into a cell with two decimals is stored as 9.3.
  const isClockLike = isNumberCell(cell) && cell.number >= 1 && cell.format === '0.00';
  const text = quantityText(isClockLike ? shownText(cell) : cell);
  if (text === '') return {};

  // "2027-01-06 09:00-11:00" is a range; after a T or seconds, the second part is an offset.
  const range = /(\dt[\d:.]+|:\d\d:\d\d )[+-]\d\d:?\d\d$|\de-\d+$/.test(text)
    ? ''
    : text.replace(/^(from|between|von) /, '');
  const afterDate = DATE.exec(range)?.[0].length ?? 0;
  const divider = [...range.matchAll(DIVIDER)].find(({ index }) => index > afterDate);
  if (divider) {
    const second = range.slice(divider.index + divider[0].length);
    return readRange(range.slice(0, divider.index), second, timeZone);
  }
  const [, opens, closes, time = text] = OPEN_ENDED.exec(text) ?? [];
  return { [opens ? 'from' : closes ? 'to' : 'at']: readMoment(time, timeZone) };
}

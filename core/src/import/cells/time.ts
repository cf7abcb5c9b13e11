import { DateTime } from 'luxon';
import { MINUTES_PER_DAY } from '../../model';
import { parseClockTime } from '../../schedule';
import type { Cell } from '../files/sheet';
import { BadCell, decimal, isTimeFormat, quantityText } from './text';

export interface CellTime {
  minutes: number;
  /** Only to tell whether a window's two ends name the same day. */
  day?: string;
}

/** `at` is a lone time, which its column makes a start or an end. */
export type CellWindow = { at?: CellTime; from?: CellTime; to?: CellTime };

const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\\.?';
const DATE = new RegExp(
  '^(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? )?' +
    `(\\d{4}[-/.]\\d\\d?[-/.]\\d\\d?|\\d\\d?/\\d\\d?/\\d{2,4}|\\d\\d?[-.]\\d\\d?[-.]\\d{4}|\\d\\d\\.\\d\\d\\.\\d\\d(?= \\d)|` +
    `\\d\\d?[- ]${MONTH},?[- ]\\d{2,4}|${MONTH} \\d\\d?,? \\d{4})(?:,? (?:at )?|t|$)`,
);
const RANGE = /^(?:from |between )?(.+?) ?(?:-|\bto\b|\bbis\b|\buntil\b|\band\b) ?(.+)$/;
const HALF_OF_DAY = /[ap]\.? ?m?\.?$/;

function fromSerial(serial: number): CellTime {
  const minutes = Math.round(serial * MINUTES_PER_DAY);
  // Up to 2 it is a time of day, or a late one like 24:00; beyond that it has a date.
  if (serial < 2) return { minutes };
  return { minutes: minutes % MINUTES_PER_DAY, day: String(Math.floor(minutes / MINUTES_PER_DAY)) };
}

function readClock(text: string): CellTime {
  if (/^0[.,][1-5]0$/.test(text) || /^\d\d?[.,][1-9]$/.test(text.replace(/^0[.,].*/, ''))) {
    throw new BadCell('could be minutes or a fraction; write it like 9:30');
  }
  if (/^(0|\d{5})[.,]\d+$/.test(text)) return fromSerial(decimal(text));
  if (/^[1-6]$/.test(text)) throw new BadCell('could be morning or afternoon; add am or pm');
  const minutes = parseClockTime(text);
  if (minutes === null) throw new BadCell("isn't a time");
  return { minutes };
}

function readRange(from: string, to: string): CellWindow {
  const end = readClock(to);
  const half = HALF_OF_DAY.exec(to)?.[0];
  const sameHalf = half && !HALF_OF_DAY.test(from) ? parseClockTime(`${from} ${half}`) : null;
  // "1-3pm" starts at 1pm, and "11-1pm" at 11am.
  if (sameHalf !== null && sameHalf < end.minutes) return { from: { minutes: sameHalf }, to: end };
  return { from: readClock(from), to: end };
}

/** `timeZone` is the route's, for a time that is given in UTC. */
export function readWindowCell(cell: Cell, timeZone: string): CellWindow {
  if (typeof cell === 'object' && isTimeFormat(cell) && cell.number >= 0) {
    const dateAlone = cell.number >= 2 && Number.isInteger(cell.number) && !/h/i.test(cell.format);
    if (dateAlone) throw new BadCell('is a date with no time');
    return { at: fromSerial(cell.number) };
  }
  const text = quantityText(cell);
  if (text === '') return {};

  const zoned = /^\d{4}-.*t[\d:.]+(z|[+-]\d\d:?\d\d)$/.exec(text);
  if (zoned) {
    const time = DateTime.fromISO(text.toUpperCase(), {
      zone: timeZone,
      setZone: zoned[1] !== 'z',
    });
    if (!time.isValid) throw new BadCell("isn't a time");
    return { at: { minutes: time.hour * 60 + time.minute, day: time.toISODate() } };
  }

  const [dated = '', day] = DATE.exec(text) ?? [];
  const clock = text.slice(dated.length).replace(/(:\d\d:\d\d)\.\d+$/, '$1');
  if (clock === '') throw new BadCell('is a date with no time');
  const [, from, to] = RANGE.exec(clock) ?? [];
  if (from && to) return readRange(from, to);
  const [, opens, closes, time] =
    /^(?:(after|from|ab)|(by|before|until|bis)) (.+)$/.exec(clock) ?? [];
  return { [opens ? 'from' : closes ? 'to' : 'at']: { ...readClock(time ?? clock), day } };
}

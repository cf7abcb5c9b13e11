import { DateTime } from 'luxon';
import { MINUTES_PER_DAY } from '../../model';
import { parseClockTime } from '../../schedule';
import { shownText, type Cell, type NumberCell } from '../sheet';
import { Unreadable } from './unreadable';

export interface Moment {
  minutes: number;
  /** The date as written. It only tells whether two moments share a day. */
  day?: string;
}

const NOT_A_TIME = new Unreadable("isn't a time, like 09:00 or 2pm");
const ONLY_A_DATE = new Unreadable('is a date with no time');
const AMBIGUOUS = new Unreadable('could be two different times; write it like 09:30 or 2pm');

const WEEKDAY = '(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\\.?,? )?';
const DATE =
  '\\d{4}[-/.]\\d{1,2}[-/.]\\d{1,2}|\\d{1,2}[-/.]\\d{1,2}[-/.](?:\\d{4}|\\d\\d)' +
  '|\\d{1,2}\\.?[ -][a-z]{3,9}\\.?[ -]\\d{2,4}|[a-z]{3,9}\\.? \\d{1,2}(?:st|nd|rd|th)?,? \\d{4}';
const DATED = new RegExp(`^${WEEKDAY}(${DATE})(?:(?:t|,? (?:at )?)(.+))?$`);
const WITH_OFFSET =
  /^(\d{4}-\d\d-\d\d)[t ](\d\d:\d\d)(?::\d\d(?:\.\d+)?)? ?(z|utc|[+-]\d\d:?\d\d)$/;
/** 1954: a larger number is a spreadsheet's date, not a time such as 1430. */
const FIRST_SERIAL = 20_000;

/** Lower case, with single plain spaces. */
export const tidy = (cell: Cell) =>
  shownText(cell).toLowerCase().replace(/\s+/g, ' ').replace(/^'/, '');

export function readTimeNumber(cell: NumberCell): Moment | Unreadable {
  const { number, format = '', isTime } = cell;
  if (number < 0) return NOT_A_TIME;
  if (!isTime) return number > 0 && number < 1 ? fromSerial(number) : readTimeText(tidy(cell));
  if (number > 1 && /\[h/i.test(format)) return NOT_A_TIME;
  if (number === 1) return { minutes: MINUTES_PER_DAY };
  // A 9 typed into a time cell shows as 0:00, on 9 January 1900.
  if (number >= 2 && number < FIRST_SERIAL)
    return Number.isInteger(number) ? AMBIGUOUS : NOT_A_TIME;
  return Number.isInteger(number) && !/h/i.test(format) ? ONLY_A_DATE : fromSerial(number);
}

/** Reads one tidied time, which may follow a date. An offset is converted to `timeZone`. */
export function readTimeText(text: string, timeZone?: string): Moment | Unreadable {
  const [, date, clock, offset] = WITH_OFFSET.exec(text) ?? [];
  if (offset) {
    const written = `${date}T${clock}`;
    const local = timeZone
      ? DateTime.fromISO(written + offset.replace(/^[uz].*/, 'Z'), { zone: timeZone })
      : DateTime.fromISO(written, { zone: 'utc' });
    const day = local.toISODate();
    return day ? { minutes: local.hour * 60 + local.minute, day } : NOT_A_TIME;
  }

  // 12.00.00 is a time, though it has the shape of a date.
  const dated = /^\d\d?\.\d\d\.00$/.test(text) ? null : DATED.exec(text);
  if (!dated) return readUndated(text);
  if (!dated[2]) return ONLY_A_DATE;
  const moment = readUndated(dated[2]);
  return moment instanceof Unreadable ? moment : { ...moment, day: dated[1] };
}

function readUndated(text: string): Moment | Unreadable {
  const number = /^\d*[.,]?\d+(?:e-\d+)?$/.test(text) ? Number(text.replace(',', '.')) : NaN;
  if (number >= FIRST_SERIAL) return Number.isInteger(number) ? NOT_A_TIME : fromSerial(number);
  if (number > 0 && number < 1 && !text.startsWith('00')) {
    // 0.30 could be half past midnight or 7:12; 0.25 and 0.50 are round fractions of a day.
    const couldBeClock = /^0[.,][0-5]\d$/.test(text) && !Number.isInteger(number * 4);
    return couldBeClock ? AMBIGUOUS : fromSerial(number);
  }
  // 2 is as likely 2pm, and 9.5 is either 9:30 or 9:50.
  if (/^[1-6]$|^[1-6][.,]0$|^\d\d?[.,][1-9]$/.test(text)) return AMBIGUOUS;
  const minutes = parseClockTime(
    text.replace(/^(\d+)[.,]0$|(:\d\d:\d\d)\.\d+$/, '$1$2').replace(/^12 (?=noon|midnight)/, ''),
  );
  return minutes === null ? NOT_A_TIME : { minutes };
}

function fromSerial(serial: number): Moment {
  const day = Math.floor(serial);
  // Seconds are dropped, as a spreadsheet shows them, but 0.4583 was 11:00 before it was cut short.
  const minutes = Math.floor((serial - day) * MINUTES_PER_DAY + 0.1);
  return { minutes, day: day >= FIRST_SERIAL ? String(day) : undefined };
}

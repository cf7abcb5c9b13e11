import { MINUTES_PER_DAY, serviceMinSchema } from '../../model';
import { isNumberCell, type Cell } from '../sheet';
import { readText } from './text';
import { saysNothing, Unreadable } from './unreadable';

const NUMBER = '(\\d*\\.?\\d+)';
const WITH_UNITS = new RegExp(
  `^(?:pt)?(?:${NUMBER}(?:h|hrs?|hours?|std)\\.?)?(?:${NUMBER}(?:m|mn|mins?|minute[sn]?|['′]|$)\\.?)?(?:${NUMBER}(?:s|secs?|seconds?))?$`,
);
const CLOCK_STYLE = /^(\d{1,2}):([0-5]\d)(?::([0-5]\d))?$/;
const LONGEST_TEXT = 30;

/** Minutes in one of a column's units, when its heading names them. */
export function unitOf(heading: string): number | null {
  const words = heading.replace(/([a-z])([A-Z])/g, '$1 $2').replace(/_/g, ' ');
  if (/\b(?:s|secs?|seconds)\b/i.test(words)) return 1 / 60;
  if (/\b(?:h|hrs?|hours)\b(?!:)/i.test(words)) return 60;
  return /\bmin/i.test(words) ? 1 : null;
}

/** Reads 5, "5 min", "0:05", "1h30" or a fraction of a day, to the nearest minute. */
export function readDuration(cell: Cell, unit: number | null): number | null | Unreadable {
  const minutes = exactMinutes(cell, unit);
  if (typeof minutes !== 'number') return minutes;
  return (
    serviceMinSchema.safeParse(minutes < 0 ? minutes : Math.round(minutes)).data ??
    new Unreadable("isn't from 0 to 240 minutes")
  );
}

function exactMinutes(cell: Cell, unit: number | null): number | null | Unreadable {
  if (isNumberCell(cell)) {
    return cell.isTime ? cell.number * MINUTES_PER_DAY : fromBareNumber(cell.number, unit);
  }
  const written = readText(cell);
  if (saysNothing(written)) return null;
  const text = written
    .toLowerCase()
    .replace(',', '.')
    .replace(/ ?([a-z'′]+\.?) ?/g, '$1');
  if (/^[+-]?\d*\.?\d+(?:e[+-]?\d+)?$/.test(text.slice(0, LONGEST_TEXT))) {
    return fromBareNumber(Number(text), unit);
  }
  const parts = text.length <= LONGEST_TEXT && (CLOCK_STYLE.exec(text) ?? WITH_UNITS.exec(text));
  if (!parts || !/\d/.test(text)) return new Unreadable("isn't a length of time, like 5 or 5 min");
  const [, hours = 0, minutes = 0, seconds = 0] = parts;
  return +hours * 60 + +minutes + +seconds / 60;
}

function fromBareNumber(number: number, unit: number | null): number | Unreadable {
  if (number <= 0 || number >= 1 || unit === 60) return number * (unit ?? 1);
  const asDayFraction = number * MINUTES_PER_DAY;
  const hasManyDecimals = Number(number.toFixed(3)) !== number;
  if (hasManyDecimals && Math.abs(asDayFraction - Math.round(asDayFraction)) < 0.1) {
    return asDayFraction;
  }
  if (unit && number >= 0.25) return number * unit;
  return new Unreadable('could be minutes or hours; write it like 30 min');
}

import { MINUTES_PER_DAY, serviceMinSchema } from '../../model';
import { isNumberCell, type Cell } from '../files/sheet';
import { BadCell, decimal, quantityText } from './text';

const AMOUNT = '(\\d+(?:[.,]\\d+)?)';
const IN_WORDS = new RegExp(
  `^(?:pt)?(?=\\d)(?:${AMOUNT} ?(?:h|hrs?|hours?|std)\\.? ?)?` +
    `(?:${AMOUNT}(?: ?(?:m|mn|mins?|minutes?|minuten|')\\.? ?|$))?` +
    `(?:${AMOUNT} ?(?:s|secs?|seconds?)\\.?)?$`,
);

/** Minutes in one of a column's units, when its header names them. */
function unitOf(header: string): number | undefined {
  const words = header.replace(/([a-z])([A-Z])/g, '$1 $2').replace(/_/g, ' ');
  if (/\b(s|secs?|seconds)\b/i.test(words)) return 1 / 60;
  if (/\b(h|hrs?|hours)\b(?!:)/i.test(words)) return 60;
  return /\bmin/i.test(words) ? 1 : undefined;
}

function fromBareNumber(number: number, unit: number | undefined): number {
  if (number === 0 || number >= 1 || unit === 60) return number * (unit ?? 1);
  // A time cell whose format was lost on the way to CSV.
  const minutes = number * MINUTES_PER_DAY;
  const hasManyDecimals = Number(number.toFixed(3)) !== number;
  if (hasManyDecimals && Math.abs(minutes - Math.round(minutes)) < 0.1) return Math.round(minutes);
  if (unit && number >= 0.25) return number * unit;
  throw new BadCell('could be minutes or hours; write it like 30 min');
}

function minutesIn(cell: Cell, text: string, unit: number | undefined): number {
  if (isNumberCell(cell) && cell.isTime) return cell.number * MINUTES_PER_DAY;
  if (/^\d*[.,]?\d+(e[+-]?\d+)?$/.test(text)) return fromBareNumber(decimal(text), unit);
  const parts = /^(\d+):([0-5]\d)(?::([0-5]\d))?$/.exec(text) ?? IN_WORDS.exec(text);
  if (!parts) throw new BadCell("isn't a number of minutes");
  const [, hours = '0', minutes = '0', seconds = '0'] = parts;
  return decimal(hours) * 60 + decimal(minutes) + decimal(seconds) / 60;
}

/** Whole minutes, rounded up. `header` may name another unit for bare numbers. */
export function readDuration(cell: Cell, header: string): number | undefined {
  const text = quantityText(cell);
  if (text === '') return undefined;
  const seconds = Math.round(minutesIn(cell, text, unitOf(header)) * 60);
  const minutes = serviceMinSchema.safeParse(Math.ceil(seconds / 60));
  if (!minutes.success) throw new BadCell("isn't from 0 to 240 minutes");
  return minutes.data;
}

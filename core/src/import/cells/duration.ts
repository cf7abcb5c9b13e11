import { MINUTES_PER_DAY, serviceMinSchema } from '../../model';
import type { Cell } from '../files/sheet';
import { BadCell, decimal, isTimeFormat, quantityText } from './text';

const AMOUNT = '(\\d+(?:[.,]\\d+)?)';
const IN_WORDS = new RegExp(
  `^(?:${AMOUNT} ?(?:h|hrs?|hours?|std)\\.? ?)?` +
    `(?:${AMOUNT}(?: ?(?:m|mn|mins?|minutes?|minuten|')\\.? ?|$))?` +
    `(?:${AMOUNT} ?(?:s|secs?|seconds?)\\.?)?$`,
);

function minutesIn(cell: Cell, text: string, minutesPerUnit: number): number {
  if (typeof cell === 'object' && isTimeFormat(cell)) return cell.number * MINUTES_PER_DAY;
  // A time cell whose format was lost on the way to CSV.
  if (minutesPerUnit === 1 && /^0[.,](0\d{2,}|1\d{3,})$/.test(text)) {
    return Math.round(decimal(text) * MINUTES_PER_DAY);
  }
  if (/^\d+([.,]\d+)?$/.test(text)) return decimal(text) * minutesPerUnit;
  const parts = /^(\d+):([0-5]\d)(?::([0-5]\d))?$/.exec(text) ?? IN_WORDS.exec(text);
  if (!parts) throw new BadCell("isn't a number of minutes");
  const [, hours = '0', minutes = '0', seconds = '0'] = parts;
  return decimal(hours) * 60 + decimal(minutes) + decimal(seconds) / 60;
}

/** Whole minutes, rounded up. `header` may name another unit for bare numbers. */
export function readDuration(cell: Cell, header: string): number | undefined {
  const text = quantityText(cell);
  if (text === '') return undefined;
  const words = header.toLowerCase().replace(/_/g, ' ');
  const inSeconds = /\b(s|secs?|seconds)\b/.test(words);
  const inHours = /\b(h|hrs?|hours)\b/.test(words) && !words.includes(':');
  const seconds = Math.round(minutesIn(cell, text, inSeconds ? 1 / 60 : inHours ? 60 : 1) * 60);
  const minutes = serviceMinSchema.safeParse(Math.ceil(seconds / 60));
  if (!minutes.success) throw new BadCell("isn't from 0 to 240 minutes");
  return minutes.data;
}

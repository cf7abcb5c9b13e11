import { isNumberCell, shownText, type Cell } from '../sheet';
import { saysNothing, Unreadable } from './unreadable';

/** `'01234` and `="01234"` are how exports stop a spreadsheet from reading text as a number. */
const GUARDED = /^'(?=[\d+=@-])(.*)$|^="(.*)"$/;
const ROUNDED_AWAY = /^\d[.,]?\d*E\+\d+$/i;
const DAY_AND_MONTH = /^(?:\d{1,2}-(?:MONTH)|(?:MONTH)-\d\d)$/.source.replace(
  /MONTH/g,
  'jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec',
);
const BECAME_DATE = new RegExp(DAY_AND_MONTH, 'i');

export function readText(cell: Cell): string {
  const text = shownText(cell);
  const guarded = text[0] === "'" || text[0] === '=' ? GUARDED.exec(text) : null;
  return guarded ? (guarded[1] ?? guarded[2]!) : text.replace(/\r\n?/g, '\n');
}

/** Text in which numbers are names, such as a postcode, and so must not have been recalculated. */
export function readCode(cell: Cell): string | Unreadable {
  const text = readText(cell);
  if (saysNothing(text)) return '';
  if ((isNumberCell(cell) && cell.isTime) || BECAME_DATE.test(text)) {
    return new Unreadable('was turned into a date by the spreadsheet');
  }
  if (ROUNDED_AWAY.test(text)) return new Unreadable('has lost digits in the spreadsheet');
  return text
    .replace(/^(\d+)[.,]0{1,2}$/, '$1')
    .replace(/\s+/g, (gap) => (gap.includes('\n') ? ', ' : ' '))
    .replace(/,,/g, ',');
}

export function readPhone(cell: Cell): string | Unreadable {
  const phone = readCode(cell);
  if (phone === '' || phone instanceof Unreadable) return phone;
  return phone.replace(/\D/g, '').length >= 3 ? phone : new Unreadable("isn't a phone number");
}

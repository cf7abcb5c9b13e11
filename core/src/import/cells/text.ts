import SSF from 'ssf';
import { isNumberCell, NO_RESULT, type Cell, type NumberCell } from '../files/sheet';

/** A cell that can't be understood. The message finishes a sentence that begins with the cell. */
export class BadCell extends Error {}

// Not as General shows it, which would turn a long phone number into 1.7E+10.
const allDigits = (number: number) => String(Number(number.toPrecision(15)));

function showNumber({ number, format }: NumberCell): string {
  try {
    return /^general$|e\+/i.test(format) ? allDigits(number) : SSF.format(format, number);
  } catch {
    return allDigits(number);
  }
}

const NEEDS_TIDYING = /^\s*['=]|[^ -~]/;
const FORMULA_ERROR = /^#(N\/A|NAME\?|(REF|VALUE|DIV\/0|NULL|NUM|SPILL|CALC|ERROR)!|#{2,})$/;
const NOTHING = /^([-–—]+|n\/a|none|null|nan)$/i;
export const SHORT_MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)';
const DAY_AND_MONTH = new RegExp(`^(\\d\\d?-${SHORT_MONTH}|${SHORT_MONTH}-\\d\\d)$`, 'i');

/** What a spreadsheet shows, without the marks that exports add to keep digits as text. */
export function shownText(cell: Cell): string {
  const text = isNumberCell(cell) ? showNumber(cell) : String(cell ?? '');
  if (!NEEDS_TIDYING.test(text)) return text.trim();
  return text
    .replace(/[\u200b\u202a-\u202e\ufeff\x1a]/g, '')
    .replace(/\u00a0/g, ' ')
    .replace(/\r\n?/g, '\n')
    .trim()
    .replace(/^="(.*)"$|^'([\d+=@-].*)$/, '$1$2');
}

export function readText(cell: Cell): string {
  if (cell === NO_RESULT) throw new BadCell('is a formula that was saved with no result');
  const text = shownText(cell);
  if (text[0] === '#' && FORMULA_ERROR.test(text)) throw new BadCell("is a formula's error");
  return text;
}

/** Text whose digits are a name, such as a postcode, and which a spreadsheet may have spoiled. */
export function readCode(cell: Cell): string {
  const text = readText(cell);
  // A street is longer than anything that is checked below.
  if (text.length > 15 && !isNumberCell(cell)) return text;
  if ((isNumberCell(cell) && cell.isTime) || DAY_AND_MONTH.test(text)) {
    throw new BadCell('was turned into a date; store it as text');
  }
  if (/^\d[.,]\d+e\+\d+$/i.test(text)) throw new BadCell('has lost digits; store it as text');
  return NOTHING.test(text) ? '' : text.replace(/^(\d+)[.,]00?$/, '$1');
}

export function readPhone(cell: Cell): string {
  const text = readCode(cell);
  if (text && text.replace(/\D/g, '').length < 3) throw new BadCell("isn't a phone number");
  return text;
}

/** Tidy lower case for the cells that hold a quantity; empty for the ways people write "none". */
export function quantityText(cell: Cell): string {
  const text = (isNumberCell(cell) ? allDigits(cell.number) : readText(cell))
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/[\u2010-\u2015\u2212]/g, '-');
  if (text.length > 80) throw new BadCell('is too long');
  return NOTHING.test(text) || /^(na|any|any ?time|all day)$/.test(text) ? '' : text;
}

/** A decimal comma or point. */
export const decimal = (text: string) => Number(text.replace(',', '.'));

import SSF from 'ssf';
import type { Cell, NumberCell } from '../files/sheet';

/** A cell that can't be understood. The message finishes a sentence that begins with the cell. */
export class BadCell extends Error {}

function showNumber({ number, format }: NumberCell): string {
  // Not as General shows it, which would turn a long phone number into 1.7E+10.
  const plain = String(Number(number.toPrecision(15)));
  try {
    return /^general$|e\+/i.test(format) ? plain : SSF.format(format, number);
  } catch {
    return plain;
  }
}

/** What a spreadsheet shows, without the marks that exports add to keep digits as text. */
export function shownText(cell: Cell): string {
  if (cell === undefined) return '';
  const text = typeof cell === 'object' ? showNumber(cell) : String(cell);
  return text
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/\u00a0/g, ' ')
    .replace(/\r\n?/g, '\n')
    .trim()
    .replace(/^="(.*)"$|^'([\d+=@-].*)$/, '$1$2');
}

export function readText(cell: Cell): string {
  const text = shownText(cell);
  if (/^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NULL!|NUM!)$/.test(text)) {
    throw new BadCell("is a formula's error");
  }
  return text;
}

export function readPhone(cell: Cell): string {
  const text = readText(cell);
  if (/^\d[.,]\d+e\+\d+$/i.test(text)) throw new BadCell('has lost digits; store it as text');
  return text;
}

export const isTimeFormat = (cell: NumberCell) => SSF.is_date(cell.format);

/** Tidy lower case for the cells that hold a quantity; empty for the ways people write "none". */
export function quantityText(cell: Cell): string {
  const text = (
    typeof cell === 'object' ? showNumber({ ...cell, format: 'General' }) : readText(cell)
  )
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/[\u2010-\u2015\u2212]/g, '-');
  if (text.length > 80) throw new BadCell('is too long');
  return /^(-+|n\/?a|none|null|any|any ?time|all day)$/.test(text) ? '' : text;
}

/** A decimal comma or point. */
export const decimal = (text: string) => Number(text.replace(',', '.'));

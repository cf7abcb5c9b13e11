import { format as formatNumber } from 'numfmt';

/** A workbook's number, with the format that shows it when that isn't General. */
export interface NumberCell {
  number: number;
  format?: string;
  isTime?: boolean;
}

/** A formula that was saved without its result. */
export const UNCALCULATED = { uncalculated: true } as const;

export type Cell = string | boolean | NumberCell | typeof UNCALCULATED | undefined;

export interface Row {
  /** As a spreadsheet shows it, from 1. */
  number: number;
  cells: Cell[];
}

/** Cells merged downwards, whose value the file keeps in the top one only. */
export interface Merge {
  column: number;
  top: number;
  bottom: number;
}

export interface Sheet {
  /** Empty rows are left out. */
  rows: Row[];
  merges: Merge[];
  /** Set for text files, where a stray one shifts a row's cells. */
  separator?: string;
}

export const isNumberCell = (cell: Cell): cell is NumberCell =>
  typeof cell === 'object' && 'number' in cell;

/** The cell as a spreadsheet shows it, trimmed. */
export function shownText(cell: Cell): string {
  if (typeof cell === 'string') return cell.trim();
  if (typeof cell === 'boolean') return cell ? 'TRUE' : 'FALSE';
  if (!isNumberCell(cell)) return '';
  if (!cell.format) return String(Number(cell.number.toPrecision(15)));
  return formatNumber(cell.format, cell.number, { throws: false, nbsp: false }).trim();
}

export const isFilled = (cell: Cell) =>
  typeof cell === 'string' ? cell.trim() !== '' : cell !== undefined;

/** A, B, ... Z, AA. */
export const columnLetters = (column: number): string =>
  (column >= 26 ? columnLetters(Math.floor(column / 26) - 1) : '') +
  String.fromCharCode(65 + (column % 26));

import { MAX_IMPORT_ROWS } from '../../model';

/** A workbook's number, with the format that decides how it shows. */
export interface NumberCell {
  number: number;
  format: string;
  isTime: boolean;
}

/** Stands for a formula that was saved without its result. */
export const NO_RESULT = null;

export type Cell = string | boolean | NumberCell | typeof NO_RESULT | undefined;

export interface SheetRow {
  /** As a spreadsheet numbers it. */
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
  /** Rows with nothing in them are left out. */
  rows: SheetRow[];
  merges: Merge[];
  /** From delimited text, where a stray separator shifts the cells after it. */
  delimited: boolean;
  /** A few words whose letters rest on a guess at the encoding, for the driver to check. */
  doubtfulWords?: string[];
}

/** A file that can't be imported at all. The message names the cause and the way out. */
export class FileRefused extends Error {}

const MAX_FILE_BYTES = 5 * 1024 * 1024;
export const MAX_UNPACKED_BYTES = 20 * 1024 * 1024;
export const MAX_COLUMNS = 256;
/** The header may sit under this many rows of titles. */
export const MAX_TITLE_ROWS = 20;

export const tooManyRows = () =>
  new FileRefused('The file has more than 2,000 rows. Split it and import each part.');

export const tooManyColumns = () =>
  new FileRefused(`The file has more than ${MAX_COLUMNS} columns. Delete those you don't need.`);

export const wrongKind = (kind: string) =>
  new FileRefused(`The file is ${kind}, which can't be read. Save it as .xlsx or CSV.`);

export const damagedFile = () =>
  new FileRefused('The file is damaged or incomplete. Save it again as .xlsx or CSV (UTF-8).');

export function requireFileSize(bytes: number): void {
  if (bytes > MAX_FILE_BYTES) {
    throw new FileRefused('The file is larger than 5 MB. Split it and import each part.');
  }
}

export const isNumberCell = (cell: Cell): cell is NumberCell =>
  typeof cell === 'object' && cell !== NO_RESULT;

export const isBlank = (cell: Cell) =>
  cell === undefined || (typeof cell === 'string' && cell.trim() === '');

/** Refuses as soon as a limit is passed, so that the rest of a huge file is never read. */
export function appendRow(rows: SheetRow[], row: SheetRow): void {
  if (row.cells.every((cell) => cell === NO_RESULT || isBlank(cell))) return;
  if (!row.cells.slice(MAX_COLUMNS).every(isBlank)) throw tooManyColumns();
  if (rows.length > MAX_IMPORT_ROWS + MAX_TITLE_ROWS) throw tooManyRows();
  rows.push({ number: row.number, cells: row.cells.slice(0, MAX_COLUMNS) });
}

export const columnLetters = (index: number): string =>
  (index >= 26 ? columnLetters(Math.floor(index / 26) - 1) : '') +
  String.fromCharCode(65 + (index % 26));

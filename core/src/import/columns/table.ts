import { MAX_IMPORT_ROWS } from '../../model';
import { shownText } from '../cells/text';
import {
  FileRefused,
  MAX_TITLE_ROWS,
  tooManyRows,
  type Sheet,
  type SheetRow,
} from '../files/sheet';
import { headerScore, meaningOf } from './headerWords';

/** A sheet's stops, apart from its titles and header. */
export interface Table {
  /** One for each column; empty where it has none. */
  headers: string[];
  rows: SheetRow[];
  /** How many cells a row of delimited text should have, when a header says so. */
  expectedCells: number | undefined;
}

const textsOf = (row: SheetRow) => Array.from(row.cells, shownText);

/** A number and a word of some length, as a street address has. */
export const looksLikeAddress = (text: string) =>
  /\d/.test(text) && /[^\s\d.,:/-]{3}/.test(text) && /\s/.test(text);

/** The header's index among the rows, or -1. */
function findHeader(rows: SheetRow[]): number {
  const top = rows.slice(0, MAX_TITLE_ROWS + 1).map(textsOf);
  const scores = top.map((texts) => {
    // A stop whose label is "Customer" is still a stop.
    const isStop = texts.some((text) => !meaningOf(text) && looksLikeAddress(text));
    const score = headerScore(texts);
    return isStop && score < 3 ? 0 : score;
  });
  const best = Math.max(...scores);
  const named = scores.indexOf(best);
  const namesPlace = top[named]?.some((text) => meaningOf(text)?.role === 'address');
  if (best > 1 || (best === 1 && namesPlace)) return named;
  // Words that we don't know are a header when the rows under them have numbers and they don't.
  const hasDigits = (texts: string[]) => texts.some((text) => /\d/.test(text));
  return top.length > 1 && !hasDigits(top[0] ?? []) && top.slice(1).every(hasDigits) ? 0 : -1;
}

export function tableOf({ rows, delimited }: Sheet): Table {
  const headerAt = findHeader(rows);
  const header = rows[headerAt];
  const named = header ? textsOf(header) : [];
  // Pasted lists repeat their header.
  const repeatsHeader = ({ cells }: SheetRow) =>
    header !== undefined && named.every((text, column) => shownText(cells[column]) === text);
  let body = rows.slice(headerAt + 1).filter((row) => !repeatsHeader(row));
  if (body.length === 0) throw new FileRefused('The file has no rows to import.');
  if (body.length > MAX_IMPORT_ROWS) throw tooManyRows();

  // In a file of one column, commas are the address's own.
  if (delimited && named.length === 1) {
    body = body.map(({ number, cells }) => ({ number, cells: [cells.join(',')] }));
  }
  const width = Math.max(named.length, ...body.map((row) => row.cells.length));
  return {
    headers: Array.from({ length: width }, (_, column) => named[column] ?? ''),
    rows: body,
    expectedCells: delimited && header ? named.length : undefined,
  };
}

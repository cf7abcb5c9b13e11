import { MAX_IMPORT_ROWS } from '../../model';
import { shownText } from '../cells/text';
import {
  columnLetters,
  FileRefused,
  isBlank,
  MAX_TITLE_ROWS,
  tooManyRows,
  type Sheet,
  type SheetRow,
} from '../files/sheet';
import { addressLikeness } from './contents';
import { countHeadings } from './headings';

/** A sheet's stops, apart from its titles and header. */
export interface Table {
  /** One for each column; empty where it has none. */
  headers: string[];
  rows: SheetRow[];
  /** How many cells a row of delimited text should have, when a header says so. */
  expectedCells: number | undefined;
  doubtfulWords: string[];
}

export const columnTitle = ({ headers }: Table, column: number) =>
  headers[column] || `Column ${columnLetters(column)}`;

const textsOf = (row: SheetRow) => Array.from(row.cells, shownText);

const holdsAddress = (texts: string[]) => texts.some((text) => addressLikeness(text) >= 2);

/** The header's index among the top rows, or -1. */
function findHeader(top: string[][]): number {
  const firstAddress = top.findIndex(holdsAddress);
  const scores = top.map((texts, at) => {
    // A stop whose label is "Customer" is still a stop.
    if (holdsAddress(texts)) return 0;
    const count = countHeadings(texts);
    // A title may give the depot's address, but under one a lone word isn't enough.
    return count === 1 && firstAddress >= 0 && at > firstAddress ? 0 : count;
  });
  const best = Math.max(...scores);
  if (best > 0) return scores.indexOf(best);
  // Words that we don't know are a header when the rows under them have numbers and they don't.
  const hasDigits = (texts: string[]) => texts.some((text) => /\d/.test(text));
  const above = top[firstAddress - 1] ?? [];
  const isWords = above.filter(Boolean).length > 1 && !hasDigits(above);
  return isWords && top.slice(firstAddress).every(hasDigits) ? firstAddress - 1 : -1;
}

/** With no header, a title is a few lone texts that an empty row parts from the stops. */
function countTitleRows(rows: SheetRow[], top: string[][]): number {
  const count = top.findIndex((texts) => holdsAddress(texts) || texts.filter(Boolean).length > 1);
  const [last, next] = [rows[count - 1], rows[count]];
  return last && next && count <= 2 && next.number > last.number + 1 ? count : 0;
}

/** A window or a town merged down several rows belongs to each of them. */
function fillMerges({ rows, merges }: Sheet): SheetRow[] {
  if (merges.length === 0) return rows;
  const filled = rows.map(({ number, cells }) => ({ number, cells: cells.slice() }));
  const indexOf = new Map(rows.map(({ number }, at) => [number, at]));
  for (const { column, top, bottom } of merges) {
    const first = indexOf.get(top) ?? rows.length;
    const value = rows[first]?.cells[column];
    for (let at = first + 1; !isBlank(value); at++) {
      const row = filled[at];
      if (!row || row.number > bottom || !isBlank(row.cells[column])) break;
      row.cells[column] = value;
    }
  }
  return filled;
}

export function tableOf(sheet: Sheet): Table {
  const { rows, delimited } = sheet;
  const top = rows.slice(0, MAX_TITLE_ROWS + 1).map(textsOf);
  const headerAt = findHeader(top);
  const header = rows[headerAt];
  const named = header ? textsOf(header) : [];
  // Pasted lists repeat their header.
  const repeatsHeader = ({ cells }: SheetRow) =>
    header !== undefined && named.every((text, column) => shownText(cells[column]) === text);
  let body = fillMerges(sheet)
    .slice(header ? headerAt + 1 : countTitleRows(rows, top))
    .filter((row) => !repeatsHeader(row));
  if (body.length === 0) throw new FileRefused('The file has no rows to import.');
  if (body.length > MAX_IMPORT_ROWS) throw tooManyRows();

  // In a list of one column, or of "12 Main St, Queens" unquoted, commas are the address's own.
  const isProse = ({ cells }: SheetRow) => cells.slice(1).every((cell) => /^ /.test(String(cell)));
  if (
    delimited &&
    (header
      ? named.length === 1
      : body.every(isProse) && holdsAddress(body.map(({ cells }) => shownText(cells[0]))))
  ) {
    body = body.map(({ number, cells }) => ({ number, cells: [cells.join(',')] }));
  }
  const width = Math.max(named.length, ...body.map((row) => row.cells.length));
  return {
    headers: Array.from({ length: width }, (_, column) => named[column] ?? ''),
    rows: body,
    expectedCells: delimited && header ? named.length : undefined,
    doubtfulWords: sheet.doubtfulWords ?? [],
  };
}

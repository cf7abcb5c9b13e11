import { MAX_IMPORT_ROWS } from '../model';
import { addressLikeness, findAddressColumn, mapContents, valuesFit } from './columns/contents';
import { countHeadings, mapHeadings } from './columns/headings';
import { locatesStops, type Mapping } from './columns/roles';
import { FileRefusal, HEAD_ROWS, tooManyRows } from './limits';
import { isFilled, shownText, type Row, type Sheet } from './sheet';

const SAMPLE_ROWS = 50;

export interface Column {
  /** Empty when the file gives none. */
  heading: string;
  /** Its first few values. */
  samples: string[];
}

export interface StopRow extends Row {
  /** A stray separator has pushed its cells out from under their headings. */
  shifted?: boolean;
}

/** A sheet's stop rows, without the title and headings above them. */
export interface Table {
  columns: Column[];
  rows: StopRow[];
}

export function findTable(sheet: Sheet): Table {
  const headerAt = findHeader(sheet.rows);
  const header = sheet.rows[headerAt];
  const headings = Array.from(header?.cells ?? [], shownText);
  const repeatsHeader = ({ cells }: Row) =>
    header?.cells.every((heading, at) => !isFilled(heading) || heading === cells[at]);

  let rows: StopRow[] = fillMerges(sheet)
    .slice(header ? headerAt + 1 : titleLength(sheet.rows))
    .filter((row) => !repeatsHeader(row));
  if (rows.length === 0)
    throw new FileRefusal('This file has no stops in it: it is empty or has only headings.');
  if (rows.length > MAX_IMPORT_ROWS) throw tooManyRows();
  if (header && sheet.separator) {
    rows = rows.map((row) => (isShifted(row, header) ? { ...row, shifted: true } : row));
  }

  const width = Math.max(headings.length, ...rows.map(({ cells }) => cells.length));
  const columns = Array.from({ length: width }, (_, at) => {
    const samples: string[] = [];
    for (let nth = 0; nth < rows.length && samples.length < SAMPLE_ROWS; nth++) {
      const cell = rows[nth]!.cells[at];
      if (isFilled(cell)) samples.push(shownText(cell));
    }
    return { heading: headings[at] ?? '', samples };
  });
  return { columns, rows };
}

export function suggestMapping({ columns }: Table): Mapping {
  const values = columns.map(({ samples }) => samples);
  const headings = columns.map(({ heading }) => heading);
  if (!headings.some(Boolean)) return mapContents(values);

  const mapping = mapHeadings(headings, (column, role) => valuesFit(values[column]!, role));
  if (!locatesStops(mapping)) {
    const address = findAddressColumn(values.map((samples, at) => (mapping[at] ? [] : samples)));
    if (address >= 0) mapping[address] = 'address';
  }
  // A bare "No." is the house number only beside a street that has none.
  const street = mapping.indexOf('address');
  if (!mapping.includes('houseNumber') && values[street]?.every(lacksHouseNumber)) {
    const beside = [street + 1, street - 1].find((at) => NUMBER_HEADING.test(headings[at] ?? ''));
    if (beside !== undefined) mapping[beside] = 'houseNumber';
  }
  return mapping;
}

const NUMBER_HEADING = /^(?:no|nr|num|number|nummer|n[uú]m[eé]ro|n°|#)\.?$/i;
const lacksHouseNumber = (street: string) => !/\d(?!\d|st|nd|rd|th)/i.test(street);

/** The row with the most headings, above the first row that is plainly a stop. */
function findHeader(rows: Row[]): number {
  let best = { at: -1, count: 0 };
  let stopsAbove = 0;
  for (const [at, { cells }] of rows.slice(0, HEAD_ROWS).entries()) {
    const count = countHeadings(cells);
    const hasAddress = cells.some((cell) => addressLikeness(shownText(cell)) >= 2);
    // A title may give the depot's address, so several headings still count below one.
    const isSure = !hasAddress && (count > 1 || (stopsAbove === 0 && count === 1));
    if (isSure && count > best.count) best = { at, count };
    if (hasAddress && ++stopsAbove > 3) break;
  }
  return best.at;
}

/** With no headings, a title is lone text that a gap parts from the stops. */
function titleLength(rows: Row[]): number {
  const isTitle = ({ cells }: Row) => {
    const filled = cells.filter(isFilled);
    return filled.length === 1 && addressLikeness(shownText(filled[0])) === 0;
  };
  const firstStop = rows.findIndex((row) => !isTitle(row));
  const above = rows[firstStop - 1];
  return above && firstStop <= 3 && rows[firstStop]!.number > above.number + 1 ? firstStop : 0;
}

function isShifted({ cells }: Row, header: Row): boolean {
  if (cells.length <= header.cells.length) return false;
  // Spare empty cells are harmless, unless "12 Main St, Apt 2" was cut at its comma.
  const wasCut = (row: Row['cells']) => row.some((cell) => /^ \S/.test(cell as string));
  return (
    cells.slice(header.cells.length).some(isFilled) || (wasCut(cells) && !wasCut(header.cells))
  );
}

/** A window or a town merged down several rows belongs to each of them. */
function fillMerges({ rows, merges }: Sheet): Row[] {
  if (merges.length === 0) return rows;
  const filled = rows.map((row) => ({ ...row, cells: row.cells.slice() }));
  const indexOf = new Map(rows.map(({ number }, at) => [number, at]));
  for (const { column, top, bottom } of merges) {
    const first = indexOf.get(top) ?? rows.length;
    const value = rows[first]?.cells[column];
    for (let at = first + 1; value && at < rows.length && rows[at]!.number <= bottom; at++) {
      if (isFilled(filled[at]!.cells[column])) break;
      filled[at]!.cells[column] = value;
    }
  }
  return filled;
}

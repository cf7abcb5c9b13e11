import {
  isWindowInOrder,
  MAX_ADDRESS_LENGTH,
  MINUTES_PER_DAY,
  stopDetailsSchema,
  type Point,
  type Route,
  type StopDetails,
} from '../model';
import { guessWindow } from '../schedule';
import { readDegrees, readPoint } from './cells/degrees';
import { readDuration } from './cells/duration';
import { BadCell, readPhone, readText, shownText } from './cells/text';
import { readWindowCell, type CellTime, type CellWindow } from './cells/time';
import { ROLE_NAMES, type Mapping, type Role } from './columns/roles';
import type { Table } from './columns/table';
import { columnLetters, isBlank, type Cell, type SheetRow } from './files/sheet';

export type RouteTiming = Pick<Route, 'startTime' | 'timeZone'>;

/** A row as it was understood. With a `problem`, it holds what could be read of the rest. */
export interface ReadRow {
  row: number;
  address: string;
  point?: Point;
  details: Partial<StopDetails>;
  problem?: string;
  /** The problem is a cell that couldn't be understood, and not the place. */
  badCell?: boolean;
}

const EMPTY_ADDRESS = 'empty address';

const { label, notes, customerPhone } = stopDetailsSchema.shape;

/** Reads a row's cells by role, noting each that can't be understood in place of its value. */
function cellReader({ headers }: Table, mapping: Mapping, { number, cells }: SheetRow) {
  const problems: string[] = [];
  function readAll<Value>(roles: Role[], read: (cell: Cell, header: string, role: Role) => Value) {
    const values: Value[] = [];
    mapping.forEach((role, column) => {
      const cell = cells[column];
      if (!role || !roles.includes(role) || isBlank(cell)) return;
      try {
        values.push(read(cell, headers[column] ?? '', role));
      } catch (error) {
        if (!(error instanceof BadCell)) throw error;
        const place = `${headers[column]?.slice(0, 30) || ROLE_NAMES[role]} (${columnLetters(column)}${number})`;
        problems.push(`${place}: "${shownText(cell).slice(0, 30)}" ${error.message}`);
      }
    });
    return values;
  }
  return { problems, readAll };
}
type CellReader = ReturnType<typeof cellReader>;

function joined(
  { readAll }: CellReader,
  roles: Role[],
  separator: string,
  maxLength: number | null,
  read = readText,
): string {
  let length = -separator.length;
  const fitting = (cell: Cell) => {
    const text = read(cell);
    length += separator.length + text.length;
    if (maxLength && length > maxLength) throw new BadCell(`is over ${maxLength} characters`);
    return text;
  };
  return readAll(roles, fitting).filter(Boolean).join(separator);
}

function readAddress(reader: CellReader): string {
  const part = (roles: Role[], separator: string) =>
    joined(reader, roles, separator, MAX_ADDRESS_LENGTH);
  const street = part(['houseNumber', 'address'], ' ');
  // A town alone is not somewhere to deliver to.
  if (street === '') return '';
  const address = [street, part(['unit'], ', '), part(['town'], ', ')]
    .filter(Boolean)
    .join(', ')
    .replace(/,?\n/g, ', ')
    .replace(/\s+/g, ' ');
  if (address.length <= MAX_ADDRESS_LENGTH) return address;
  reader.problems.push(`The address is over ${MAX_ADDRESS_LENGTH} characters`);
  return address.slice(0, MAX_ADDRESS_LENGTH);
}

function readCoordinates({ readAll, problems }: CellReader): Point | undefined {
  const known = problems.length;
  const [lat] = readAll(['lat'], (cell) => readDegrees(cell, 'lat'));
  const [lon] = readAll(['lon'], (cell) => readDegrees(cell, 'lon'));
  const [pair] = readAll(['coordinates'], readPoint);
  if ((lat === undefined) !== (lon === undefined) && problems.length === known) {
    problems.push(`The ${lat === undefined ? 'latitude' : 'longitude'} is missing`);
  }
  const point = lat !== undefined && lon !== undefined ? { lat, lon } : pair;
  // Exports write 0, 0 for "unknown".
  return point?.lat === 0 && point.lon === 0 ? undefined : point;
}

const differ = (a?: CellTime, b?: CellTime) => a && b && a.minutes !== b.minutes;

function readWindow({ readAll, problems }: CellReader, route: RouteTiming) {
  const ends: CellWindow = {};
  readAll(['windowStart', 'windowEnd', 'window'], (cell, _header, role) => {
    const read = readWindowCell(cell, route.timeZone);
    if (read.at && role === 'window') {
      throw new BadCell('could be a start or an end; give a range, or set the column to one');
    }
    const start = read.from ?? (role === 'windowStart' ? read.at : undefined);
    const end = read.to ?? (role === 'windowEnd' ? read.at : undefined);
    if (differ(start, ends.from) || differ(end, ends.to)) {
      throw new BadCell("disagrees with the row's other time");
    }
    ends.from ??= start;
    ends.to ??= end;
  });
  const { from, to } = ends;
  const window = guessWindow(route.startTime, from?.minutes ?? null, to?.minutes ?? null);
  const overnight = from?.day && to?.day && from.day !== to.day;
  if (overnight && window.windowEnd !== null && window.windowEnd < MINUTES_PER_DAY) {
    window.windowEnd += MINUTES_PER_DAY;
  }
  if (isWindowInOrder(window) && (window.windowEnd ?? 0) < 2 * MINUTES_PER_DAY) return window;
  problems.push("The window end isn't after the window start");
  return {};
}

/** An unquoted comma splits a value, and moves every cell after it to the wrong column. */
function isShifted({ cells }: SheetRow, expected: number | undefined): boolean {
  if (expected === undefined || cells.length <= expected) return false;
  const followsComma = (cell: Cell) => typeof cell === 'string' && /^ \S/.test(cell);
  return !cells.slice(expected).every(isBlank) || cells.some(followsComma);
}

function readRow(table: Table, mapping: Mapping, route: RouteTiming, row: SheetRow): ReadRow {
  const reader = cellReader(table, mapping, row);
  if (isShifted(row, table.expectedCells)) {
    reader.problems.push('More cells than the header has; put quotes around a value with a comma');
  }
  const address = readAddress(reader);
  const point = readCoordinates(reader);
  const details = {
    label: joined(reader, ['label'], ' ', label.maxLength),
    notes: joined(reader, ['notes'], '\n', notes.maxLength),
    customerPhone: joined(reader, ['phone'], ' ', customerPhone.maxLength, readPhone),
    serviceMin: reader.readAll(['serviceMin'], readDuration)[0],
    ...readWindow(reader, route),
  };
  const read = withoutBadCell({ row: row.number, address, point, details });
  const { problems } = reader;
  return problems.length > 0 ? { ...read, problem: problems.join('. '), badCell: true } : read;
}

export const withoutBadCell = (row: ReadRow): ReadRow => ({
  ...row,
  badCell: false,
  problem: row.address || row.point ? undefined : EMPTY_ADDRESS,
});

export const readStops = (table: Table, mapping: Mapping, route: RouteTiming): ReadRow[] =>
  table.rows.map((row) => readRow(table, mapping, route, row));

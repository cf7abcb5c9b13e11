import {
  isWindowInOrder,
  MAX_ADDRESS_LENGTH,
  MINUTES_PER_DAY,
  stopDetailsSchema,
  type Point,
  type Route,
  type StopDetails,
} from '../model';
import { parseCoordinates } from '../route';
import { guessWindow } from '../schedule';
import { readDegrees, readPoint } from './cells/degrees';
import { readDuration } from './cells/duration';
import { readCode, readPhone, readText } from './cells/text';
import { readWindowCell, type CellWindow } from './cells/time';
import type { Mapping, Role } from './columns/roles';
import type { Table } from './columns/table';
import { isBlank, type Cell, type SheetRow } from './files/sheet';
import { columnsByRole, remembering, RowReader } from './rowReader';

export type RouteTiming = Pick<Route, 'startTime' | 'timeZone'>;

/** A row as it was understood. With a `problem`, it holds what could be read of the rest. */
export interface ReadRow {
  row: number;
  address: string;
  /** The part of the address that came from a flat or unit column. */
  unit: string;
  point?: Point;
  details: Partial<StopDetails>;
  problem?: string;
  /** The cells to correct, when the problem is with them and not with the place. */
  badColumns?: number[];
  /** The driver gave up on its problem, so no retry brings it back. */
  skipped?: boolean;
}

const EMPTY_ADDRESS = 'empty address';
const SHIFTED = 'More cells than the header has; put quotes around a value with a comma';

const { label, notes, customerPhone } = stopDetailsSchema.shape;
const MAX_LENGTH = {
  label: label.maxLength,
  notes: notes.maxLength,
  phone: customerPhone.maxLength,
  address: MAX_ADDRESS_LENGTH,
};

function fitting(reader: RowReader, role: keyof typeof MAX_LENGTH, text: string): string {
  const limit = MAX_LENGTH[role] ?? Infinity;
  if (text.length > limit) reader.blame(role, `is over ${limit} characters`);
  return text.slice(0, limit);
}

function readAddress(reader: RowReader, numberComesFirst: boolean) {
  const street = reader.read('address', readCode).join(', ');
  const unit = reader.read('unit', readCode).join(', ');
  // A town alone is not somewhere to deliver to.
  if (street === '') return { address: '', unit };
  const number = reader.read('houseNumber', readCode).join(' ');
  const line = (numberComesFirst ? `${number} ${street}` : `${street} ${number}`).trim();
  const address = [line, unit, ...reader.read('town', readCode)]
    .filter(Boolean)
    .join(', ')
    .replace(/,?\s{2,}|,?[\t\n]/g, (gap) => (/[,\n]/.test(gap) ? ', ' : ' '));
  return { address: fitting(reader, 'address', address), unit };
}

function readCoordinates(reader: RowReader): Point | undefined {
  const known = reader.problems.length;
  const [lat] = reader.read('lat', (cell) => readDegrees(cell, 'lat'));
  const [lon] = reader.read('lon', (cell) => readDegrees(cell, 'lon'));
  const [pair] = reader.read('coordinates', readPoint);
  // Exports write 0, 0 for "unknown".
  if (!lat && !lon) return pair?.lat || pair?.lon ? pair : undefined;
  if (lat !== undefined && lon !== undefined) return { lat, lon };
  if (reader.problems.length === known) {
    reader.blame(lat ? 'lat' : 'lon', `has no ${lat ? 'longitude' : 'latitude'} beside it`);
    reader.offer(lat ? 'lon' : 'lat');
  }
  return undefined;
}

const LONE_TIME_IS = { windowStart: 'from', windowEnd: 'to', window: undefined } as const;
const WINDOW_ROLES = ['windowStart', 'windowEnd', 'window'] as const;

function readWindow(reader: RowReader, readCell: (cell: Cell) => CellWindow, startTime: number) {
  const ends: CellWindow = {};
  let lastRole: Role = 'windowEnd';
  for (const role of WINDOW_ROLES) {
    const [read] = reader.read(role, readCell);
    if (!read) continue;
    if (read.at && !LONE_TIME_IS[role]) {
      reader.blame(role, 'could be a start or an end; give a range, or set the column to one');
    }
    for (const side of ['from', 'to'] as const) {
      const time = side === LONE_TIME_IS[role] ? (read[side] ?? read.at) : read[side];
      if (!time) continue;
      ends[side] ??= time;
      lastRole = role;
      if (ends[side].minutes !== time.minutes) {
        reader.blame(role, "disagrees with the row's other time");
      }
    }
  }

  const { from, to } = ends;
  const endsAtMidnight = to?.minutes === 0 && !!from?.minutes;
  const end = endsAtMidnight ? MINUTES_PER_DAY : (to?.minutes ?? null);
  const window = guessWindow(startTime, from?.minutes ?? null, end);
  if (from?.day && to?.day && from.day !== to.day) {
    if (to.minutes > from.minutes) reader.blame(lastRole, 'is on another day than the start');
    else window.windowEnd = to.minutes + MINUTES_PER_DAY;
  }
  if (isWindowInOrder(window) && (window.windowEnd ?? 0) < 2 * MINUTES_PER_DAY) return window;
  reader.blame(lastRole, "doesn't end the window after it starts");
  reader.offer('windowStart');
  return {};
}

/** An unquoted comma splits a value, and moves every cell after it to the wrong column. */
function isShifted({ cells }: SheetRow, expected: number | undefined): boolean {
  if (expected === undefined || cells.length <= expected) return false;
  const followsComma = (cell: Cell) => typeof cell === 'string' && /^ \S/.test(cell);
  return !cells.slice(expected).every(isBlank) || cells.some(followsComma);
}

export function readStops(table: Table, mapping: Mapping, route: RouteTiming): ReadRow[] {
  const columns = columnsByRole(mapping);
  const numberComesFirst = mapping.indexOf('houseNumber') < mapping.indexOf('address');
  const serviceHeader = table.headers[mapping.indexOf('serviceMin')] ?? '';
  const readService = remembering((cell) => readDuration(cell, serviceHeader));
  const readTimes = remembering((cell) => readWindowCell(cell, route.timeZone));

  return table.rows.map((row) => {
    const reader = new RowReader(table.headers, columns, row);
    const { address, unit } = readAddress(reader, numberComesFirst);
    const point = readCoordinates(reader) ?? parseCoordinates(address) ?? undefined;
    const { windowStart, windowEnd }: Partial<StopDetails> = readWindow(
      reader,
      readTimes,
      route.startTime,
    );
    const details = {
      label: fitting(reader, 'label', reader.read('label', readText).join(' ')),
      notes: fitting(reader, 'notes', reader.read('notes', readText).join('\n')),
      customerPhone: fitting(reader, 'phone', reader.read('phone', readPhone).join(' ')),
      serviceMin: reader.read('serviceMin', readService)[0],
      windowStart,
      windowEnd,
    };
    const read: ReadRow = { row: row.number, address, unit, point, details };
    if (isShifted(row, table.expectedCells)) {
      return { ...read, problem: SHIFTED, badColumns: Object.values(columns).flat() };
    }
    if (reader.problems.length > 0) {
      return { ...read, problem: reader.problems.join('. '), badColumns: reader.badColumns };
    }
    return address || point ? read : { ...read, problem: EMPTY_ADDRESS };
  });
}

/** Reads a row whose cells the driver has corrected. */
export function readCorrected(
  table: Table,
  mapping: Mapping,
  route: RouteTiming,
  { number, cells }: SheetRow,
): ReadRow {
  const corrected = { ...table, rows: [{ number, cells }], expectedCells: undefined };
  return readStops(corrected, mapping, route)[0]!;
}

import {
  MAX_ADDRESS_LENGTH,
  stopDetailsSchema,
  type Point,
  type Route,
  type StopDetails,
} from '../model';
import { parseCoordinates, placeAt } from '../route';
import type { Mapping, Role } from './columns/roles';
import { groupColumns, RowCells, type CellProblem } from './rowCells';
import type { Cell } from './sheet';
import type { StopRow, Table } from './table';
import { readDegrees } from './values/degrees';
import { readDuration, unitOf } from './values/duration';
import { readCode, readPhone, readText } from './values/text';
import { saysNothing, Unreadable } from './values/unreadable';
import { readSpan, toWindow, type Span } from './values/window';

export const EMPTY_ADDRESS = 'empty address';
const SHIFTED =
  'has more cells than there are headings; a comma in a cell may lack quotation marks';

/** One row as it was understood. It can become a stop only when `problem` is null. */
export interface ReadRow {
  row: number;
  address: string;
  /** The flat or unit, when it has a column of its own. It is in `address` too. */
  unit: string;
  point: Point | null;
  details: Partial<StopDetails>;
  problem: { reason: string; columns: number[] } | null;
}

/** What decides the day and the zone of a row's times. */
export type RouteClock = Pick<Route, 'startTime'> & Partial<Pick<Route, 'timeZone'>>;

const TEXT_LIMITS = {
  label: stopDetailsSchema.shape.label.maxLength!,
  notes: stopDetailsSchema.shape.notes.maxLength!,
  phone: stopDetailsSchema.shape.customerPhone.maxLength!,
  address: MAX_ADDRESS_LENGTH,
};

/** Makes a function that reads the table's rows, or corrected copies of them. */
export function rowReader({ columns }: Table, mapping: Mapping, clock: RouteClock) {
  const byRole = groupColumns(mapping);
  const durationUnit = unitOf(columns[mapping.indexOf('serviceMin')]?.heading ?? '');
  const numberFollowsStreet = mapping.indexOf('houseNumber') > mapping.indexOf('address');
  const mapped = mapping.flatMap((role, column) => (role ? [column] : []));

  const readService = remembering((cell) => readDuration(cell, durationUnit));
  const spanReaders = (
    [
      ['windowStart', 'from'],
      ['windowEnd', 'to'],
      ['window', null],
    ] as const
  ).map(([role, side]) => ({
    role,
    reader: remembering((cell) => readSpan(cell, side, clock.timeZone)),
  }));

  function readWindow(cells: RowCells) {
    const whole: Span = {};
    let last: Role | undefined;
    for (const { role, reader } of spanReaders) {
      const [span] = cells.read<Span>(role, reader);
      for (const side of ['from', 'to'] as const) {
        const moment = span?.[side];
        if (!moment) continue;
        if (whole[side] && whole[side].minutes !== moment.minutes) {
          cells.complain(role, 'disagrees with the other time in its row');
          return {};
        }
        whole[side] = moment;
        last = role;
      }
    }
    const window = toWindow(whole, clock.startTime);
    if (!(window instanceof Unreadable)) return window;
    cells.complain(last!, window.complaint);
    return {};
  }

  return (row: StopRow): ReadRow => {
    const cells = new RowCells(row, byRole);
    const limited = (role: keyof typeof TEXT_LIMITS, text: string) => {
      const limit = TEXT_LIMITS[role];
      if (text.length > limit) cells.complain(role, `is longer than ${limit} characters`);
      return text;
    };

    const { address, unit } = readAddress(cells, numberFollowsStreet);
    limited('address', address);
    const point = readPoint(cells, byRole) ?? parseCoordinates(address);
    const details = {
      label: limited('label', cells.read('label', readText).join(' ')),
      notes: limited('notes', cells.read('notes', readText).join('\n')),
      customerPhone: limited('phone', cells.read('phone', readPhone).join()),
      serviceMin: cells.read('serviceMin', readService)[0] ?? undefined,
      ...readWindow(cells),
    };

    let problem = summarize(cells.problems);
    if (!address && !point) problem ??= { reason: EMPTY_ADDRESS, columns: [] };
    if (row.shifted) problem = { reason: `Row ${row.number} ${SHIFTED}`, columns: mapped };
    const shownAddress =
      address || (point ? [placeAt(point).address, unit].filter(Boolean).join(', ') : '');
    return { row: row.number, address: shownAddress, unit, point, details, problem };
  };
}

const summarize = (problems: CellProblem[]) =>
  problems.length === 0
    ? null
    : {
        reason: problems.map(({ reason }) => reason).join('. '),
        columns: [...new Set(problems.map(({ column }) => column))],
      };

function readAddress(cells: RowCells, numberFollowsStreet: boolean) {
  const street = cells.read('address', readCode).join(', ');
  const number = cells.read('houseNumber', readCode).join(' ');
  const unit = cells.read('unit', readCode).join(', ');
  const area = cells.read('area', readCode);
  // A town or a postcode alone is not an address.
  if (!street) return { address: '', unit };
  const line = numberFollowsStreet ? `${street} ${number}` : `${number} ${street}`;
  return { address: [line.trim(), unit, ...area].filter(Boolean).join(', '), unit };
}

function readPoint(cells: RowCells, byRole: ReturnType<typeof groupColumns>): Point | null {
  const before = cells.problems.length;
  const [lat] = cells.read('lat', (cell) => readDegrees(cell, 'lat'));
  const [lon] = cells.read('lon', (cell) => readDegrees(cell, 'lon'));
  const [pair] = cells.read('point', readPair);
  // Exports write 0, 0 for a place that they couldn't find.
  if (!lat && !lon) return pair && (pair.lat || pair.lon) ? pair : null;
  if (typeof lat === 'number' && typeof lon === 'number') return { lat, lon };
  if (cells.problems.length === before) {
    const [given, missing] = lat ? (['lat', 'lon'] as const) : (['lon', 'lat'] as const);
    if (byRole[missing]) cells.complain(missing, 'is empty, but the other coordinate is given');
    else cells.complain(given, 'needs a column with the other coordinate');
  }
  return null;
}

function readPair(cell: Cell): Point | null | Unreadable {
  const text = readText(cell);
  if (saysNothing(text) || /^0, ?0$/.test(text)) return null;
  return parseCoordinates(text) ?? new Unreadable("isn't a latitude and a longitude");
}

/** A day's list repeats a handful of times and durations over all its rows. */
function remembering<Value>(read: (cell: Cell) => Value): (cell: Cell) => Value {
  const known = new Map<string, Value>();
  return (cell) => {
    if (typeof cell !== 'string') return read(cell);
    if (!known.has(cell)) known.set(cell, read(cell));
    return known.get(cell)!;
  };
}

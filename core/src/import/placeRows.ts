import {
  MAX_ADDRESS_LENGTH,
  stopDetailsSchema,
  type FoundPlace,
  type GeocodedPlace,
  type ImportJob,
} from '../model';
import { placeAt, type StopDraft } from '../route';
import type { ReadRow } from './readStops';

export const NOT_CHECKED = "couldn't check";
const BATCH = 100;

/** A row that waits for the geocoder has neither a point nor a problem. */
export const isWaiting = (row: ReadRow) => !row.point && !row.problem;

export const isUnchecked = (row: ReadRow) => row.problem === NOT_CHECKED && !row.skipped;

function withResult(row: ReadRow, place: GeocodedPlace | null | undefined): ReadRow {
  if (!place) return { ...row, problem: 'not found' };
  if (place.precision === 'street') return { ...row, problem: 'only the street was found' };
  if (place.ambiguous) return { ...row, problem: 'more than one place matches' };
  return { ...row, point: { lat: place.lat, lon: place.lon } };
}

/**
 * Geocodes the rows that wait, and those that couldn't be checked before. Never rejects: once a
 * call fails, the rest are marked `NOT_CHECKED`.
 */
export async function placeRows(
  rows: ReadRow[],
  geocode: (addresses: string[]) => Promise<(GeocodedPlace | null)[]>,
  onProgress: (fraction: number) => void,
): Promise<ReadRow[]> {
  const waiting = rows.filter((row) => isWaiting(row) || isUnchecked(row));
  const placed = new Map<ReadRow, ReadRow>(
    waiting.map((row) => [row, { ...row, problem: NOT_CHECKED }]),
  );
  for (let from = 0; from < waiting.length; from += BATCH) {
    const batch = waiting.slice(from, from + BATCH);
    const results = await geocode(batch.map((row) => row.address)).catch(() => null);
    if (!results) break;
    batch.forEach((row, at) =>
      placed.set(row, withResult({ ...row, problem: undefined }, results[at])),
    );
    onProgress((from + batch.length) / waiting.length);
  }
  return rows.map((row) => placed.get(row) ?? row);
}

export type FixedRow = ReadRow & { approximate?: boolean };

const UNIT =
  /(?:\b(?:apt|apartment|flat|unit|suite|ste|floor|room)\b\.? ?#?|#) ?(?:[a-z]?\d[\w-]*|[a-z]\b)/gi;

/** The driver's own pick. A flat number stays in the address, and what it replaces in the notes. */
export function fixRow(row: ReadRow, { address, lat, lon, precision }: FoundPlace): FixedRow {
  const approximate = precision === 'street';
  const fixed = { ...row, point: { lat, lon }, approximate, problem: undefined };
  // The map lacks the house, so the file's number is the only one there is.
  if (approximate && row.address) return fixed;

  const units = row.unit ? [row.unit] : (row.address.match(UNIT) ?? []);
  const withUnits = [address, ...units].join(', ').slice(0, MAX_ADDRESS_LENGTH);
  const written = !address.startsWith(row.address) && `In the file: ${row.address}`;
  const notes = [row.details.notes, written].filter(Boolean).join('\n');
  const fits = stopDetailsSchema.shape.notes.safeParse(notes).success;
  return { ...fixed, address: withUnits, details: fits ? { ...row.details, notes } : row.details };
}

/** The rows that are ready, as stops. They keep the address as the file wrote it. */
export const draftsOf = (rows: FixedRow[]): StopDraft[] =>
  rows.flatMap(({ address, point, details, approximate, problem }) =>
    point && !problem
      ? [{ ...details, ...placeAt(point), ...(address && { address }), approximate }]
      : [],
  );

export function tallyOf(rows: ReadRow[]): Pick<ImportJob, 'totalRows' | 'okRows' | 'failedRows'> {
  const failedRows = rows.flatMap(({ row, problem }) =>
    problem ? [{ row, reason: problem.slice(0, 200) }] : [],
  );
  return { totalRows: rows.length, okRows: draftsOf(rows).length, failedRows };
}

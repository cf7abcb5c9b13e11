import {
  isNumberCell,
  locatesStops,
  readStops,
  suggestMapping,
  tableOf,
  tallyOf,
  type Sheet,
} from '@multistop/core/import';
import { writeClockTime } from '@multistop/core/schedule';

const NEW_ROUTE = { startTime: 8 * 60, timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone };

export function rawCells({ rows }: Sheet) {
  const grid: unknown[][] = [];
  for (const { number, cells } of rows) {
    const values = Array.from(cells, (cell) =>
      isNumberCell(cell) ? cell.number : cell === '' ? null : (cell ?? null),
    );
    grid[number - 1] = values.slice(0, values.findLastIndex((value) => value !== null) + 1);
  }
  return Array.from(grid, (row) => row ?? []);
}

/** What the Import screen would hold with its suggested mapping, before geocoding. */
export function stopsIn(sheet: Sheet) {
  const table = tableOf(sheet);
  const mapping = suggestMapping(table);
  if (!locatesStops(mapping)) throw new Error('No column holds addresses or coordinates.');
  const rows = readStops(table, mapping, NEW_ROUTE);
  const clock = (minutes?: number | null) =>
    typeof minutes === 'number' ? writeClockTime(minutes) : undefined;
  const stops = rows
    .filter((row) => !row.problem)
    .map(({ row, address, point, details }) => ({
      row,
      address: address || undefined,
      label: details.label || undefined,
      notes: details.notes || undefined,
      phone: details.customerPhone || undefined,
      serviceMin: details.serviceMin,
      windowStart: clock(details.windowStart),
      windowEnd: clock(details.windowEnd),
      ...point,
    }));
  return { stops, failed: tallyOf(rows).failedRows };
}

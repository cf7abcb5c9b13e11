import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import {
  readSheet,
  readStops,
  requireFileSize,
  suggestMapping,
  tableOf,
  tallyOf,
  type Sheet,
} from '@multistop/core/import';
import { writeClockTime } from '@multistop/core/schedule';

const NEW_ROUTE = { startTime: 8 * 60, timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone };

function rawCells({ rows }: Sheet) {
  const grid: unknown[][] = [];
  for (const { number, cells } of rows) {
    const values = Array.from(cells, (cell) =>
      typeof cell === 'object' ? cell.number : cell === '' ? null : (cell ?? null),
    );
    grid[number - 1] = values.slice(0, values.findLastIndex((value) => value !== null) + 1);
  }
  return Array.from(grid, (row) => row ?? []);
}

function stopsIn(sheet: Sheet) {
  const table = tableOf(sheet);
  const rows = readStops(table, suggestMapping(table), NEW_ROUTE);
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

try {
  const { values, positionals } = parseArgs({
    options: { cells: { type: 'boolean' } },
    allowPositionals: true,
  });
  const [file] = positionals;
  if (!file) throw new Error('Usage: npm run -s read-stops -- FILE [--cells]');
  // npm runs scripts from the root, wherever the command was typed.
  const path = resolve(process.env.INIT_CWD ?? '', file);
  requireFileSize((await stat(path)).size);
  const sheet = await readSheet(await readFile(path), file);
  console.log(JSON.stringify(values.cells ? rawCells(sheet) : stopsIn(sheet)));
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}

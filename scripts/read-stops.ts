import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import {
  findTable,
  isNumberCell,
  locatesStops,
  readSheet,
  requireSmallFile,
  rowReader,
  suggestMapping,
  type Cell,
  type ReadRow,
  type Sheet,
} from '@multistop/core/import';
import { writeClockTime } from '@multistop/core/schedule';

/** With no route, windows are placed as for one that starts at 08:00. */
const CLOCK = { startTime: 8 * 60 };

function rawValue(cell: Cell) {
  if (isNumberCell(cell)) return cell.number;
  return typeof cell === 'object' || cell === '' ? null : (cell ?? null);
}

function rawRows({ rows }: Sheet) {
  const grid: unknown[][] = [];
  for (const { number, cells } of rows) {
    const values = Array.from(cells, rawValue);
    while (values.at(-1) === null) values.pop();
    if (values.length > 0) grid[number - 1] = values;
  }
  return Array.from(grid, (values) => values ?? []);
}

function describeStop({ row, address, point, details }: ReadRow) {
  const time = (minutes?: number | null) =>
    typeof minutes === 'number' ? writeClockTime(minutes) : undefined;
  return {
    row,
    address,
    label: details.label || undefined,
    notes: details.notes || undefined,
    phone: details.customerPhone || undefined,
    serviceMin: details.serviceMin,
    windowStart: time(details.windowStart),
    windowEnd: time(details.windowEnd),
    ...point,
  };
}

function stopsOf(sheet: Sheet) {
  const table = findTable(sheet);
  const mapping = suggestMapping(table);
  if (!locatesStops(mapping)) throw new Error('No column holds addresses or coordinates.');
  const rows = table.rows.map(rowReader(table, mapping, CLOCK));
  return {
    stops: rows.filter(({ problem }) => !problem).map(describeStop),
    failed: rows.flatMap(({ row, problem }) => (problem ? [{ row, reason: problem.reason }] : [])),
  };
}

try {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { cells: { type: 'boolean' } },
  });
  if (positionals.length !== 1) throw new Error('Usage: npm run -s read-stops -- FILE [--cells]');
  const path = resolve(process.env.INIT_CWD ?? '', positionals[0]!);
  requireSmallFile((await stat(path)).size);
  const sheet = await readSheet(path, await readFile(path));
  console.log(JSON.stringify(values.cells ? rawRows(sheet) : stopsOf(sheet), null, 2));
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}

import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { readSheet, requireFileSize } from '@multistop/core/import';
import { rawCells, stopsIn } from './stopListReport';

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

import { execFile } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { readSheet } from '@multistop/core/import';
import { describe, expect, it } from 'vitest';
import { sharedFile } from '../backend/testing/sharedFile';
import { rawCells, stopsIn } from './stopListReport';

async function run(...args) {
  const command = ['--import', 'tsx', 'scripts/read-stops.ts', ...args];
  return JSON.parse((await promisify(execFile)(process.execPath, command)).stdout);
}

function samplesIn(folder) {
  if (!existsSync(sharedFile(folder))) return [];
  return readdirSync(sharedFile(folder))
    .map((name) => sharedFile(`${folder}/${name}`))
    .map((path) => [path, path.replace(/\.(csv|xlsx)$/, '.expected.json')])
    .filter(([path, reading]) => path !== reading && existsSync(reading))
    .map(([path, reading]) => [path, JSON.parse(readFileSync(reading, 'utf8'))]);
}

const sheetAt = (path) => readSheet(readFileSync(path), path);
const words = (address) => address?.split(/[\s,]+/).join(' ');

describe.skipIf(!existsSync(sharedFile('.')))('the files in ../shared, when it is present', () => {
  it.each(samplesIn('import-samples'))('reads the stops of %s', async (path, expected) => {
    const { stops, failed } = stopsIn(await sheetAt(path));
    const read = stops.map((stop, at) => {
      const listed = Object.keys(expected.stops[at] ?? {}).map((key) => [key, stop[key] ?? null]);
      return Object.fromEntries(listed);
    });
    const tidy = (list) => list.map((stop) => ({ ...stop, address: words(stop.address) }));
    expect(tidy(read)).toEqual(tidy(expected.stops));
    expect(failed).toEqual(
      expected.failed.map(({ row, reason }) => ({
        row,
        reason: reason ?? expect.stringContaining(`${row})`),
      })),
    );
  });

  it.each(samplesIn('xlsx'))('reads the cells of %s', async (path, expected) => {
    const near = (cell) => (typeof cell === 'number' ? expect.closeTo(cell, 8) : cell);
    expect(rawCells(await sheetAt(path))).toEqual(expected.map((row) => row.map(near)));
  });
});

it('exits with the cause when a file cannot be read', async () => {
  await expect(run('frontend/assets/icon.png')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Save it'),
  });
});

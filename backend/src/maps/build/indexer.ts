// A child process: `indexer.ts EXTRACT FOLDER` writes a map's addresses and street tiles.
import { mkdirSync, statSync, writeFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { filesOf } from '../mapFolders';
import { readPbf } from '../osm/readPbf';
import { cutTiles } from '../streetTiles';
import { compileAtlas, type MapFacts } from './atlas';

export type IndexerMessage = { progress: string } | { facts: MapFacts } | { failure: string };

const PASSES = 2;
const [extract = '', folder = ''] = process.argv.slice(2);
const files = filesOf(folder);
const tell = (message: IndexerMessage, then = () => {}) => process.send!(message, then);

process.on('disconnect', () => process.exit(1));
process.on('uncaughtException', ({ message }) => tell({ failure: message }, () => process.exit(1)));

const total = statSync(extract).size * PASSES;
let [read, tenths] = [0, 0];
const { facts, records, lines } = await compileAtlas(
  readPbf(extract, (bytes) => {
    read += bytes;
    if (Math.floor((read / total) * 10) === tenths) return;
    tenths = Math.floor((read / total) * 10);
    tell({ progress: `Reading the extract: ${tenths * 10}%` });
  }),
);

tell({ progress: `Found ${facts.addressCount} addresses on ${records.length} streets` });
await writeFile(files.addresses, jsonLines(records));
mkdirSync(files.tiles);
for (const [key, json] of cutTiles(lines)) writeFileSync(files.tile(key), json);
tell({ facts }, () => process.exit(0));

function* jsonLines(values: unknown[]) {
  for (const value of values) yield `${JSON.stringify(value)}\n`;
}

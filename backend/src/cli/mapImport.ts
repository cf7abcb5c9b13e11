import { resolve } from 'node:path';
import { readSettings } from '../config/settings';
import { openEmbeddedDatabase } from '../db/embedded';
import { openPostgres } from '../db/postgres';
import { importMap } from '../maps';

export async function importMapCommand(fileOrUrl: string, driveOn?: 'left' | 'right') {
  const { DATA_DIR: dataDir, DATABASE_URL } = readSettings('local');
  // npm runs its scripts at the root, wherever the path was typed.
  const typedIn = process.env.npm_lifecycle_event === 'map:import' ? process.env.INIT_CWD : '';
  const source = /^https?:\/\//.test(fileOrUrl) ? fileOrUrl : resolve(typedIn ?? '', fileOrUrl);

  const { db, close } = await (DATABASE_URL
    ? openPostgres(DATABASE_URL)
    : openEmbeddedDatabase(dataDir));
  await importMap({ db, dataDir, source, driveOn, onProgress: console.log }).finally(close);
  console.log(`The map is ready in ${dataDir}${DATABASE_URL ? ' and DATABASE_URL' : ''}.`);
}

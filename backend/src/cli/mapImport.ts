import { resolve } from 'node:path';
import { readSettings } from '../config/settings';
import { DatabaseInUse, openEmbeddedDatabase } from '../db/embedded';
import { openPostgres } from '../db/postgres';
import { importMap } from '../maps';

/** A running local backend holds its database, and stores the new map's addresses itself. */
const unlessInUse = (error: unknown): undefined => {
  if (!(error instanceof DatabaseInUse)) throw error;
};

export async function importMapCommand(fileOrUrl: string, driveOn?: 'left' | 'right') {
  const { DATA_DIR: dataDir, DATABASE_URL } = readSettings('local');
  // npm runs its scripts at the root, wherever the path was typed.
  const typedIn = process.env.npm_lifecycle_event === 'map:import' ? process.env.INIT_CWD : '';
  const source = /^https?:\/\//.test(fileOrUrl) ? fileOrUrl : resolve(typedIn ?? '', fileOrUrl);

  const connection = DATABASE_URL
    ? await openPostgres(DATABASE_URL)
    : await openEmbeddedDatabase(dataDir).catch(unlessInUse);
  try {
    await importMap({ db: connection?.db, dataDir, source, driveOn, onProgress: console.log });
  } finally {
    await connection?.close();
  }
  console.log(`The map is ready in ${dataDir}. A running backend switches to it by itself.`);
}

import { resolve } from 'node:path';
import { readSettings } from '../config/settings';
import { openPostgres } from '../db/postgres';
import { importMap } from '../maps';
import type { DrivingSide } from '../maps/build/customs';
import { isUrl } from '../maps/build/fetchExtract';

export async function importMapCommand(fileOrUrl: string, driveOn?: DrivingSide) {
  const { DATA_DIR: dataDir, DATABASE_URL } = readSettings('local');
  // npm runs its scripts at the root, wherever the path was typed.
  const typedIn = process.env.npm_lifecycle_event === 'map:import' ? process.env.INIT_CWD : '';
  const source = isUrl(fileOrUrl) ? fileOrUrl : resolve(typedIn ?? '', fileOrUrl);

  // A local backend may be holding its embedded database, so it stores the addresses itself.
  const connection = DATABASE_URL ? await openPostgres(DATABASE_URL) : undefined;
  try {
    await importMap({ db: connection?.db, dataDir, source, driveOn, onProgress: console.log });
  } finally {
    await connection?.close();
  }
  console.log(`The map is ready in ${dataDir}. A running backend switches to it by itself.`);
}

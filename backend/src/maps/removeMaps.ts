import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { dropAddresses } from '../places/addressStore';
import { finishedMaps, mapsDir, UNFINISHED, type MapHome } from './mapFolders';

const ABANDONED_AFTER_MS = 24 * 3600_000;

export async function removeMap({ db, dataDir }: MapHome, name: string) {
  if (db) await dropAddresses(db, name.replace(UNFINISHED, ''));
  await rm(join(mapsDir(dataDir), name), { recursive: true, force: true });
}

/** Keeps the map before this one too, since running backends take a moment to leave it. */
export async function removeOldMaps(home: MapHome) {
  for (const name of (await finishedMaps(home.dataDir)).slice(0, -2)) await removeMap(home, name);
  for (const name of await readdir(mapsDir(home.dataDir))) {
    if (!name.endsWith(UNFINISHED)) continue;
    const folder = await stat(join(mapsDir(home.dataDir), name)).catch(() => undefined);
    if (folder && Date.now() - folder.mtimeMs > ABANDONED_AFTER_MS) await removeMap(home, name);
  }
}

import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Database } from '../db/database';
import type { MapFacts } from './build/atlas';

/**
 * Each import fills a new folder under DATA_DIR/maps and renames it when it is complete. Finished
 * folders never change, their names sort by age, and the newest is the one served.
 */
export const mapsDir = (dataDir: string) => join(dataDir, 'maps');

export const UNFINISHED = '.unfinished';

export interface MapHome {
  /** Without it, a backend stores the addresses and clears old maps when it notices a new one. */
  db?: Database;
  dataDir: string;
}

export interface MapManifest extends MapFacts {
  demo: boolean;
  hasRoadGraph: boolean;
}

export const filesOf = (folder: string) => ({
  manifest: join(folder, 'map.json'),
  addresses: join(folder, 'addresses.jsonl'),
  roadGraph: join(folder, 'roads'),
  tiles: join(folder, 'streets'),
  tile: (key: string) => join(folder, 'streets', `${key}.json`),
});

export function ifMissing<T>(fallback: T) {
  return (error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT') return fallback;
    throw error;
  };
}

/** Oldest first. */
export async function finishedMaps(dataDir: string): Promise<string[]> {
  const names = await readdir(mapsDir(dataDir)).catch(ifMissing<string[]>([]));
  return names.filter((name) => /^\d{8}T\d+Z-\w+$/.test(name)).sort();
}

export const readManifest = async (folder: string): Promise<MapManifest> =>
  JSON.parse(await readFile(filesOf(folder).manifest, 'utf8'));

import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { OperatorError } from '../config/operatorError';
import type { Database } from '../db/database';
import { HttpError } from '../http/httpError';
import { RoadRouter } from '../matrix/roadRouter';
import { openAddressSearch, storeAddresses } from '../places/addressStore';
import { geographyOver, type Geography, type OpenMap } from './geography';
import { filesOf, finishedMaps, ifMissing, mapsDir, readManifest } from './mapFolders';
import { removeOldMaps } from './removeMaps';
import { readTile } from './streetTiles';

interface Options {
  db: Database;
  dataDir: string;
  /** How often to look for a newly imported map. */
  watchMs?: number;
}

async function openMap({ db, dataDir }: Options, id: string): Promise<OpenMap> {
  const folder = join(mapsDir(dataDir), id);
  const files = filesOf(folder);
  const { region, demo, style, hasRoadGraph } = await readManifest(folder);
  await storeAddresses(db, id, files.addresses);
  const addresses = await openAddressSearch(db, id, style);
  const router = hasRoadGraph ? await RoadRouter.open(files.roadGraph, region.bounds) : undefined;
  return {
    search: (query, near) => addresses.search(query, near),
    geocode: (rows) => addresses.geocode(rows),
    async matrix(request, caller) {
      if (router) return router.matrix(request, caller);
      throw new HttpError(501, 'no_road_times', 'This server has no road times.');
    },
    region: async () => ({ ...region, demo }),
    tile: (tile) =>
      readTile(tile, (key) => readFile(files.tile(key), 'utf8').catch(ifMissing(undefined))),
  };
}

/** Serves the newest map in `dataDir`, and moves to a newer one once that is ready to answer. */
export async function openGeography(options: Options): Promise<Geography> {
  const { dataDir, watchMs = 2000 } = options;
  const newestId = async () => (await finishedMaps(dataDir)).at(-1);
  let id = await newestId();
  if (!id) throw new OperatorError(`There is no map in ${dataDir}. Import one first.`);
  let map = await openMap(options, id);
  await removeOldMaps(options);

  async function moveToNewest() {
    const newest = await newestId();
    if (!newest || newest === id) return;
    map = await openMap(options, newest);
    id = newest;
    await removeOldMaps(options);
  }
  let moving: Promise<void> | undefined;
  const watch = setInterval(() => {
    moving ??= moveToNewest()
      .catch((error: Error) => console.error(`Couldn't finish changing maps: ${error.message}`))
      .finally(() => (moving = undefined));
  }, watchMs).unref();

  return geographyOver(
    async () => map,
    async () => {
      clearInterval(watch);
      await moving;
    },
  );
}

import { estimateLeg } from '@multistop/core/schedule';
import { AddressSearch } from '../places/addressSearch';
import { compileAtlas } from './build/atlas';
import { demoTown } from './demo/town';
import { geographyOver, type Geography, type OpenMap } from './geography';
import type { OsmElement } from './osm/elements';
import { cutTiles, readTile } from './streetTiles';

const SPEED_KMH = 30;

async function inMemory(elements: OsmElement[]): Promise<OpenMap> {
  const { facts, records, lines } = await compileAtlas(() => [elements]);
  const tiles = new Map(cutTiles(lines));
  const addresses = new AddressSearch(
    records.map(({ street }) => street),
    facts.style,
    async (ids) => new Map(ids.map((id) => [id, records[id]!.houses])),
  );
  return {
    search: (query, near) => addresses.search(query, near),
    geocode: (rows) => addresses.geocode(rows),
    matrix: async ({ sources, targets }) =>
      sources.map((from) => targets.map((to) => estimateLeg(from, to, SPEED_KMH))),
    region: async () => ({ ...facts.region, demo: true }),
    tile: (tile) => readTile(tile, async (key) => tiles.get(key)),
  };
}

/** A town held in memory, with straight-line legs. It needs no files, database or Valhalla. */
export function standInGeography(town: () => OsmElement[] = demoTown): Geography {
  let map: ReturnType<typeof inMemory> | undefined;
  return geographyOver(() => (map ??= inMemory(town())));
}

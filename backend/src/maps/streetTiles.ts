import type { StreetTile } from '@multistop/core/model';
import simplify from 'simplify-js';
import { appendTo } from './appendTo';

export const MIN_ZOOM = 8;
export const MAX_ZOOM = 16;
/** Deeper tiles are picked out of the one at this zoom that holds them. */
const DEEPEST_STORED = 14;
const TILE_PIXELS = 256;
/** Lines just outside a tile still paint into it. */
const MARGIN = 8 / TILE_PIXELS;

type TileLine = StreetTile['lines'][number];

export interface TileId {
  z: number;
  x: number;
  y: number;
}

export interface MapLine extends Omit<TileLine, 'points'> {
  fromZoom: number;
  /** Longitude, latitude, longitude and so on, which takes a quarter of the memory of pairs. */
  path: number[];
}

/** In web-mercator tiles at that zoom. */
function project(lon: number, lat: number, zoom: number) {
  const y = 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI);
  return { lon, lat, x: (lon / 360 + 0.5) * 2 ** zoom, y: y * 2 ** zoom };
}
type Vertex = ReturnType<typeof project>;

const keyOf = ({ z, x, y }: TileId) => `${z}-${x}-${y}`;

/** The unbroken stretches of a line in each tile that it may cross. */
function stretchesByTile(vertices: Vertex[], z: number): Map<string, Vertex[][]> {
  const tiles = new Map<string, Vertex[][]>();
  vertices.slice(1).forEach((b, i) => {
    const a = vertices[i]!;
    for (let x = Math.floor(Math.min(a.x, b.x) - MARGIN); x <= Math.max(a.x, b.x) + MARGIN; x++) {
      for (let y = Math.floor(Math.min(a.y, b.y) - MARGIN); y <= Math.max(a.y, b.y) + MARGIN; y++) {
        const key = keyOf({ z, x, y });
        const stretch = tiles.get(key)?.at(-1);
        if (stretch?.at(-1) === a) stretch.push(b);
        else appendTo(tiles, key, [a, b]);
      }
    }
  });
  return tiles;
}

function tilesAt(z: number, lines: MapLine[]): Map<string, string[]> {
  const deepest = z === DEEPEST_STORED;
  const detail = deepest ? MAX_ZOOM : z;
  const pixel = 2 ** (z - detail) / TILE_PIXELS;
  const pixelOf = ({ x, y }: Vertex) => `${Math.floor(x / pixel)},${Math.floor(y / pixel)}`;
  const decimals = z < 12 ? 4 : 5;
  const tiles = new Map<string, string[]>();
  for (const { kind, name, fromZoom, path } of lines) {
    if (fromZoom > detail) continue;
    const all = Array.from({ length: path.length / 2 }, (_, i) =>
      project(path[2 * i]!, path[2 * i + 1]!, z),
    );
    const vertices = simplify(all, pixel / 2) as Vertex[];
    if (new Set(vertices.map(pixelOf)).size < 2) continue;
    for (const [key, stretches] of stretchesByTile(vertices, z)) {
      for (const stretch of stretches) {
        const points = stretch.map(({ lon, lat }) => [
          +lon.toFixed(decimals),
          +lat.toFixed(decimals),
        ]);
        appendTo(tiles, key, JSON.stringify({ kind, name: deepest ? name : undefined, points }));
      }
    }
  }
  return tiles;
}

/** Every tile to store, as its key and its JSON, each thinned to what its zoom can show. */
export function* cutTiles(lines: MapLine[]): Generator<[key: string, json: string]> {
  for (let z = MIN_ZOOM; z <= DEEPEST_STORED; z++) {
    for (const [key, drawn] of tilesAt(z, lines)) yield [key, `{"lines":[${drawn.join()}]}`];
  }
}

export async function readTile(
  tile: TileId,
  stored: (key: string) => Promise<string | undefined>,
): Promise<StreetTile> {
  const up = Math.max(0, tile.z - DEEPEST_STORED);
  const json = await stored(keyOf({ z: tile.z - up, x: tile.x >> up, y: tile.y >> up }));
  const { lines }: StreetTile = json ? JSON.parse(json) : { lines: [] };
  if (up === 0) return { lines: lines.filter(({ kind }) => kind !== 'service') };
  const crosses = ({ points }: TileLine) => {
    const vertices = points.map(([lon, lat]) => project(lon, lat, tile.z));
    return stretchesByTile(vertices, tile.z).has(keyOf(tile));
  };
  return { lines: lines.filter(crosses) };
}

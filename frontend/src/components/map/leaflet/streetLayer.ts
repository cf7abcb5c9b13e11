import type { StreetTile } from '@multistop/core/model';
import { CRS, GridLayer, latLng, type Coords, type DoneCallback } from 'leaflet';
import { BROWSER_FONT, mapColors, palette } from '@/constants/theme';
import { fetchStreetTile } from '@/src/api/geography';

const TILE = 256;
const DEEPEST_SERVED_ZOOM = 16;
const KEPT_TILES = 200;
const NAMES_FROM_ZOOM = 15;

type Line = StreetTile['lines'][number];
type Path = { x: number; y: number }[];

/** Bottom to top, with each kind's width at zoom 15. */
const WIDTHS: [Line['kind'], number][] = [
  ['water', 9],
  ['service', 1.5],
  ['minor', 4],
  ['major', 6.5],
];

// Shared by all maps, so that Drive opens with the streets that the editor loaded.
const tiles = new Map<string, Promise<StreetTile>>();

function tileCovering({ x, y, z }: Coords): Promise<StreetTile> {
  const up = Math.max(0, z - DEEPEST_SERVED_ZOOM);
  const address = [z - up, x >> up, y >> up] as const;
  const key = address.join('/');
  let tile = tiles.get(key);
  if (!tile) {
    tiles.set(key, (tile = fetchStreetTile(...address)));
    tile.catch(() => tiles.delete(key));
    if (tiles.size > KEPT_TILES) tiles.delete(tiles.keys().next().value ?? key);
  }
  return tile;
}

function strokeAll(pen: CanvasRenderingContext2D, paths: Path[], color: string, width: number) {
  pen.beginPath();
  for (const path of paths) {
    path.forEach(({ x, y }, index) => (index === 0 ? pen.moveTo(x, y) : pen.lineTo(x, y)));
  }
  pen.strokeStyle = color;
  pen.lineWidth = width;
  pen.stroke();
}

/** Writes each name once, along a straight piece of its street that lies inside the tile. */
function writeNames(pen: CanvasRenderingContext2D, lines: (Line & { path: Path })[]) {
  pen.font = `500 12px ${BROWSER_FONT}`;
  pen.textAlign = 'center';
  pen.textBaseline = 'middle';
  pen.fillStyle = palette.supporting;
  const written: { name: string; x: number; y: number }[] = [];
  for (const { name, path } of lines) {
    if (!name) continue;
    const reach = pen.measureText(name).width / 2;
    path.forEach((to, index) => {
      const from = path[index - 1];
      if (!from || Math.hypot(to.x - from.x, to.y - from.y) < reach) return;
      const [x, y] = [(from.x + to.x) / 2, (from.y + to.y) / 2];
      if (Math.min(x, y, TILE - x, TILE - y) < reach) return;
      if (written.some((at) => at.name === name || Math.hypot(at.x - x, at.y - y) < 64)) return;
      written.push({ name, x, y });
      pen.save();
      pen.translate(x, y);
      pen.rotate(Math.atan((to.y - from.y) / (to.x - from.x)));
      pen.fillText(name, 0, 0);
      pen.restore();
    });
  }
}

function draw(pen: CanvasRenderingContext2D, tile: StreetTile, { x, y, z }: Coords) {
  const lines = tile.lines.map((line) => ({
    ...line,
    path: line.points.map(([lon, lat]) =>
      CRS.EPSG3857.latLngToPoint(latLng(lat, lon), z).subtract([x * TILE, y * TILE]),
    ),
  }));
  pen.lineCap = pen.lineJoin = 'round';
  for (const [kind, baseWidth] of WIDTHS) {
    const paths = lines.filter((line) => line.kind === kind).map((line) => line.path);
    const width = Math.max(0.8, baseWidth * 1.6 ** (z - 15));
    if (kind !== 'water') strokeAll(pen, paths, mapColors.casing, width + 1.2);
    strokeAll(pen, paths, mapColors[kind], width);
  }
  if (z >= NAMES_FROM_ZOOM) writeNames(pen, lines);
}

/** Streets from our own backend, drawn on a canvas per tile. */
export class StreetLayer extends GridLayer {
  protected override createTile(coords: Coords, done: DoneCallback): HTMLElement {
    const canvas = document.createElement('canvas');
    const scale = Math.min(2, window.devicePixelRatio);
    canvas.width = canvas.height = TILE * scale;
    tileCovering(coords).then(
      (tile) => {
        const pen = canvas.getContext('2d');
        pen?.scale(scale, scale);
        if (pen) draw(pen, tile, coords);
        done(undefined, canvas);
      },
      (error: Error) => done(error, canvas),
    );
    return canvas;
  }
}

import type { Point } from '@multistop/core/model';
import { metersBetween } from '@multistop/core/schedule';
import Flatbush from 'flatbush';
import { nameKey } from '../../places/tokens';
import { appendTo } from '../appendTo';
import type { Survey } from './survey';
import { tidyName } from './tagRules';

/** How far from its centre each kind of place typically reaches, in metres. */
const SETTLEMENTS: Partial<Record<string, number>> = { city: 10_000, town: 4000, village: 2000 };
// prettier-ignore
const REACH: Partial<Record<string, number>> = {
  ...SETTLEMENTS, borough: 4000, suburb: 1500, quarter: 1000, neighbourhood: 1000, hamlet: 500,
};
/** Borders are sliced into bands, and nearby places are worked out once per cell, this wide. */
const CELL_DEGREES = 0.002;
const cellOf = (degrees: number) => Math.floor(degrees / CELL_DEGREES);

export interface Locality {
  town: string;
  /** Keys of every name that the spot may go by. */
  areas: string[];
}

type Border = ReturnType<typeof sliced>;

function sliced({ names, level, paths }: Survey['borders'][number]) {
  const bands = new Map<number, [number, number, number, number][]>();
  let [west, south, east, north] = [180, 90, -180, -90];
  for (const path of paths) {
    for (let i = 2; i < path.length; i += 2) {
      const edge = path.slice(i - 2, i + 2) as [number, number, number, number];
      const [low, high] = [Math.min(edge[1], edge[3]), Math.max(edge[1], edge[3])];
      [south, north] = [Math.min(south, low), Math.max(north, high)];
      [west, east] = [Math.min(west, edge[0], edge[2]), Math.max(east, edge[0], edge[2])];
      for (let band = cellOf(low); band <= cellOf(high); band++) appendTo(bands, band, edge);
    }
  }
  return { names, level, bands, box: [west, south, east, north] as const };
}

/** Counts crossings, so a border's ways need not be joined into rings first. */
function encloses({ bands }: Border, { lat, lon }: Point): boolean {
  let inside = false;
  for (const [x1, y1, x2, y2] of bands.get(cellOf(lat)) ?? []) {
    if (y1 > lat !== y2 > lat && lon < x1 + ((lat - y1) / (y2 - y1)) * (x2 - x1)) inside = !inside;
  }
  return inside;
}

function indexOf(boxes: (readonly [number, number, number, number])[]) {
  if (boxes.length === 0) return undefined;
  const index = new Flatbush(boxes.length);
  for (const box of boxes) index.add(...box);
  index.finish();
  return index;
}

/** Names the town at a point: by its border where the extract holds it, else by nearness. */
export function townFinder(survey: Survey): (point: Point) => Locality {
  const borders = survey.borders.map(sliced);
  const borderIndex = indexOf(borders.map(({ box }) => box));
  const borderAt = (point: Point) =>
    borderIndex
      ?.search(point.lon, point.lat, point.lon, point.lat, (i) => encloses(borders[i]!, point))
      .sort((a, b) => borders[b]!.level - borders[a]!.level)[0];

  const places = survey.places
    .filter(({ kind }) => REACH[kind])
    .map((place) => ({ ...place, keys: place.names.map(nameKey), border: borderAt(place) }));
  const placeIndex = indexOf(places.map(({ lon, lat }) => [lon, lat, lon, lat]));

  function localityAt(point: Point, border: number | undefined): Locality {
    const around = placeIndex?.search(
      point.lon - 0.3,
      point.lat - 0.2,
      point.lon + 0.3,
      point.lat + 0.2,
    );
    const near = (around ?? [])
      .map((i) => places[i]!)
      .filter((place) => place.border === border)
      .map((place) => ({ place, reaches: metersBetween(place, point) / REACH[place.kind]! }))
      .sort((a, b) => a.reaches - b.reaches);
    const settlement = near.find(({ place }) => SETTLEMENTS[place.kind]);
    const guess = settlement && settlement.reaches < 1 ? settlement : near[0];
    const plausible = near.filter(({ place, reaches }) =>
      SETTLEMENTS[place.kind] ? reaches <= settlement!.reaches * 1.5 : reaches < 3,
    );
    const borderNames = border === undefined ? [] : borders[border]!.names;
    return {
      town: tidyName(borderNames[0] ?? guess?.place.names[0]),
      areas: [...borderNames.map(nameKey), ...plausible.flatMap(({ place }) => place.keys)],
    };
  }

  const cells = new Map<string, Locality>();
  return (point) => {
    const border = borderAt(point);
    const cell = `${cellOf(point.lat)} ${cellOf(point.lon)} ${border}`;
    if (!cells.has(cell)) cells.set(cell, localityAt(point, border));
    return cells.get(cell)!;
  };
}

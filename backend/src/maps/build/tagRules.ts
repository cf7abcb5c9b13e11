import type { Tags } from '../osm/elements';
import type { MapLine } from '../streetTiles';

type Look = Pick<MapLine, 'kind' | 'fromZoom'>;

const ROADS = new Map(
  Object.entries<Look>({
    motorway: { kind: 'major', fromZoom: 8 },
    trunk: { kind: 'major', fromZoom: 8 },
    primary: { kind: 'major', fromZoom: 9 },
    secondary: { kind: 'major', fromZoom: 11 },
    tertiary: { kind: 'minor', fromZoom: 12 },
    unclassified: { kind: 'minor', fromZoom: 13 },
    residential: { kind: 'minor', fromZoom: 13 },
    living_street: { kind: 'minor', fromZoom: 13 },
    road: { kind: 'minor', fromZoom: 13 },
    pedestrian: { kind: 'service', fromZoom: 15 },
    service: { kind: 'service', fromZoom: 15 },
    track: { kind: 'service', fromZoom: 15 },
  }),
);

export const roadLook = ({ highway = '' }: Tags) => ROADS.get(highway.replace(/_link$/, ''));

export function waterLook({ natural, waterway }: Tags): Look | undefined {
  if (natural === 'coastline') return { kind: 'water', fromZoom: 8 };
  if (waterway === 'river') return { kind: 'water', fromZoom: 10 };
  if (waterway === 'canal' || natural === 'water') return { kind: 'water', fromZoom: 13 };
  return undefined;
}

/** A thing's name first, then its other names and translations. */
export const namesOf = (tags: Tags): string[] =>
  [
    tags.name,
    ...Object.keys(tags)
      .filter((key) => /^(name:[a-z]{2}|(alt|short|official)_name)$/.test(key))
      .flatMap((key) => tags[key]!.split(';')),
  ].filter((name): name is string => Boolean(name));

export const adminLevel = (tags: Tags) =>
  tags.boundary === 'administrative' ? Number(tags.admin_level) : NaN;

/** Municipalities are level 8 in most countries and 7 in some. */
export const isTownBorder = (tags: Tags) => [7, 8].includes(adminLevel(tags)) && !!tags.name;

/** Drops what mappers add after a comma or in brackets: "Vancouver, BC", "Balzers (FL)". */
export const tidyName = (name = '') =>
  name
    .replace(/[,(].*/s, '')
    .replace(/\s+/g, ' ')
    .trim();

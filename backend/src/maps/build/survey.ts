import type { Bounds, Point } from '@multistop/core/model';
import { degreesOutside } from '../bounds';
import type { OsmElement, OsmRelation, OsmSource, OsmWay, Tags } from '../osm/elements';
import { NodeStore } from '../osm/nodeStore';
import type { MapLine } from '../streetTiles';
import { adminLevel, isTownBorder, namesOf, roadLook, tidyName, waterLook } from './tagRules';
import { vote, type Tally } from './tally';

export interface Address extends Point {
  number: string;
  street: string;
  town: string;
  postcode: string;
}

/** What the app needs out of an extract. */
export interface Survey {
  addresses: Address[];
  roads: (Point & { names: string[] })[];
  lines: MapLine[];
  places: (Point & { kind: string; names: string[] })[];
  borders: { names: string[]; level: number; paths: number[][] }[];
  /** Names of counties, states and countries. */
  regions: Set<string>;
  /** How often each country's code appears. */
  countries: Tally;
}

/** Some extracts carry strays from other continents; anything this far outside the box is one. */
const STRAY_DEGREES = 0.5;

function centreOf(path: number[]): Point | undefined {
  const closed = path.length > 2 && path[0] === path.at(-2) && path[1] === path.at(-1);
  const count = path.length / 2 - (closed ? 1 : 0);
  let [lon, lat] = [0, 0];
  for (let i = 0; i < count; i++) [lon, lat] = [lon + path[2 * i]!, lat + path[2 * i + 1]!];
  return count > 0 ? { lat: +(lat / count).toFixed(7), lon: +(lon / count).toFixed(7) } : undefined;
}

class Surveyor {
  readonly survey: Survey = {
    addresses: [],
    roads: [],
    lines: [],
    places: [],
    borders: [],
    regions: new Set(),
    countries: new Map(),
  };
  box?: Bounds;
  private readonly nodes = new NodeStore();
  /** The nodes of ways that relations are built from, once read. */
  private readonly memberWays = new Map<number, number[] | undefined>();
  private readonly streetOfMember = new Map<string, string>();

  /** First pass: positions, and what relations will need from the ways that precede them. */
  prepare(element: OsmElement) {
    if (element.type === 'node') this.nodes.add(element);
    if (element.type !== 'relation') return;
    const { tags = {}, members } = element;
    const shaped = tags['addr:housenumber'] || isTownBorder(tags) || waterLook(tags);
    for (const { type, ref } of members) {
      if (shaped && type === 'way') this.memberWays.set(ref, undefined);
      if (tags.type === 'associatedStreet' && tags.name)
        this.streetOfMember.set(type + ref, tags.name);
    }
  }

  collect(element: OsmElement) {
    if (element.type === 'way' && this.memberWays.has(element.id)) {
      this.memberWays.set(element.id, element.refs);
    }
    const { tags } = element;
    if (!tags) return;
    if (element.type === 'way') this.collectWay(element, tags);
    else if (element.type === 'relation') this.collectRelation(element, tags);
    else if (this.isInside(element)) {
      const { lat, lon } = element;
      this.addAddress(element, tags, element);
      if (tags.place && tags.name) {
        this.survey.places.push({ lat, lon, kind: tags.place, names: namesOf(tags) });
      }
    }
  }

  private collectWay(way: OsmWay, tags: Tags) {
    const road = roadLook(tags);
    const look = road ?? waterLook(tags);
    if (!look && !tags['addr:housenumber']) return;
    const path = this.nodes.pathOf(way.refs);
    const centre = centreOf(path);
    if (!centre || !this.isInside(centre)) return;
    this.addAddress(way, tags, centre);
    if (look) this.survey.lines.push({ ...look, name: tags.name, path: path.slice() });
    if (road && tags.name) {
      const middle = 2 * Math.floor(path.length / 4);
      this.survey.roads.push({ lon: path[middle]!, lat: path[middle + 1]!, names: namesOf(tags) });
    }
  }

  private collectRelation(relation: OsmRelation, tags: Tags) {
    const level = adminLevel(tags);
    if (level <= 6) {
      const [country = '', state = ''] = (tags['ISO3166-2'] ?? tags['ISO3166-1'] ?? '').split('-');
      for (const name of [...namesOf(tags), state]) this.survey.regions.add(name);
      this.countCountry(country);
    }
    const ways = relation.members.filter(({ type }) => type === 'way');
    const members = ways.map(({ ref }) => this.memberWays.get(ref) ?? []);
    const paths = members.map((refs) => this.nodes.pathOf(refs));
    const whole = paths.every(
      (path, i) => path.length > 0 && path.length === members[i]!.length * 2,
    );
    if (isTownBorder(tags) && whole && paths.length > 0) {
      this.survey.borders.push({ names: namesOf(tags), level, paths });
    }
    const centre = centreOf(paths.flat());
    if (!centre || !this.isInside(centre)) return;
    this.addAddress(relation, tags, centre);
    const look = tags.type === 'multipolygon' && waterLook(tags);
    if (look) for (const path of paths) this.survey.lines.push({ ...look, path });
  }

  private addAddress({ type, id }: OsmElement, tags: Tags, { lat, lon }: Point) {
    const number = tags['addr:housenumber']?.trim();
    if (!number) return;
    const street = tidyName(
      tags['addr:street'] ?? tags['addr:place'] ?? this.streetOfMember.get(type + id),
    );
    if (!street) return;
    const [town, postcode] = [tidyName(tags['addr:city']), tidyName(tags['addr:postcode'])];
    this.survey.addresses.push({ lat, lon, number, street, town, postcode });
    this.survey.regions.add(tags['addr:state'] ?? tags['addr:province'] ?? '');
    this.countCountry(tags['addr:country']);
  }

  private countCountry(code = '') {
    if (/^[A-Z]{2}$/.test(code)) vote(this.survey.countries, code);
  }

  private isInside(point: Point): boolean {
    return !this.box || degreesOutside(this.box, point) < STRAY_DEGREES;
  }
}

/** Reads the extract twice, keeping only node positions and what the survey holds. */
export async function surveyExtract(source: OsmSource): Promise<Survey> {
  const surveyor = new Surveyor();
  for await (const block of source()) {
    for (const element of block) {
      if (element.type) surveyor.prepare(element);
      else if (element.bbox && element.bbox.left < element.bbox.right) {
        const { bottom, left, top, right } = element.bbox;
        surveyor.box = {
          south: bottom / 1e9,
          west: left / 1e9,
          north: top / 1e9,
          east: right / 1e9,
        };
      }
    }
  }
  for await (const block of source()) {
    for (const element of block) if (element.type) surveyor.collect(element);
  }
  return surveyor.survey;
}

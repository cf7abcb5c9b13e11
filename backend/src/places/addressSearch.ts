import { setImmediate } from 'node:timers/promises';
import {
  MAX_ADDRESS_LENGTH,
  type FoundPlace,
  type GeocodedPlace,
  type Point,
} from '@multistop/core/model';
import { metersBetween } from '@multistop/core/schedule';
import { LRUCache } from 'lru-cache';
import { COST } from './costs';
import { HouseFinder } from './houseNumbers';
import { labelOf } from './label';
import { QueryReader, type Reading } from './readings';
import type { AddressStyle, House, Street } from './street';
import { postcodeCost } from './towns';

const MAX_SUGGESTIONS = 8;
/** Streets whose houses are fetched at a time, and in all, for one query. */
const BATCH = 16;
const MAX_STREETS = 256;
const CACHED_HOUSES = 150_000;
/** Two matches this close are one door. */
const SAME_PLACE_METERS = 100;

export type HouseLoader = (streetIds: number[]) => Promise<Map<number, House[]>>;

interface Match {
  place: FoundPlace;
  cost: number;
  doubt: number;
}

/** Nearness settles ties, and never outweighs a better reading. */
const remoteness = (point: Point, near?: Point) =>
  near ? (0.9 * COST.variant) / (1 + 5000 / metersBetween(point, near)) : 0;

const byCost = (a: { cost: number }, b: { cost: number }) => a.cost - b.cost;

/** Search over one map. Street names are matched in memory; houses are loaded as needed. */
export class AddressSearch {
  private readonly reader: QueryReader;
  private readonly finders = new LRUCache<number, HouseFinder>({ maxSize: CACHED_HOUSES });

  constructor(
    streets: Street[],
    private readonly style: AddressStyle,
    private readonly loadHouses: HouseLoader,
  ) {
    this.reader = new QueryReader(streets, style);
  }

  /** Suggestions for what has been typed so far, best first. */
  async search(query: string, near?: Point): Promise<FoundPlace[]> {
    const matches = await this.match(query, near, MAX_SUGGESTIONS, BATCH * 4);
    return matches.slice(0, MAX_SUGGESTIONS).map(({ place }) => place);
  }

  async geocode(addresses: string[]): Promise<(GeocodedPlace | null)[]> {
    const places: (GeocodedPlace | null)[] = [];
    for (const address of addresses) {
      places.push(await this.bestMatch(address));
      // Other requests get in between rows.
      await setImmediate();
    }
    return places;
  }

  /** The best match, `ambiguous` when another fits as well or when it took a doubtful reading. */
  private async bestMatch(address: string): Promise<GeocodedPlace | null> {
    const [best, next] = await this.match(address, undefined, 2, MAX_STREETS);
    if (!best) return null;
    const rivalled = next?.place.precision === best.place.precision && next.cost === best.cost;
    return rivalled || best.doubt >= COST.doubt ? { ...best.place, ambiguous: true } : best.place;
  }

  private async match(query: string, near: Point | undefined, wanted: number, maxStreets: number) {
    const readings = this.reader.read(query);
    const cheapest = new Map<Street, Reading & { rank: number }>();
    for (const reading of readings) {
      if (reading.cost >= (cheapest.get(reading.street)?.cost ?? Infinity)) continue;
      cheapest.set(reading.street, {
        ...reading,
        rank: reading.cost + remoteness(reading.street, near),
      });
    }
    const queue = [...cheapest.values()].sort((a, b) => a.rank - b.rank).slice(0, maxStreets);
    // A street that fits well but lacks the house is the answer; a worse fit that has it is not.
    const candidates = queue.filter(
      ({ cost, doubt }) => cost <= queue[0]!.cost + COST.typo || doubt === COST.wrongTown,
    );

    let matches: Match[] = [];
    for (let at = 0; at < candidates.length; at += BATCH) {
      if ((matches[wanted - 1]?.cost ?? Infinity) <= candidates[at]!.rank) break;
      const batch = candidates.slice(at, at + BATCH);
      const finders = await this.findersFor(batch.filter(({ number }) => number.length > 0));
      const found = batch.flatMap((r) => this.placesFor(r, finders.get(r.street.id), near));
      matches = distinct([...matches, ...found].sort(byCost), wanted);
    }
    return matches.filter(({ cost }) => cost < matches[0]!.cost + COST.missingHouse);
  }

  private async findersFor(readings: Reading[]) {
    const finders = new Map(readings.map(({ street }) => [street.id, this.finders.get(street.id)]));
    const missing = [...finders.keys()].filter((id) => !finders.get(id));
    if (missing.length === 0) return finders;
    for (const [id, houses] of await this.loadHouses(missing)) {
      const finder = new HouseFinder(houses, this.style.numberFirst);
      this.finders.set(id, finder, { size: houses.length + 1 });
      finders.set(id, finder);
    }
    return finders;
  }

  private placesFor(reading: Reading, finder: HouseFinder | undefined, near?: Point): Match[] {
    const { street, number, numberFirst, whereabouts } = reading;
    const match = (point: Point, cost: number, house?: House): Match => ({
      place: {
        address: labelOf(street, this.style, house).slice(0, MAX_ADDRESS_LENGTH),
        lat: point.lat,
        lon: point.lon,
        precision: house ? 'address' : 'street',
      },
      cost: reading.cost + cost + remoteness(point, near),
      doubt: Math.max(reading.doubt, house ? cost : 0),
    });
    const pointOf = ([, lat, lon]: House) => ({ lat, lon });
    if (number.length === 0) return [match(street, 0)];
    const found = finder?.find(number, numberFirst) ?? [];
    if (found.length > 0) {
      return found.map(({ house, cost }) =>
        match(pointOf(house), cost + postcodeCost(house[3], whereabouts), house),
      );
    }
    const neighbour = finder?.nearest(number);
    return [match(neighbour ? pointOf(neighbour) : street, COST.missingHouse)];
  }
}

/** The first `count` matches that are different places. A shop and its building are one. */
function distinct(matches: Match[], count: number): Match[] {
  const kept: Match[] = [];
  const streetOf = ({ address }: FoundPlace) =>
    address.split(',')[0]!.replace(/^\d\S* | \d\S*$/, '');
  for (const match of matches) {
    const repeats = ({ place }: Match) =>
      place.precision === match.place.precision &&
      streetOf(place) === streetOf(match.place) &&
      metersBetween(place, match.place) < SAME_PLACE_METERS;
    if (kept.length < count && !kept.some(repeats)) kept.push(match);
  }
  return kept;
}

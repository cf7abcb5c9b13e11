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
import { nameKey } from './tokens';
import { postcodeCost } from './towns';

const MAX_SUGGESTIONS = 8;
/** Streets whose houses are fetched at a time, and in all for a suggestion or an imported row. */
const BATCH = 16;
const MAX_STREETS_TYPING = 96;
const MAX_STREETS_IMPORTING = 256;
/** Costs closer than this differ only by spelling. */
const TIE = COST.variant / 2;
const CACHED_HOUSES = 150_000;
/** Two matches this close are one door. */
const SAME_PLACE_METERS = 100;
/** A street with no mapped houses ranks as if its nearest number were this far off. */
const UNKNOWN_GAP = 100;

type HouseLoader = (streetIds: number[]) => Promise<Map<number, House[]>>;

type Candidate = Reading & { rank: number };

interface Match {
  place: FoundPlace;
  reading: Reading;
  cost: number;
  doubtful: boolean;
}

/** Grows with `amount`, but too slowly to outweigh a better reading. */
const tieBreak = (amount: number) => COST.variant * Math.min(1, Math.log1p(amount) / 13);

const remoteness = (point: Point, near?: Point) =>
  near ? tieBreak(metersBetween(point, near) / 100) : 0;

const byCost = (a: { cost: number }, b: { cost: number }) => a.cost - b.cost;

const isSameName = (a: Reading, b: Reading) =>
  nameKey(a.street.names[0]!) === nameKey(b.street.names[0]!);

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
    const candidates = this.candidatesFor(query, near).slice(0, MAX_STREETS_TYPING);
    const matches = await this.match(candidates, MAX_SUGGESTIONS, near);
    return matches.map(({ place }) => place);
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
    const candidates = this.candidatesFor(address).slice(0, MAX_STREETS_IMPORTING);
    const [best, next] = await this.match(candidates, 2);
    if (!best) return null;
    const rivalled = next?.place.precision === best.place.precision && next.cost - best.cost < TIE;
    // Park Road lacks the number, and Park Road North has it.
    const named = candidates[0]!;
    const strayed = best.reading.cost - named.cost > TIE && !isSameName(best.reading, named);
    return rivalled || strayed || best.doubtful ? { ...best.place, ambiguous: true } : best.place;
  }

  /** The best reading of each street worth looking in, likeliest first. */
  private candidatesFor(query: string, near?: Point): Candidate[] {
    const cheapest = new Map<Street, Candidate>();
    for (const reading of this.reader.read(query)) {
      const { street, cost } = reading;
      if (cost >= (cheapest.get(street)?.cost ?? Infinity)) continue;
      cheapest.set(street, Object.assign(reading, { rank: cost + remoteness(street, near) }));
    }
    const queue = [...cheapest.values()].sort((a, b) => a.rank - b.rank);
    // A street that fits well but lacks the house is the answer; a worse fit that has it is not.
    return queue.filter(
      ({ cost, doubt }) => cost <= queue[0]!.cost + COST.typo || doubt === COST.wrongTown,
    );
  }

  private async match(candidates: Candidate[], wanted: number, near?: Point): Promise<Match[]> {
    let matches: Match[] = [];
    for (let at = 0; at < candidates.length; at += BATCH) {
      if ((matches[wanted - 1]?.cost ?? Infinity) <= candidates[at]!.rank) break;
      const batch = candidates.slice(at, at + BATCH);
      const finders = await this.findersFor(batch.filter(({ number }) => number.length > 0));
      const found = batch.flatMap((r) => this.placesFor(r, finders.get(r.street.id), near));
      matches = distinct([...matches, ...found].sort(byCost), wanted);
    }
    // Once a house leads, streets that lack it and houses in other towns are only noise.
    const [best] = matches;
    return best?.place.precision === 'address'
      ? matches.filter(
          ({ place, cost }) =>
            place.precision === 'address' && cost < best.cost + COST.missingHouse,
        )
      : matches;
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
      reading,
      cost: reading.cost + cost + remoteness(point, near),
      doubtful: !!reading.guessed || Math.max(reading.doubt, house ? cost : 0) >= COST.doubt,
    });
    const pointOf = ([, lat, lon]: House) => ({ lat, lon });
    if (number.length === 0) return [match(street, 0)];
    const found = finder?.find(number, numberFirst) ?? [];
    if (found.length > 0) {
      return found.map(({ house, cost }) =>
        match(pointOf(house), cost + postcodeCost(house[3], whereabouts), house),
      );
    }
    // A long street has a part in each town, and the house is in the one whose numbers come closest.
    const { house, gap = UNKNOWN_GAP } = finder?.nearest(number) ?? {};
    return [match(house ? pointOf(house) : street, COST.missingHouse + tieBreak(gap))];
  }
}

/** The first `count` matches that are different places. A shop and its building are one. */
function distinct(matches: Match[], count: number): Match[] {
  const kept: Match[] = [];
  for (const match of matches) {
    const repeats = ({ place, reading }: Match) =>
      place.precision === match.place.precision &&
      metersBetween(place, match.place) < SAME_PLACE_METERS &&
      isSameName(reading, match.reading);
    if (kept.length < count && !kept.some(repeats)) kept.push(match);
  }
  return kept;
}

import type { Point } from '@multistop/core/model';
import { metersBetween } from '@multistop/core/schedule';
import type { House, Street } from '../../places/street';
import { nameKey, postcodeKey, wordsOf } from '../../places/tokens';
import { isStreetType, shorten } from '../../places/vocabulary';
import type { Address, Survey } from './survey';
import { byVotes, vote, type Tally } from './tally';
import { townFinder, type Locality } from './townFinder';

export interface StreetRecord {
  street: Street;
  houses: House[];
}

interface Draft {
  townKey: string;
  spellings: Tally;
  localities: Set<Locality>;
  roadPoints: Point[];
  addresses: Address[];
}

/** A road's own name outweighs how its houses spell it. */
const ROAD_VOTES = 1000;

function mostCentral(points: Point[]): Point {
  const mean = (axis: keyof Point) => points.reduce((sum, p) => sum + p[axis], 0) / points.length;
  const centre = { lat: mean('lat'), lon: mean('lon') };
  return points.reduce((a, b) => (metersBetween(b, centre) < metersBetween(a, centre) ? b : a));
}

/** Mappers sometimes run the town into the street's tag: "Howe St. Vancouver". */
function withoutTown(street: string, town: string): string {
  if (!town || !street.endsWith(` ${town}`)) return street;
  const name = street.slice(0, -town.length - 1);
  const words = wordsOf(name).flatMap(shorten);
  return words.length > 1 && isStreetType(words.at(-1)!) ? name : street;
}

/** Groups an extract's roads and addresses into streets, one per name and town. */
export function listStreets(survey: Survey): StreetRecord[] {
  const localityAt = townFinder(survey);
  const drafts = new Map<string, Draft>();
  const townSpellings = new Map<string, Tally>();
  const keys = new Map<string, string>();
  const keyOf = (name: string) => keys.get(name) ?? keys.set(name, nameKey(name)).get(name)!;

  function draftFor(name: string, point: Point, taggedTown = ''): Draft {
    const locality = localityAt(point);
    const town = /\p{L}/u.test(taggedTown) ? taggedTown : locality.town;
    const townKey = keyOf(town);
    if (!townSpellings.has(townKey)) townSpellings.set(townKey, new Map());
    vote(townSpellings.get(townKey)!, town);
    const key = `${keyOf(name)}|${townKey}`;
    const draft: Draft = drafts.get(key) ?? {
      townKey,
      spellings: new Map(),
      localities: new Set(),
      roadPoints: [],
      addresses: [],
    };
    drafts.set(key, draft);
    draft.localities.add(locality);
    return draft;
  }

  for (const road of survey.roads) {
    const draft = draftFor(road.names[0]!, road);
    draft.roadPoints.push(road);
    road.names.forEach((name, i) => vote(draft.spellings, name, i === 0 ? ROAD_VOTES : 0));
  }
  for (const address of survey.addresses) {
    const name = withoutTown(address.street, address.town || localityAt(address).town);
    const draft = draftFor(name, address, address.town);
    draft.addresses.push(address);
    vote(draft.spellings, name);
  }

  return [...drafts.values()].map(({ addresses, roadPoints, ...draft }, id) => {
    const { lat, lon } = mostCentral(roadPoints.length > 0 ? roadPoints : addresses);
    const postcodes = new Set(addresses.map(({ postcode }) => postcode).filter(Boolean));
    return {
      street: {
        id,
        lat,
        lon,
        names: byVotes(draft.spellings),
        town: byVotes(townSpellings.get(draft.townKey)!)[0]!,
        areas: [...new Set([...draft.localities].flatMap(({ areas }) => areas))],
        postcodes: [...new Set([...postcodes].map(postcodeKey))],
      },
      houses: addresses.map((a): House => [a.number, a.lat, a.lon, a.postcode]),
    };
  });
}

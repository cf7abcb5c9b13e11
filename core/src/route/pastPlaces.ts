import type { FoundPlace, Place, RouteDoc } from '../model';
import { remembered } from './remembered';

const LIMIT = 8;

/** Folded words, each after a space, so that a word's beginning is a substring search. */
const wordsOf = (text: string) =>
  ` ${text}`
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[\s,.]+/g, ' ');

const pastPlace = ({ address, lat, lon, approximate }: Place & { approximate?: boolean }) => ({
  place: { address, lat, lon, precision: approximate ? 'street' : 'address' } satisfies FoundPlace,
  words: wordsOf(address),
});

const placesOfStops = remembered((stops: RouteDoc['stops']) => Object.values(stops).map(pastPlace));

const placesIn = ({ route, stops }: RouteDoc) =>
  placesOfStops(stops).concat([route.start, route.end].flatMap((at) => (at ? pastPlace(at) : [])));

/**
 * Addresses that the driver has used, in the order of `docs`. A year of routes takes too long for
 * one frame, so `mayGoOn` is awaited before each route, and can end the search.
 */
export async function findPastPlaces(
  docs: RouteDoc[],
  query: string,
  mayGoOn: () => Promise<boolean>,
): Promise<FoundPlace[]> {
  const beginnings = wordsOf(query).match(/ \S+/g);
  const found = new Map<string, FoundPlace>();
  for (const doc of docs) {
    if (!beginnings || found.size >= LIMIT || !(await mayGoOn())) break;
    for (const { place, words } of placesIn(doc)) {
      const matches = beginnings.every((beginning) => words.includes(beginning));
      if (matches && !found.has(place.address)) found.set(place.address, place);
    }
  }
  return [...found.values()].slice(0, LIMIT);
}

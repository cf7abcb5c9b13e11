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

/** Gathers matching addresses a route at a time, since a year of routes is too much for a frame. */
export function openPastSearch(query: string) {
  const beginnings = wordsOf(query).match(/ \S+/g) ?? [];
  const found = new Map<string, FoundPlace>();
  const wantsMore = () => beginnings.length > 0 && found.size < LIMIT;
  return {
    wantsMore,
    lookIn(doc: RouteDoc): void {
      for (const { place, words } of wantsMore() ? placesIn(doc) : []) {
        const matches = beginnings.every((beginning) => words.includes(beginning));
        if (matches && !found.has(place.address)) found.set(place.address, place);
      }
    },
    places: () => [...found.values()].slice(0, LIMIT),
  };
}

import type { FoundPlace, RouteDoc } from '../model';

const wordsOf = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .split(/[\s,.]+/)
    .filter(Boolean);

export interface PastPlace {
  place: FoundPlace;
  /** Its folded words, each after a space, so that a word's beginning is a substring search. */
  words: string;
}

/** Each address that the driver has used, latest route first. */
export function indexPastPlaces(docs: RouteDoc[]): PastPlace[] {
  const byAddress = new Map<string, PastPlace>();
  const add = ({ address, lat, lon }: Omit<FoundPlace, 'precision'>, approximate: boolean) => {
    if (byAddress.has(address)) return;
    byAddress.set(address, {
      place: { address, lat, lon, precision: approximate ? 'street' : 'address' },
      words: ` ${wordsOf(address).join(' ')}`,
    });
  };
  for (const { route, stops } of [...docs].sort((a, b) => b.route.createdAt - a.route.createdAt)) {
    for (const stop of Object.values(stops)) add(stop, stop.approximate);
    if (route.start) add(route.start, false);
    if (route.end) add(route.end, false);
  }
  return [...byAddress.values()];
}

export function searchPastPlaces(index: PastPlace[], query: string, limit: number): FoundPlace[] {
  const beginnings = wordsOf(query).map((word) => ` ${word}`);
  const found: FoundPlace[] = [];
  for (const { place, words } of beginnings.length > 0 ? index : []) {
    if (beginnings.every((beginning) => words.includes(beginning))) found.push(place);
    if (found.length === limit) break;
  }
  return found;
}

import editDistance from 'damerau-levenshtein';
import { COST } from './costs';
import type { Street } from './street';
import { nameKey, postcodeKey, shortKey, type Token } from './tokens';
import { isNumeral } from './vocabulary';

const MAX_PHRASE_WORDS = 4;

/** What the words around a street and its number say about where it is. */
export interface Whereabouts {
  towns: Set<string>;
  postcodes: Set<string>;
  /** A town that the map doesn't know, or a note such as "rear door". */
  unknownWords: boolean;
  unknownPostcode: boolean;
  /** The tokens that were understood. */
  known: Set<Token>;
}

/** Knows a map's towns, districts and postcodes, and judges a street against those typed. */
export class Towns {
  private readonly places = new Set<string>();
  private readonly postcodes = new Set<string>();
  private readonly regions: Set<string>;
  private readonly towns = new Map<string, { key: string; postcodes: Set<string> }>();

  constructor(streets: Street[], regions: string[]) {
    this.regions = new Set(regions);
    for (const street of streets) {
      const town = this.towns.get(street.town) ?? {
        key: nameKey(street.town),
        postcodes: new Set(),
      };
      this.towns.set(street.town, town);
      for (const place of [town.key, ...street.areas]) this.places.add(place);
      for (const postcode of street.postcodes) {
        this.postcodes.add(postcode);
        town.postcodes.add(postcode);
      }
    }
  }

  /** `before` and `after` are the tokens on either side of the street and its number. */
  read(before: Token[], after: Token[]): Whereabouts {
    const [towns, postcodes, known] = [new Set<string>(), new Set<string>(), new Set<Token>()];
    for (const side of [before, after]) {
      for (let from = 0; from < side.length; from++) {
        for (let to = Math.min(side.length, from + MAX_PHRASE_WORDS); to > from; to--) {
          const phrase = side.slice(from, to);
          const words = phrase.map(({ text }) => text);
          const [key, code] = [shortKey(words), words.join('')];
          if (this.postcodes.has(code)) postcodes.add(code);
          else if (this.places.has(key)) towns.add(key);
          else if (!this.regions.has(key)) continue;
          phrase.forEach((token) => known.add(token));
          from = to - 1;
          break;
        }
      }
    }
    const rest = after.filter((token) => !known.has(token));
    const words = rest.filter(({ text }) => !isNumeral(text));
    if (towns.size === 0 && words.length > 0) {
      const typed = shortKey(words.map(({ text }) => text));
      this.resembling(typed, words.at(-1) === after.at(-1)).forEach((town) => towns.add(town));
      if (towns.size > 0) words.forEach((token) => known.add(token));
    }
    return {
      towns,
      postcodes,
      known,
      unknownWords: words.some((token) => !known.has(token) && token.text.length > 2),
      unknownPostcode: this.postcodes.size > 0 && rest.some(({ text }) => /^\d{4,6}$/.test(text)),
    };
  }

  private resembling(typed: string, stillTyping: boolean): string[] {
    const isTypo = (place: string) =>
      typed.length > 4 &&
      place[0] === typed[0] &&
      Math.abs(place.length - typed.length) < 2 &&
      editDistance(typed, place).steps === 1;
    return [...this.places].filter(
      (place) => (stillTyping && typed.length > 1 && place.startsWith(typed)) || isTypo(place),
    );
  }

  /** What it costs to take this street for the one meant. */
  costOf(street: Street, { towns, postcodes, unknownWords, unknownPostcode }: Whereabouts): number {
    if (towns.size + postcodes.size === 0) return unknownWords || unknownPostcode ? COST.doubt : 0;
    const town = this.towns.get(street.town)!;
    const inTown = towns.has(town.key);
    const inArea = inTown || street.areas.some((area) => towns.has(area));
    const own = street.postcodes.length > 0 ? street.postcodes : [...town.postcodes];
    const inPostcode = own.some((postcode) => postcodes.has(postcode));
    const otherPostcode = postcodes.size > 0 && own.length > 0 && !inPostcode;
    // Postal towns differ from mapped ones, so either sign alone is enough.
    if (!inArea && !inPostcode) {
      return towns.size > 0 || otherPostcode ? COST.wrongTown : COST.partialName;
    }
    const townCost = towns.size === 0 || inTown ? 0 : inArea ? COST.variant : COST.partialName;
    return townCost + (otherPostcode ? COST.partialName : 0);
  }
}

/** Tells apart two houses of one number on one street. */
export const postcodeCost = (postcode: string, { postcodes }: Whereabouts) =>
  postcode && postcodes.size > 0 && !postcodes.has(postcodeKey(postcode)) ? COST.variant : 0;

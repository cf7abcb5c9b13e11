import editDistance from 'damerau-levenshtein';
import SearchableMap from 'minisearch/SearchableMap';
import { appendTo } from '../maps/appendTo';
import { COST } from './costs';
import type { Street } from './street';
import { joinWords, shortKey, wordsOf } from './tokens';
import { isDirection, isNumeral, isQualifier, isStreetType, shorten, squeeze } from './vocabulary';

export interface NameMatch {
  streets: Street[];
  cost: number;
  /** The whole name was given, rather than part of it. */
  whole: boolean;
  /** Only its first few letters were given. */
  guessed?: boolean;
}

interface Entry extends NameMatch {
  qualifiers: string[];
}

/** Bounds the work for a prefix that fits much of a large map. */
const MAX_COMPLETIONS = 4000;
const TELLING_PREFIX = 8;

const isKind = (test: (short: string) => boolean) => (word: string) =>
  shorten(word).length === 1 && test(shorten(word)[0]!);
const [isTypeWord, isDirectionWord] = [isKind(isStreetType), isKind(isDirection)];
const isOwnWord = (word: string) => !isTypeWord(word) && !isDirectionWord(word);

/** The ways that people cut a name short or reorder it, with the cost of each. */
function* partialNames(words: string[]): Generator<[string[], number]> {
  const [directions, rest] = [
    words.filter(isDirectionWord),
    words.filter((w) => !isDirectionWord(w)),
  ];
  const own = words.filter(isOwnWord);
  if (own.length === 0) return;
  if (directions.length > 0) {
    yield [[...directions, ...rest], COST.variant];
    yield [[...rest, ...directions], COST.variant];
    yield [rest, COST.partialName];
  }
  yield [words.filter((word) => !isTypeWord(word)), COST.partialName];
  yield [own, COST.partialName + COST.variant];
  for (let from = 1; from < words.length; from++) {
    const tail = words.slice(from);
    if (isOwnWord(tail[0]!) && tail[0]!.length > 2) yield [tail, COST.doubt];
  }
}

/** Spellings that leave the last word unabbreviated, since it may be half typed. */
const openSpellings = (words: string[]) => [
  joinWords(words),
  joinWords(words.map(squeeze)),
  joinWords([shortKey(words.slice(0, -1)), squeeze(words.at(-1)!)]),
];

/** The first is as written. */
const spellings = (words: string[]) => [...new Set([...openSpellings(words), shortKey(words)])];

/** Finds streets by a name that is whole, half typed or misspelled. */
export class StreetNames {
  private readonly entries = new SearchableMap<Entry[]>();

  constructor(streets: Street[]) {
    const byName = new Map<string, Street[]>();
    for (const street of streets) {
      for (const name of street.names) appendTo(byName, name, street);
    }
    byName.forEach((named, name) => this.add(wordsOf(name), named));
  }

  private add(words: string[], streets: Street[]) {
    if (words.length === 0) return;
    const qualifiers = words.flatMap(shorten).filter(isQualifier);
    const added = new Set<string>();
    for (const [variant, variantCost] of [[words, 0] as const, ...partialNames(words)]) {
      const whole = variant.length === words.length;
      for (const [i, key] of spellings(variant).entries()) {
        const cost = i > 0 ? COST.spelling : 0;
        if (added.has(key)) continue;
        added.add(key);
        this.entries
          .fetch(key, () => [])
          .push({ streets, qualifiers, whole, cost: variantCost + cost });
      }
    }
  }

  exact(words: string[]): NameMatch[] {
    return spellings(words).flatMap((key, i) =>
      (this.entries.get(key) ?? []).map((entry) =>
        i > 0 ? { ...entry, cost: entry.cost + COST.spelling } : entry,
      ),
    );
  }

  startingWith(words: string[]): NameMatch[] {
    const matches: NameMatch[] = [];
    const finished = words.slice(0, -1).flatMap(shorten).filter(isNumeral);
    for (const prefix of new Set(openSpellings(words))) {
      for (const entries of this.entries.atPrefix(prefix).values()) {
        for (const { streets, cost, qualifiers } of entries) {
          if (!finished.every((numeral) => qualifiers.includes(numeral))) continue;
          matches.push({
            streets,
            whole: false,
            guessed: prefix.length < TELLING_PREFIX,
            cost: cost + COST.unfinishedName,
          });
        }
        if (matches.length > MAX_COMPLETIONS) return matches;
      }
    }
    return matches;
  }

  misspelled(words: string[]): NameMatch[] {
    const short = words.flatMap(shorten);
    const qualifiers = short.filter(isQualifier);
    const letters = short.filter((word) => !isQualifier(word)).join('').length;
    if (letters < (qualifiers.length > 0 ? 3 : 4)) return [];
    const digits = (key: string) => key.replace(/[^\d ]/g, '');
    return spellings(words).flatMap((key) =>
      // The tree counts two swapped letters as two edits; to a typist they are one.
      [...this.entries.fuzzyGet(key, 2)].flatMap(([found, [entries]]) => {
        const { steps } = editDistance(key, found);
        if (steps === 0 || steps > (letters < 7 ? 1 : 2) || digits(found) !== digits(key))
          return [];
        // One letter turns Pine into Vine, so a short name is never corrected unasked.
        const typos = letters < 5 ? COST.doubt : steps * COST.typo;
        return entries
          .filter((entry) => qualifiers.every((word) => entry.qualifiers.includes(word)))
          .map(({ streets, whole, cost }) => ({ streets, whole, cost: cost + typos }));
      }),
    );
  }
}

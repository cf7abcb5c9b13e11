import editDistance from 'damerau-levenshtein';
import SearchableMap from 'minisearch/SearchableMap';
import { COST } from './costs';
import type { Street } from './street';
import { joinWords, shortKey, wordsOf } from './tokens';
import { isDirection, isNumeral, isQualifier, isStreetType, shorten } from './vocabulary';

export interface NameMatch {
  streets: Street[];
  cost: number;
  /** The whole name was given, rather than part of it. */
  whole: boolean;
}

interface Entry extends NameMatch {
  qualifiers: string[];
}

/** Bounds the work for a prefix that fits much of a large map. */
const MAX_COMPLETIONS = 4000;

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

/** As written, abbreviated, and abbreviated up to the word that may be half typed. */
const spellings = (words: string[]): [string, number][] => [
  [joinWords(words), 0],
  [shortKey(words), COST.variant],
  [joinWords([shortKey(words.slice(0, -1)), words.at(-1)!]), COST.variant],
];

/** Finds streets by a name that is whole, half typed or misspelled. */
export class StreetNames {
  private readonly entries = new SearchableMap<Entry[]>();

  constructor(streets: Street[]) {
    const byName = new Map<string, Street[]>();
    for (const street of streets) {
      for (const name of street.names) {
        if (!byName.get(name)?.push(street)) byName.set(name, [street]);
      }
    }
    byName.forEach((named, name) => this.add(wordsOf(name), named));
  }

  private add(words: string[], streets: Street[]) {
    if (words.length === 0) return;
    const qualifiers = words.flatMap(shorten).filter(isQualifier);
    const added = new Set<string>();
    for (const [variant, variantCost] of [[words, 0] as const, ...partialNames(words)]) {
      const whole = variant.length === words.length;
      for (const [key, cost] of spellings(variant)) {
        if (added.has(key)) continue;
        added.add(key);
        this.entries
          .fetch(key, () => [])
          .push({ streets, qualifiers, whole, cost: variantCost + cost });
      }
    }
  }

  private keysFor(words: string[]) {
    return [...new Set(spellings(words).map(([key]) => key))];
  }

  exact(words: string[]): NameMatch[] {
    const typed = joinWords(words);
    return this.keysFor(words).flatMap((key) =>
      (this.entries.get(key) ?? []).map((entry) =>
        key === typed ? entry : { ...entry, cost: Math.max(entry.cost, COST.variant) },
      ),
    );
  }

  startingWith(words: string[]): NameMatch[] {
    const matches: NameMatch[] = [];
    const finished = words.slice(0, -1).flatMap(shorten).filter(isNumeral);
    // The last word stays as typed: shortened, "street" would begin "Stewart Road".
    const prefixes = new Set([joinWords(words), spellings(words)[2]![0]]);
    for (const prefix of prefixes) {
      for (const entries of this.entries.atPrefix(prefix).values()) {
        for (const { streets, cost, qualifiers } of entries) {
          if (!finished.every((numeral) => qualifiers.includes(numeral))) continue;
          matches.push({ streets, whole: false, cost: cost + COST.unfinishedName });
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
    return this.keysFor(words).flatMap((key) =>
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

import { appendTo } from '../maps/appendTo';
import { COST } from './costs';
import type { House } from './street';
import { tokenize, withoutUnits, type Token } from './tokens';
import { isNumeral, NUMBER_SUFFIXES } from './vocabulary';

/** The widest span that reads as a range of houses, as in "12-16". */
const MAX_RANGE = 12;

export const isNumberPart = ({ text, ordinal }: Token) =>
  !ordinal && (isNumeral(text) || text.length === 1 || NUMBER_SUFFIXES.has(text));

/** "087-05 A" is "87-5a". */
const numberKey = (tokens: Token[]) =>
  tokens
    .map(({ text }, i) => (isNumeral(text) ? `${i > 0 ? '-' : ''}${Number(text)}` : text))
    .join('');

/** Splits before each number, so that letters stay with the number that they follow. */
function groupsOf(tokens: Token[]): Token[][] {
  const groups: Token[][] = [];
  for (const token of tokens) {
    if (isNumeral(token.text)) groups.push([token]);
    else groups.at(-1)?.push(token);
  }
  return groups;
}

function rangeOf(number: string): number[] {
  const [, from = NaN, to = NaN] = /^(\d+)[-/]([1-9]\d*)$/.exec(number)?.map(Number) ?? [];
  if (!(to > from && to - from <= Math.max(MAX_RANGE, from / 50))) return [];
  const step = (to - from) % 2 === 0 ? 2 : 1;
  if (to - from > MAX_RANGE) return [from, to];
  return Array.from({ length: (to - from) / step + 1 }, (_, i) => from + i * step);
}

/** The numbers in a tag such as "36;38", "39A/B" or "Suite 110, 1333". */
function listedNumbers(tag: string): Token[][] {
  const spelledOut = tag.replace(/(\d+)([a-z])[/-]([a-z])\b/i, '$1$2;$1$3');
  const numbers: Token[][] = [];
  for (const token of withoutUnits(tokenize(spelledOut))) {
    if (token.gap === ',') numbers.push([]);
    if (isNumberPart(token)) numbers.at(-1)?.push(token);
  }
  return numbers.filter((number) => number.length > 0);
}

/** The houses of one street, by every way that their numbers are written. */
export class HouseFinder {
  private readonly byKey = new Map<string, { house: House; cost: number }[]>();
  /** As in Queens, where "89-91" is one house: neither a range nor a flat. */
  private readonly numberedByBlock: boolean;

  constructor(
    private readonly houses: House[],
    private readonly numberFirst: boolean,
  ) {
    const hyphenated = houses.filter(([number]) => /^\d+-\d/.test(number));
    this.numberedByBlock =
      numberFirst &&
      hyphenated.length > houses.length / 2 &&
      hyphenated.some(([number]) => rangeOf(number).length === 0);
    for (const house of houses) {
      if (/^[1-9]\d*$/.test(house[0])) this.add(house[0], house, 0);
      else this.addIrregular(house);
    }
  }

  private add(key: string, house: House, cost: number) {
    appendTo(this.byKey, key, { house, cost });
  }

  private addIrregular(house: House) {
    const [tag, ...where] = house;
    // A tag may hold a tenant's suite or the neighbours' numbers, which don't belong on a label.
    const numbered = (number: string): House => [number, ...where];
    const isOneNumber = /^\d+([-/]\d+| 1\/2)? ?[a-z]*$/i.test(tag);
    for (const tokens of listedNumbers(tag)) {
      const key = numberKey(tokens);
      this.add(key, isOneNumber ? house : numbered(key), isOneNumber ? 0 : COST.variant);
      const [, block, lot] = /^(\d+)-(\d+[a-z]*)$/.exec(key) ?? [];
      if (block && lot && this.numberedByBlock) {
        this.add(block + (parseInt(lot) < 10 ? '0' : '') + lot, house, COST.variant);
        continue;
      }
      const range = rangeOf(key).map(String);
      const others = range.length > 0 ? range : this.withoutFlat(tokens);
      for (const other of others) this.add(other, numbered(other), COST.variant);
    }
  }

  /** "101-1401" and "3/45" lead with the flat, whereas "Hauptstrasse 12/3" ends with it. */
  private withoutFlat(tokens: Token[], numberFirst = this.numberFirst): string[] {
    const groups = groupsOf(tokens);
    const key = numberKey(tokens);
    if (groups.length < 2 || key.endsWith('-1-2')) return [];
    if (numberFirst && this.numberedByBlock) {
      return groups.length > 2 ? [numberKey(groups.slice(-2).flat())] : [];
    }
    if (!numberFirst) return [numberKey(groups.slice(0, 2).flat()), numberKey(groups[0]!)];
    return [rangeOf(key)[0]?.toString() ?? numberKey(groups.at(-1)!)];
  }

  /** The houses with that number. A different number is never returned in its place. */
  find(typed: Token[], beforeStreet: boolean): { house: House; cost: number }[] {
    const attempts = [numberKey(typed), ...this.withoutFlat(typed, beforeStreet)].map((key, i) => ({
      key,
      extra: i > 0 ? COST.unit : 0,
    }));
    // A letter set apart may be a staircase, as it surely is in "5 B 12".
    const [number, letter, flat] = typed;
    if (number && letter?.gap === ' ' && !isNumeral(letter.text)) {
      attempts.push({ key: numberKey([number]), extra: flat ? COST.unit : COST.doubt });
    }
    for (const { key, extra } of attempts) {
      const found = this.byKey.get(key);
      if (found) return found.map(({ house, cost }) => ({ house, cost: cost + extra }));
    }
    return [];
  }

  /** Where a missing number most likely is, and how many numbers away from it that house is. */
  nearest(typed: Token[]): { house: House; gap: number } | undefined {
    const rank = (number: string) => {
      const [, first = 0, second = 0] = /(\d+)(?:-(\d+))?/.exec(number) ?? [];
      return this.numberedByBlock && second ? +first * 100 + +second : +first;
    };
    const wanted = rank(numberKey(typed));
    let best: { house: House; gap: number } | undefined;
    for (const house of this.houses) {
      const gap = Math.abs(rank(house[0]) - wanted);
      if (!best || gap < best.gap) best = { house, gap };
    }
    return best;
  }
}

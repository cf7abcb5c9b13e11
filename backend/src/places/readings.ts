import { COST } from './costs';
import { isNumberPart } from './houseNumbers';
import type { AddressStyle, Street } from './street';
import { StreetNames, type NameMatch } from './streetNames';
import { tokenize, withoutUnits, type Token } from './tokens';
import { Towns, type Whereabouts } from './towns';
import { isDirection, isNumeral, isStreetType, shorten } from './vocabulary';

const MAX_TOKENS = 24;
const MAX_NAME_TOKENS = 8;

/** One way to understand a query: some words name this street, and these its house. */
export interface Reading {
  street: Street;
  number: Token[];
  numberFirst: boolean;
  whereabouts: Whereabouts;
  cost: number;
  /** The most that any one liberty cost. */
  doubt: number;
  guessed?: boolean;
}

interface Span {
  from: number;
  to: number;
  words: string[];
}

/** Every run of tokens that could be a street's name. */
function spansOf(tokens: Token[]): Span[] {
  const tiedToPrevious = (at: number) => {
    const [previous, token] = [tokens[at - 1], tokens[at]];
    if (!previous || !token || !isNumeral(previous.text) || previous.ordinal) return false;
    return isNumberPart(token) && ['', '-', '/'].includes(token.gap);
  };
  const spans: Span[] = [];
  for (let from = 0; from < tokens.length; from++) {
    if (tiedToPrevious(from)) continue;
    for (let to = from + 1; to <= Math.min(tokens.length, from + MAX_NAME_TOKENS); to++) {
      if (to - from > 1 && tokens[to - 1]!.gap === ',') break;
      const words = tokens.slice(from, to).map(({ text }) => text);
      // A bare number is a street only as the last thing typed, after the house's own.
      const bare = words.every(isNumeral) && !tokens[from]!.ordinal;
      if (bare && (from === 0 || to - from > 1 || !isNumberPart(tokens[from - 1]!))) continue;
      if (!tiedToPrevious(to)) spans.push({ from, to, words });
    }
  }
  return spans;
}

/** Looking for typos is the slow part, so skip spans that take in the house or stop short. */
function mayBeMisspelled(tokens: Token[], { from, to }: Span): boolean {
  const [previous, first, next] = [tokens[from - 1], tokens[from]!, tokens[to]];
  const isHouse = isNumeral(first.text) && !first.ordinal && !(previous && isNumberPart(previous));
  return !isHouse && !(next && next.gap !== ',' && isStreetType(shorten(next.text)[0]!));
}

/** The house number that touches the name, on the side that the map prefers if both have one. */
function numberBeside(tokens: Token[], { from, to }: Span, preferFirst: boolean) {
  let [start, end] = [from, to];
  while (start > 0 && isNumberPart(tokens[start - 1]!)) if (tokens[--start]!.gap === ',') break;
  while (start < from && !isNumeral(tokens[start]!.text)) start++;
  const continues = (token?: Token) =>
    token &&
    isNumberPart(token) &&
    (end === to ? isNumeral(token.text) : token.gap !== ',' && token.text.length < 4);
  while (continues(tokens[end])) end++;
  return start < from && (preferFirst || end === to)
    ? { start, end: to, number: tokens.slice(start, from), numberFirst: true }
    : { start: from, end, number: tokens.slice(to, end), numberFirst: false };
}

/** Turns what was typed into the streets that it may mean. */
export class QueryReader {
  private readonly names: StreetNames;
  private readonly towns: Towns;

  constructor(
    streets: Street[],
    private readonly style: AddressStyle,
  ) {
    this.names = new StreetNames(streets);
    this.towns = new Towns(streets, style.regions);
  }

  read(query: string): Reading[] {
    const tokens = withoutUnits(tokenize(query)).slice(0, MAX_TOKENS);
    const spans = spansOf(tokens).map((span) => ({ ...span, exact: this.names.exact(span.words) }));
    const named = spans.filter(({ exact }) => exact.some(({ whole }) => whole));
    const longest = spans.filter(
      (span) => !named.some((n) => n !== span && n.from <= span.from && n.to >= span.to),
    );
    const readings = longest.flatMap((span) => {
      const last = span.to === tokens.length;
      const completes = last || (!named.includes(span) && span.words.join('').length > 3);
      const unfinished = completes ? this.names.startingWith(span.words) : [];
      return this.readSpan(tokens, span, [...span.exact, ...unfinished]);
    });
    if (readings.some(({ doubt }) => doubt < COST.doubt)) return readings;
    const misspelled = longest
      .filter((span) => !named.includes(span) && mayBeMisspelled(tokens, span))
      .flatMap((span) => this.readSpan(tokens, span, this.names.misspelled(span.words)));
    return [...readings, ...misspelled];
  }

  private readSpan(tokens: Token[], span: Span, matches: NameMatch[]): Reading[] {
    if (matches.length === 0) return [];
    const beside = numberBeside(tokens, span, this.style.numberFirst);
    const { start, numberFirst } = beside;
    let { end, number } = beside;
    // In "Landstrasse, 9490 Vaduz" the number is the postcode.
    if (!numberFirst && tokens[span.to]?.gap === ',' && number[0] && number[0].text.length > 3) {
      [end, number] = [span.to, []];
    }
    const whereabouts = this.towns.read(tokens.slice(0, start), tokens.slice(end));

    // An unexplained word against the name suggests another street: "Old" Mill Road, Oak "Avenue".
    const unexplained = (at: number, gapAt: number) =>
      tokens[at] && tokens[gapAt]!.gap !== ',' && !whereabouts.known.has(tokens[at])
        ? tokens[at].text
        : undefined;
    const lead = start === span.from ? unexplained(start - 1, start) : undefined;
    const trail = end === span.to ? unexplained(end, end) : undefined;
    const [trailForm] = trail === undefined ? [] : shorten(trail);
    if (trailForm && isStreetType(trailForm)) return [];
    if (lead && isDirection(shorten(lead)[0]!)) return [];

    const isStray = (token: Token) => !whereabouts.known.has(token);
    const [before, after] = [
      tokens.slice(0, start).filter(isStray),
      tokens.slice(end).filter(isStray),
    ];
    const strays = [...before, ...after];
    const unusedNumber = number.length === 0 && strays.some(({ text }) => isNumeral(text));
    // The "W" of "1055 W Georgia" could pass for a house's letter.
    const letter = numberFirst && number.at(-1)?.gap === ' ' ? number.at(-1)!.text : undefined;
    const doubtful = lead !== undefined || isDirection(trailForm ?? letter ?? '');
    const strayCost = Math.max(
      strays.length > 0 ? COST.strayWords : 0,
      doubtful ? COST.doubt : 0,
      unusedNumber ? COST.missingHouse : 0,
    );
    // Part of a name counts only when nothing else that was typed could be the street.
    const needsWhole = before.length > 0 || trail !== undefined || unusedNumber;

    return matches.flatMap(({ streets, cost, whole, guessed }) => {
      if (!whole && needsWhole) return [];
      return streets.map((street) => {
        const townCost = this.towns.costOf(street, whereabouts);
        const doubt = Math.max(cost, strayCost, townCost);
        const total = cost + strayCost + townCost;
        return { street, number, numberFirst, whereabouts, doubt, guessed, cost: total };
      });
    });
  }
}

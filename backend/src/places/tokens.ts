import { FLOOR_WORDS, fold, isNumeral, NUMBER_WORDS, shorten, UNIT_WORDS } from './vocabulary';

/** A run of letters or of digits. The index and the queries are both read through these. */
export interface Token {
  text: string;
  /** What parts it from the token before; empty in "12a". */
  gap: '' | ' ' | '-' | '/' | ',';
  /** Written "5th", so not a house number. */
  ordinal?: boolean;
}

function gapOf(between: string): Token['gap'] {
  if (between === '') return '';
  if (/[,;()\n|]/.test(between)) return ',';
  if (/[/⁄]/.test(between)) return '/';
  return /[\p{Pd}−]/u.test(between) ? '-' : ' ';
}

function isOrdinalSuffix(digits: string, letters: string, stillTyping: boolean): boolean {
  const suffix = /(?<!1)[123]$/.test(digits) ? ['st', 'nd', 'rd'][+digits.at(-1)! - 1]! : 'th';
  return letters === suffix || letters === 'th' || (stillTyping && letters === suffix[0]);
}

export function tokenize(text: string): Token[] {
  const tokens: Token[] = [];
  const matches = [...fold(text.replace(/½/g, ' 1/2')).matchAll(/([^\p{L}\d#]*)(\p{L}+|\d+|#)/gu)];
  matches.forEach(([, between = '', word = ''], i) => {
    const gap = i === 0 ? ',' : gapOf(between);
    const last = tokens.at(-1);
    const stillTyping = i === matches.length - 1 && tokens.length > 1 && isNumeral(tokens[0]!.text);
    if (last && !gap && isNumeral(last.text) && isOrdinalSuffix(last.text, word, stillTyping)) {
      last.ordinal = true;
    } else if (last && NUMBER_WORDS.has(last.text) && isNumeral(word)) {
      last.text = word;
    } else {
      tokens.push({ text: word, gap });
    }
  });
  return tokens;
}

/** How many tokens from `at` name a flat, suite or floor. */
function unitLength(tokens: Token[], at: number): number {
  const [marker, id] = [tokens[at]!, tokens[at + 1]];
  if (!id || id.gap === ',') return 0;
  const numbered = marker.ordinal || (isNumeral(marker.text) && marker.gap === ',');
  if (numbered && FLOOR_WORDS.has(id.text)) return 2;
  if (!UNIT_WORDS.has(marker.text)) return 0;
  if (id.text === '#') return 1 + unitLength(tokens, at + 1);
  if (id.ordinal || (!isNumeral(id.text) && id.text.length > 1)) return 0;
  let end = at + 2;
  while (tokens[end]?.gap === '') end++;
  return end - at;
}

/** Drops "Apt 4B" and the like. A lone "#12" is the house itself. */
export function withoutUnits(tokens: Token[]): Token[] {
  const kept: Token[] = [];
  for (let at = 0, dropped = false; at < tokens.length;) {
    const length = unitLength(tokens, at);
    if (length === 0) kept.push(dropped ? { ...tokens[at]!, gap: ',' } : tokens[at]!);
    dropped = length > 0;
    at += length || 1;
  }
  const hasNumber = kept.some(({ text, ordinal }) => isNumeral(text) && !ordinal);
  return (hasNumber ? kept : tokens).filter(({ text }) => text !== '#');
}

/** Words run together, so that "Mc Laughlin" is "McLaughlin". Numbers stay apart. */
export const joinWords = (words: string[]) =>
  words.reduce((key, word) => key + (isNumeral(word) && /\d$/.test(key) ? ' ' : '') + word, '');

export const wordsOf = (name: string) => tokenize(name).map(({ text }) => text);
export const shortKey = (words: string[]) => joinWords(words.flatMap(shorten));

/** The same for every ordinary spelling of a street's or town's name. */
export const nameKey = (name: string) => shortKey(wordsOf(name));

/** "V6B 1A1" is "v6b1a1", and a ZIP+4 is its ZIP. */
export const postcodeKey = (postcode: string) =>
  fold(postcode)
    .replace(/^(\d{5})-\d{4}$|^[a-z]{1,2}-(\d{4,})$/, '$1$2')
    .replace(/[^a-z\d]/g, '');

import type { Mapping, Role } from './roles';
import {
  NEUTRAL_WORDS,
  OTHER_HEADINGS,
  OTHER_PARTY_WORDS,
  RECIPIENT_WORDS,
  TERMS,
} from './vocabulary';

const LONGEST_HEADING = 60;
const UNIT_SUFFIX = /(?:in)?(?:minutes|mins?|seconds|secs?|hours|hrs?|hhmm|optional|required)$/;

/** Whose column it is, from the least to the most wanted. */
const [OTHER_PARTY, ANYONE, RECIPIENT] = [0, 1, 2];
const OWNERS = [
  [OTHER_PARTY_WORDS, OTHER_PARTY],
  [RECIPIENT_WORDS, RECIPIENT],
  [NEUTRAL_WORDS, ANYONE],
] as const;

const ADDRESS_ROLES: Role[] = ['address', 'houseNumber', 'unit', 'town'];

const squash = (heading: string) =>
  heading
    .toLowerCase()
    .replace(/ß/g, 'ss')
    .normalize('NFKD')
    .replace(/[^a-z\d]/g, '');

function findTerm(words: string) {
  const matching = (text: string) => TERMS.find(({ pattern }) => pattern.test(text));
  return matching(words) ?? matching(words.replace(UNIT_SUFFIX, ''));
}

function understand(heading: string) {
  if (heading.length > LONGEST_HEADING || /^\d/.test(heading)) return undefined;
  const [, outside = '', aside = ''] = /^([^([]*)(.*)/.exec(heading.replace(/\s/g, ' '))!;
  // Shops write "City (Billing)" as well as "Billing City".
  for (const words of new Set([aside + outside, outside + aside, outside].map(squash))) {
    const plain = findTerm(words);
    if (plain) return { ...plain, owner: ANYONE };
    for (const [prefix, owner] of OWNERS) {
      const rest = words.replace(prefix, '');
      const term = rest !== words && (findTerm(rest) ?? findTerm(rest.replace(/^address/, '')));
      if (term) return { ...term, owner };
    }
  }
  return undefined;
}

/** How many of a row's cells read as headings. */
export const countHeadings = (texts: string[]) =>
  texts.filter((text) => text && (understand(text.trim()) || OTHER_HEADINGS.test(squash(text))))
    .length;

/** The best column for each slot. `fits` lets the values overrule a doubtful heading. */
export function mapHeadings(
  headings: string[],
  fits: (column: number, role: Role) => boolean,
): Mapping {
  const candidates = headings
    .flatMap((heading, column) => {
      const term = understand(heading);
      return term && (term.doubt === 0 || fits(column, term.role)) ? [{ ...term, column }] : [];
    })
    .sort((a, b) => b.owner - a.owner || a.doubt - b.doubt || a.column - b.column);

  // A payer's or sender's details count only when the file has no other address.
  const addressOwner = candidates.find(({ role }) => role === 'address')?.owner;
  const mapping: Mapping = headings.map(() => undefined);
  const filled = new Set<number>();
  for (const { role, slot, owner, column } of candidates) {
    const isOtherPartys = owner === OTHER_PARTY && addressOwner !== OTHER_PARTY;
    const isAnothersArea =
      ADDRESS_ROLES.includes(role) && owner === ANYONE && hasOwnArea(candidates, addressOwner);
    if (filled.has(slot) || isOtherPartys || isAnothersArea) continue;
    filled.add(slot);
    mapping[column] = role;
  }
  return mapping;
}

/** A file with a full shipping address must not borrow a line from its other address. */
const hasOwnArea = (candidates: { role: Role; owner: number }[], addressOwner?: number) =>
  addressOwner === RECIPIENT &&
  candidates.some(({ role, owner }) => role === 'town' && owner === RECIPIENT) &&
  candidates.some(({ role, owner }) => role === 'address' && owner === ANYONE);

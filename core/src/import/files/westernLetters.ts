import { isomorphicDecode, isomorphicEncode, legacyHookDecode } from '@exodus/bytes/encoding.js';
import { FileRefused } from './sheet';

const spelledWith = (accents: string) => new RegExp(`^(?:[a-z]|${accents})+$`, 'i');

/** A word takes its accents from one language, and some only where that language puts them. */
const WESTERN = Object.values({
  French: '[àâçéêëîïôûüœ]|è(?![aeiou])',
  German: '[äöüßéç]|m³$',
  Spanish: '[áéíóúüºª]|ñ(?=[aeiouáéíóú])|^[¡¿]',
  Portuguese: '[àáâçéêíóôúº]|õe|ã(?=[eos]|$)',
  ItalianAndCatalan: '[àçéíóú]|[èò](?![aeiou])|[ìù]$',
  Nordic: '[åøé]|æ(?!$)',
  Finnish: '[åäöéšž]',
  Icelandic: '[áðéíóöúþ]|æ(?!$)',
}).map(spelledWith);

/** Languages whose bytes often pass for Western letters. Greek and Cyrillic never do. */
const LOOKALIKES = Object.entries({
  'windows-1250': ['ąćęłńóśźż', 'áäčďéěíľňóôřšťúůýž', 'áéíóöőúüű', 'čćđšž', 'ăâîşţ'],
  'windows-1254': ['çğıİöşü'],
  'windows-1257': ['āčēģīķļņšūž', 'ąčęėįšųūž'],
});

/** Three or more bytes that are letters in some code page, so `m³` and `£5` aren't words. */
const WORD = /[A-Za-z\x8a\x8c-\x8f\x9a\x9c-\x9f¡-¥ª¯³¹º¼-ÖØ-öø-ÿ]{3,30}/g;
const FOUR_ACCENTS = /[^a-z]{4}/i;
const MOST_WORDS = 300;

/** Undecoded: a character for each byte. */
function accentedWords(bytes: Uint8Array): string[] {
  const words = new Set<string>();
  for (const [word] of isomorphicDecode(bytes).matchAll(WORD)) {
    if (/[^a-z]/i.test(word) && words.add(word).size === MOST_WORDS) break;
  }
  return [...words];
}

/**
 * Refuses a file that Windows-1252 would give wrong letters. Nothing in a file names its code page,
 * and detection libraries either misname lists of addresses or take seconds on a phone.
 */
export function requireWesternLetters(bytes: Uint8Array): void {
  const accented = accentedWords(bytes);
  const wordsIn = (encoding: string) =>
    accented.map((word) => legacyHookDecode(isomorphicEncode(word), encoding));

  const words = wordsIn('windows-1252');
  const odd = words.filter(
    (word) => FOUR_ACCENTS.test(word) || !WESTERN.some((language) => language.test(word)),
  );
  if (odd.length === 0) return;

  const sound = words.length - odd.length;
  const readsBetterElsewhere = LOOKALIKES.some(([encoding, alphabets]) => {
    const others = wordsIn(encoding);
    return (
      others.some((word, at) => word !== words[at]) &&
      alphabets
        .map((letters) => spelledWith(`[${letters}]`))
        .some((language) => others.filter((word) => language.test(word)).length > sound)
    );
  });
  if (odd.length > sound || readsBetterElsewhere) {
    throw new FileRefused(
      `The file doesn't name its encoding, so letters would come out wrong, as in "${odd[0]}". Save it as .xlsx or CSV UTF-8.`,
    );
  }
}

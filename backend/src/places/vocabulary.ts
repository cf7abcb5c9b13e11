/** Each entry is a short form followed by the words that it stands for. */
const table = (entries: string) =>
  new Map(
    entries.split(',').flatMap((entry) => {
      const words = entry.trim().split(' ');
      return words.map((word) => [word, words[0]!] as const);
    }),
  );

const STREET_TYPES = table(`
  st street str strasse straat, ave avenue av avenida avda avn, rd road, dr drive drv, ln lane,
  blvd boulevard bd boul blv, ct court crt, pl place platz plaza plz, ter terrace terr tce,
  pkwy parkway pky, hwy highway, expy expressway expwy, fwy freeway, tpke turnpike tpk, cir circle,
  cres crescent cr, sq square, trl trail, wy way, aly alley, cl close, gdns gardens, gr grove,
  pde parade, xing crossing, cv cove, cct circuit, esp esplanade, rte route, ch chemin,
  imp impasse, loop, mews, row, walk, weg, gasse, allee, ring, rue, rua, calle, via,
  pza piazza, ul ulica`);

const DIRECTIONS = table(`
  n north, s south, e east, w west, ne northeast, nw northwest, se southeast, sw southwest`);

const OTHER_WORDS = table(`
  st saint sankt sint, ste sainte, dr doctor doktor, prof professor, mt mount, ft fort, pt point,
  hts heights, ctr center centre, jr junior, gt great, vlg village, ext extension, svc service,
  1 first, 2 second, 3 third, 4 fourth, 5 fifth, 6 sixth, 7 seventh, 8 eighth, 9 ninth, 10 tenth,
  11 eleventh, 12 twelfth, 13 thirteenth, 14 fourteenth, 15 fifteenth, 16 sixteenth,
  17 seventeenth, 18 eighteenth, 19 nineteenth, 20 twentieth`);

/** Lower case without accents. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’`´]/gu, '')
    .replace(/[ßøæœłđðþı]/g, (letter) => PLAIN_LETTERS[letter]!);
}

/** Makes "ue" one with a folded "ü", since people type both. */
export const squeeze = (word: string) => word.replace(/([aou])e+/g, '$1');

// prettier-ignore
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss', ø: 'o', æ: 'a', œ: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ı: 'i',
};

const SHORT_FORMS = new Map([...STREET_TYPES, ...DIRECTIONS, ...OTHER_WORDS]);
const TYPE_FORMS = new Set(STREET_TYPES.values());
const DIRECTION_FORMS = new Set(DIRECTIONS.values());

/** A folded word's short form: two words for a compound such as "dorfstrasse". */
export function shorten(word: string): string[] {
  const known = SHORT_FORMS.get(word);
  if (known) return [known];
  const stem = /^(.{2,})(?:strasse|straat|str)$/.exec(word)?.[1];
  return stem ? [squeeze(stem), 'st'] : [squeeze(word)];
}

export const isStreetType = (short: string) => TYPE_FORMS.has(short);
export const isDirection = (short: string) => DIRECTION_FORMS.has(short);
export const isNumeral = (word: string) => /^\d/.test(word);

/** Words that tell neighbouring streets apart, so that a difference in one is never a typo. */
export const isQualifier = (short: string) =>
  isStreetType(short) || isDirection(short) || isNumeral(short);

const wordSet = (words: string) => new Set(words.split(/\s+/));

export const FLOOR_WORDS = wordSet('floor floors fl flr stock etage og krs piso');
export const UNIT_WORDS = wordSet(`# apt apartment appt app unit suite ste flat room rm bldg
  building studio shop lot level door wohnung whg top stiege as bus box floor floors fl flr`);
export const NUMBER_WORDS = wordSet('no nr number num');
export const NUMBER_SUFFIXES = wordSet('bis ter rear');

import { parseCoordinates } from '../../route';
import type { Mapping, Role } from './roles';

const STREET_WORD =
  /\b(?:st|street|rd|road|ave?|avenue|blvd|boulevard|ln|lane|dr|drive|pl|place|ct|court|way|pkwy|parkway|rue|via|calle)\b|(?:stra(?:ss|ß)e|str\.|weg|gasse|platz|straat|katu|tie)\b/i;
const NUMBER_THEN_NAME = /^\d[\w/-]*,? +(?!min|[ap]\.?m\b)\w*[a-zà-ÿ]{2}/i;
const NAME_THEN_NUMBER = /[a-zà-ÿ]{3}\.? \d+[a-z]?(?:,|$)/i;

/** From 0 to 3. "Order 12" scores 1, as "Äule 12" must. */
export function addressLikeness(text: string): number {
  const sample = text.slice(0, 100);
  if (!/\d/.test(sample)) return 0;
  const shape = NUMBER_THEN_NAME.test(sample) ? 2 : Number(NAME_THEN_NUMBER.test(sample));
  return Math.min(3, shape + 2 * Number(STREET_WORD.test(sample)));
}

const SHAPES = {
  time: /^(?:.{6,12}[ T])?\d{1,2}(?:[:.h]\d\d(?::\d\d)? ?(?:[ap]m)?| ?[ap]m)$|^0[.,]\d+$/i,
  range: /^\d[\d:.]{0,4} ?(?:[ap]m)? ?(?:[-–]|to) ?\d[\d:.]{0,4} ?(?:[ap]m)?$/i,
  degrees: /^-?\d{1,3}[.,]\d{4,}$/,
  postcode: /^'?(?:\d{4,5}(?:-\d{4})?|[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z][A-Z\d])$/i,
  phone: /^'?\+?[\d ().-]{9,20}$/,
  duration: /^\d+ ?min/i,
  unit: /^(?:apt|apartment|flat|unit|suite|floor|#)\.? ?\w+$/i,
  words: /[^\d\s.,:/-]{2}/,
};

const mostly = (values: string[], test: (value: string) => unknown) =>
  values.length > 0 && values.filter(test).length * 2 > values.length;

const shapeOf = (values: string[]) =>
  Object.entries(SHAPES).find(([, shape]) => mostly(values, (value) => shape.test(value)))?.[0];

/** Whether values bear out a vague heading: "Service" may hold "Express", "Time" a timestamp. */
export function valuesFit(values: string[], role: Role): boolean {
  if (role === 'serviceMin') return mostly(values, (value) => /^\d/.test(value));
  if (role === 'address') {
    return !mostly(values, (value) => /^[\d.,]*$/.test(value) || parseCoordinates(value));
  }
  return true;
}

/** The column that looks most like addresses, or -1. `columns` holds some filled cells of each. */
export function findAddressColumn(columns: string[][]): number {
  const scores = columns.map((values) =>
    values.reduce((sum, value) => sum + addressLikeness(value) / values.length, 0),
  );
  const best = Math.max(...scores);
  return best >= 0.5 ? scores.indexOf(best) : -1;
}

/** A mapping for a file with no headings. Columns that could be several things are left out. */
export function mapContents(columns: string[][]): Mapping {
  const shapes = columns.map(shapeOf);
  const mapping: Mapping = columns.map(() => undefined);
  const free = (shape: string) =>
    shapes.flatMap((found, at) => (found === shape && !mapping[at] ? [at] : []));
  const assign = (found: number[], ...roles: Role[]) => {
    if (found.length === roles.length) found.forEach((at, nth) => (mapping[at] = roles[nth]!));
  };

  const likeliest = findAddressColumn(columns);
  const address = columns.length === 1 ? 0 : likeliest >= 0 ? likeliest : shapes.indexOf('words');
  if (address >= 0) mapping[address] = 'address';
  assign(free('degrees'), 'lat', 'lon');
  assign(free('time'), 'windowStart', 'windowEnd');
  assign(free('range'), 'window');
  assign(free('phone'), 'phone');
  assign(free('duration'), 'serviceMin');
  assign(free('unit'), 'unit');

  // Whatever stands between the street and its postcode is the town or the state.
  const postcode = free('postcode').find((at) => at > address && at <= address + 4) ?? -1;
  for (let at = address + 1; at <= postcode; at++) {
    if (at === postcode || shapes[at] === 'words') mapping[at] ??= 'town';
  }
  free('words').forEach((at, nth) => (mapping[at] = nth === 0 ? 'label' : 'notes'));
  return mapping;
}

import { shownText } from '../cells/text';
import { meaningOf, type HeaderMeaning } from './headerWords';
import { locatesStops, type Mapping, type Role } from './roles';
import { looksLikeAddress, type Table } from './table';

const SAMPLE_ROWS = 30;

/** Each column's first few values, without the blanks. */
const samplesOf = ({ headers, rows }: Table) =>
  headers.map((_, column) =>
    rows
      .slice(0, SAMPLE_ROWS)
      .map((row) => shownText(row.cells[column]))
      .filter(Boolean),
  );

const mostly = (values: string[] | undefined, fits: (text: string) => boolean) =>
  values !== undefined && values.filter(fits).length > values.length / 2;

const isBareNumber = (text: string) => /^\d+([-/]\d+)? ?[a-z]?$/i.test(text);

function fromHeaders(headers: string[], samples: string[][]): Mapping {
  const meanings = headers.map((header, column): HeaderMeaning | undefined => {
    const meaning = meaningOf(header);
    // "Stop" and "Location" often count the rows.
    if (meaning?.role === 'address' && mostly(samples[column], isBareNumber)) return undefined;
    return meaning;
  });
  const onlyOthers = !meanings.some((meaning) => meaning?.role === 'address' && meaning.rank > 0);
  const usable = meanings.map((meaning) =>
    meaning && (meaning.rank > 0 || onlyOthers) ? meaning : undefined,
  );

  const mapping = usable.map((meaning, column) => {
    if (!meaning) return undefined;
    const rivals = usable.filter((other) => other?.role === meaning.role);
    const best = Math.max(...rivals.map((other) => other?.rank ?? 0));
    const first = usable.findIndex((other) => other?.role === meaning.role && other.rank === best);
    const wins = meaning.part ? Math.floor(meaning.rank) === Math.floor(best) : column === first;
    return wins ? meaning.role : undefined;
  });

  // "No." beside streets that have no number is the house number, and otherwise counts the rows.
  const street = mapping.indexOf('address');
  const lacksNumbers = mostly(samples[street], (text) => !text.split(' ').some(isBareNumber));
  const number = [street + 1, street - 1].find((at) =>
    /^(no|nr|number|num|#)\.?$/i.test(headers[at] ?? ''),
  );
  if (lacksNumbers && number !== undefined && !mapping.includes('houseNumber')) {
    mapping[number] = 'houseNumber';
  }
  return mapping;
}

/** Fills in what the headers left open, from what the columns hold. */
function fromValues(table: Table, samples: string[][], mapping: Mapping): Mapping {
  const claim = (role: Role, fits: (text: string) => boolean) => {
    const column = samples.findIndex((values, at) => !mapping[at] && mostly(values, fits));
    if (column >= 0 && !mapping.includes(role)) mapping[column] = role;
    return column;
  };
  const isDegrees = (text: string) => /^-?\d{1,3}[.,]\d{4,}$/.test(text);
  const isTime = (text: string) => /^\d\d?(:\d\d)+( ?[ap]m)?$|^\d\d? ?[ap]m$/i.test(text);
  const count = (fits: (text: string) => boolean) =>
    samples.filter((values) => mostly(values, fits)).length;
  if (count(isDegrees) === 2) for (const role of ['lat', 'lon'] as const) claim(role, isDegrees);
  if (count(isTime) === 2)
    for (const role of ['windowStart', 'windowEnd'] as const) claim(role, isTime);

  const isNumberedLabel = (text: string) => /^(order|parcel|stop|package|job)\b/i.test(text);
  const street = claim('address', (text) => looksLikeAddress(text) && !isNumberedLabel(text));
  // "12 Main St, Queens, NY 11428" typed without quotes arrives as three cells.
  const followsComma = (column: number) =>
    table.rows.some(({ cells }) => String(cells[column]).startsWith(' '));
  const isPostcode = (text: string) => /^\d{4,5}(-\d{4})?( \D+)?$|^[A-Z]{2}( \d{5})?$/.test(text);
  const lastPart = samples.reduce(
    (last, values, at) =>
      at > street && at <= street + 3 && (followsComma(at) || mostly(values, isPostcode))
        ? at
        : last,
    street,
  );
  for (let at = street + 1; street >= 0 && at <= lastPart; at++) mapping[at] ??= 'town';
  claim('label', (text) => /[^\d\s.,:+-]{2}/.test(text));
  return mapping;
}

export function suggestMapping(table: Table): Mapping {
  const samples = samplesOf(table);
  const mapping = fromHeaders(table.headers, samples);
  return locatesStops(mapping) ? mapping : fromValues(table, samples, mapping);
}

import { shownText } from '../cells/text';
import { isBlank } from '../files/sheet';
import { findAddressColumn, mapContents, valuesFit } from './contents';
import { mapHeadings } from './headings';
import { locatesStops, type Mapping } from './roles';
import type { Table } from './table';

const SAMPLES = 30;
const NUMBER_HEADING = /^(?:no|nr|num|number|nummer|n[uú]m[eé]ro|n°|#)\.?$/i;

/** A column's first few values, without the blanks. */
function samplesOf({ rows }: Table, column: number): string[] {
  const samples: string[] = [];
  for (let at = 0; at < rows.length && samples.length < SAMPLES; at++) {
    const cell = rows[at]?.cells[column];
    if (!isBlank(cell)) samples.push(shownText(cell));
  }
  return samples;
}

const lacksHouseNumber = (street: string) => !/\d(?!\d|st|nd|rd|th)/i.test(street);

export function suggestMapping(table: Table): Mapping {
  const { headers } = table;
  const samples = headers.map((_, column) => samplesOf(table, column));
  const mapping = mapHeadings(headers, (column, role) => valuesFit(samples[column] ?? [], role));
  if (!mapping.some(Boolean)) return mapContents(samples);

  if (!locatesStops(mapping)) {
    const address = findAddressColumn(samples.map((values, at) => (mapping[at] ? [] : values)));
    if (address >= 0) mapping[address] = 'address';
  }
  // "No." beside streets that have no number is the house number, and otherwise counts the rows.
  const street = mapping.indexOf('address');
  const streets = samples[street] ?? [];
  const lacksNumbers = streets.filter(lacksHouseNumber).length > streets.length / 2;
  const number = [street + 1, street - 1].find((at) => NUMBER_HEADING.test(headers[at] ?? ''));
  if (lacksNumbers && number !== undefined && !mapping.includes('houseNumber')) {
    mapping[number] = 'houseNumber';
  }
  return mapping;
}

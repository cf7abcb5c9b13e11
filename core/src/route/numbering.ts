import type { RouteDoc, Territory } from '../model';
import { lineupOf, type Lineup } from './lineup';
import { remembered } from './remembered';

const NONE_FIXED: string[] = [];

/** Each stop's number, by its id. */
export const numbersIn = remembered((numbering: string[]) => {
  const numbers = new Map<string, number>();
  numbering.forEach((id, index) => numbers.set(id, index + 1));
  return numbers;
});

const withNewcomers = remembered(({ finished, pending }: Lineup, fixed: string[]) => {
  const taken = numbersIn(fixed);
  const newcomers = finished.concat(pending).filter((stop) => !taken.has(stop.id));
  return newcomers.length === 0 ? fixed : fixed.concat(newcomers.map((stop) => stop.id));
});

/** Stop ids by number. Before Start it follows the order; after, newcomers only ever append. */
export const numberingOf = (doc: RouteDoc, territory: Territory | undefined) =>
  withNewcomers(lineupOf(doc, territory), doc.drive?.numbering ?? NONE_FIXED);

/** Stores the numbers of stops that joined a started route, before a reorder could change them. */
export function fixNumbers(doc: RouteDoc, territory: Territory | undefined): RouteDoc {
  if (!doc.drive) return doc;
  const numbering = numberingOf(doc, territory);
  return numbering === doc.drive.numbering ? doc : { ...doc, drive: { ...doc.drive, numbering } };
}

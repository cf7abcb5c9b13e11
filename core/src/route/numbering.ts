import type { RouteDoc, Territory } from '../model';
import { lineupOf } from './lineup';

/** Stop ids by number. Before Start it follows the order; after, newcomers only ever append. */
export function numberingOf(doc: RouteDoc, territory: Territory | undefined): string[] {
  const { finished, pending } = lineupOf(doc, territory);
  const fixed = doc.drive?.numbering ?? [];
  const taken = new Set(fixed);
  const newcomers = finished.concat(pending).filter((stop) => !taken.has(stop.id));
  return newcomers.length === 0 ? fixed : fixed.concat(newcomers.map((stop) => stop.id));
}

/** Stores the numbers of stops that joined a started route, before a reorder could change them. */
export function fixNumbers(doc: RouteDoc, territory: Territory | undefined): RouteDoc {
  if (!doc.drive) return doc;
  const numbering = numberingOf(doc, territory);
  return numbering === doc.drive.numbering ? doc : { ...doc, drive: { ...doc.drive, numbering } };
}

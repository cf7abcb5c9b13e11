import type { OutcomeStatus, RouteDoc, RouteStatus, Stop, Territory } from '../model';
import { containsPoint } from '../territory';

/** A route's stops, grouped as the driver sees them. */
export interface Lineup {
  /** Stops with an outcome, in the order that they got it. */
  finished: Stop[];
  /** Stops still to visit, in visiting order. While driving, the first is the current stop. */
  pending: Stop[];
  /** Pending stops that the territory excludes. */
  setAside: Stop[];
  outsideIds: ReadonlySet<string>;
}

const byCreation = (a: Stop, b: Stop) => a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1);

/** Every stop once. Those that the order lacks, added on another phone, go last. */
export function orderedStops({ order, stops }: RouteDoc): Stop[] {
  const listedIds = new Set(order.stopIds);
  const listed: Stop[] = [];
  for (const id of listedIds) {
    const stop = stops[id];
    if (stop) listed.push(stop);
  }
  const unlisted = Object.values(stops).filter((stop) => !listedIds.has(stop.id));
  return listed.concat(unlisted.sort(byCreation));
}

export const statusOfStop = (doc: RouteDoc, stopId: string): OutcomeStatus =>
  doc.outcomes[stopId]?.status ?? 'pending';

// Records are immutable, so a polygon test holds for as long as both objects live.
const insideByTerritory = new WeakMap<Territory, WeakMap<Stop, boolean>>();

function isOutside(stop: Stop, territory: Territory): boolean {
  const known = insideByTerritory.get(territory) ?? new WeakMap<Stop, boolean>();
  insideByTerritory.set(territory, known);
  const inside = known.get(stop) ?? containsPoint(territory, stop);
  known.set(stop, inside);
  return !inside;
}

const lineups = new WeakMap<RouteDoc, { territory: Territory | undefined; lineup: Lineup }>();

/** `territory` is the one that the route names, if it still exists. */
export function lineupOf(doc: RouteDoc, territory: Territory | undefined): Lineup {
  const known = lineups.get(doc);
  if (known && known.territory === territory) return known.lineup;

  const outsideIds = new Set<string>();
  const lineup: Lineup = { finished: [], pending: [], setAside: [], outsideIds };
  for (const stop of orderedStops(doc)) {
    const outside = territory !== undefined && isOutside(stop, territory);
    if (outside) outsideIds.add(stop.id);
    if (statusOfStop(doc, stop.id) !== 'pending') lineup.finished.push(stop);
    else if (outside && doc.route.excludeOutside) lineup.setAside.push(stop);
    else lineup.pending.push(stop);
  }
  const completedAt = (stop: Stop) => doc.outcomes[stop.id]?.completedAt ?? 0;
  lineup.finished.sort((a, b) => completedAt(a) - completedAt(b));

  lineups.set(doc, { territory, lineup });
  return lineup;
}

/** Derived rather than stored, so it is right after any merge of two phones' work. */
export function routeStatus(doc: RouteDoc, territory: Territory | undefined): RouteStatus {
  const { finished, pending } = lineupOf(doc, territory);
  if (finished.length > 0) return pending.length > 0 ? 'in_progress' : 'completed';
  if (doc.drive && pending.length > 0) return 'in_progress';
  return doc.order.optimized && pending.length > 0 ? 'optimized' : 'draft';
}

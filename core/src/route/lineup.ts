import type { OutcomeStatus, RouteDoc, RouteStatus, Stop, Territory } from '../model';
import { containsPoint } from '../territory';
import { remembered } from './remembered';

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

const inOrder = remembered((stops: RouteDoc['stops'], stopIds: string[]): readonly Stop[] => {
  const listedIds = new Set(stopIds);
  const listed: Stop[] = [];
  for (const id of listedIds) {
    const stop = stops[id];
    if (stop) listed.push(stop);
  }
  const ids = Object.keys(stops);
  if (listed.length === ids.length) return listed;
  const unlisted = ids.flatMap((id) => (listedIds.has(id) ? [] : (stops[id] ?? [])));
  return listed.concat(unlisted.sort(byCreation));
});

/** Every stop once. Those that the order lacks, added on another phone, go last. */
export const orderedStops = ({ order, stops }: RouteDoc) => inOrder(stops, order.stopIds);

export const statusOfStop = (doc: RouteDoc, stopId: string): OutcomeStatus =>
  doc.outcomes[stopId]?.status ?? 'pending';

const isOutside = remembered((stop: Stop, territory: Territory) => !containsPoint(territory, stop));

const lineUp = remembered(
  (
    ordered: readonly Stop[],
    outcomes: RouteDoc['outcomes'],
    territory: Territory | undefined,
    excludeOutside: boolean,
  ): Lineup => {
    const outsideIds = new Set<string>();
    const lineup: Lineup = { finished: [], pending: [], setAside: [], outsideIds };
    for (const stop of ordered) {
      const outside = territory !== undefined && isOutside(stop, territory);
      if (outside) outsideIds.add(stop.id);
      if ((outcomes[stop.id]?.status ?? 'pending') !== 'pending') lineup.finished.push(stop);
      else if (outside && excludeOutside) lineup.setAside.push(stop);
      else lineup.pending.push(stop);
    }
    const completedAt = (stop: Stop) => outcomes[stop.id]?.completedAt ?? 0;
    lineup.finished.sort((a, b) => completedAt(a) - completedAt(b));
    return lineup;
  },
);

/** `territory` is the one that the route names, if it still exists. */
export const lineupOf = (doc: RouteDoc, territory: Territory | undefined) =>
  lineUp(orderedStops(doc), doc.outcomes, territory, doc.route.excludeOutside);

/** Derived rather than stored, so it is right after any merge of two phones' work. */
export function routeStatus(doc: RouteDoc, territory: Territory | undefined): RouteStatus {
  const { finished, pending } = lineupOf(doc, territory);
  if (finished.length > 0) return pending.length > 0 ? 'in_progress' : 'completed';
  if (doc.drive && pending.length > 0) return 'in_progress';
  return doc.order.optimized && pending.length > 0 ? 'optimized' : 'draft';
}

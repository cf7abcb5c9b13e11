import type { RouteDoc, Territory } from '../model';
import { lineupOf, orderedStops } from './lineup';
import { requireUnlocked } from './refusal';

/** Marks the order as one that the search hasn't seen since its last change. */
export const outdateOrder = (doc: RouteDoc): RouteDoc =>
  doc.order.optimized ? { ...doc, order: { ...doc.order, optimized: false } } : doc;

/**
 * Visits `stopIds` in the given sequence. They trade places among themselves only, so finished and
 * set-aside stops are where they were if they return.
 */
export function reorderStops(doc: RouteDoc, stopIds: string[], optimized: boolean): RouteDoc {
  requireUnlocked(doc);
  const moving = new Set(stopIds.filter((id) => id in doc.stops));
  const next = moving.values();
  const reordered = orderedStops(doc).map(({ id }) =>
    moving.has(id) ? (next.next().value ?? id) : id,
  );
  const before = doc.order.stopIds;
  const same = reordered.length === before.length && reordered.every((id, at) => id === before[at]);
  if (same && optimized === doc.order.optimized) return doc;
  return { ...doc, order: { ...doc.order, stopIds: reordered, optimized } };
}

function placePending(
  doc: RouteDoc,
  territory: Territory | undefined,
  stopId: string,
  position: number,
): RouteDoc {
  const ids = lineupOf(doc, territory).pending.map((stop) => stop.id);
  const from = ids.indexOf(stopId);
  const to = Math.max(0, Math.min(position, ids.length - 1));
  if (from === -1 || from === to) return doc;
  ids.splice(from, 1);
  ids.splice(to, 0, stopId);
  return reorderStops(doc, ids, false);
}

/** A drag to `position` among the pending stops. The driver's order stays: auto-optimize ends. */
export function moveStop(
  doc: RouteDoc,
  territory: Territory | undefined,
  stopId: string,
  position: number,
): RouteDoc {
  const moved = placePending(doc, territory, stopId, position);
  if (moved === doc || !doc.route.autoOptimize) return moved;
  return { ...moved, route: { ...moved.route, autoOptimize: false } };
}

/** Leaves auto-optimize on, because the search never moves the current stop. */
export const makeNext = (doc: RouteDoc, territory: Territory | undefined, stopId: string) =>
  placePending(doc, territory, stopId, 0);

import type { Place, RouteDoc, Stop, StopDetails } from '../model';
import { orderedStops } from './lineup';
import { outdateOrder } from './ordering';
import { requireUnlocked } from './refusal';

/** A stop as search or import supplies it. What it leaves out takes the route's defaults. */
export type StopDraft = Place & Partial<StopDetails> & { approximate?: boolean };

export function newStop(doc: RouteDoc, draft: StopDraft, id: string, now: number): Stop {
  return {
    id,
    routeId: doc.route.id,
    address: draft.address,
    lat: draft.lat,
    lon: draft.lon,
    approximate: draft.approximate ?? false,
    label: draft.label ?? '',
    notes: draft.notes ?? '',
    customerPhone: draft.customerPhone ?? '',
    serviceMin: draft.serviceMin ?? doc.route.defaultServiceMin,
    windowStart: draft.windowStart ?? null,
    windowEnd: draft.windowEnd ?? null,
    createdAt: now,
    updatedAt: 0,
  };
}

export function appendStops(doc: RouteDoc, added: Stop[]): RouteDoc {
  requireUnlocked(doc);
  const stops = { ...doc.stops };
  for (const stop of added) stops[stop.id] = stop;
  const stopIds = orderedStops(doc)
    .concat(added)
    .map((stop) => stop.id);
  return { ...doc, stops, order: { ...doc.order, stopIds, optimized: false } };
}

export function removeStop(doc: RouteDoc, stopId: string): RouteDoc {
  requireUnlocked(doc);
  if (!doc.stops[stopId]) return doc;
  const { [stopId]: _stop, ...stops } = doc.stops;
  const { [stopId]: _outcome, ...outcomes } = doc.outcomes;
  return outdateOrder({ ...doc, stops, outcomes });
}

const TIMING_FIELDS = ['serviceMin', 'windowStart', 'windowEnd'] as const;

/** Never reorders. A lock guards the timing; label, notes and phone stay editable. */
export function editStop(doc: RouteDoc, stopId: string, changes: Partial<StopDetails>): RouteDoc {
  const stop = doc.stops[stopId];
  if (!stop) return doc;
  const edited = { ...stop, ...changes };
  const differs = (field: keyof StopDetails) => edited[field] !== stop[field];
  if (!(Object.keys(changes) as (keyof StopDetails)[]).some(differs)) return doc;

  const saved = { ...doc, stops: { ...doc.stops, [stopId]: edited } };
  if (!TIMING_FIELDS.some(differs)) return saved;
  requireUnlocked(doc);
  return outdateOrder(saved);
}

/** Shorter text is more likely the beginning of an address. */
const SHORTEST_LABEL_SEARCH = 3;

/** The stops whose label holds `text`, closest match first. */
export function stopsLabelled(doc: RouteDoc, text: string): Stop[] {
  const wanted = text.trim().toLowerCase();
  if (wanted.length < SHORTEST_LABEL_SEARCH) return [];
  return orderedStops(doc)
    .filter((stop) => stop.label.toLowerCase().includes(wanted))
    .sort((a, b) => a.label.length - b.label.length);
}

import type { Outcome, OutcomeStatus, RouteDoc, Territory } from '../model';
import { lineupOf, statusOfStop } from './lineup';
import { numberingOf } from './numbering';
import { EditRefused } from './refusal';

function started(doc: RouteDoc, territory: Territory | undefined, now: number): RouteDoc {
  if (doc.drive) return doc;
  const numbering = numberingOf(doc, territory);
  return { ...doc, drive: { id: doc.route.id, startedAt: now, numbering, updatedAt: 0 } };
}

export function startDrive(doc: RouteDoc, territory: Territory | undefined, now: number): RouteDoc {
  if (lineupOf(doc, territory).pending.length === 0) {
    throw new EditRefused('Add a stop to start.');
  }
  return started(doc, territory, now);
}

function withOutcome(doc: RouteDoc, stopId: string, changes: Partial<Outcome>): RouteDoc {
  if (!doc.stops[stopId]) return doc;
  const outcome: Outcome = {
    id: stopId,
    routeId: doc.route.id,
    status: 'pending',
    arrivedAt: null,
    completedAt: null,
    updatedAt: 0,
    ...doc.outcomes[stopId],
    ...changes,
  };
  return { ...doc, outcomes: { ...doc.outcomes, [stopId]: outcome } };
}

/** The first arrival counts; a second tap changes nothing. */
export function arriveAt(doc: RouteDoc, stopId: string, now: number): RouteDoc {
  if (statusOfStop(doc, stopId) !== 'pending' || doc.outcomes[stopId]?.arrivedAt) return doc;
  return withOutcome(doc, stopId, { arrivedAt: now });
}

export const undoArrival = (doc: RouteDoc, stopId: string): RouteDoc =>
  statusOfStop(doc, stopId) === 'pending' ? withOutcome(doc, stopId, { arrivedAt: null }) : doc;

/** An outcome means that the day has begun, so it starts the drive. */
export function finishStop(
  doc: RouteDoc,
  territory: Territory | undefined,
  stopId: string,
  status: Exclude<OutcomeStatus, 'pending'>,
  now: number,
): RouteDoc {
  if (statusOfStop(doc, stopId) === status) return doc;
  return withOutcome(started(doc, territory, now), stopId, { status, completedAt: now });
}

export function undoOutcome(doc: RouteDoc, stopId: string): RouteDoc {
  if (statusOfStop(doc, stopId) === 'pending') return doc;
  return withOutcome(doc, stopId, { status: 'pending', completedAt: null });
}

import type { ChatMessage, ImportJob, Outcome, RouteDoc, Stamped, Territory } from '../model';
import { ACCOUNT_SCOPE, recordKey, type RecordKind } from './records';
import { withQueue, without, withoutRoute, type Queue, type Replica } from './replica';

/** Stamps changed records and collects them in a copy of one scope's queue. */
function openQueue(replica: Replica, scope: string, now: number) {
  const queue: Queue = { ...replica.outbox[scope] };

  // An edit always beats the version that it was made from, whatever this phone's clock says.
  function enqueue(kind: RecordKind, id: string, previous?: Stamped | null) {
    const stamp = Math.max(Math.floor(now), (previous?.updatedAt ?? 0) + 1);
    queue[recordKey(kind, id)] = { stamp };
    return stamp;
  }

  function stamp<T extends Stamped>(kind: RecordKind, record: T, previous?: T | null): T {
    if (record === previous) return record;
    return { ...record, updatedAt: enqueue(kind, record.id, previous) };
  }

  function stampAll<T extends Stamped>(
    kind: RecordKind,
    table: Record<string, T>,
    previous: Record<string, T> = {},
  ) {
    if (table === previous) return table;
    const stamped = { ...table };
    for (const record of Object.values(table)) {
      if (record !== previous[record.id]) {
        stamped[record.id] = stamp(kind, record, previous[record.id]);
      }
    }
    return stamped;
  }

  return { queue, enqueue, stamp, stampAll };
}

/** An outcome has no tombstone, so one that an edit dropped becomes an explicit "pending". */
function keepUndoneOutcomes(doc: RouteDoc, previous?: RouteDoc): Record<string, Outcome> {
  if (!previous || doc.outcomes === previous.outcomes) return doc.outcomes;
  const undone = Object.values(previous.outcomes).filter(({ id }) => !doc.outcomes[id]);
  if (undone.length === 0) return doc.outcomes;
  const outcomes = { ...doc.outcomes };
  for (const outcome of undone) {
    outcomes[outcome.id] = { ...outcome, status: 'pending', arrivedAt: null, completedAt: null };
  }
  return outcomes;
}

/**
 * Saves a new route, or an edit of the document that the replica holds now. Records are compared
 * by reference. A stop that the document lacks is deleted, and its id can never be used again.
 */
export function saveRoute(replica: Replica, doc: RouteDoc, now: number): Replica {
  const routeId = doc.route.id;
  const previous = replica.routes[routeId];
  if (doc === previous) return replica;

  const { queue, enqueue, stamp, stampAll } = openQueue(replica, routeId, now);
  const saved: RouteDoc = {
    route: stamp('route', doc.route, previous?.route),
    order: stamp('order', doc.order, previous?.order),
    drive: doc.drive ? stamp('drive', doc.drive, previous?.drive) : (previous?.drive ?? null),
    stops: stampAll('stop', doc.stops, previous?.stops),
    outcomes: stampAll('outcome', keepUndoneOutcomes(doc, previous), previous?.outcomes),
  };

  if (previous && previous.stops !== doc.stops) {
    const deleted = Object.values(previous.stops).filter(({ id }) => !doc.stops[id]);
    if (deleted.length > 0) saved.outcomes = { ...saved.outcomes };
    for (const stop of deleted) {
      enqueue('stop', stop.id, stop);
      delete saved.outcomes[stop.id];
      delete queue[recordKey('outcome', stop.id)];
    }
  }

  return withQueue({ ...replica, routes: { ...replica.routes, [routeId]: saved } }, routeId, queue);
}

export function deleteRoute(replica: Replica, routeId: string, now: number): Replica {
  const doc = replica.routes[routeId];
  if (!doc) return replica;
  const rest = withoutRoute(replica, routeId);
  const { queue, enqueue } = openQueue(rest, routeId, now);
  enqueue('route', routeId, doc.route);
  return withQueue(rest, routeId, queue);
}

export function saveTerritory(replica: Replica, territory: Territory, now: number): Replica {
  const { queue, stamp } = openQueue(replica, ACCOUNT_SCOPE, now);
  const saved = stamp('territory', territory, replica.territories[territory.id]);
  const territories = { ...replica.territories, [saved.id]: saved };
  return withQueue({ ...replica, territories }, ACCOUNT_SCOPE, queue);
}

export function deleteTerritory(replica: Replica, id: string, now: number): Replica {
  const territory = replica.territories[id];
  if (!territory) return replica;
  const { queue, enqueue } = openQueue(replica, ACCOUNT_SCOPE, now);
  enqueue('territory', id, territory);
  const territories = without(replica.territories, id);
  return withQueue({ ...replica, territories }, ACCOUNT_SCOPE, queue);
}

/** A job whose route has been deleted is dropped. */
export function saveImportJob(replica: Replica, job: ImportJob, now: number): Replica {
  if (!replica.routes[job.routeId]) return replica;
  const { queue, stamp } = openQueue(replica, job.routeId, now);
  const saved = stamp('importJob', job, replica.importJobs[job.id]);
  const importJobs = { ...replica.importJobs, [saved.id]: saved };
  return withQueue({ ...replica, importJobs }, job.routeId, queue);
}

export function queueMessage(
  replica: Replica,
  { id, body }: Pick<ChatMessage, 'id' | 'body'>,
  now: number,
): Replica {
  const { queue, enqueue } = openQueue(replica, ACCOUNT_SCOPE, now);
  const stamp = enqueue('message', id);
  const message = { id, body, fromAgent: false, sentAt: stamp, updatedAt: stamp };
  const messages = { ...replica.messages, [id]: message };
  return withQueue({ ...replica, messages }, ACCOUNT_SCOPE, queue);
}

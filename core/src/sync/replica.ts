import type { ChatMessage, ImportJob, RouteDoc, Territory } from '../model';
import type { RecordKey, SyncRecord } from './records';

/** A change that the server has yet to take. It is a delete when the replica lacks the record. */
export interface Unsynced {
  stamp: number;
  /** Why the server would not take it. It is not sent again until it is edited or retried. */
  refusal?: string;
}

export type Queue = Record<RecordKey, Unsynced>;

/** One phone's copy of an account. Immutable plain JSON, to be saved whole or not at all. */
export interface Replica {
  routes: Record<string, RouteDoc>;
  territories: Record<string, Territory>;
  importJobs: Record<string, ImportJob>;
  messages: Record<string, ChatMessage>;
  /** A queue per scope, so that a tap costs no more for the unsynced work on other routes. */
  outbox: Record<string, Queue>;
  /** By route id: pulled records whose route or stop is on a later page. */
  waiting: Record<string, SyncRecord[]>;
  cursor: string | null;
}

export const emptyReplica = (): Replica => ({
  routes: {},
  territories: {},
  importJobs: {},
  messages: {},
  outbox: {},
  waiting: {},
  cursor: null,
});

export function without<T>(table: Record<string, T>, id: string): Record<string, T> {
  if (!(id in table)) return table;
  const { [id]: _removed, ...rest } = table;
  return rest;
}

export function withQueue(replica: Replica, scope: string, queue: Queue): Replica {
  const isEmpty = Object.keys(queue).length === 0;
  const outbox = isEmpty ? without(replica.outbox, scope) : { ...replica.outbox, [scope]: queue };
  return { ...replica, outbox };
}

/** Drops the route with everything that belongs to it, unsynced changes included. */
export function withoutRoute(replica: Replica, routeId: string): Replica {
  const jobs = Object.entries(replica.importJobs);
  const otherJobs = jobs.filter(([, job]) => job.routeId !== routeId);
  return {
    ...replica,
    routes: without(replica.routes, routeId),
    importJobs: otherJobs.length < jobs.length ? Object.fromEntries(otherJobs) : replica.importJobs,
    outbox: without(replica.outbox, routeId),
    waiting: without(replica.waiting, routeId),
  };
}

export const unsyncedCount = ({ outbox }: Pick<Replica, 'outbox'>) =>
  Object.values(outbox).reduce((count, queue) => count + Object.keys(queue).length, 0);

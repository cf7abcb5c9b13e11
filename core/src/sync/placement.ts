import type { RouteDoc } from '../model';
import {
  ACCOUNT_SCOPE,
  isTombstone,
  scopeOf,
  splitKey,
  type LiveRecord,
  type RecordKey,
  type SyncRecord,
} from './records';
import { without, withoutRoute, type Replica } from './replica';

export function findRecord(replica: Replica, scope: string, key: RecordKey): LiveRecord | null {
  const [kind, id] = splitKey(key);
  const doc = replica.routes[scope];
  const data = {
    route: doc?.route,
    order: doc?.order,
    drive: doc?.drive,
    stop: doc?.stops[id],
    outcome: doc?.outcomes[id],
    importJob: replica.importJobs[id],
    territory: replica.territories[id],
    message: replica.messages[id],
  }[kind];
  return data ? ({ kind, data } as LiveRecord) : null;
}

/** Copies the table once for all the records of its kind, and not at all when there are none. */
function fill<T>(table: Record<string, T>, records: SyncRecord[], kind: SyncRecord['kind']) {
  let filled = table;
  for (const record of records) {
    const removesOutcome = kind === 'outcome' && record.kind === 'stop' && isTombstone(record);
    if (record.kind !== kind && !(removesOutcome && record.data.id in filled)) continue;
    if (filled === table) filled = { ...table };
    if (isTombstone(record)) delete filled[record.data.id];
    else filled[record.data.id] = record.data as T;
  }
  return filled;
}

function lastOf<K extends 'route' | 'order' | 'drive'>(records: SyncRecord[], kind: K) {
  return records.filter((record) => record.kind === kind).at(-1)?.data as RouteDoc[K] | undefined;
}

/** A document needs its route and its order, and an outcome needs its stop. The rest waits. */
function assemble(
  held: RouteDoc | undefined,
  records: SyncRecord[],
): { doc?: RouteDoc; early: SyncRecord[] } {
  const route = lastOf(records, 'route') ?? held?.route;
  const order = lastOf(records, 'order') ?? held?.order;
  if (!route || !order) return { early: records };

  const drive = lastOf(records, 'drive') ?? held?.drive ?? null;
  const stops = fill(held?.stops ?? {}, records, 'stop');
  const outcomes = fill(held?.outcomes ?? {}, records, 'outcome');
  const early: SyncRecord[] = [];
  for (const { kind, data } of records) {
    const outcome = kind === 'outcome' && !stops[data.id] && outcomes[data.id];
    if (!outcome) continue;
    early.push({ kind, data: outcome });
    delete outcomes[data.id];
  }
  return { doc: { route, order, drive, stops, outcomes }, early };
}

/** Puts records in their places, in order and without asking which version is newer. */
export function placeRecords(replica: Replica, records: SyncRecord[]): Replica {
  if (records.length === 0) return replica;
  const byRoute = new Map<string, SyncRecord[]>();
  for (const record of records) {
    const scope = scopeOf(record);
    if (scope === ACCOUNT_SCOPE || record.kind === 'importJob') continue;
    const group = byRoute.get(scope) ?? [...(replica.waiting[scope] ?? [])];
    group.push(record);
    byRoute.set(scope, group);
  }

  let placed: Replica = {
    ...replica,
    routes: byRoute.size > 0 ? { ...replica.routes } : replica.routes,
    territories: fill(replica.territories, records, 'territory'),
    importJobs: fill(replica.importJobs, records, 'importJob'),
    messages: fill(replica.messages, records, 'message'),
  };
  for (const [routeId, group] of byRoute) {
    if (group.some((record) => record.kind === 'route' && isTombstone(record))) {
      placed = withoutRoute(placed, routeId);
      continue;
    }
    const { doc, early } = assemble(placed.routes[routeId], group);
    if (doc) placed.routes[routeId] = doc;
    placed.waiting =
      early.length > 0 ? { ...placed.waiting, [routeId]: early } : without(placed.waiting, routeId);
  }
  return placed;
}

import { findRecord, placeRecords } from './placement';
import { splitKey, withStamp, type RecordKey, type SyncRecord, type Tombstone } from './records';
import { withQueue, type Queue, type Replica, type Unsynced } from './replica';
import { MAX_PUSH_RECORDS, MAX_RECORD_LENGTH } from './wire';

/** In characters of JSON: what a weak signal still carries before the request times out. */
const BATCH_LENGTH = 64_000;

export interface OutboxEntry extends Unsynced {
  scope: string;
  key: RecordKey;
}

/** The entry's new state; without one it leaves the outbox. */
export interface OutboxChange {
  scope: string;
  key: RecordKey;
  to?: Unsynced;
}

/** Lazy, and builds only the entries asked for: after days offline there are thousands. */
function* entriesWhere(
  { outbox }: Replica,
  isWanted: (unsynced: Unsynced) => unknown,
): Generator<OutboxEntry> {
  for (const [scope, queue] of Object.entries(outbox)) {
    for (const key of Object.keys(queue) as RecordKey[]) {
      const unsynced = queue[key];
      if (unsynced && isWanted(unsynced)) yield { scope, key, ...unsynced };
    }
  }
}

const entriesToSend = (replica: Replica) => entriesWhere(replica, ({ refusal }) => !refusal);

export function changeOutbox(replica: Replica, changes: OutboxChange[]): Replica {
  const queues = new Map<string, Queue>();
  for (const { scope, key, to } of changes) {
    const queue = queues.get(scope) ?? { ...replica.outbox[scope] };
    queues.set(scope, queue);
    if (to) queue[key] = to;
    else delete queue[key];
  }
  return [...queues].reduce((changed, [scope, queue]) => withQueue(changed, scope, queue), replica);
}

/** The record that an entry stands for, or its tombstone. */
export function unsyncedRecord(replica: Replica, { scope, key, stamp }: OutboxEntry): SyncRecord {
  const record = findRecord(replica, scope, key);
  if (record) return record;
  const [kind, id] = splitKey(key);
  const data = { id, updatedAt: stamp, ...(kind === 'stop' && { routeId: scope }) };
  return { kind, deleted: true, data } as Tombstone;
}

/**
 * Brings stamps from the future back before they are first sent. Left to the server, each repeat
 * of a push would be clamped to a later time, and beat edits made since.
 */
export function clampOutbox(replica: Replica, serverTime: number): Replica {
  const ahead = [...entriesWhere(replica, ({ stamp }) => stamp > serverTime)];
  const restamped = ahead
    .flatMap(({ scope, key }) => findRecord(replica, scope, key) ?? [])
    .map((record) => withStamp(record, serverTime));
  return changeOutbox(
    placeRecords(replica, restamped),
    ahead.map(({ scope, key, ...rest }) => ({ scope, key, to: { ...rest, stamp: serverTime } })),
  );
}

export interface Batch {
  entries: OutboxEntry[];
  records: SyncRecord[];
  /** Sending one of these would get the whole push refused. */
  oversized: OutboxEntry[];
}

export function nextBatch(replica: Replica): Batch {
  const batch: Batch = { entries: [], records: [], oversized: [] };
  let length = 0;
  for (const entry of entriesToSend(replica)) {
    const record = unsyncedRecord(replica, entry);
    const recordLength = JSON.stringify(record).length;
    if (recordLength > MAX_RECORD_LENGTH) {
      batch.oversized.push(entry);
      continue;
    }
    if (length > 0 && length + recordLength > BATCH_LENGTH) break;
    length += recordLength;
    batch.entries.push(entry);
    if (batch.records.push(record) === MAX_PUSH_RECORDS) break;
  }
  return batch;
}

/** Each entry leaves the outbox, or stays as refused. One that was edited meanwhile stays queued. */
export function settleEntries(
  replica: Replica,
  entries: OutboxEntry[],
  refusalOf: (index: number) => string | undefined,
): Replica {
  const changes = entries.flatMap(({ scope, key, stamp }, index) => {
    if (replica.outbox[scope]?.[key]?.stamp !== stamp) return [];
    const refusal = refusalOf(index);
    return { scope, key, to: refusal ? { stamp, refusal } : undefined };
  });
  return changeOutbox(replica, changes);
}

export const refusedEntries = (replica: Replica) => [
  ...entriesWhere(replica, ({ refusal }) => refusal),
];

export const retryRefused = (replica: Replica): Replica =>
  changeOutbox(
    replica,
    refusedEntries(replica).map(({ scope, key, stamp }) => ({ scope, key, to: { stamp } })),
  );

export const hasChangesToSend = (replica: Replica) => !entriesToSend(replica).next().done;

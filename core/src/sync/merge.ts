import { changeOutbox, unsyncedRecord, type OutboxChange } from './outbox';
import { findRecord, placeRecords } from './placement';
import { isSameRecord, supersedes } from './precedence';
import { isTombstone, keyOf, recordKey, scopeOf, type RecordKey, type SyncRecord } from './records';
import type { Replica } from './replica';

/** Takes the server's records, except where an unsynced change will beat them there too. */
export function mergePulled(replica: Replica, pulled: SyncRecord[]): Replica {
  const taken: SyncRecord[] = [];
  const overruled: OutboxChange[] = [];

  for (const record of pulled) {
    const scope = scopeOf(record);
    const key = keyOf(record);
    const queue = replica.outbox[scope] ?? {};
    const isDeletedHere = (owner: RecordKey) => queue[owner] && !findRecord(replica, scope, owner);

    if (record.kind !== 'route' && isDeletedHere(recordKey('route', scope))) continue;
    if (record.kind === 'outcome' && isDeletedHere(recordKey('stop', record.data.id))) continue;

    const unsynced = queue[key];
    if (unsynced) {
      if (supersedes(unsyncedRecord(replica, { scope, key, ...unsynced }), record)) continue;
      overruled.push({ scope, key });
    }
    if (record.kind === 'stop' && isTombstone(record)) {
      overruled.push({ scope, key: recordKey('outcome', record.data.id) });
    }
    const held = findRecord(replica, scope, key);
    if (!held || !isSameRecord(held, record)) taken.push(record);
  }
  return placeRecords(changeOutbox(replica, overruled), taken);
}

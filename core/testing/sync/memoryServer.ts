import {
  admitPush,
  isTombstone,
  keyOf,
  readPush,
  recordKey,
  scopeOf,
  serverTimeOf,
  type RecordKey,
  type SyncRecord,
} from '../../src/sync';
import type { SyncServer } from './phone';

const overTheWire = <T>(value: T): T => JSON.parse(JSON.stringify(value));

/** The backend's rules on a Map, with pages small enough to part a stop from its route. */
export function memoryServer(now: () => number = Date.now, pageSize = 3): SyncServer {
  const stored = new Map<RecordKey, SyncRecord>();
  const versions = new WeakMap<SyncRecord, number>();
  let version = 0;
  let latestStamp = 0;

  function store(record: SyncRecord) {
    const { kind, data } = record;
    if (isTombstone(record) && kind === 'stop') stored.delete(recordKey('outcome', data.id));
    if (isTombstone(record) && kind === 'route') {
      for (const [key, held] of stored) if (scopeOf(held) === data.id) stored.delete(key);
    }
    // Deleted first, so that the Map stays in the order of versions.
    stored.delete(keyOf(record));
    stored.set(keyOf(record), record);
    versions.set(record, ++version);
  }

  return {
    async pull(since = '0') {
      const newer = [...stored.values()].filter((each) => versions.get(each)! > Number(since));
      const records = newer.slice(0, pageSize);
      const more = newer.length > pageSize;
      const cursor = String(more ? versions.get(records.at(-1)!) : version);
      return overTheWire({ records, more, cursor, serverTime: serverTimeOf(now(), latestStamp) });
    },
    async push({ since, records }) {
      const wasCurrent = since === String(version);
      const push = readPush(overTheWire(records), 'driver');
      const admission = admitPush(push, stored, { now: now(), latestStamp });
      admission.writes.forEach(store);
      latestStamp = admission.latestStamp;
      return {
        refused: admission.refused,
        cursor: wasCurrent && admission.verbatim ? String(version) : null,
        serverTime: serverTimeOf(now(), latestStamp),
      };
    },
  };
}

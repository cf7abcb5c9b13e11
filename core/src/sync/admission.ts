import { isSameRecord, supersedes } from './precedence';
import {
  ACCOUNT_SCOPE,
  isTombstone,
  keyOf,
  parseRecord,
  recordKey,
  scopeOf,
  withStamp,
  type RecordKey,
  type SyncRecord,
} from './records';
import type { PushRefusal } from './wire';

export type Author = 'driver' | 'agent';

interface Candidate {
  index: number;
  record: SyncRecord;
  /** The schema trimmed or dropped something. */
  tidied: boolean;
}

export interface Push {
  candidates: Candidate[];
  refused: PushRefusal[];
}

/** What the server must do with a push. */
export interface Admission {
  /** To store under new versions. A tombstone also removes what its record owned. */
  writes: SyncRecord[];
  refused: PushRefusal[];
  /** The sender holds every write already. */
  verbatim: boolean;
  latestStamp: number;
}

/** The server's time for an account. It never runs behind a stamp that it has accepted. */
export const serverTimeOf = (now: number, latestStamp: number) => Math.max(now, latestStamp + 1);

/** The records whose deletion takes this one too, outermost first. */
function ownersOf(record: SyncRecord): RecordKey[] {
  const scope = scopeOf(record);
  if (scope === ACCOUNT_SCOPE || record.kind === 'route') return [];
  const route = recordKey('route', scope);
  return record.kind === 'outcome' ? [route, recordKey('stop', record.data.id)] : [route];
}

export function readPush(sent: unknown[], author: Author): Push {
  const push: Push = { candidates: [], refused: [] };
  sent.forEach((raw, index) => {
    const { data: record, error } = parseRecord(raw);
    if (!record) {
      const reason = error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`)[0];
      push.refused.push({ index, reason: reason ?? 'Not a record.' });
    } else if (record.kind === 'message' && record.data.fromAgent && author !== 'agent') {
      push.refused.push({ index, reason: 'Only support can write as support.' });
    } else {
      const tidied = JSON.stringify(raw).length !== JSON.stringify(record).length;
      push.candidates.push({ index, record, tidied });
    }
  });
  return push;
}

/** Every stored record that `admitPush` will ask for. */
export const keysConsulted = ({ candidates }: Push): RecordKey[] => [
  ...new Set(candidates.flatMap(({ record }) => [keyOf(record), ...ownersOf(record)])),
];

/** Owners go first, so that a delete takes the children that came in the same push. */
const depthOf = ({ record }: Candidate) => ownersOf(record).length;

export function admitPush(
  push: Push,
  stored: ReadonlyMap<RecordKey, SyncRecord>,
  clock: { now: number; latestStamp: number },
): Admission {
  const writes = new Map<RecordKey, SyncRecord>();
  const current = (key: RecordKey) => writes.get(key) ?? stored.get(key);
  const refused = [...push.refused];
  const serverTime = serverTimeOf(clock.now, clock.latestStamp);
  let { latestStamp } = clock;
  let verbatim = true;

  function onServerClock(record: SyncRecord): SyncRecord {
    if (record.kind !== 'message') {
      return record.data.updatedAt > serverTime ? withStamp(record, serverTime) : record;
    }
    // One clock orders both sides of a conversation.
    const sentAt = serverTimeOf(clock.now, latestStamp);
    return { ...record, data: { ...record.data, sentAt, updatedAt: sentAt } };
  }

  /** Storing the winner anew makes the loser pull it, whatever its cursor. */
  function reassert(winner: SyncRecord) {
    verbatim = false;
    if (winner.kind !== 'message') writes.set(keyOf(winner), winner);
  }

  for (const candidate of [...push.candidates].sort((a, b) => depthOf(a) - depthOf(b))) {
    const record = onServerClock(candidate.record);
    const held = current(keyOf(record));
    const deletedOwner = ownersOf(record).map(current).find(isTombstone);
    if (candidate.tidied || record !== candidate.record) verbatim = false;

    if (deletedOwner) reassert(deletedOwner);
    else if (held && scopeOf(held) !== scopeOf(record)) {
      refused.push({ index: candidate.index, reason: 'It belongs to another route.' });
    } else if (!held || supersedes(record, held)) {
      writes.set(keyOf(record), record);
      latestStamp = Math.max(latestStamp, record.data.updatedAt);
    } else if (!isSameRecord(record, held)) reassert(held);
  }
  return { writes: [...writes.values()], refused, verbatim, latestStamp };
}

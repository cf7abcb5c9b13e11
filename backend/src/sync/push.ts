import {
  admitPush,
  isTombstone,
  keyOf,
  keysConsulted,
  readPush,
  recordKey,
  scopeOf,
  serverTimeOf,
  type Author,
  type PushReply,
  type PushRequest,
  type RecordKey,
  type SyncRecord,
} from '@multistop/core/sync';
import { and, eq, sql, type Column } from 'drizzle-orm';
import type { Database } from '../db/database';
import { HttpError } from '../http/httpError';
import { syncAccounts, syncRecords } from './tables';

const isAmong = (column: Column, values: string[]) => sql`${column} = ANY(${sql.param(values)})`;

/** Holds the account until the transaction ends. Deleting the account waits, or has won. */
async function lockAccount(tx: Database, userId: string) {
  const { rows } = await tx.execute<{ version: number; latestStamp: number }>(sql`
    INSERT INTO sync_accounts (user_id) SELECT id FROM users WHERE id = ${userId} FOR KEY SHARE
    ON CONFLICT (user_id) DO UPDATE SET user_id = excluded.user_id
    RETURNING version::float8, latest_stamp::float8 AS "latestStamp"`);
  if (!rows[0]) throw new HttpError(401, 'unauthorized', 'This account no longer exists.');
  return rows[0];
}

async function loadRecords(tx: Database, userId: string, keys: RecordKey[]) {
  const rows = await tx
    .select({ key: syncRecords.key, body: syncRecords.body })
    .from(syncRecords)
    .where(and(eq(syncRecords.userId, userId), isAmong(syncRecords.key, keys)));
  return new Map(rows.map(({ key, body }) => [key, JSON.parse(body) as SyncRecord]));
}

async function dropOwnedRecords(tx: Database, userId: string, writes: SyncRecord[]) {
  const deleted = (kind: 'route' | 'stop') =>
    writes.filter((each) => each.kind === kind && isTombstone(each)).map(({ data }) => data.id);
  const drop = async (column: Column, values: string[]) => {
    if (values.length === 0) return;
    await tx
      .delete(syncRecords)
      .where(and(eq(syncRecords.userId, userId), isAmong(column, values)));
  };
  const outcomeKeys = deleted('stop').map((id) => recordKey('outcome', id));
  await drop(syncRecords.scope, deleted('route'));
  await drop(syncRecords.key, outcomeKeys);
}

async function storeRecords(tx: Database, userId: string, writes: SyncRecord[], version: number) {
  const column = (of: (record: SyncRecord) => string) => sql`${sql.param(writes.map(of))}::text[]`;
  await tx.execute(sql`
    INSERT INTO sync_records (user_id, key, scope, version, body)
    SELECT ${userId}, key, scope, ${version}::bigint + place, body
    FROM unnest(${column(keyOf)}, ${column(scopeOf)}, ${column((each) => JSON.stringify(each))})
      WITH ORDINALITY AS written (key, scope, body, place)
    ON CONFLICT (user_id, key) DO UPDATE SET version = excluded.version, body = excluded.body`);
}

function threadChange(writes: SyncRecord[]) {
  const last = writes.flatMap((each) => (each.kind === 'message' ? each.data : [])).at(-1);
  return last && { lastMessageAt: last.sentAt, awaitsReply: !last.fromAgent };
}

/** Stores a push whole or not at all. The core decides what it changes. */
export function pushRecords(
  db: Database,
  userId: string,
  { since, records }: PushRequest,
  author: Author,
): Promise<PushReply> {
  const push = readPush(records, author);
  return db.transaction(async (tx) => {
    const account = await lockAccount(tx, userId);
    const stored = await loadRecords(tx, userId, keysConsulted(push));
    const clock = { now: Date.now(), latestStamp: account.latestStamp };
    const { writes, refused, verbatim, latestStamp } = admitPush(push, stored, clock);
    const version = account.version + writes.length;

    if (writes.length > 0) {
      await dropOwnedRecords(tx, userId, writes);
      await storeRecords(tx, userId, writes, account.version);
      await tx
        .update(syncAccounts)
        .set({ version, latestStamp, ...threadChange(writes) })
        .where(eq(syncAccounts.userId, userId));
    }
    return {
      refused,
      cursor: verbatim && since === String(account.version) ? String(version) : null,
      serverTime: serverTimeOf(clock.now, latestStamp),
    };
  });
}

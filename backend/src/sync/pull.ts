import { serverTimeOf, type PullReply } from '@multistop/core/sync';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { syncAccounts } from './tables';

const PAGE_RECORDS = 2000;
const PAGE_BYTES = 512 * 1024;

/** One `PullReply`, as JSON text: stored records go out without being parsed. */
export async function pullPage(db: Database, userId: string, since = ''): Promise<string> {
  const [account] = await db.select().from(syncAccounts).where(eq(syncAccounts.userId, userId));
  const { version = 0, latestStamp = 0 } = account ?? {};
  // A cursor from ahead of the account dates from before the database was restored.
  const after = Number(since) > version ? 0 : Number(since);
  const rows = after === version ? [] : await recordsBetween(db, userId, after, version);

  const reached = Number(rows.at(-1)?.version ?? version);
  const rest: Omit<PullReply, 'records'> = {
    cursor: String(reached),
    more: reached < version,
    serverTime: serverTimeOf(Date.now(), latestStamp),
  };
  return `{"records":[${rows.map(({ body }) => body).join()}],${JSON.stringify(rest).slice(1)}`;
}

async function recordsBetween(db: Database, userId: string, after: number, upTo: number) {
  const { rows } = await db.execute<{ version: string | number; body: string }>(sql`
    SELECT version, body FROM (
      SELECT version, body, sum(octet_length(body)) OVER (ORDER BY version) AS bytes_so_far
      FROM sync_records
      WHERE user_id = ${userId} AND version > ${after} AND version <= ${upTo}
      ORDER BY version LIMIT ${PAGE_RECORDS}
    ) AS page
    WHERE bytes_so_far - octet_length(body) < ${PAGE_BYTES}
    ORDER BY version`);
  return rows;
}

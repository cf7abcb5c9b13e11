import { MAX_IMPORT_ROWS } from '@multistop/core/model';
import { sql } from 'drizzle-orm';
import { hasPro } from '../billing/access';
import type { Database } from '../db/database';

/** Enough to finish and retry a full file, and too little for a job's id to replace Pro. */
const ROWS_AFTER_PRO = 2 * MAX_IMPORT_ROWS;
const STILL_OPEN = sql`started_at > now() - interval '1 day'`;

/** Whether the account has Pro, or had it when this job began. */
export async function mayGeocode(
  db: Database,
  userId: string,
  jobId: string | undefined,
  rows: number,
): Promise<boolean> {
  const pro = await hasPro(db, userId);
  if (!jobId) return pro;
  if (pro) {
    await db.execute(sql`
      WITH closed AS (DELETE FROM geocode_jobs WHERE user_id = ${userId} AND NOT ${STILL_OPEN})
      INSERT INTO geocode_jobs (user_id, id) VALUES (${userId}, ${jobId}) ON CONFLICT DO NOTHING`);
    return true;
  }
  const open = await db.execute(sql`
    UPDATE geocode_jobs SET rows_after_pro = rows_after_pro + ${rows}
    WHERE user_id = ${userId} AND id = ${jobId} AND ${STILL_OPEN}
      AND rows_after_pro + ${rows} <= ${ROWS_AFTER_PRO}
    RETURNING id`);
  return open.rows.length > 0;
}

import { sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import type { FeaturePlugin } from '../http/featurePlugin';
import { repeatWhileOpen } from '../http/repeatWhileOpen';

const SWEEP_EVERY_MS = 10 * 60_000;

export async function sweepExpired(db: Database): Promise<void> {
  await db.execute(sql`DELETE FROM mailed_codes WHERE expires_at < now()`);
  await db.execute(sql`DELETE FROM sessions WHERE expires_at < now()`);
  await db.execute(sql`DELETE FROM rate_limits WHERE resets_at < now()`);
}

/** Keeps spent codes, sessions and counts from piling up. */
export const sweeper: FeaturePlugin<{ db: Database }> = async (app, { db }) => {
  repeatWhileOpen(app, 'Sweep', SWEEP_EVERY_MS, () => sweepExpired(db));
};

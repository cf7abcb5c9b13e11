import { sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { digest } from '../db/digest';
import { HttpError } from './httpError';

export interface RateLimit {
  name: string;
  max: number;
  windowSeconds: number;
}

export class RateLimitError extends HttpError {
  constructor(readonly waitSeconds: number) {
    const minutes = Math.ceil(waitSeconds / 60);
    const wait = minutes > 1 ? `${minutes} minutes` : 'a minute';
    super(429, 'rate_limited', `Too many requests. Try again in ${wait}.`);
  }
}

const keyOf = (limit: RateLimit, who: string) => digest(`${limit.name}:${who}`);

/**
 * Spends `cost` of what `who` may use in this window, or throws a 429 and spends nothing.
 * The count lives in the database, so it holds across every copy of the backend.
 */
export async function spend(db: Database, limit: RateLimit, who: string, cost = 1): Promise<void> {
  const { rows } = await db.execute<{ used: number; wait: number }>(sql`
    INSERT INTO rate_limits AS old (key, used, resets_at)
    VALUES (${keyOf(limit, who)}, ${cost}, now() + make_interval(secs => ${limit.windowSeconds}))
    ON CONFLICT (key) DO UPDATE SET
      used = excluded.used + CASE WHEN old.resets_at > now() THEN old.used ELSE 0 END,
      resets_at = CASE WHEN old.resets_at > now() THEN old.resets_at ELSE excluded.resets_at END
    RETURNING used, ceil(extract(epoch FROM resets_at - now()))::integer AS wait`);
  const [count] = rows;
  if (!count || count.used <= limit.max) return;
  await refund(db, limit, who, cost);
  throw new RateLimitError(count.wait);
}

/** Gives back what was spent on something that then didn't happen. */
export async function refund(db: Database, limit: RateLimit, who: string, cost = 1): Promise<void> {
  await db.execute(sql`
    UPDATE rate_limits SET used = greatest(used - ${cost}, 0) WHERE key = ${keyOf(limit, who)}`);
}

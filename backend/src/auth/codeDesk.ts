import { createHmac, randomInt } from 'node:crypto';
import { and, eq, gt, lt, max, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { HttpError } from '../http/httpError';
import { refund, spend, type RateLimit } from '../http/rateLimit';
import { CODE_LIFETIME_MINUTES, type Mailer } from '../mail/mailer';
import { mailedCodes } from './tables';

const MAX_TRIES = 5;
const PER_ADDRESS: RateLimit[] = [
  { name: 'codes by address', max: 10, windowSeconds: 15 * 60 },
  { name: 'codes by address, daily', max: 40, windowSeconds: 24 * 3600 },
];

/** A code for one audience never signs in the other. */
type Audience = 'driver' | 'agent';

export interface CodeDesk {
  /** Mails a code, which replaces any earlier one. */
  send(audience: Audience, email: string): Promise<void>;
  /** Uses the code up, or throws. */
  redeem(audience: Audience, email: string, code: string): Promise<void>;
}

const refuseCode = (code: string, message: string) =>
  new HttpError(401, code, message, { code: message });
const deadCode = () => refuseCode('code_expired', 'That code no longer works. Ask for a new one.');

export function createCodeDesk(db: Database, mailer: Mailer, secret: string): CodeDesk {
  // Keyed, because a plain digest of six digits is undone in a moment.
  const seal = (...parts: string[]) =>
    createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url');

  return {
    async send(audience, email) {
      for (const limit of PER_ADDRESS) await spend(db, limit, email);
      const code = String(randomInt(1_000_000)).padStart(6, '0');
      const [issued] = await db
        .insert(mailedCodes)
        .values({
          recipientHash: seal(audience, email),
          codeHash: seal(audience, email, code),
          expiresAt: sql`now() + make_interval(mins => ${CODE_LIFETIME_MINUTES})`,
        })
        .returning();
      try {
        await mailer.sendCode(email, code);
      } catch (cause) {
        // An outage must neither void the code that did arrive nor lock the address out.
        await db.delete(mailedCodes).where(eq(mailedCodes.id, issued!.id));
        for (const limit of PER_ADDRESS) await refund(db, limit, email);
        const message = 'The code could not be sent. Check the address, or try again in a minute.';
        throw Object.assign(new HttpError(503, 'mail_failed', message), { cause });
      }
    },

    async redeem(audience, email, code) {
      const recipient = eq(mailedCodes.recipientHash, seal(audience, email));
      const newest = db
        .select({ id: max(mailedCodes.id) })
        .from(mailedCodes)
        .where(recipient);
      // The try is counted before the comparison, so that parallel guesses get no extra ones.
      const [live] = await db
        .update(mailedCodes)
        .set({ tries: sql`${mailedCodes.tries} + 1` })
        .where(
          and(
            eq(mailedCodes.id, newest),
            lt(mailedCodes.tries, MAX_TRIES),
            gt(mailedCodes.expiresAt, sql`now()`),
          ),
        )
        .returning();
      if (!live) throw deadCode();
      if (live.codeHash !== seal(audience, email, code)) {
        if (live.tries === MAX_TRIES) throw deadCode();
        throw refuseCode('wrong_code', 'That code is not right. Check the latest e-mail.');
      }
      const used = await db.delete(mailedCodes).where(recipient).returning();
      if (!used.some(({ id }) => id === live.id)) throw deadCode();
    },
  };
}

import { grantsPro } from '@multistop/core/subscription';
import { and, eq, inArray, lte } from 'drizzle-orm';
import { z } from 'zod';
import { users } from '../account/tables';
import type { Database } from '../db/database';
import { leadingPurchase, purchasesOf } from './access';
import { purchases, type PurchaseRecord } from './tables';

/** Where the backend keeps what the store has said. */
export interface PurchaseBook {
  ownedBy(userId: string): Promise<PurchaseRecord[]>;
  /** The account that a purchase is bound to, or else the one that started it, if it exists. */
  ownerOf(purchaseId: string, startedBy: string | null): Promise<string | undefined>;
  /** Writes nothing over a newer answer or another account's purchase, or for a deleted account. */
  record(record: PurchaseRecord): Promise<void>;
  /** Takes some purchases due for a recheck, and puts them off until `retryAt` in case it fails. */
  takeDue(now: number, retryAt: number): Promise<string[]>;
}

const RECHECK_BATCH = 50;

export const createPurchaseBook = (db: Database): PurchaseBook => ({
  ownedBy: (userId) => purchasesOf(db, userId),

  async ownerOf(purchaseId, startedBy) {
    const [bound] = await db.select().from(purchases).where(eq(purchases.id, purchaseId));
    const starterId = z.uuid().safeParse(startedBy).data;
    if (bound || !starterId) return bound?.userId;
    const [starter] = await db.select().from(users).where(eq(users.id, starterId));
    return starter?.id;
  },

  record: (record) =>
    db.transaction(async (tx) => {
      const { userId, checkedAt } = record;
      const account = eq(users.id, userId);
      const [user] = await tx.select().from(users).where(account).for('no key update');
      if (!user) return;
      await tx
        .insert(purchases)
        .values(record)
        .onConflictDoUpdate({
          target: purchases.id,
          set: record,
          setWhere: and(eq(purchases.userId, userId), lte(purchases.checkedAt, checkedAt)),
        });
      const subscription = leadingPurchase(await purchasesOf(tx, userId), checkedAt)?.subscription;
      if (!subscription) return;
      const plan = grantsPro(subscription, checkedAt) ? 'pro' : 'free';
      await tx
        .update(users)
        .set({ plan, proExpiresAt: new Date(subscription.expiresAt) })
        .where(account);
    }),

  async takeDue(now, retryAt) {
    const due = db
      .select({ id: purchases.id })
      .from(purchases)
      .where(lte(purchases.recheckAt, now))
      .limit(RECHECK_BATCH)
      .for('update', { skipLocked: true });
    const taken = await db
      .update(purchases)
      .set({ recheckAt: retryAt })
      .where(inArray(purchases.id, due))
      .returning({ id: purchases.id });
    return taken.map(({ id }) => id);
  },
});

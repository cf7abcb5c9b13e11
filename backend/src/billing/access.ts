import { grantsPro, isRunning } from '@multistop/core/subscription';
import { eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { purchases, type PurchaseRecord } from './tables';

/** Of an account's purchases, the one that counts: with Pro, else running, else the latest. */
export function leadingPurchase(records: PurchaseRecord[], now: number) {
  const rank = ({ subscription }: PurchaseRecord) =>
    Number(grantsPro(subscription, now)) + Number(isRunning(subscription));
  return records.toSorted(
    (a, b) => rank(b) - rank(a) || b.subscription.expiresAt - a.subscription.expiresAt,
  )[0];
}

export const purchasesOf = (db: Database, userId: string) =>
  db.select().from(purchases).where(eq(purchases.userId, userId));

/** The backend's gate. It never waits for the store. */
export async function hasPro(db: Database, userId: string): Promise<boolean> {
  const records = await purchasesOf(db, userId);
  return records.some(({ subscription }) => grantsPro(subscription, Date.now()));
}

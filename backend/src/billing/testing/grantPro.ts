import type { Subscription } from '@multistop/core/subscription';
import type { Database } from '../../db/database';
import { createPurchaseBook } from '../purchaseBook';

const MONTH_MS = 30 * 24 * 60 * 60_000;

const record = (db: Database, userId: string, state: Subscription['state'], expiresAt: number) =>
  createPurchaseBook(db).record({
    id: `granted.${userId}`,
    userId,
    subscription: {
      state,
      expiresAt,
      planId: 'monthly',
      autoRenew: false,
      nextPlanId: null,
      resumesAt: null,
    },
    checkedAt: Date.now(),
    recheckAt: null,
  });

/** For tests of what Pro unlocks, which need no store. */
export const grantPro = (db: Database, userId: string) =>
  record(db, userId, 'active', Date.now() + MONTH_MS);

export const endPro = (db: Database, userId: string) => record(db, userId, 'expired', Date.now());

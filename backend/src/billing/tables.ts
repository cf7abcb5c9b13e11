import type { Subscription } from '@multistop/core/subscription';
import { bigint, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

export const purchases = pgTable('purchases', {
  id: text('id').primaryKey(),
  userId: uuid('user_id').notNull(),
  subscription: jsonb('subscription').$type<Subscription>().notNull(),
  /** When the question that this row answers was put to the store. */
  checkedAt: bigint('checked_at', { mode: 'number' }).notNull(),
  /** When to ask again unprompted; never, once the purchase has ended. */
  recheckAt: bigint('recheck_at', { mode: 'number' }),
});

export type PurchaseRecord = typeof purchases.$inferSelect;

import { pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

/** Only billing writes `plan` and `proExpiresAt`. Every table of a driver's cascades from here. */
export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  email: text('email').notNull(),
  plan: text('plan', { enum: ['free', 'pro'] })
    .notNull()
    .default('free'),
  proExpiresAt: timestamp('pro_expires_at', { withTimezone: true }),
  createdAt: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
});

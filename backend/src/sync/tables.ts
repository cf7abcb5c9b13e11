import type { RecordKey } from '@multistop/core/sync';
import { bigint, boolean, pgTable, text, uuid } from 'drizzle-orm/pg-core';

const count = (name: string) => bigint(name, { mode: 'number' });

export const syncAccounts = pgTable('sync_accounts', {
  userId: uuid('user_id').primaryKey(),
  version: count('version').notNull().default(0),
  latestStamp: count('latest_stamp').notNull().default(0),
  lastMessageAt: count('last_message_at'),
  awaitsReply: boolean('awaits_reply').notNull().default(false),
});

export const syncRecords = pgTable('sync_records', {
  userId: uuid('user_id').notNull(),
  key: text('key').$type<RecordKey>().notNull(),
  scope: text('scope').notNull(),
  version: count('version').notNull(),
  body: text('body').notNull(),
});

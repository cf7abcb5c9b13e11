import type { ChatMessage } from '@multistop/core/model';
import { ACCOUNT_SCOPE } from '@multistop/core/sync';
import { and, desc, eq, isNotNull, like, sql } from 'drizzle-orm';
import { users } from '../account/tables';
import type { Database } from '../db/database';
import { pushRecords } from '../sync/push';
import { syncAccounts, syncRecords } from '../sync/tables';

export const THREADS_PER_PAGE = 50;
export const MESSAGES_PER_PAGE = 200;

export interface Thread {
  userId: string;
  email: string;
  lastMessageAt: number;
  awaitsReply: boolean;
}

const selectThreads = (db: Database) =>
  db
    .select({
      userId: users.id,
      email: users.email,
      lastMessageAt: sql`${syncAccounts.lastMessageAt}`.mapWith(Number),
      awaitsReply: syncAccounts.awaitsReply,
    })
    .from(syncAccounts)
    .innerJoin(users, eq(users.id, syncAccounts.userId));

const hasWritten = isNotNull(syncAccounts.lastMessageAt);

/** Those that await a reply first, then the latest. */
export const listThreads = (db: Database, page: number): Promise<Thread[]> =>
  selectThreads(db)
    .where(hasWritten)
    .orderBy(desc(syncAccounts.awaitsReply), desc(syncAccounts.lastMessageAt))
    .limit(THREADS_PER_PAGE)
    .offset((page - 1) * THREADS_PER_PAGE);

export async function findThread(db: Database, userId: string): Promise<Thread | undefined> {
  const [thread] = await selectThreads(db).where(and(hasWritten, eq(users.id, userId)));
  return thread;
}

/** The first page holds the latest messages, and each page reads oldest first. */
export async function messagesOf(
  db: Database,
  userId: string,
  page: number,
): Promise<ChatMessage[]> {
  const rows = await db
    .select({ body: syncRecords.body })
    .from(syncRecords)
    .where(
      and(
        eq(syncRecords.userId, userId),
        eq(syncRecords.scope, ACCOUNT_SCOPE),
        like(syncRecords.key, 'message:%'),
      ),
    )
    .orderBy(desc(syncRecords.version))
    .limit(MESSAGES_PER_PAGE)
    .offset((page - 1) * MESSAGES_PER_PAGE);
  return rows.reverse().map(({ body }) => (JSON.parse(body) as { data: ChatMessage }).data);
}

/** Repeating it with the same id adds nothing. */
export async function postReply(db: Database, userId: string, id: string, body: string) {
  const data: ChatMessage = { id, body, fromAgent: true, sentAt: 0, updatedAt: 0 };
  await pushRecords(db, userId, { records: [{ kind: 'message', data }] }, 'agent');
}

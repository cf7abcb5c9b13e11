import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { users } from '../../account/tables';
import { findOrCreateUser } from '../../account/users';
import type { Database } from '../../db/database';
import { createPurchaseBook } from '../purchaseBook';
import { purchases } from '../tables';
import { createWorld } from './world';

/** A world on a real database, emptied of purchases, with one new driver and their phone. */
export async function openScene(db: Database, startsAt?: number) {
  await db.delete(purchases);
  const book = createPurchaseBook(db);
  const world = createWorld(book, startsAt);
  const signUp = async () => (await findOrCreateUser(db, `${randomUUID()}@example.com`)).id;
  const userId = await signUp();
  return {
    ...world,
    book,
    userId,
    signUp,
    app: world.phone(userId),
    userRow: async () => (await db.select().from(users).where(eq(users.id, userId)))[0],
    deleteAccount: () => db.delete(users).where(eq(users.id, userId)),
    charges: () => world.shopper().view().charges,
  };
}

import type { User } from '@multistop/core/model';
import type { Database } from '../db/database';
import { users } from './tables';

type UserRow = typeof users.$inferSelect;

export function describeUser({ id, email, plan, proExpiresAt, createdAt }: UserRow): User {
  const lapsed = proExpiresAt !== null && proExpiresAt.getTime() <= Date.now();
  return {
    id,
    email,
    plan: lapsed ? 'free' : plan,
    proExpiresAt: proExpiresAt?.toISOString() ?? null,
    createdAt: createdAt.toISOString(),
  };
}

/** The first sign-in with an address creates its account. */
export async function findOrCreateUser(db: Database, email: string): Promise<User> {
  const [row] = await db
    .insert(users)
    .values({ email })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  return describeUser(row!);
}

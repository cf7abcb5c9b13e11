import { randomBytes, subtle } from 'node:crypto';
import type { Session, User } from '@multistop/core/model';
import { and, eq, gt, sql } from 'drizzle-orm';
import { jwtVerify, SignJWT } from 'jose';
import { users } from '../account/tables';
import { describeUser, findOrCreateUser } from '../account/users';
import type { Database } from '../db/database';
import { digest } from '../db/digest';
import { HttpError } from '../http/httpError';
import { sessions } from './tables';

const TOKEN_LIFETIME = '1h';
const idleLimit = sql`now() + interval '180 days'`;

export type SessionKeeper = Awaited<ReturnType<typeof createSessionKeeper>>;

export async function createSessionKeeper(db: Database, secret: string) {
  const hmac = { name: 'HMAC', hash: 'SHA-256' };
  const key = await subtle.importKey('raw', Buffer.from(secret), hmac, false, ['sign', 'verify']);

  async function issue(sessionId: string, refreshToken: string, user: User): Promise<Session> {
    const token = await new SignJWT({ sid: sessionId })
      .setProtectedHeader({ alg: 'HS256' })
      .setSubject(user.id)
      .setIssuedAt()
      .setExpirationTime(TOKEN_LIFETIME)
      .sign(key);
    return { token, refreshToken, user };
  }

  return {
    async open(email: string): Promise<Session> {
      const user = await findOrCreateUser(db, email);
      const refreshToken = randomBytes(32).toString('base64url');
      const [session] = await db
        .insert(sessions)
        .values({ userId: user.id, refreshHash: digest(refreshToken), expiresAt: idleLimit })
        .returning();
      return issue(session!.id, refreshToken, user);
    },

    /** The refresh token is not rotated: a reply lost on weak signal would sign the driver out. */
    async refresh(refreshToken: string): Promise<Session> {
      const [found] = await db
        .update(sessions)
        .set({ expiresAt: idleLimit })
        .from(users)
        .where(
          and(
            eq(sessions.refreshHash, digest(refreshToken)),
            gt(sessions.expiresAt, sql`now()`),
            eq(users.id, sessions.userId),
          ),
        )
        .returning({ sessionId: sessions.id, user: users });
      if (!found) throw new HttpError(401, 'session_ended', 'Sign in again.');
      return issue(found.sessionId, refreshToken, describeUser(found.user));
    },

    async close(refreshToken: string): Promise<void> {
      await db.delete(sessions).where(eq(sessions.refreshHash, digest(refreshToken)));
    },

    /** Asks the database too, so that sign-out and deletion end a token at once, everywhere. */
    async userIdOf(token: string): Promise<string | undefined> {
      const verified = await jwtVerify<{ sid?: string }>(token, key).catch(() => undefined);
      if (!verified?.payload.sid) return undefined;
      const [session] = await db
        .select({ userId: sessions.userId })
        .from(sessions)
        .where(eq(sessions.id, verified.payload.sid));
      return session?.userId;
    },
  };
}

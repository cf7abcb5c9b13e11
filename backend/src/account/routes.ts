import { eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import type { FeaturePlugin } from '../http/featurePlugin';
import { users } from './tables';

export const accountRoutes: FeaturePlugin<{ db: Database }> = async (app, { db }) => {
  app.delete('/account', async (request, reply) => {
    await db.delete(users).where(eq(users.id, request.userId));
    return reply.status(204).send();
  });
};

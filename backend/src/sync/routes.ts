import { MAX_PUSH_BYTES, pullQuerySchema, pushRequestSchema } from '@multistop/core/sync';
import type { Database } from '../db/database';
import type { FeaturePlugin } from '../http/featurePlugin';
import { spend, type RateLimit } from '../http/rateLimit';
import { pullPage } from './pull';
import { pushRecords } from './push';

const PUSHES: RateLimit = { name: 'sync pushes', max: 1200, windowSeconds: 60 };

export const syncRoutes: FeaturePlugin<{ db: Database }> = async (app, { db }) => {
  app.get('/sync', { schema: { querystring: pullQuerySchema } }, async (request, reply) => {
    const page = await pullPage(db, request.userId, request.query.since);
    return reply.type('application/json').header('cache-control', 'no-store').send(page);
  });

  app.post(
    '/sync',
    { schema: { body: pushRequestSchema }, bodyLimit: MAX_PUSH_BYTES },
    async (request) => {
      await spend(db, PUSHES, request.userId);
      return pushRecords(db, request.userId, request.body, 'driver');
    },
  );
};

import {
  codeRequestSchema,
  refreshRequestSchema,
  verifyRequestSchema,
} from '@multistop/core/model';
import type { Database } from '../db/database';
import type { FeaturePlugin } from '../http/featurePlugin';
import { spend, type RateLimit } from '../http/rateLimit';
import type { CodeDesk } from './codeDesk';
import type { SessionKeeper } from './sessionKeeper';

/** Loose, because a depot or a mobile carrier puts many drivers behind one network address. */
const PER_NETWORK: RateLimit = { name: 'codes by network', max: 1000, windowSeconds: 3600 };

const open = { config: { public: true }, bodyLimit: 2048 };

interface Dependencies {
  db: Database;
  codes: CodeDesk;
  sessions: SessionKeeper;
}

export const authRoutes: FeaturePlugin<Dependencies> = async (app, { db, codes, sessions }) => {
  app.post('/auth/code', { ...open, schema: { body: codeRequestSchema } }, async ({ ip, body }) => {
    await spend(db, PER_NETWORK, ip);
    await codes.send('driver', body.email);
    return {};
  });

  app.post('/auth/verify', { ...open, schema: { body: verifyRequestSchema } }, async ({ body }) => {
    await codes.redeem('driver', body.email, body.code);
    return sessions.open(body.email);
  });

  const withRefreshToken = { ...open, schema: { body: refreshRequestSchema } };

  app.post('/auth/refresh', withRefreshToken, ({ body }) => sessions.refresh(body.refreshToken));

  app.post('/auth/sign-out', withRefreshToken, async ({ body }) => {
    await sessions.close(body.refreshToken);
    return {};
  });
};

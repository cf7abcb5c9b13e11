import { sql } from 'drizzle-orm';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { accountRoutes } from './account/routes';
import { createCodeDesk } from './auth/codeDesk';
import { requireBearerToken } from './auth/guard';
import { authRoutes } from './auth/routes';
import { createSessionKeeper } from './auth/sessionKeeper';
import { sweeper } from './auth/sweeper';
import { billing } from './billing';
import type { Settings } from './config/settings';
import type { Database } from './db/database';
import { geocodeRoutes } from './geocode/routes';
import { serveBrowsers } from './http/browsers';
import { replyWithError } from './http/errorReplies';
import { acceptEmptyJson } from './http/jsonBodies';
import { privateLogger, type LogOptions } from './http/logging';
import { legalRoutes } from './legal/routes';
import type { Mailer } from './mail/mailer';
import type { Geography } from './maps/geography';
import { mapRoutes } from './maps/routes';
import { matrixRoutes } from './matrix/routes';
import { placeRoutes } from './places/routes';
import { supportConsole } from './support/routes';
import { syncRoutes } from './sync/routes';

/** A route that needs more says so itself. */
const DEFAULT_BODY_LIMIT = 64 * 1024;

export interface AppParts {
  settings: Settings;
  db: Database;
  geography: Geography;
  mailer: Mailer;
  secret: string;
  logStream?: LogOptions['stream'];
}

/** The whole HTTP API, the same in every mode. */
export async function buildApp(parts: AppParts): Promise<FastifyInstance> {
  const { settings, db, geography, mailer, secret } = parts;
  const app = Fastify({
    logger: privateLogger({ level: settings.LOG_LEVEL, stream: parts.logStream }),
    bodyLimit: DEFAULT_BODY_LIMIT,
    requestTimeout: 60_000,
    trustProxy: settings.TRUSTED_PROXIES,
    frameworkErrors: replyWithError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(replyWithError);
  acceptEmptyJson(app);
  await serveBrowsers(app, settings);

  const codes = createCodeDesk(db, mailer, secret);
  const sessions = await createSessionKeeper(db, secret);
  requireBearerToken(app, sessions);

  app.get('/health', { config: { public: true } }, async () => {
    await db.execute(sql`SELECT 1`);
    return { status: 'ok' };
  });
  app.register(sweeper, { db });
  app.register(authRoutes, { db, codes, sessions });
  app.register(accountRoutes, { db });
  app.register(placeRoutes, { db, geography });
  app.register(geocodeRoutes, { db, geography });
  app.register(matrixRoutes, { db, geography });
  app.register(mapRoutes, { geography });
  app.register(billing, { db, settings });
  app.register(legalRoutes, { settings });
  app.register(syncRoutes, { db });
  app.register(supportConsole, {
    db,
    codes,
    secret,
    agents: settings.SUPPORT_AGENTS,
    secure: settings.mode === 'production',
  });
  return app;
}

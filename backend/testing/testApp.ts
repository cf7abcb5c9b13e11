import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Session } from '@multistop/core/model';
import type { FastifyInstance, InjectOptions } from 'fastify';
import { buildApp, type AppParts } from '../src/app';
import { readSettings, type Mode } from '../src/config/settings';
import { standInGeography } from '../src/maps';
import { openTestDatabase } from './testDatabase';

interface TestAppOptions extends Partial<Omit<AppParts, 'settings'>> {
  mode?: Mode;
  /** Settings, by their names in the environment. */
  env?: Record<string, string>;
  /** Runs before the app is ready, to add routes or hooks. */
  extend?: (app: FastifyInstance, parts: AppParts) => unknown;
}

function clientOf(app: FastifyInstance, token?: string) {
  const headers = token ? { authorization: `Bearer ${token}` } : {};
  const send = (method: InjectOptions['method']) => (url: string, payload?: object) =>
    app.inject({ method, url, payload, headers });
  return { headers, get: send('GET'), post: send('POST'), delete: send('DELETE') };
}

/** The real app, on a database of its own unless given one, with its mail and logs captured. */
export async function startTestApp({ mode = 'local', env, extend, ...given }: TestAppOptions = {}) {
  const connection = given.db ? { db: given.db, close: async () => {} } : await openTestDatabase();
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'multistop-test-'));
  const codes = new Map<string, string>();
  const logs: string[] = [];
  const parts: AppParts = {
    settings: { ...readSettings('local', { LOG_LEVEL: 'info', DATA_DIR, ...env }), mode },
    geography: standInGeography(),
    mailer: { sendCode: async (email, code) => void codes.set(email, code) },
    secret: 'a secret for tests, long enough to sign with',
    logStream: { write: (line) => void logs.push(line) },
    ...given,
    db: connection.db,
  };
  const app = await buildApp(parts);
  await extend?.(app, parts);
  await app.ready();
  const visitor = clientOf(app);

  return {
    app,
    db: parts.db,
    logs,
    visitor,
    /** The same call as a backend process offers, for a simulated phone. */
    async call<Reply>(path: string, token?: string, body?: object) {
      const reply = await clientOf(app, token)[body ? 'post' : 'get'](path, body);
      return { status: reply.statusCode, body: reply.json<Reply>() };
    },
    lastCode: (email: string) => codes.get(email),
    async signIn(email = `${randomUUID()}@example.com`) {
      await visitor.post('/auth/code', { email });
      const reply = await visitor.post('/auth/verify', { email, code: codes.get(email) });
      if (reply.statusCode !== 200) throw new Error(`Sign-in failed: ${reply.body}`);
      const session = reply.json<Session>();
      return { ...session, ...clientOf(app, session.token) };
    },
    async close() {
      await app.close();
      await connection.close();
      await rm(DATA_DIR, { recursive: true, force: true });
    },
  };
}

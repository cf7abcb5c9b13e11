import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import files from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../config/settings';
import { refusal } from './errorReplies';

/** Expo's development server, which serves the app from a port of its own. */
const THIS_MACHINE = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** Expo puts a hash of the contents in these files' names. */
const HASHED = /^(_expo\/static|assets)\//;

const FILE = /^[^?]*\./;

/** What a browser needs: security headers, compression, CORS, and the app itself. */
export async function serveBrowsers(app: FastifyInstance, { mode, WEB_DIR }: Settings) {
  const production = mode === 'production';
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        // Where crash reports go is settled when the app is built, not here.
        connectSrc: ['*', 'blob:', 'data:'],
        imgSrc: ["'self'", 'blob:', 'data:'],
        // Local mode is opened over plain HTTP from phones on the same network.
        upgradeInsecureRequests: null,
      },
    },
    crossOriginResourcePolicy: production,
    strictTransportSecurity: production && { includeSubDomains: false },
  });
  if (!production) {
    await app.register(cors, { origin: THIS_MACHINE, methods: 'GET,POST,PUT,DELETE', maxAge: 600 });
  }
  await app.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });

  if (WEB_DIR) {
    await app.register(files, { root: WEB_DIR, serve: false, dotfiles: 'ignore' });
    app.get<{ Params: { '*': string } }>('/*', { config: { public: true } }, (request, reply) => {
      const path = request.params['*'] || 'index.html';
      return reply.sendFile(path, HASHED.test(path) ? { immutable: true, maxAge: '1y' } : {});
    });
  }

  app.setNotFoundHandler(async (request, reply) => {
    // A screen's address is the app's to resolve. A missing file is not.
    const isScreen = request.headers.accept?.includes('text/html') && !FILE.test(request.url);
    if (!WEB_DIR || request.method !== 'GET' || !isScreen) throw refusal(404);
    return reply.sendFile('index.html');
  });
}

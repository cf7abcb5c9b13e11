import type { FastifyInstance } from 'fastify';
import { HttpError } from '../http/httpError';
import type { SessionKeeper } from './sessionKeeper';

/** Closes every route that doesn't declare itself public, before its body is read. */
export function requireBearerToken(app: FastifyInstance, sessions: SessionKeeper): void {
  app.decorateRequest('userId', '');
  app.addHook('onRequest', async (request, reply) => {
    if (request.is404 || request.routeOptions.config.public) return;
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    const userId = token && (await sessions.userIdOf(token));
    if (!userId) {
      reply.header('www-authenticate', 'Bearer');
      throw new HttpError(401, 'unauthorized', 'Sign in to continue.');
    }
    request.userId = userId;
  });
}

import type { FastifyInstance } from 'fastify';

/** Runs `chore` on a timer until the app closes. A failure is logged, and the next run comes anyway. */
export function repeatWhileOpen(
  app: FastifyInstance,
  name: string,
  everyMs: number,
  chore: () => Promise<void>,
): void {
  const run = () => chore().catch((err) => app.log.warn({ err }, `${name} failed`));
  const timer = setInterval(run, everyMs).unref();
  app.addHook('onClose', async () => clearInterval(timer));
}

import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { OperatorError } from '../config/operatorError';
import type { Settings } from '../config/settings';

/** Serves until interrupted, letting the requests under way finish. Returns the port. */
export async function listen(app: FastifyInstance, settings: Settings): Promise<number> {
  const { HOST, PORT } = settings;
  await app.listen({ host: HOST, port: PORT }).catch(async (error: NodeJS.ErrnoException) => {
    if (!error.syscall) throw error;
    await app.close();
    const cause = error.code === 'EADDRINUSE' ? 'another program has that port' : error.message;
    throw new OperatorError(`Can't listen on ${HOST}:${PORT}: ${cause}. Set PORT or HOST.`);
  });
  stopWhenAsked(app);

  const { address, family, port } = app.server.address() as AddressInfo;
  console.log(
    `Multistop is ready at http://${family === 'IPv6' ? `[${address}]` : address}:${port}`,
  );
  if (!settings.SMTP_URL) console.log('Sign-in codes will appear here.');
  return port;
}

function stopWhenAsked(app: FastifyInstance): void {
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stop(app));
  // npm hands a signal only to the shell that it started, and Debian's dies without passing it on.
  if (!process.env.npm_lifecycle_event) return;
  const shell = process.ppid;
  setInterval(() => process.ppid !== shell && stop(app), 100);
}

const SHUTDOWN_GRACE_MS = 10_000;
let stopping = false;

/** Safe to repeat: Ctrl+C arrives twice, from the terminal and through npm. */
export function stop(app: FastifyInstance, exitCode = 0): void {
  if (stopping) return;
  stopping = true;
  setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  void app.close().finally(() => process.exit(exitCode));
}

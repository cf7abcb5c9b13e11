import { execFile, execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';

/** Debian keeps the server's programs off the PATH, in a folder per version. */
const DEBIAN = '/usr/lib/postgresql';

/** Where PostgreSQL's server programs are, if they are installed. */
export const POSTGRES_BIN = [
  ...(process.env.PATH ?? '').split(delimiter),
  ...(existsSync(DEBIAN) ? readdirSync(DEBIAN) : []).map((each) => join(DEBIAN, each, 'bin')),
].find((folder) => existsSync(join(folder, 'initdb')) && existsSync(join(folder, 'postgres')));

async function freePort(): Promise<number> {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function unprivileged(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

/** A throwaway PostgreSQL server on loopback. It flushes to disk only when `durable`. */
export async function startPostgresCluster({ durable = false } = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'multistop-postgres-'));
  const user = unprivileged();
  if (user) await chown(folder, user.uid, user.gid);
  const place = { cwd: folder, ...user };
  const layout = '-D data --no-sync --auth=trust --username=postgres -E UTF8 --no-locale';
  await promisify(execFile)(join(POSTGRES_BIN!, 'initdb'), layout.split(' '), place);

  const port = await freePort();
  const options = `-D data -h 127.0.0.1 -p ${port} -c unix_socket_directories= -c fsync=${durable}`;
  let server: ChildProcess;
  let ended: Promise<unknown>;

  /** A child of this process, where pg_ctl's daemon would outlive an interrupted run. */
  function start(): Promise<void> {
    server = spawn(join(POSTGRES_BIN!, 'postgres'), options.split(' '), place);
    ended = once(server, 'close');
    let log = '';
    return new Promise((resolve, reject) => {
      server.stderr?.on('data', (chunk) => {
        log = (log + chunk).slice(-4000);
        if (log.includes('ready to accept connections')) resolve();
      });
      void ended.then(() => reject(new Error(log)));
    });
  }

  /** Ends it at once, with no checkpoint. */
  async function crash(): Promise<void> {
    server.kill('SIGQUIT');
    await ended;
  }

  await start();
  process.once('exit', crash);
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    remove: () => crash().then(() => rm(folder, { recursive: true })),
  };
}

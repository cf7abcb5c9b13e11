import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import type { Session } from '@multistop/core/model';

const MULTISTOP = [fileURLToPath(new URL('../../bin/multistop.js', import.meta.url))];

/** Runs the `multistop` command with only the settings given, on a free loopback port. */
export function spawnMultistop(args: string[], env: Record<string, string>, entry = MULTISTOP) {
  const child = spawn(process.execPath, [...entry, ...args], {
    env: { PATH: process.env.PATH, PORT: '0', ...env } as object as NodeJS.ProcessEnv,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  const ended = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));
  const streams = [child.stdout, child.stderr];
  for (const stream of streams) stream.on('data', (chunk) => (output += chunk));
  const killOnExit = () => child.kill('SIGKILL');
  process.once('exit', killOnExit);
  void ended.then(() => process.off('exit', killOnExit));

  return {
    ended,
    output: () => output,
    kill: (signal: NodeJS.Signals) => (child.kill(signal), ended),
    /** The first group of `pattern`, once the command has printed it. */
    printed: (pattern: RegExp) =>
      new Promise<string>((resolve, reject) => {
        const look = () => {
          const found = output.match(pattern)?.[1];
          if (!found) return;
          child.stdout.off('data', look);
          resolve(found);
        };
        child.stdout.on('data', look);
        void ended.then(() => reject(new Error(`The command ended early:\n${output}`)));
        look();
      }),
  };
}

/** Runs `multistop map import`, and throws its output if it fails. */
export async function runMapImport(extract: string, env: Record<string, string>): Promise<void> {
  const { exitCode, output } = await spawnMultistop(['map', 'import', extract], env).ended;
  if (exitCode !== 0) throw new Error(output);
}

export type BackendProcess = Awaited<ReturnType<typeof startBackendProcess>>;

/** A backend in a process of its own, once it is ready, and a way to call it. */
export async function startBackendProcess(...command: Parameters<typeof spawnMultistop>) {
  const running = spawnMultistop(...command);
  const url = await running.printed(/ready at (\S+)\n/);

  async function call<Reply>(path: string, token?: string, body?: object) {
    const reply = await fetch(url + path, {
      method: body ? 'POST' : 'GET',
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    return { status: reply.status, body: (await reply.json()) as Reply };
  }

  /** Reads the code from the terminal, unless told where the mail goes. */
  async function signIn(email: string, mailedCode?: (email: string) => string | undefined) {
    await call('/auth/code', undefined, { email });
    const code = mailedCode?.(email) ?? (await running.printed(RegExp(`${email}: (\\d{6})`)));
    return (await call<Session>('/auth/verify', undefined, { email, code })).body;
  }

  return { ...running, url, call, signIn };
}

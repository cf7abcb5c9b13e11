import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../../', import.meta.url));

/** Runs a command line, or throws. */
export type Shell = (
  command: string,
  options?: Pick<SpawnOptions, 'cwd'> & { env?: Record<string, string> },
) => Promise<void>;

/** A shell whose output goes to `write`, so that steps running side by side don't mix theirs. */
export const shellInto =
  (write: (chunk: Buffer) => void): Shell =>
  async (command, { cwd = ROOT, env } = {}) => {
    const child = spawn(command, {
      cwd,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
      shell: true,
      stdio: ['ignore', 'pipe', 'pipe'],
    });
    child.stdout.on('data', write);
    child.stderr.on('data', write);
    const [exitCode] = await once(child, 'close');
    if (exitCode !== 0) throw new Error(`This failed: ${command}`);
  };

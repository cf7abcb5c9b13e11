import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../../../', import.meta.url));
export const FRONTEND = join(ROOT, 'frontend');

/** An installed package holds the built app and not its sources. */
export const isCheckout = existsSync(join(FRONTEND, 'package.json'));

/** Runs Expo's command line on the app and returns its exit code. */
export async function runExpo(args: string[], env: NodeJS.ProcessEnv, stdout: 1 | 2 = 1) {
  const cli = createRequire(join(FRONTEND, 'package.json')).resolve('expo/bin/cli');
  const expo = spawn(process.execPath, [cli, ...args], {
    cwd: FRONTEND,
    env: { EXPO_NO_TELEMETRY: '1', ...process.env, ...env },
    stdio: ['inherit', stdout, 'inherit'],
  });
  process.once('exit', () => expo.kill());
  const [exitCode] = await once(expo, 'exit');
  return (exitCode as number | null) ?? 1;
}

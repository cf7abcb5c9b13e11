import { createHash } from 'node:crypto';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { OperatorError } from '../config/operatorError';
import { tryLock } from '../db/processLock';
import { FRONTEND, isCheckout, ROOT, runExpo } from './expo';

export const WEB_BUILD = join(FRONTEND, 'dist');
const BUILT_FROM = join(WEB_BUILD, '.built-from');

const NOT_SOURCE = /^(node_modules|dist|android|ios|\.expo|\.cache)$|\.test\.|\.tsbuildinfo$/;

async function sourcesIn(directory: string): Promise<string[]> {
  const entries = await readdir(directory, { withFileTypes: true });
  const nested = entries
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .map((entry) => {
      const path = join(directory, entry.name);
      return entry.isDirectory() ? sourcesIn(path) : [path];
    });
  return (await Promise.all(nested)).flat().sort();
}

/** Everything that decides what the build holds. */
async function fingerprint(): Promise<string> {
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  const hash = createHash('sha256').update(JSON.stringify(settings.sort()));
  const files = [...(await sourcesIn(FRONTEND)), ...(await sourcesIn(join(ROOT, 'core', 'src')))];
  for (const file of [...files, join(ROOT, 'package-lock.json')]) {
    hash.update(file).update(await readFile(file));
  }
  return hash.digest('hex');
}

/** The folder of the browser build, rebuilt first if its sources have changed. */
export async function ensureWebBuild(): Promise<string> {
  if (!isCheckout) return WEB_BUILD;
  await mkdir(join(ROOT, '.cache'), { recursive: true });
  let release;
  while (!(release = await tryLock(join(ROOT, '.cache', 'web-build.lock')))) await sleep(500);
  try {
    const wanted = await fingerprint();
    if (wanted === (await readFile(BUILT_FROM, 'utf8').catch(() => ''))) return WEB_BUILD;
    console.error('Building the app for the browser. Later starts skip this.');
    // The page calls whichever backend served it, whatever address phone builds are given.
    const env = { EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: '', NODE_ENV: 'production' } as const;
    if ((await runExpo(['export', '--platform', 'web'], env, 2)) !== 0) {
      throw new OperatorError('The browser build failed; the cause is above.');
    }
    await writeFile(BUILT_FROM, wanted);
    return WEB_BUILD;
  } finally {
    await release();
  }
}

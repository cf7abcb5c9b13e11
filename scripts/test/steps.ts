import { POSTGRES_BIN, startPostgresCluster } from '../../backend/testing/postgresCluster';
import { ensureBrowser } from './browser';
import { bundleForPhones, checkNativeProjects } from './phoneBuilds';
import type { Shell } from './shell';

/** Throws when it fails, and returns a reason when it can't run here. */
export type Step = (shell: Shell) => Promise<void | { skipped: string }>;

async function backendOnPostgres(shell: Shell) {
  const test = (url: string) =>
    shell('vitest run backend/src --maxWorkers=1', { env: { TEST_DATABASE_URL: url } });
  if (process.env.TEST_DATABASE_URL) return test(process.env.TEST_DATABASE_URL);
  if (!POSTGRES_BIN) return { skipped: 'install PostgreSQL, or set TEST_DATABASE_URL' };
  const cluster = await startPostgresCluster();
  return test(cluster.url).finally(cluster.remove);
}

/** These share the cores, one each. The longest come first, so that none is left running alone. */
export const SIDE_BY_SIDE: Record<string, Step> = {
  unit: (shell) => shell('vitest run --maxWorkers=1', { env: { TEST_DATABASE_URL: '' } }),
  app: (shell) => shell('npm test -w frontend -- --runInBand'),
  bundles: bundleForPhones,
  postgres: backendOnPostgres,
  web: (shell) => shell('node bin/multistop.js build'),
  lint: (shell) => shell('eslint . --max-warnings 0'),
  types: (shell) => shell('tsc -p core && tsc -p backend && tsc -p frontend && tsc -p .'),
  browser: ensureBrowser,
  format: (shell) => shell('prettier --check .'),
  prebuild: checkNativeProjects,
};

/** The browser tests get the machine to themselves, as a starved browser fails for no reason. */
export const AFTERWARDS: Record<string, Step> = {
  e2e: (shell) => shell('playwright test'),
};

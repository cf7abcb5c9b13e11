import { existsSync, readFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { runMapImport, startBackendProcess } from '../../backend/testing/backendProcess';
import { sharedFile } from '../../backend/testing/sharedFile';

const fromRoot = (path: string) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

const QUEENS_MAP = sharedFile('maps/queens_village_ny.osm.pbf');
export const hasQueens = existsSync(QUEENS_MAP);
export const NO_QUEENS = '../shared/maps is absent, so there is no real map to test on.';

/** Real addresses of one courier's day. */
export const queensAddresses = () =>
  readFileSync(sharedFile('import-samples/courier-day-200.csv'), 'utf8')
    .trim()
    .split('\n')
    .slice(1)
    .map((row) => row.split(',')[1] ?? '');

export type Town = 'demo' | 'queens';
export const SUPPORT_AGENT = 'agent@example.com';

/** The real backend, serving the browser build, on a data folder of its own. */
export async function serveTown(town: Town) {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'multistop-e2e-'));
  const env = {
    DATA_DIR,
    WEB_DIR: process.env.WEB_DIR ?? fromRoot('frontend/dist'),
    SUPPORT_AGENTS: SUPPORT_AGENT,
  };
  if (town === 'queens') await runMapImport(QUEENS_MAP, env);
  const backend = await startBackendProcess(['start'], env);
  const codesFor = (email: string) =>
    backend
      .output()
      .split('\n')
      .filter((line) => line.includes(`for ${email}: `))
      .map((line) => line.trim().slice(-6));
  return {
    ...backend,
    /** Every sign-in code printed for that address, oldest first. */
    codesFor,
    async close() {
      await backend.kill('SIGKILL');
      await rm(DATA_DIR, { recursive: true, force: true });
    },
  };
}

export type ServedTown = Awaited<ReturnType<typeof serveTown>>;

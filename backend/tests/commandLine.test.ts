import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { demoTown } from '../src/maps/demo/town';
import { writePbf } from '../src/maps/osm/writePbf';
import { spawnMultistop, startBackendProcess } from '../testing/backendProcess';

const folder = await mkdtemp(join(tmpdir(), 'multistop-cli-'));
afterAll(() => rm(folder, { recursive: true }));

test('serve names each setting that is missing', async () => {
  const { exitCode, output } = await spawnMultistop(['serve'], {}).ended;
  expect(exitCode).toBe(1);
  expect(output).toMatch(/^DATABASE_URL is not set.*\nSMTP_URL .*\nJWT_SECRET .*\n$/);
});

test('a local backend guards its data, takes a new map, and outlives a kill', async () => {
  const env = { DATA_DIR: join(folder, 'data') };
  const first = await startBackendProcess(['backend'], env);
  const { token } = await first.signIn('courier@example.com');
  const isDemo = async (backend) => (await backend.call('/map', token)).body.demo;
  expect(first.url).toMatch(/^http:\/\/127\.0\.0\.1:\d+$/);
  expect(await isDemo(first)).toBe(true);

  const intruder = await spawnMultistop(['backend'], env).ended;
  expect(intruder).toEqual({ exitCode: 1, output: expect.stringMatching(/Stop it first/) });

  const extract = join(folder, 'my town.osm.pbf');
  await writePbf(extract, demoTown());
  expect((await spawnMultistop(['map', 'import', extract], env).ended).exitCode).toBe(0);
  await expect.poll(() => isDemo(first), { timeout: 60_000 }).toBe(false);

  await first.kill('SIGKILL');
  const second = await startBackendProcess(['backend'], env);
  expect(await isDemo(second)).toBe(false);
  expect((await second.kill('SIGINT')).exitCode).toBe(0);
});

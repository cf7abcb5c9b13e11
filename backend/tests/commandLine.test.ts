import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { spawnMultistop, startBackendProcess } from '../testing/backendProcess';

const folder = await mkdtemp(join(tmpdir(), 'multistop-cli-'));
afterAll(() => rm(folder, { recursive: true }));

test('serve names each setting that is missing', async () => {
  const { exitCode, output } = await spawnMultistop(['serve'], {}).ended;
  expect(exitCode).toBe(1);
  expect(output).toMatch(/^DATABASE_URL is not set.*\nSMTP_URL .*\nJWT_SECRET .*\n$/);
});

test('a local backend guards its data, and keeps drivers signed in through a kill', async () => {
  const env = { DATA_DIR: join(folder, 'data') };
  const first = await startBackendProcess(['backend'], env);
  const { token, user } = await first.signIn('courier@example.com');
  expect(first.url).toMatch(/^http:\/\/127\.0\.0\.1:\d+$/);

  await writeFile(join(folder, 'town.osm.pbf'), '');
  const refused = await spawnMultistop(['map', 'import', join(folder, 'town.osm.pbf')], env).ended;
  expect(refused).toEqual({ exitCode: 1, output: expect.stringMatching(/Stop it first/) });

  await first.kill('SIGKILL');
  const second = await startBackendProcess(['backend'], env);
  expect((await second.call('/places?q=1', token)).status).toBe(200);
  expect((await second.signIn('courier@example.com')).user.id).toBe(user.id);
  expect((await second.kill('SIGINT')).exitCode).toBe(0);
});

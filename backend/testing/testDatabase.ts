import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import manifest from '../package.json';
import type { Connection } from '../src/db/database';
import { openPglite } from '../src/db/embedded';
import { openPostgres } from '../src/db/postgres';

/** A PostgreSQL server on which tests may create databases. */
export const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;

async function administer(serverUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database of its own on a real server. */
export async function createScratchDatabase(serverUrl: string) {
  const name = `multistop_test_${randomUUID().replaceAll('-', '')}`;
  await administer(serverUrl, `CREATE DATABASE ${name}`);
  const url = Object.assign(new URL(serverUrl), { pathname: name }).href;
  return { url, drop: () => administer(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`) };
}

/** Loading a copy of an empty database takes a third of the time that creating one does. */
async function emptyDataDir(): Promise<Blob> {
  const cache = new URL('../../.cache/', import.meta.url);
  const version = manifest.dependencies['@electric-sql/pglite'].replace('^', '');
  const file = new URL(`empty-pglite-${version}.tar`, cache);
  if (!existsSync(file)) {
    const empty = await PGlite.create();
    const copy = await empty.dumpDataDir('none').finally(() => empty.close());
    const unfinished = new URL(randomUUID(), cache);
    await mkdir(cache, { recursive: true });
    await writeFile(unfinished, Buffer.from(await copy.arrayBuffer()));
    await rename(unfinished, file);
  }
  return new Blob([await readFile(file)]);
}

/** A new, migrated database: in memory, or on the server that TEST_DATABASE_URL names. */
export async function openTestDatabase(): Promise<Connection> {
  if (!TEST_DATABASE_URL) return openPglite({ loadDataDir: await emptyDataDir() });
  const { url, drop } = await createScratchDatabase(TEST_DATABASE_URL);
  const { db, close } = await openPostgres(url);
  return { db, close: () => close().then(drop) };
}

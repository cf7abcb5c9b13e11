import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { Connection, Database } from '../src/db/database';
import { openPglite } from '../src/db/embedded';
import { migrate, runScript } from '../src/db/migrate';
import { openPostgres } from '../src/db/postgres';

export const dropEverything = (db: Database) =>
  runScript(db, 'DROP SCHEMA public CASCADE; CREATE SCHEMA public;');

/** Starting PGlite takes seconds, so one that a test is done with is emptied for the next. */
const spares: Database[] = [];

async function openInMemory(): Promise<Connection> {
  const db = spares.pop() ?? (await openPglite()).db;
  await migrate(db);
  return { db, close: () => dropEverything(db).then(() => void spares.push(db)) };
}

async function openOnServer(serverUrl: string): Promise<Connection> {
  async function administer(statement: string) {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }
  const name = `multistop_test_${randomUUID().replaceAll('-', '')}`;
  await administer(`CREATE DATABASE ${name}`);
  const url = Object.assign(new URL(serverUrl), { pathname: name }).href;
  const { db, close } = await openPostgres(url);
  return { db, close: () => close().then(() => administer(`DROP DATABASE ${name} WITH (FORCE)`)) };
}

/** An empty, migrated database: in memory, or on the server that TEST_DATABASE_URL names. */
export function openTestDatabase(): Promise<Connection> {
  const serverUrl = process.env.TEST_DATABASE_URL;
  return serverUrl ? openOnServer(serverUrl) : openInMemory();
}

import { readdir, readFile } from 'node:fs/promises';
import { sql } from 'drizzle-orm';
import { OperatorError } from '../config/operatorError';
import type { Database } from './database';

const MIGRATIONS = new URL('../../migrations/', import.meta.url);

/** Applies the missing migrations, all or none. Backends that start together take turns. */
export async function migrate(db: Database): Promise<void> {
  const names = (await readdir(MIGRATIONS)).filter((name) => name.endsWith('.sql')).sort();
  await db.transaction(async (tx) => {
    await tx.execute(sql`SELECT pg_advisory_xact_lock(hashtext('migrations'))`);
    await tx.execute(sql`CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)`);
    const { rows } = await tx.execute<{ name: string }>(sql`SELECT name FROM migrations`);
    const applied = rows.map((row) => row.name);
    if (applied.some((name) => !names.includes(name))) {
      throw new OperatorError('A newer version of Multistop wrote this database. Upgrade first.');
    }
    for (const name of names.filter((each) => !applied.includes(each))) {
      await runScript(tx, await readFile(new URL(name, MIGRATIONS), 'utf8'));
      await tx.execute(sql`INSERT INTO migrations VALUES (${name})`);
    }
  });
}

/** Drizzle sends one statement at a time; EXECUTE lets that statement carry a whole file. */
export async function runScript(db: Database, script: string): Promise<void> {
  await db.execute(sql.raw(`DO $do$ BEGIN EXECUTE $script$${script}$script$; END $do$`));
}

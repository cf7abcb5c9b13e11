import { sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { openTestDatabase } from '../../testing/testDatabase';
import { migrate } from './migrate';

const { db, close } = await openTestDatabase();
afterAll(close);

test('transactions that fail to begin do not use up the connections', async () => {
  for (let failures = 0; failures < 12; failures++) {
    await expect(db.transaction(async () => {}, { isolationLevel: 'no such' })).rejects.toThrow();
  }
  const { rows } = await db.transaction((tx) => tx.execute(sql`SELECT 1 AS one`));
  expect(rows).toEqual([{ one: 1 }]);
});

test('migrating again, even twice at once, keeps the data', async () => {
  await db.execute(sql`INSERT INTO users (email) VALUES ('kept@example.com')`);
  await Promise.all([migrate(db), migrate(db)]);
  const { rows } = await db.execute(sql`SELECT email FROM users`);
  expect(rows).toEqual([{ email: 'kept@example.com' }]);
});

test('a database from a newer version is refused', async () => {
  await db.execute(sql`INSERT INTO migrations VALUES ('9999_future.sql')`);
  await expect(migrate(db)).rejects.toThrow(/newer version/);
});

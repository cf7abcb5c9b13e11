import { sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { startTestApp } from '../../testing/testApp';

const backend = await startTestApp();
afterAll(backend.close);

test("deleting an account ends its tokens on every phone, and nobody else's", async () => {
  const phone = await backend.signIn('leaving@example.com');
  const tablet = await backend.signIn('leaving@example.com');
  const other = await backend.signIn();
  const refresh = ({ refreshToken }) => backend.visitor.post('/auth/refresh', { refreshToken });

  expect((await phone.delete('/account')).statusCode).toBe(204);
  const again = await backend.signIn('leaving@example.com');

  expect(again.user.id).not.toBe(phone.user.id);
  for (const device of [phone, tablet]) {
    expect((await device.delete('/account')).statusCode).toBe(401);
    expect((await refresh(device)).statusCode).toBe(401);
  }
  expect((await refresh(other)).statusCode).toBe(200);
  expect((await refresh(again)).statusCode).toBe(200);
});

test('a deletion labelled as JSON needs no body', async () => {
  const headers = { ...(await backend.signIn()).headers, 'content-type': 'application/json' };
  const reply = await backend.app.inject({ method: 'DELETE', url: '/account', headers });
  expect(reply.statusCode).toBe(204);
});

test('every table that names a user is emptied with the user', async () => {
  const { rows } = await backend.db.execute(sql`
    SELECT relname AS name, EXISTS (
      SELECT FROM pg_constraint
      WHERE conrelid = attrelid AND attnum = ANY (conkey) AND confdeltype = 'c'
    ) AS cascades
    FROM pg_attribute JOIN pg_class ON pg_class.oid = attrelid
    WHERE attname = 'user_id' AND relkind = 'r'`);
  expect(rows.map(({ name }) => name)).toContain('sessions');
  expect(rows.filter(({ cascades }) => !cascades)).toEqual([]);
});

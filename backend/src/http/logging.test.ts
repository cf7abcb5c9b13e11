import { sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { startTestApp } from '../../testing/testApp';

const NOTE = 'Leave it\n    at 12 Larkspur Road, 40.71234';

const backend = await startTestApp({
  extend: (app, { db }) => app.post('/broken', () => db.execute(sql`SELECT ${NOTE}::integer`)),
});
afterAll(backend.close);

test('logs say which call failed and why, and hold nothing that a driver sent', async () => {
  const driver = await backend.signIn('larkspur@example.com');
  const failed = await driver.post('/broken?q=12+Larkspur+Road&lat=40.71234', { notes: NOTE });
  await driver.get('/places?q=12+Larkspur+Road&lat=40.71234&lon=1');
  await driver.get('/12-Larkspur-Road');
  await driver.get('/%zz-Larkspur');
  await backend.app.inject({
    method: 'POST',
    url: '/auth/code',
    headers: { 'content-type': 'application/json' },
    payload: '{"email": larkspur@example.com',
  });

  expect(failed.json()).toEqual({
    status: 500,
    code: 'server_error',
    message: 'Something went wrong. Try again soon.',
  });
  const logs = backend.logs.join('');
  expect(logs).toContain('"url":"/broken"');
  expect(logs).toContain('22P02');
  expect(logs).not.toMatch(/larkspur|40\.71234|127\.0\.0\.1/i);
  expect(logs).not.toContain(driver.token);
  expect(logs).not.toContain(`"${backend.lastCode('larkspur@example.com')}"`);
});

import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { afterAll, expect, it } from 'vitest';
import { startTestApp } from '../../testing/testApp';
import { endPro, grantPro } from '../billing/testing/grantPro';

const backend = await startTestApp();
afterAll(backend.close);

const statusOf = async (driver, jobId?, rows = 1) =>
  (await driver.post('/geocode', { addresses: Array(rows).fill('1 Main Street'), jobId }))
    .statusCode;

async function lapsedMidImport() {
  const driver = await backend.signIn();
  const jobId = randomUUID();
  await grantPro(backend.db, driver.user.id);
  expect(await statusOf(driver, jobId)).toBe(200);
  await endPro(backend.db, driver.user.id);
  return { driver, jobId };
}

it('scenario 20: refuses a free account, with or without a job', async () => {
  const driver = await backend.signIn();
  expect([await statusOf(driver), await statusOf(driver, randomUUID())]).toEqual([403, 403]);
});

it('answers a Pro account row for row, up to 2,000', async () => {
  const driver = await backend.signIn();
  await grantPro(backend.db, driver.user.id);
  const reply = await driver.post('/geocode', { addresses: ['1 Main Street', ''] });
  expect(reply.json().results).toHaveLength(2);
  expect(await statusOf(driver, undefined, 2001)).toBe(400);
});

it('scenario 28: finishes the job that began with Pro, and no other', async () => {
  const { driver, jobId } = await lapsedMidImport();
  expect(await statusOf(driver, jobId)).toBe(200);
  expect(await statusOf(driver, randomUUID())).toBe(403);
  expect(await statusOf(await backend.signIn(), jobId)).toBe(403);
});

it('closes that job after two full files, or a day', async () => {
  const greedy = await lapsedMidImport();
  for (const status of [200, 200, 403]) {
    expect(await statusOf(greedy.driver, greedy.jobId, 2000)).toBe(status);
  }
  const slow = await lapsedMidImport();
  await backend.db.execute(sql`UPDATE geocode_jobs SET started_at = now() - interval '25 hours'`);
  expect(await statusOf(slow.driver, slow.jobId)).toBe(403);
});

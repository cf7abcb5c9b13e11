import { createHmac } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { startTestApp } from '../../testing/testApp';
import { hasPro } from './access';

const DATA_DIR = await mkdtemp(join(tmpdir(), 'multistop-billing-'));
const local = await startTestApp({ env: { DATA_DIR } });
const { db } = local;
afterAll(() => local.close().then(() => rm(DATA_DIR, { recursive: true })));

/** A new driver who has paid, which the backend hasn't heard of unless it was notified. */
async function payingDriver(notifications) {
  const driver = await local.signIn();
  const store = `/simulated-store/${driver.user.id}`;
  await driver.post(`${store}/settings`, { notifications });
  const checkout = { planId: 'monthly', accountId: driver.user.id, replaces: null };
  const { purchase } = (await driver.post(`${store}/purchases`, checkout)).json();
  return { ...driver, store, purchase, isPro: () => hasPro(db, driver.user.id) };
}

test("the store's notification grants Pro, which signing in then reports", async () => {
  const driver = await payingDriver('prompt');
  expect(await driver.isPro()).toBe(true);
  expect((await local.signIn(driver.user.email)).user.plan).toBe('pro');
});

test('an unauthenticated notification, or one for an unknown product, is rejected', async () => {
  const { purchase, isPro } = await payingDriver('never');
  const ledger = JSON.parse(await readFile(join(DATA_DIR, 'simulated-store.json'), 'utf8'));
  async function notify(productId, key) {
    const signature = createHmac('sha256', key).update(`${purchase.id} ${productId}`);
    const reply = await local.app.inject({
      method: 'POST',
      url: '/billing/notifications',
      headers: { 'x-store-signature': signature.digest('base64url') },
      payload: { purchaseId: purchase.id, productId },
    });
    return [reply.statusCode, await isPro()];
  }
  expect(await notify('monthly', 'not the key')).toEqual([401, false]);
  expect(await notify('lifetime', ledger.signingKey)).toEqual([422, false]);
  expect(await notify('monthly', ledger.signingKey)).toEqual([200, true]);
});

test("another account can't take a purchase, read it or learn whose it is", async () => {
  const owner = await payingDriver('never');
  const other = await local.signIn();
  const reply = await other.post('/billing/purchases', { ...owner.purchase, reclaim: true });
  expect([reply.statusCode, reply.json().code]).toEqual([409, 'other_account']);
  expect(reply.body).not.toMatch(RegExp(`${owner.user.id}|${owner.user.email}`));
  expect((await other.get('/billing/entitlement')).json().subscription).toBeNull();
});

test('during a store outage a proof gets a 5xx, and works when sent again', async () => {
  const driver = await payingDriver('never');
  const submit = async () => (await driver.post('/billing/purchases', driver.purchase)).statusCode;
  await driver.post(`${driver.store}/settings`, { availability: 'no_verification' });
  expect(await submit()).toBe(503);
  await driver.post(`${driver.store}/settings`, { availability: 'up' });
  expect([await submit(), await driver.isPro()]).toEqual([200, true]);
});

test("the simulated store's ledger outlives a restart of the backend", async () => {
  const { user, purchase } = await payingDriver('never');
  const restarted = await startTestApp({ db, env: { DATA_DIR } });
  const reply = await (await restarted.signIn(user.email)).post('/billing/purchases', purchase);
  expect(reply.json().subscription.state).toBe('active');
  await restarted.close();
});

test('production rejects a simulated proof and serves none of the simulator', async () => {
  const { user, purchase, store, isPro } = await payingDriver('never');
  const production = await startTestApp({ db, mode: 'production', env: { DATA_DIR } });
  const driver = await production.signIn(user.email);
  expect((await driver.post('/billing/purchases', purchase)).json().code).toBe('invalid_proof');
  expect((await driver.get('/billing/entitlement')).json().store).toBeNull();
  expect((await driver.get(`${store}/plans`)).statusCode).toBe(404);
  expect(production.app.printRoutes({ commonPrefix: false })).not.toContain('simulated');
  expect(await isPro()).toBe(false);
  await production.close();
});

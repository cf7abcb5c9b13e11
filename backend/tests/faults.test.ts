import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { unsyncedCount } from '@multistop/core/sync';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { startBackendProcess } from '../testing/backendProcess';
import { POSTGRES_BIN, startPostgresCluster } from '../testing/postgresCluster';
import { SimulatedPhone } from '../testing/simulatedPhone';

const ENTRY = fileURLToPath(new URL('../testing/sharedDatabaseBackend.ts', import.meta.url));
const PATIENTLY = { timeout: 60_000 };

const stops = (count) =>
  Array.from({ length: count }, (_, n) => ({ address: `${n} High Street`, lat: 1, lon: n / 1e4 }));

describe.skipIf(!POSTGRES_BIN)('with PostgreSQL installed', () => {
  let cluster, DATA_DIR, survivor;

  const startBackend = () =>
    startBackendProcess([], { DATA_DIR, DATABASE_URL: cluster.url }, ['--import', 'tsx', ENTRY]);

  beforeAll(async () => {
    cluster = await startPostgresCluster();
    DATA_DIR = await mkdtemp(join(tmpdir(), 'multistop-faults-'));
    survivor = await startBackend();
  });

  afterAll(async () => {
    await survivor?.kill('SIGKILL');
    await cluster.remove();
    await rm(DATA_DIR, { recursive: true });
  });

  /** Lets `action` run up to its first write to `table`, and brings on `fault` just then. */
  async function interrupt(table, action, fault) {
    const blocker = new pg.Client(cluster.url).on('error', () => {});
    await blocker.connect();
    await blocker.query(`BEGIN; LOCK ${table} IN SHARE MODE`);
    const outcome = action().catch((error) => error);
    const waiters = async () =>
      (await blocker.query('SELECT FROM pg_locks WHERE NOT granted')).rowCount;
    await expect.poll(waiters, PATIENTLY).toBeGreaterThan(0);
    await fault();
    await blocker.end();
    return outcome;
  }

  /** A driver whose route and first Done are acknowledged, and whose later work is not. */
  async function driverMidShift(email) {
    const phone = new SimulatedPhone((await survivor.signIn(email)).token);
    const routeId = phone.planRoute('Tuesday', stops(50));
    phone.finishNextStop(routeId);
    await phone.sync(survivor);
    const acknowledged = phone.replica.routes;
    phone.finishNextStop(routeId);
    phone.addStops(routeId, stops(200));
    return { phone, acknowledged };
  }

  async function routesOnNewPhone({ token }) {
    const phone = new SimulatedPhone(token);
    await phone.sync(survivor);
    return phone.replica.routes;
  }

  async function expectRecovery({ phone, acknowledged }) {
    expect(await routesOnNewPhone(phone)).toEqual(acknowledged);
    expect(unsyncedCount(phone.replica)).toBeGreaterThan(200);
    await phone.sync(survivor);
    expect(unsyncedCount(phone.replica)).toBe(0);
    expect(await routesOnNewPhone(phone)).toEqual(phone.replica.routes);
  }

  test('a backend killed in the middle of a sync loses nothing, and another finishes it', async () => {
    const doomed = await startBackend();
    const driver = await driverMidShift('killed-sync@example.com');
    const sync = () => driver.phone.sync(doomed);
    const outcome = await interrupt('sync_records', sync, () => doomed.kill('SIGKILL'));
    expect(outcome.message).toBe('fetch failed');
    await expectRecovery(driver);
  });

  test('a backend killed in the middle of a purchase grants Pro on its return, for one charge', async () => {
    const { token, user } = await survivor.signIn('killed-purchase@example.com');
    const phone = new SimulatedPhone(token);
    const checkout = { planId: 'monthly', accountId: user.id, replaces: null };
    const doomed = await startBackend();
    await phone.ask(doomed, '/simulated-store/van/settings', { notifications: 'never' });
    const { purchase } = await phone.ask(doomed, '/simulated-store/van/purchases', checkout);
    const submit = () => phone.ask(doomed, '/billing/purchases', { proof: purchase.proof });
    const outcome = await interrupt('purchases', submit, () => doomed.kill('SIGKILL'));
    expect(outcome.message).toBe('fetch failed');

    const restarted = await startBackend();
    onTestFinished(() => restarted.kill('SIGKILL'));
    const ask = (path, body) => phone.ask(restarted, path, body);
    expect((await ask('/billing/entitlement')).subscription).toBeNull();
    expect((await ask('/simulated-store/van/purchases', checkout)).status).toBe('alreadyOwned');

    // What the app does at its next launch: it settles whatever the store holds unfinished.
    const [held] = (await ask('/simulated-store/van/purchases')).purchases;
    expect(held.progress).toBe('unfinished');
    await ask('/billing/purchases', { proof: held.proof });
    expect((await ask('/billing/entitlement')).subscription.state).toBe('active');
    expect((await ask('/simulated-store/van')).charges).toHaveLength(1);
  });

  test('a PostgreSQL crash in the middle of a sync signs nobody out, and heals unaided', async () => {
    const driver = await driverMidShift('crashed-database@example.com');
    const sync = () => driver.phone.sync(survivor);
    expect((await interrupt('sync_records', sync, cluster.crash)).message).toMatch(/answered 5/);

    const refresh = await survivor.call('/auth/refresh', '', { refreshToken: 'any' });
    const pull = await survivor.call('/sync', driver.phone.token);
    const health = await survivor.call('/health');
    expect([refresh.status, pull.status, health.status]).toEqual([500, 500, 500]);

    await cluster.start();
    await expect.poll(async () => (await survivor.call('/health')).status, PATIENTLY).toBe(200);
    await expectRecovery(driver);
  });
});

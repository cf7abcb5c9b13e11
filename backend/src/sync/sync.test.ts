import { finishStop, startDrive } from '@multistop/core/route';
import {
  deleteRoute,
  exchangeChanges,
  saveRoute,
  saveTerritory,
  unsyncedCount,
} from '@multistop/core/sync';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { histories, playHistory } from '../../../core/testing/sync/history';
import { nextId } from '../../../core/testing/sampleRoute';
import { phoneOn } from '../../../core/testing/sync/phone';
import { routeOfHouses, sampleTerritory } from '../../../core/testing/sync/samples';
import { syncServerOf } from '../../testing/apiClient';
import { startTestApp } from '../../testing/testApp';
import { users } from '../account/tables';
import { hasPro } from '../billing/access';
import { endPro, grantPro } from '../billing/testing/grantPro';
import { pushRecords } from './push';
import { syncAccounts, syncRecords } from './tables';

const backend = await startTestApp();
afterAll(backend.close);
afterEach(() => vi.restoreAllMocks());

async function account(...docs) {
  const driver = await backend.signIn();
  const server = syncServerOf(backend, driver.token);
  const phone = phoneOn(server);
  for (const doc of docs) phone.replica = saveRoute(phone.replica, doc, Date.now() - 60_000);
  await exchangeChanges(phone);
  const stored = async () => (await server.pull(undefined)).records;
  return { driver, server, phone, stored, push: (...records) => server.push({ records }) };
}

const territory = (changes = {}) => ({
  kind: 'territory',
  data: { ...sampleTerritory(), updatedAt: 1000, ...changes },
});
const message = (changes = {}) => ({
  kind: 'message',
  data: { id: nextId(), body: 'Hello', fromAgent: false, sentAt: 1, updatedAt: 1, ...changes },
});
const tombstone = (kind, data) => ({ kind, deleted: true, data: { updatedAt: 1, ...data } });

test('three phones converge through random histories on the real database', async () => {
  const clock = { now: Date.now() };
  vi.spyOn(Date, 'now').mockImplementation(() => clock.now);
  const holds = fc.asyncProperty(histories, async (history) =>
    playHistory(history, syncServerOf(backend, (await backend.signIn()).token), clock),
  );
  await fc.assert(holds, { seed: 7, numRuns: 10, endOnFailure: true });
});

test('a long route comes in pages, and a Done then moves one small record each way', async () => {
  const doc = startDrive(routeOfHouses(2100), undefined, 1);
  const { server, phone } = await account(doc);
  const other = phoneOn(server);
  const pages = vi.spyOn(other, 'pull');
  await exchangeChanges(other);
  expect(pages.mock.calls.length).toBeGreaterThan(1);
  expect(other.replica).toEqual(phone.replica);

  const done = finishStop(
    phone.replica.routes[doc.route.id],
    undefined,
    doc.order.stopIds[0],
    'done',
    2,
  );
  phone.replica = saveRoute(phone.replica, done, Date.now());
  const [pull, push] = [vi.spyOn(phone, 'pull'), vi.spyOn(phone, 'push')];
  pages.mockClear();
  for (const each of [phone, phone, other]) await exchangeChanges(each);

  const received = (spy) => spy.mock.settledResults.flatMap(({ value }) => value.records);
  expect(JSON.stringify(push.mock.calls).length).toBeLessThan(2048);
  expect(received(pull)).toEqual([]);
  expect(received(pages)).toMatchObject([{ kind: 'outcome', data: { status: 'done' } }]);
});

test('a reader that follows the cursor misses none of many concurrent pushes', async () => {
  const { server, push } = await account();
  const reader = phoneOn(server);
  let writing = true;
  const writers = Array.from({ length: 6 }, async (_, writer) => {
    for (let turn = 0; turn < 8; turn++) {
      await push(...Array.from({ length: writer === 0 ? 50 : 1 }, () => territory()));
    }
  });
  const written = Promise.all(writers).finally(() => (writing = false));
  while (writing) await exchangeChanges(reader);
  await written;
  await exchangeChanges(reader);
  expect(Object.keys(reader.replica.territories)).toHaveLength(8 * 55);
});

test('repeating a push changes nothing', async () => {
  const { server, push } = await account();
  const records = [territory(), message(), tombstone('route', { id: nextId() })];
  await push(...records);
  const { cursor } = await server.pull(undefined);
  expect((await push(...records)).refused).toEqual([]);
  expect(await server.pull(cursor)).toMatchObject({ records: [], cursor });
});

test('a deleted route takes its records, and later edits bring none back', async () => {
  const doc = routeOfHouses(3);
  const { phone, push, stored } = await account(doc);
  const edits = (await stored()).map(({ kind, data }) => ({
    kind,
    data: { ...data, updatedAt: Date.now() },
  }));
  phone.replica = deleteRoute(phone.replica, doc.route.id, 1);
  await exchangeChanges(phone);
  await push(...edits);
  expect(await stored()).toEqual([
    tombstone('route', { id: doc.route.id, updatedAt: expect.any(Number) }),
  ]);
});

test('a stamp from the future is clamped', async () => {
  const { push, stored } = await account();
  await push(territory({ updatedAt: Number.MAX_SAFE_INTEGER }));
  expect((await stored())[0].data.updatedAt).toBeLessThanOrEqual(Date.now());
});

test('bad records are refused by position, and the rest is stored as typed', async () => {
  const doc = routeOfHouses(1);
  const { push, stored } = await account(doc);
  const good = territory({ name: 'Nul \u0000 half \ud83d "{a,b}" \\ 🚚' });
  const moved = { kind: 'stop', data: { ...Object.values(doc.stops)[0], routeId: nextId() } };
  const bad = [
    null,
    7,
    { kind: 'x' },
    territory({ polygon: [] }),
    tombstone('order', doc.order),
    moved,
  ];

  const { refused } = await push(...bad, good);

  expect(refused.map(({ index }) => index)).toEqual([0, 1, 2, 3, 4, 5]);
  expect((await stored()).at(-1)).toEqual(good);
});

test('a driver can neither write as support nor rewrite what support wrote', async () => {
  const { driver, push, stored } = await account();
  const real = message({ fromAgent: true, body: 'From support' });
  await pushRecords(backend.db, driver.user.id, { records: [real] }, 'agent');

  const { refused } = await push(
    message({ fromAgent: true }),
    message({ id: real.data.id, body: 'Rewritten', updatedAt: Date.now() }),
  );

  expect(refused).toMatchObject([{ index: 0 }]);
  expect(await stored()).toMatchObject([{ data: { body: 'From support', fromAgent: true } }]);
});

test("an account can't read, change or delete another's records, even with their ids", async () => {
  const doc = routeOfHouses(2);
  const [owner, other] = [await account(doc), await account()];
  const before = await owner.stored();
  const userId = owner.driver.user.id;

  expect((await other.driver.get(`/sync?since=0&userId=${userId}`)).json().records).toEqual([]);
  const renamed = {
    kind: 'route',
    data: { ...doc.route, name: 'Mine', updatedAt: Date.now(), userId },
  };
  await other.driver.post('/sync', { userId, records: [renamed] });
  await other.push(tombstone('stop', { id: doc.order.stopIds[0], routeId: doc.route.id }));
  await other.push(tombstone('route', { id: doc.route.id }));

  expect(await owner.stored()).toEqual(before);
  expect(await other.stored()).toMatchObject([{ kind: 'route', deleted: true }]);
});

test('a push that carries plan: pro changes nothing', async () => {
  const { driver, stored } = await account();
  const pro = { plan: 'pro', proExpiresAt: '2099-01-01T00:00:00.000Z' };
  const user = { ...driver.user, ...pro, updatedAt: 1 };
  await driver.post('/sync', pro);
  await driver.post('/sync', { user, records: [{ kind: 'user', data: user }, territory(pro)] });

  const [row] = await backend.db.select().from(users).where(eq(users.id, driver.user.id));
  expect(row).toMatchObject({ plan: 'free', proExpiresAt: null });
  expect(await hasPro(backend.db, driver.user.id)).toBe(false);
  expect(JSON.stringify(await stored())).not.toContain('plan');
});

test('a territory drawn offline and synced after Pro expired is kept, and blocks nothing', async () => {
  const { driver, server, phone } = await account();
  await grantPro(backend.db, driver.user.id);
  const [drawn, doc] = [sampleTerritory(), routeOfHouses(1)];
  doc.route.territoryId = drawn.id;
  phone.replica = saveRoute(saveTerritory(phone.replica, drawn, 1000), doc, 1000);
  await endPro(backend.db, driver.user.id);

  const fresh = phoneOn(server);
  for (const each of [phone, fresh]) await exchangeChanges(each);

  expect(unsyncedCount(phone.replica)).toBe(0);
  expect(fresh.replica.territories[drawn.id].polygon).toEqual(drawn.polygon);
  expect(fresh.replica.routes[doc.route.id].route.territoryId).toBe(drawn.id);
});

test('a deleted account leaves no record, and a push already past the guard stores none', async () => {
  const { driver } = await account(routeOfHouses(2));
  await driver.delete('/account');
  const late = pushRecords(backend.db, driver.user.id, { records: [territory()] }, 'driver');
  await expect(late).rejects.toMatchObject({ status: 401 });
  for (const table of [syncRecords, syncAccounts]) {
    expect(await backend.db.$count(table, eq(table.userId, driver.user.id))).toBe(0);
  }
});

test('a made-up cursor and too many records are refused by name', async () => {
  const { driver } = await account();
  expect((await driver.get('/sync?since=yesterday')).json().fields).toHaveProperty('since');
  const tooMany = await driver.post('/sync', { records: Array(2001).fill({}) });
  expect(tooMany.json().message).toContain('at most 2000');
});

test('a cursor from ahead of the account starts over', async () => {
  const { server, stored } = await account(routeOfHouses(1));
  expect((await server.pull('999')).records).toEqual(await stored());
});

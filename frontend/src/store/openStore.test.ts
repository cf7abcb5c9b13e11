import { appendStops, finishStop, newStop } from '@multistop/core/route';
import { unsyncedCount } from '@multistop/core/sync';
import AsyncStorage from '@react-native-async-storage/async-storage';
import appConfig from '@/app.config';
import { newId } from '@/src/services/device/ids';
import { keyValue } from '@/src/services/storage/keyValue';
import { NewerStoreError } from '@/src/services/storage/savedState';
import { androidStorage } from '@/testing/androidStorage';
import { openStore } from './openStore';
import { editRoute, newRoute, removeRoute } from './routes';
import { phoneCleared } from './session';

const { megabytes } = appConfig().plugins.find(([name]) => name.endsWith('withStorageSize'))[1];

let disk;
beforeEach(() => {
  jest.useFakeTimers();
  disk = androidStorage({ totalMegabytes: megabytes });
  Object.assign(AsyncStorage, disk);
});
afterEach(() => jest.clearAllTimers());

function addRoute(store, stopCount, notes = 'Leave it with the neighbour') {
  const routeId = store.dispatch(newRoute('Monday'));
  const drafts = Array.from({ length: stopCount }, (_, n) => ({
    address: `${n} Springfield Boulevard, Queens Village`,
    lat: 40.7 + n / 1e5,
    lon: -73.7,
    notes,
  }));
  const add = (doc) =>
    appendStops(
      doc,
      drafts.map((draft) => newStop(doc, draft, newId(), 1)),
    );
  store.dispatch(editRoute(routeId, add));
  return routeId;
}
const finishFirst = (store, routeId) =>
  store.dispatch(
    editRoute(routeId, (doc, area, now) =>
      finishStop(doc, area, doc.order.stopIds[0], 'done', now),
    ),
  );
const restart = async () => (await openStore(keyValue)).store.getState().replica;
const expectSame = (a, b) => expect(JSON.stringify(a) === JSON.stringify(b)).toBe(true);

it("keeps 20,000 stops in 100 routes across a restart, within Android's limits", async () => {
  const { store, persistor } = await openStore(keyValue);
  const [routeId] = Array.from({ length: 100 }, () => addRoute(store, 200));
  await persistor.flush();
  const reopened = await restart();
  expect(Object.values(reopened.routes).flatMap((doc) => doc.order.stopIds)).toHaveLength(20_000);
  expectSame(reopened, store.getState().replica);

  disk.writtenBytes = 0;
  finishFirst(store, routeId);
  await persistor.flush();
  expect(disk.writtenBytes).toBeLessThan(disk.usedBytes / 50);
});

it('parses and rewrites only the stops that are used after a restart', async () => {
  const first = await openStore(keyValue);
  const [driven] = [addRoute(first.store, 3, 'Driven'), addRoute(first.store, 3, 'Filed away')];
  await first.persistor.flush();

  const parse = jest.spyOn(JSON, 'parse');
  const { store, persistor } = await openStore(keyValue);
  const before = new Set(disk.values.keys());
  finishFirst(store, driven);
  await persistor.flush();
  const parsed = parse.mock.calls.join();
  parse.mockRestore();

  expect([parsed.includes('Driven'), parsed.includes('Filed away')]).toEqual([true, false]);
  const written = [...disk.values].filter(([key]) => !before.has(key)).join();
  expect([written.includes('"done"'), written.includes('Springfield')]).toEqual([true, false]);
  expect(await restart()).toEqual(store.getState().replica);
});

it('keeps one route that is larger than a value may be, emoji and all', async () => {
  const { store, persistor } = await openStore(keyValue);
  addRoute(store, 5000, '📦'.repeat(250));
  await persistor.flush();
  expectSame(await restart(), store.getState().replica);
});

it.each([
  ['the index', (key) => key.endsWith('index')],
  ['a route', (key) => key.includes('routes/')],
])('writes nothing when %s cannot be read, and opens once it can', async (_name, unreadable) => {
  const { store, persistor } = await openStore(keyValue);
  addRoute(store, 3);
  await persistor.flush();
  const before = new Map(disk.values);

  disk.unreadable = unreadable;
  await expect(openStore(keyValue)).rejects.toThrow('Database error');
  await jest.advanceTimersByTimeAsync(60_000);
  expect(disk.values).toEqual(before);

  disk.unreadable = () => false;
  expect(await restart()).toEqual(store.getState().replica);
});

it("refuses to open when a route's stops were cut short", async () => {
  const { store, persistor } = await openStore(keyValue);
  addRoute(store, 3);
  await persistor.flush();
  const key = [...disk.values.keys()].find((name) => name.includes('/stops'));
  disk.values.set(key, disk.values.get(key).slice(0, 100));
  await expect(openStore(keyValue)).rejects.toThrow('damaged');
});

it('reopens with all of a change or none of it, when killed between any two writes', async () => {
  const seen = new Set();
  for (let writes = 0; writes < 12; writes++) {
    disk.values.clear();
    disk.writesLeft = Infinity;
    const { store, persistor } = await openStore(keyValue);
    const [kept, dropped] = [addRoute(store, 3), addRoute(store, 3)];
    await persistor.flush();
    const before = store.getState().replica;

    disk.writesLeft = writes;
    finishFirst(store, kept);
    store.dispatch(removeRoute(dropped));
    await persistor.flush();
    const reopened = await restart();
    expect([before, store.getState().replica]).toContainEqual(reopened);
    seen.add(dropped in reopened.routes);
    jest.clearAllTimers();
  }
  expect(seen.size).toBe(2);
});

it('saves a change without waiting for a timer', async () => {
  const { store } = await openStore(keyValue);
  addRoute(store, 3);
  jest.clearAllTimers();
  await jest.advanceTimersByTimeAsync(0);
  expect(await restart()).toEqual(store.getState().replica);
});

it('saves a change while what the last one replaced is still being removed', async () => {
  const { store } = await openStore(keyValue);
  AsyncStorage.multiRemove = () => new Promise(() => {});
  for (const routeId of Array.from({ length: 3 }, () => addRoute(store, 3))) {
    finishFirst(store, routeId);
    await jest.advanceTimersByTimeAsync(100);
  }
  expect(await restart()).toEqual(store.getState().replica);
});

it('shows a save that a full phone refused, and finishes it once there is room', async () => {
  const { store, persistor } = await openStore(keyValue);
  await persistor.flush();
  disk.capacity = disk.usedBytes;
  addRoute(store, 3);
  await persistor.flush();
  expect(store.getState().device.saveFailed).toBe(true);

  disk.capacity = Infinity;
  await jest.advanceTimersByTimeAsync(5000);
  expect(store.getState().device.saveFailed).toBe(false);
  expect(unsyncedCount(await restart())).toBe(unsyncedCount(store.getState().replica));
});

it('leaves no address on the phone once it is cleared', async () => {
  const { store, persistor } = await openStore(keyValue);
  addRoute(store, 3);
  await persistor.flush();
  store.dispatch(phoneCleared());
  await persistor.flush();
  expect([...disk.values.values()].join()).not.toContain('Springfield');
});

it('refuses what a newer version saved', async () => {
  const { persistor } = await openStore(keyValue);
  await persistor.flush();
  const key = [...disk.values.keys()].find((name) => name.includes('_persist'));
  disk.values.set(key, JSON.stringify({ version: 99, rehydrated: true }));
  await expect(openStore(keyValue)).rejects.toThrow(NewerStoreError);
});

import { lineupOf, setLocked } from '@multistop/core/route';
import { timetableOf } from '@multistop/core/schedule';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore } from '@reduxjs/toolkit';
import { waitFor } from '@testing-library/react-native';
import { fetchMatrix } from '@/src/api/matrix';
import { planner, startPlanning } from '@/src/services/optimizing';
import { androidStorage } from '@/testing/androidStorage';
import { connectionChanged } from './device';
import { selectOptimizing } from './optimizing';
import { addStopsToRoute, optimizeRoute, undoOptimize } from './planRoute';
import { rootReducer } from './rootReducer';
import { editRoute, newRoute, selectRoute } from './routes';
import { saveSettings } from './routeSettings';
import { phoneCleared, sessionRefused, signedIn } from './session';

jest.mock('@/src/api/matrix');

const house = (number) => ({ address: String(number), lat: 0, lon: number / 100 });
const until = (check) => waitFor(check, { timeout: 20_000 });

let disk, store, routeId, stop;
beforeEach(() => {
  disk = androidStorage({ totalMegabytes: 6 });
  Object.assign(AsyncStorage, disk);
  fetchMatrix.mockImplementation(async ({ sources, targets }) => ({
    legs: sources.map((from) =>
      targets.map((to) => ({ seconds: Math.abs(to.lon - from.lon) * 6000, meters: 1 })),
    ),
  }));
  store = configureStore({ reducer: rootReducer });
  store.dispatch(signedIn({ id: 'driver' }));
  routeId = store.dispatch(newRoute('Monday'));
  stop = startPlanning(store);
});
afterEach(() => stop());

const doc = () => selectRoute(store.getState(), routeId);
const order = () => lineupOf(doc(), undefined).pending.map(({ address }) => Number(address));
const status = () => selectOptimizing(store.getState(), routeId);
const searched = () => until(() => expect(status().running).toBe(false));
const add = (...numbers) => store.dispatch(addStopsToRoute(routeId, numbers.map(house)));
const set = (changes) => store.dispatch(saveSettings(routeId, changes));

it('optimizes when asked, and undoes', async () => {
  set({ start: house(0), autoOptimize: false });
  const { ids } = add(3, 1, 2);
  expect(doc().order.stopIds).toEqual(ids);

  store.dispatch(optimizeRoute(routeId));
  await searched();
  expect([order(), status().result.savedSeconds]).toEqual([[1, 2, 3], 180]);
  store.dispatch(undoOptimize(routeId));
  expect([order(), status().result]).toEqual([[3, 1, 2], null]);
});

it('orders from the first start once there is one', async () => {
  add(1, 2, 3);
  await searched();
  const far = order()[0] === 1;
  set({ start: house(far ? 4 : 0) });
  await searched();
  expect(order()).toEqual(far ? [3, 2, 1] : [1, 2, 3]);
});

it('refuses to add to or optimize a locked route, and says why', () => {
  store.dispatch(editRoute(routeId, (unlocked) => setLocked(unlocked, true)));
  store.dispatch(optimizeRoute(routeId));
  expect([store.getState().notice.text, status().running]).toEqual(['Unlock to edit', false]);
  expect(add(1)).toEqual({ refused: 'Unlock to edit' });
});

it('fetches the legs that it missed as soon as the signal returns', async () => {
  const estimated = () => timetableOf(doc(), undefined, planner.legs(), 0).estimated;
  store.dispatch(connectionChanged(false));
  set({ start: house(0) });
  add(2, 1);
  await searched();
  expect([order(), estimated()]).toEqual([[1, 2], true]);
  store.dispatch(connectionChanged(true));
  await until(() => expect(estimated()).toBe(false));
});

it('keeps legs through an ended session, and erases them on sign-out', async () => {
  add(1, 2);
  await until(() => expect(disk.values.size).toBe(1));
  store.dispatch(sessionRefused());
  expect(planner.legs()(house(1), house(2))).toEqual({ seconds: 60, meters: 1 });

  store.dispatch(phoneCleared());
  expect(planner.legs()(house(1), house(2))).toBeUndefined();
  await until(() => expect(disk.values.size).toBe(0));
});

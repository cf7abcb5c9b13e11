import { lineupOf, routeStatus, setLocked } from '@multistop/core/route';
import { unsyncedCount } from '@multistop/core/sync';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { keyValue } from '@/src/services/storage/keyValue';
import { selectGateAccess } from './billing';
import version1 from './fixtures/store-v1.json';
import { openStore } from './openStore';
import { editRoute, selectRoutes, selectTerritoryOf } from './routes';

// A fixture is what the app left in its storage. Add one for each new version; never edit one.
it('opens a store of version 1 whole: a Pro driver, mid-route, with a Done still to sync', async () => {
  await AsyncStorage.multiSet(Object.entries(version1));
  const { store, persistor } = await openStore(keyValue);
  await persistor.flush();
  const state = store.getState();
  const [doc] = selectRoutes(state);
  const territory = selectTerritoryOf(state, doc.route.id);
  const { finished, pending, outsideIds } = lineupOf(doc, territory);

  expect(state.session.drivingRouteId).toBe(doc.route.id);
  expect(selectGateAccess(state)).toBe('granted');
  expect([doc.route.name, territory.name]).toEqual(['Morning round', 'South side']);
  expect(routeStatus(doc, territory)).toBe('in_progress');
  expect(finished).toMatchObject([{ label: 'Order 7', notes: 'Side gate 📦', windowEnd: 660 }]);
  expect(pending.map((stop) => [stop.address, outsideIds.has(stop.id)])).toEqual([
    ['71 Elm Street, Alder Ford', false],
    ['90 Orchard Street, Alder Ford', true],
  ]);
  expect(unsyncedCount(state.replica)).toBe(1);

  store.dispatch(editRoute(doc.route.id, (current) => setLocked(current, true)));
  await persistor.flush();
  const reopened = await openStore(keyValue);
  await reopened.persistor.flush();
  expect(reopened.store.getState().replica).toEqual(store.getState().replica);
});

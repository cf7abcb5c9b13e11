import { createPlanner } from '@multistop/core/planning';
import { fetchMatrix } from '@/src/api/matrix';
import { searchChanged } from '@/src/store/optimizing';
import { editRoute, selectRoute, selectTerritoryOf } from '@/src/store/routes';
import { selectReachableAccount } from '@/src/store/session';
import type { AppStore, RootState } from '@/src/store/types';
import { keyValue } from '../storage/keyValue';
import { clock } from './clock';

let followed: AppStore | undefined;

const canCall = (state: RootState) => selectReachableAccount(state) !== undefined;

/** The app's one planner. It sees no routes until `startPlanning`. */
export const planner = createPlanner({
  clock,
  store: keyValue,
  fetchMatrix,
  isOnline: () => followed !== undefined && canCall(followed.getState()),
  read(routeId) {
    const state = followed?.getState();
    const doc = state && selectRoute(state, routeId);
    return doc && { doc, territory: selectTerritoryOf(state, routeId) };
  },
  edit: (routeId, change) => followed?.dispatch(editRoute(routeId, change)),
  report: (routeId, status) => followed?.dispatch(searchChanged({ routeId, status })),
});

export const { holdReorders } = planner;

export function startPlanning(store: AppStore): () => void {
  followed = store;
  let seen = store.getState();
  // The app may have been killed in the middle of signing out.
  if (seen.session.ownerId === null) void planner.forget();
  void planner.start();

  const unsubscribe = store.subscribe(() => {
    const before = seen;
    const state = (seen = store.getState());
    const { ownerId } = before.session;
    if (state.replica !== before.replica) planner.routesChanged();
    if (ownerId !== null && state.session.ownerId !== ownerId) void planner.forget();
    if (canCall(state) && !canCall(before)) planner.signalReturned();
  });
  return () => {
    unsubscribe();
    followed = undefined;
    void planner.stop();
  };
}

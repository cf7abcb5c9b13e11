import Ionicons from '@expo/vector-icons/Ionicons';
import { onSessionEnded } from '@/src/api/client';
import { fetchRegion } from '@/src/api/geography';
import { dropTokens, loadTokens } from '@/src/api/tokens';
import { followTokens } from '@/src/store/account';
import { connectionChanged } from '@/src/store/device';
import { openStore, untilSaved } from '@/src/store/openStore';
import { regionLoaded, selectReachableAccount, sessionRefused } from '@/src/store/session';
import type { AppStore } from '@/src/store/types';
import { startBilling } from './billing';
import { watchConnection } from './device/connection';
import { startPlanning } from './optimizing';
import { keyValue } from './storage/keyValue';
import { startSync } from './sync';

/** Asks which region the backend serves, on each sign-in and return of signal. */
function followRegion(store: AppStore): () => void {
  let wasReachable = false;
  const check = () => {
    const reachable = selectReachableAccount(store.getState()) !== undefined;
    // Until it answers, the map opens on the stops or the region last seen.
    if (reachable && !wasReachable) {
      fetchRegion().then(
        (region) => store.dispatch(regionLoaded(region)),
        () => {},
      );
    }
    wasReachable = reachable;
  };
  check();
  return store.subscribe(check);
}

/** Opens what the phone has saved and starts the services that follow the store. */
export async function launchApp() {
  const [{ store, persistor }] = await Promise.all([
    openStore(keyValue),
    loadTokens(),
    // Icons are decoration, and never a reason not to open.
    Ionicons.loadFont().catch(() => {}),
  ]);

  store.dispatch(followTokens());
  onSessionEnded(() => {
    store.dispatch(sessionRefused());
    void dropTokens();
  });

  const stops = [
    watchConnection((online) => store.dispatch(connectionChanged(online))),
    followRegion(store),
    startPlanning(store),
    startSync(store),
    startBilling(store),
  ];

  /** Stays in use while a save is failing, as its banner says what to do. */
  async function shutDown(onStopping: () => void) {
    await untilSaved({ store, persistor });
    onStopping();
    for (const stop of stops) stop();
    persistor.pause();
    await untilSaved({ store, persistor });
  }
  return { store, shutDown };
}

import { configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor } from 'redux-persist';
import type { KeyValueStore } from '@/src/services/storage/KeyValueStore';
import { openSavedState, STORE_VERSION } from '@/src/services/storage/savedState';
import { saveEnded } from './device';
import { rootReducer, SAVED_SLICES } from './rootReducer';
import type { AppStore } from './types';

export interface OpenStore {
  store: AppStore;
  persistor: Persistor;
}

/** The store with what was saved. Rejects, having written nothing, if that can't be read. */
export async function openStore(storage: KeyValueStore): Promise<OpenStore> {
  // Read before redux-persist starts: it would answer a failed read by saving an empty state.
  const saved = await openSavedState(storage, (failed) => {
    if (failed !== store.getState().device.saveFailed) store.dispatch(saveEnded({ failed }));
  });
  const reducer = persistReducer(
    {
      key: 'root',
      version: STORE_VERSION,
      whitelist: [...SAVED_SLICES],
      timeout: 0,
      serialize: false,
      getStoredState: async () => saved.state,
      storage: {
        setItem: (_key, state) => saved.save(state),
        getItem: async () => saved.state,
        removeItem: () => saved.save({}),
      },
    },
    rootReducer,
  );
  const store = configureStore({
    reducer,
    // Both development checks walk every stop on every action.
    middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });
  return new Promise((resolve) => {
    const persistor = persistStore(store, null, () => {
      saveAtOnce({ store, persistor });
      resolve({ store, persistor });
    });
  });
}

/** Waits out a full storage too, however long the save is retried. */
export async function untilSaved({ store, persistor }: OpenStore): Promise<void> {
  await persistor.flush();
  if (!store.getState().device.saveFailed) return;
  await new Promise<void>((resolve) => {
    const stop = store.subscribe(() => {
      if (store.getState().device.saveFailed) return;
      stop();
      resolve();
    });
  });
}

/** redux-persist saves on a timer, which fires after the screen has shown the change. */
function saveAtOnce({ store, persistor }: OpenStore) {
  let seen = store.getState();
  store.subscribe(() => {
    const before = seen;
    seen = store.getState();
    // A flush is itself an action, so flushing on every action would never end.
    if (SAVED_SLICES.some((slice) => seen[slice] !== before[slice])) void persistor.flush();
  });
}

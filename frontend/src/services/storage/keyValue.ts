import { createStore, delMany, get, getMany, keys, set, setMany, type UseStore } from 'idb-keyval';
import type { KeyValueStore } from './KeyValueStore';

// AsyncStorage's browser version is localStorage, whose 5 MB would fill within months of routes.
const database = createStore('multistop', 'values');

/** A write left to commit by itself waits for the page, and is undone if the page closes first. */
const committing: UseStore = (mode, write) =>
  database(mode, (values) => {
    const written = write(values);
    values.transaction.commit();
    return written;
  });

export const keyValue: KeyValueStore = {
  get: async (key) => (await get<string>(key, database)) ?? null,
  getMany: async (wanted) => (await getMany<string>(wanted, database)).map((text) => text ?? null),
  set: (key, text) => set(key, text, committing),
  setThen: (entries, last) => setMany([...entries, last], committing),
  remove: (unwanted) => delMany(unwanted, committing),
  keys: () => keys<string>(database),
};

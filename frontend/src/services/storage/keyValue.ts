import { createStore, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';
import type { KeyValueStore } from './KeyValueStore';

// AsyncStorage's browser version is localStorage, whose 5 MB would fill within months of routes.
const database = createStore('multistop', 'values');

export const keyValue: KeyValueStore = {
  get: async (key) => (await get<string>(key, database)) ?? null,
  getMany: async (wanted) => (await getMany<string>(wanted, database)).map((text) => text ?? null),
  set: (key, text) => set(key, text, database),
  setThen: (entries, last) => setMany([...entries, last], database),
  remove: (unwanted) => delMany(unwanted, database),
  keys: () => keys<string>(database),
};

import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from './KeyValueStore';

export const keyValue: KeyValueStore = {
  get: (key) => AsyncStorage.getItem(key),
  async getMany(keys) {
    // Android answers in the database's order, not the caller's.
    const found = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => found.get(key) ?? null);
  },
  set: (key, text) => AsyncStorage.setItem(key, text),
  async setThen(entries, [key, text]) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
    await AsyncStorage.setItem(key, text);
  },
  async remove(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
  keys: () => AsyncStorage.getAllKeys(),
};

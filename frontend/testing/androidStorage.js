const MB = 1024 * 1024;

/**
 * AsyncStorage with Android's limits: a value near 2 MB can be written but not read, and the
 * database has a fixed size. `writesLeft` stops it, as a killed app would be, after so many values.
 */
function androidStorage({ totalMegabytes }) {
  const values = new Map();
  const size = (text) => Buffer.byteLength(text);
  const read = (key) => {
    if (storage.unreadable(key)) throw new Error('Database error');
    const text = values.get(key) ?? null;
    if (text && size(text) > 2 * MB - 1024) throw new Error('Row too big to fit into CursorWindow');
    return text;
  };
  const change = (apply) => {
    if (storage.writesLeft-- <= 0) throw new Error('Killed');
    apply();
  };
  const write = (key, text) =>
    change(() => {
      if (storage.usedBytes + size(text) > storage.capacity) throw new Error('Database is full');
      remove(key);
      storage.usedBytes += size(text);
      storage.writtenBytes += size(text);
      values.set(key, Buffer.from(text).toString());
    });
  const remove = (key) => {
    storage.usedBytes -= size(values.get(key) ?? '');
    values.delete(key);
  };
  const storage = {
    values,
    capacity: totalMegabytes * MB,
    usedBytes: 0,
    writtenBytes: 0,
    writesLeft: Infinity,
    unreadable: () => false,
    getItem: async (key) => read(key),
    multiGet: async (keys) => keys.map((key) => [key, read(key)]).reverse(),
    setItem: async (key, text) => write(key, text),
    multiSet: async (entries) => entries.forEach(([key, text]) => write(key, text)),
    multiRemove: async (keys) => keys.forEach((key) => change(() => remove(key))),
    getAllKeys: async () => [...values.keys()],
  };
  return storage;
}

module.exports = { androidStorage };

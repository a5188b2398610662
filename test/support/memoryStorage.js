/**
 * Returns an in-memory storage with AsyncStorage's getItem, setItem and
 * removeItem, filled from the object `initialEntries`.
 *   entries           Map of the stored texts by key
 *   shouldFailReads   while true, getItem rejects
 *   shouldFailWrites  while true, setItem and removeItem reject
 *   writeCount        calls of setItem and removeItem, rejected ones included
 */
export const createMemoryStorage = (initialEntries = {}) => {
  const beginWrite = key => {
    storage.writeCount += 1;
    if (storage.shouldFailWrites) {
      throw new Error(`Write of key "${key}" failed: shouldFailWrites is set`);
    }
  };

  const storage = {
    entries: new Map(Object.entries(initialEntries)),
    shouldFailReads: false,
    shouldFailWrites: false,
    writeCount: 0,

    getItem: async key => {
      if (storage.shouldFailReads) {
        throw new Error(`Read of key "${key}" failed: shouldFailReads is set`);
      }
      return storage.entries.get(key) ?? null;
    },

    setItem: async (key, text) => {
      beginWrite(key);
      storage.entries.set(key, text);
    },

    removeItem: async key => {
      beginWrite(key);
      storage.entries.delete(key);
    },
  };
  return storage;
};

/** The part of AsyncStorage that the app uses, kept in a Map. */
export function createMemoryStorage(entries = []) {
  const values = new Map(entries);
  const read = (key) => values.get(key) ?? null;

  return {
    getItem: async (key) => read(key),
    multiGet: async (keys) => keys.map((key) => [key, read(key)]),
    getAllKeys: async () => [...values.keys()],
    async setItem(key, value) {
      values.set(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) values.delete(key);
    },
  };
}

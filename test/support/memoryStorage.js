/** The part of AsyncStorage that the app uses, over a Map that tests can read and edit. */
export function createMemoryStorage(entries = new Map()) {
  return {
    entries,
    getAllKeys: async () => [...entries.keys()],
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
    async setItem(key, text) {
      entries.set(key, text)
    },
    async removeItem(key) {
      entries.delete(key)
    },
  }
}

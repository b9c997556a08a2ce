/** The part of AsyncStorage that the settings use, in memory. */
export function createFakeStorage(initialItems = {}) {
  const items = new Map(Object.entries(initialItems));

  return {
    async multiGet(keys) {
      return keys.map(key => [key, items.get(key) ?? null]);
    },
    async multiSet(entries) {
      entries.forEach(([key, value]) => items.set(key, value));
    },
  };
}

import type { KeyValueStorage } from '@/services/keyValueStorage/keyValueStorage';

export function createMemoryStorage(initialTexts: Record<string, string> = {}): KeyValueStorage {
  const textsByKey = new Map(Object.entries(initialTexts));
  return {
    getAllKeys: async () => [...textsByKey.keys()],
    getItem: async (key) => textsByKey.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, textsByKey.get(key) ?? null]),
    async setItem(key, text) {
      textsByKey.set(key, text);
    },
    async multiRemove(keys) {
      for (const key of keys) textsByKey.delete(key);
    },
  };
}

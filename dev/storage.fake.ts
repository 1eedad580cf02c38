import type { DeviceStorage, KeyValueStore } from '@/shared/ports';

/** An in-memory store. It also satisfies `SecureStorage`. */
export function createFakeKeyValueStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    getAllKeys: async () => [...values.keys()],
    getMany: async keys => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    async setItem(key, value) {
      values.set(key, value);
    },
    async setMany(entries) {
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    async removeItem(key) {
      values.delete(key);
    },
    async removeMany(keys) {
      keys.forEach(key => values.delete(key));
    },
    clear: async () => values.clear(),
  };
}

export function createFakeStorage(): DeviceStorage {
  const stores = new Map<string, KeyValueStore>();
  return {
    open(name) {
      const store = stores.get(name) ?? createFakeKeyValueStore();
      stores.set(name, store);
      return store;
    },
  };
}

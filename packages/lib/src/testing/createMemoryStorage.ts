import type { KeyValueStorage } from "../sync/writeQueue";

export function createMemoryStorage(): KeyValueStorage {
  const valueByKey = new Map<string, string>();
  return {
    getItem: async (key) => valueByKey.get(key) ?? null,
    async setItem(key, value) {
      valueByKey.set(key, value);
    },
  };
}

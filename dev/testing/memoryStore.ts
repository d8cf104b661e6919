import type { KeyValueStoreService } from "@neerbhoomi/app/src/services/platform/keyValueStore";

export function createMemoryStore(entries = new Map<string, string>()): KeyValueStoreService {
  return {
    getItem: (key) => entries.get(key) ?? null,
    setItem: (key, value) => void entries.set(key, value),
    removeItem: (key) => void entries.delete(key),
    getAllKeys: () => [...entries.keys()],
  };
}

import type { KeyValueStoreService } from "@neerbhoomi/app/src/services/platform/keyValueStore";

export const keyValueStore: KeyValueStoreService = {
  getItem: (key) => localStorage.getItem(key),
  setItem: (key, value) => localStorage.setItem(key, value),
  removeItem: (key) => localStorage.removeItem(key),
  getAllKeys: () => Object.keys(localStorage),
};

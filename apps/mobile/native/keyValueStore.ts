import type { KeyValueStoreService } from "@neerbhoomi/app/src/services/platform/keyValueStore";
import { Storage } from "expo-sqlite/kv-store";

export const keyValueStore: KeyValueStoreService = {
  getItem: (key) => Storage.getItemSync(key),
  setItem: (key, value) => Storage.setItemSync(key, value),
  removeItem: (key) => void Storage.removeItemSync(key),
  getAllKeys: () => Storage.getAllKeysSync(),
};

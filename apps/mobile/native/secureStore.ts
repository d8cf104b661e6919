import type { SecureStoreService } from "@neerbhoomi/app/src/services/platform/secureStore";
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItem, setItem } from "expo-secure-store";

// iOS can start the app while the phone is locked, and the session is read at the start.
const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStore: SecureStoreService = {
  getItem: (key) => getItem(key, options),
  setItem: (key, value) => setItem(key, value, options),
};

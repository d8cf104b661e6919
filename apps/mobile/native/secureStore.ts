import type { SecureStoreService } from "@neerbhoomi/app/src/services/platform/secureStore";
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItem,
  setItem,
} from "expo-secure-store";

// iOS can start the app while the phone is locked, and the session is read at the start.
const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Values that could not be encrypted. They last until the app's process ends. */
const unsavedValues = new Map<string, string>();

/** On some Android phones, every Keystore operation throws. The app then starts signed out. */
export const secureStore: SecureStoreService = {
  getItem(key) {
    try {
      return unsavedValues.get(key) ?? getItem(key, options);
    } catch (error) {
      console.warn(`Reading the secure item ${key} failed`, error);
      return null;
    }
  },
  setItem(key, value) {
    try {
      setItem(key, value, options);
      unsavedValues.delete(key);
    } catch (error) {
      console.warn(`Writing the secure item ${key} failed`, error);
      unsavedValues.set(key, value);
      // Otherwise the previous session would return when the Keystore recovers.
      void deleteItemAsync(key, options);
    }
  },
};

import type { SecureStoreService } from "@neerbhoomi/app/src/services/platform/secureStore";
import { keyValueStore } from "./keyValueStore";

export const secureStore: SecureStoreService = keyValueStore;

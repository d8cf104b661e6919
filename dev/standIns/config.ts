import type { ConfigService } from "@neerbhoomi/app/src/services/platform/config";
import { getStandInOptions } from "../standInControls";

// Not from expo-constants: for a browser, Metro inlines the manifest and keeps it in its cache.
const API_URL = process.env.EXPO_PUBLIC_API_URL ?? "http://127.0.0.1:5000";

export const config: ConfigService = {
  supportContact: "support@example.org",
  get apiUrl(): string {
    return getStandInOptions<ConfigService>("config").apiUrl ?? API_URL;
  },
};

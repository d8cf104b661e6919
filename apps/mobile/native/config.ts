import type { ConfigService } from "@neerbhoomi/app/src/services/platform/config";
import Constants from "expo-constants";

/**
 * app.config.ts has validated the address. It is read from the manifest and not from process.env,
 * whose value Metro would inline and keep in its cache for the next export.
 */
export const config: ConfigService = {
  apiUrl: Constants.expoConfig?.extra?.apiUrl,
  supportContact: Constants.expoConfig?.extra?.supportContact,
};

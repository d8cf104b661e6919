import type { ConfigService } from "@neerbhoomi/app/src/services/platform/config";
import Constants from "expo-constants";
import { getStandInOptions } from "../standInControls";

export const config: ConfigService = {
  get apiUrl(): string {
    return getStandInOptions<ConfigService>("config").apiUrl ?? Constants.expoConfig?.extra?.apiUrl;
  },
};

import type { ConfigService } from "@neerbhoomi/app/src/services/platform/config";
import Constants from "expo-constants";

const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
if (typeof apiUrl !== "string") throw new Error("EXPO_PUBLIC_API_URL was not set for this build");

export const config: ConfigService = { apiUrl: apiUrl.replace(/\/+$/, "") };

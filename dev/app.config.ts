// Expo transpiles only this file; tsx lets it import another TypeScript file.
import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import { buildConfig } from "../apps/mobile/app.config";

const config: ExpoConfig = {
  ...buildConfig(process.env.EXPO_PUBLIC_API_URL ?? "http://127.0.0.1:5000"),
  platforms: ["android", "ios", "web"],
  // A development build loads its code from Metro.
  updates: { enabled: false },
  web: { output: "single" },
};

export default config;

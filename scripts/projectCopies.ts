/** Copies of the Expo projects, in which tests generate native projects without a platform SDK. */
import plist from "@expo/plist";
import { cpSync, mkdtempSync, symlinkSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const CONFIGURATION_PATHS = [
  "apps/mobile/app.config.ts",
  "apps/mobile/assets",
  "apps/mobile/locales",
  "apps/mobile/package.json",
  "apps/mobile/plugins",
  "dev/app.config.ts",
  "dev/package.json",
];

/** Returns a temporary directory that holds apps/mobile and dev. */
export function copyProjects(): string {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), "neerbhoomi-prebuild-"));
  for (const source of CONFIGURATION_PATHS) {
    cpSync(source, path.join(rootDirectory, source), { recursive: true });
  }
  symlinkSync(path.resolve("node_modules"), path.join(rootDirectory, "node_modules"));
  return rootDirectory;
}

/** Writes empty Firebase files, and returns the variables that name them. */
export function writeFirebaseFiles(outputDirectory: string): Record<string, string> {
  const settings = {
    GOOGLE_SERVICES_JSON: path.join(outputDirectory, "firebase-android.json"),
    GOOGLE_SERVICE_INFO_PLIST: path.join(outputDirectory, "firebase-ios.plist"),
  };
  writeFileSync(settings.GOOGLE_SERVICES_JSON, "{}");
  writeFileSync(settings.GOOGLE_SERVICE_INFO_PLIST, plist.build({}));
  return settings;
}

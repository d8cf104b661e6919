/** The steps of a native build that run in Node. */
import { execFileSync } from "node:child_process";
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { afterEach, beforeEach, describe, expect, test } from "vitest";
import { copyProjects, writeFirebaseFiles } from "./projectCopies";

const TIMEOUT_MS = 600_000;

let rootDirectory: string;

beforeEach(() => {
  rootDirectory = copyProjects();
});
afterEach(() => rmSync(rootDirectory, { recursive: true }));

function runWithoutShellVariables(command: string[], directory: string, settings: object) {
  const [executable = "", ...commandArguments] = command;
  const { PATH, HOME } = process.env;
  execFileSync(executable, commandArguments, {
    cwd: path.join(rootDirectory, directory),
    env: { PATH, HOME, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...settings } as never,
    stdio: "pipe",
  });
}

describe("Xcode's build phase of expo-constants", { timeout: TIMEOUT_MS }, () => {
  function runBuildPhase() {
    const script = path.resolve("node_modules/expo-constants/scripts/get-app-config-ios.sh");
    runWithoutShellVariables(["bash", script], "apps/mobile", {
      BUNDLE_FORMAT: "deep",
      CONFIGURATION_BUILD_DIR: rootDirectory,
      PROJECT_DIR: "Pods",
      PROJECT_ROOT: path.join(rootDirectory, "apps/mobile"),
    });
    const configPath = path.join(rootDirectory, "EXConstants.bundle/Contents/Resources/app.config");
    return JSON.parse(readFileSync(configPath, "utf8"));
  }

  function writeApiUrl(apiUrl: string) {
    writeFileSync(path.join(rootDirectory, "apps/mobile/.env"), `EXPO_PUBLIC_API_URL=${apiUrl}`);
  }

  test("takes the API address from .env", () => {
    writeApiUrl("https://api.example.org/");

    expect(runBuildPhase().extra.apiUrl).toBe("https://api.example.org");
  });

  test.each(["", "api.example.org", "http://api.example.org"])("fails for %j", (apiUrl) => {
    writeApiUrl(apiUrl);

    expect(runBuildPhase).toThrow(`EXPO_PUBLIC_API_URL is "${apiUrl}"`);
  });
});

test(
  "a development build replaces the project of a failed prebuild",
  { timeout: TIMEOUT_MS },
  () => {
    const prepareBuild = (settings: object) =>
      runWithoutShellVariables(["npm", "run", "preandroid"], "dev", settings);
    expect(() => prepareBuild({})).toThrow("google-services.json");

    prepareBuild(writeFirebaseFiles(rootDirectory));

    expect(existsSync(path.join(rootDirectory, "dev/android/app/google-services.json"))).toBe(true);
  },
);

describe("patches", () => {
  // Expo ships its modules precompiled, in which case a patch has no effect.
  test.each(["apps/mobile", "dev"])("%s builds each patched module from source", (project) => {
    const { expo } = JSON.parse(readFileSync(`${project}/package.json`, "utf8"));
    const patchedModules = readdirSync("patches").map((name) => name.split("+")[0]);

    expect(new Set(expo.autolinking.buildFromSource)).toEqual(new Set(patchedModules));
  });

  test("the speech engine is shut down with its module, and not with the activity", () => {
    const source = readFileSync(
      "node_modules/expo-speech/android/src/main/java/expo/modules/speech/SpeechModule.kt",
      "utf8",
    );

    const hooks = [...source.matchAll(/(\w+) \{\s+\S+\.shutdown\(\)/g)].map(([, hook]) => hook);
    expect(hooks).toEqual(["OnDestroy"]);
  });

  test("voice processing ducks replies as little as iOS allows", () => {
    expect(readFileSync("node_modules/expo-audio/ios/AudioStream.swift", "utf8")).toMatch(
      /setVoiceProcessingEnabled\(true\).*duckingLevel = \.min.*engine\.start\(\)/s,
    );
  });
});

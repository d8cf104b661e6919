/** Generates the native projects from a copy of apps/mobile. That needs no platform SDK. */
import plist from "@expo/plist";
import { getFontFamily } from "@neerbhoomi/ui/src/typography/typeScale";
import { AndroidConfig } from "expo/config-plugins";
import { readFileSync, rmSync } from "node:fs";
import path from "node:path";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { generateSigningKeys, runExpo } from "./expoCommands";
import { copyProjects, writeFirebaseFiles } from "./projectCopies";

const MANIFEST_URL = "https://api.example.org/updates/manifest";
const IOS_PERMISSION_KEYS = [
  "NSBluetoothAlwaysUsageDescription",
  "NSCameraUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSMicrophoneUsageDescription",
  "NSMotionUsageDescription",
];
const FONT_FAMILIES = (["latin", "devanagari", "tamil"] as const).flatMap((script) =>
  (["regular", "medium", "semibold"] as const).map((weight) => getFontFamily(script, weight)),
);

const rootDirectory = copyProjects();
const projectDirectory = path.join(rootDirectory, "apps/mobile");
let androidManifest: AndroidConfig.Manifest.AndroidManifest;

function resolvePath(relativePath: string) {
  return path.join(projectDirectory, relativePath);
}

function readText(relativePath: string) {
  return readFileSync(resolvePath(relativePath), "utf8");
}

function readPropertyList(name: string) {
  return plist.parse(readText(`ios/NeerBhoomi/${name}`));
}

function listAndroidPermissions({ isRemoved }: { isRemoved: boolean }) {
  return androidManifest.manifest["uses-permission"]
    .filter(({ $ }) => ($["tools:node"] === "remove") === isRemoved)
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
    .sort();
}

function getAndroidApplication() {
  return AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest);
}

function getAndroidMetadata() {
  const entries = getAndroidApplication()["meta-data"].map(({ $ }) => [
    $["android:name"],
    $["android:value"] ?? $["android:resource"],
  ]);
  return Object.fromEntries(entries);
}

beforeAll(async () => {
  runExpo(projectDirectory, ["prebuild", "--no-install"], {
    ...writeFirebaseFiles(rootDirectory),
    APPLICATION_ID: "org.example.farm",
    EXPO_PUBLIC_API_URL: "https://api.example.org/",
    GOOGLE_MAPS_ANDROID_API_KEY: "android-map-key",
    GOOGLE_MAPS_IOS_API_KEY: "ios-map-key",
    UPDATES_CERTIFICATE: generateSigningKeys(rootDirectory).certificatePath,
  });
  androidManifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    resolvePath("android/app/src/main/AndroidManifest.xml"),
  );
}, 600_000);

afterAll(() => rmSync(rootDirectory, { recursive: true }));

describe("Android manifest", () => {
  test("requests only the permissions that a feature needs", () => {
    expect(listAndroidPermissions({ isRemoved: false })).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "BLUETOOTH",
      "BLUETOOTH_ADMIN",
      "BLUETOOTH_CONNECT",
      "BLUETOOTH_SCAN",
      "CAMERA",
      "HIGH_SAMPLING_RATE_SENSORS",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "RECORD_AUDIO",
      "SCHEDULE_EXACT_ALARM",
      "VIBRATE",
      "WAKE_LOCK",
    ]);
  });

  test("removes the unneeded permissions of libraries", () => {
    expect(listAndroidPermissions({ isRemoved: true })).toEqual([
      "ACCESS_WIFI_STATE",
      "ACTIVITY_RECOGNITION",
      "READ_EXTERNAL_STORAGE",
      "SYSTEM_ALERT_WINDOW",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  test("removes the Bluetooth libraries' second declaration of each location permission", () => {
    expect(androidManifest.manifest["uses-permission-sdk-23"].map(({ $ }) => $)).toEqual([
      { "android:name": "android.permission.ACCESS_COARSE_LOCATION", "tools:node": "remove" },
      { "android:name": "android.permission.ACCESS_FINE_LOCATION", "tools:node": "remove" },
    ]);
  });

  test("disables backups", () => {
    expect(getAndroidApplication().$["android:allowBackup"]).toBe("false");
  });

  test("does not allow unencrypted traffic", () => {
    expect(getAndroidApplication().$).not.toHaveProperty("android:usesCleartextTraffic");
  });

  test("declares no background service", () => {
    expect(getAndroidApplication()).not.toHaveProperty("service");
  });

  test("takes signed updates from the API", () => {
    expect(getAndroidMetadata()).toMatchObject({
      "expo.modules.updates.ENABLED": "true",
      "expo.modules.updates.EXPO_UPDATE_URL": MANIFEST_URL,
      "expo.modules.updates.CODE_SIGNING_CERTIFICATE": expect.stringContaining("CERTIFICATE"),
      "expo.modules.updates.CODE_SIGNING_METADATA": '{"keyid":"main","alg":"rsa-v1_5-sha256"}',
    });
  });

  test("has the map key of the environment", () => {
    expect(getAndroidMetadata()["com.google.android.geo.API_KEY"]).toBe("android-map-key");
  });

  test("names the notification icon", () => {
    expect(getAndroidMetadata()["expo.modules.notifications.default_notification_icon"]).toBe(
      "@drawable/notification_icon",
    );
  });
});

describe("Android build", () => {
  test("has the application id of the environment", () => {
    expect(readText("android/app/build.gradle")).toContain("applicationId 'org.example.farm'");
  });

  test("minifies a release", () => {
    expect(readText("android/gradle.properties")).toContain("enableMinifyInReleaseBuilds=true");
  });

  test.each([...FONT_FAMILIES, "ionicons"])("embeds the font %s", (family) => {
    expect(readText("android/app/src/main/java/org/example/farm/MainApplication.kt")).toContain(
      `addCustomFont(this, "${family}"`,
    );
  });
});

describe("Android resources", () => {
  test("the launcher icon has a monochrome layer", () => {
    expect(readText("android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml")).toContain(
      "<monochrome",
    );
  });

  test.each([
    ["hi", "नीरभूमि"],
    ["ta", "நீர்பூமி"],
  ])("the app has its name in %s", (language, name) => {
    expect(readText(`android/app/src/main/res/values-b+${language}/strings.xml`)).toContain(name);
  });
});

describe("iOS project", () => {
  test("explains only the permissions that a feature needs", () => {
    const keys = Object.keys(readPropertyList("Info.plist")).filter((key) =>
      key.endsWith("UsageDescription"),
    );

    // expo-dev-client adds the last one, and a build phase that removes it from a release.
    expect(new Set(keys)).toEqual(
      new Set([...IOS_PERMISSION_KEYS, "NSLocalNetworkUsageDescription"]),
    );
  });

  test.each([
    ["en", "NeerBhoomi"],
    ["hi", "नीरभूमि"],
    ["ta", "நீர்பூமி"],
  ])("explains each permission in %s", (language, name) => {
    const strings = readText(`ios/NeerBhoomi/Supporting/${language}.lproj/InfoPlist.strings`);

    for (const key of IOS_PERMISSION_KEYS) expect(strings).toMatch(new RegExp(`${key}.*${name}`));
  });

  test("declares Expo's scene delegate", () => {
    const { UISceneConfigurations } = readPropertyList("Info.plist").UIApplicationSceneManifest;

    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: "EXExpoAppSceneDelegate" },
    ]);
  });

  test("leaves the start of React Native to the scene delegate", () => {
    const appDelegate = readText("ios/NeerBhoomi/AppDelegate.swift");

    expect(appDelegate).toContain("ExpoReactNativeFactoryProvider");
    expect(appDelegate).not.toContain("startReactNative");
  });

  test.each(FONT_FAMILIES)("embeds a font whose PostScript name is %s", (family) => {
    const project = readText("ios/NeerBhoomi.xcodeproj/project.pbxproj");
    const fonts = [...project.matchAll(/path = "?([^";]+\.ttf)/g)].map(([, fontPath]) =>
      readFileSync(resolvePath(`ios/${fontPath}`)),
    );

    // A font's name table is in UTF-16BE.
    const name = Buffer.from(family, "utf16le").swap16();
    expect(fonts.some((font) => font.includes(name))).toBe(true);
  });

  test("declares no background mode", () => {
    expect(readPropertyList("Info.plist").UIBackgroundModes ?? []).toEqual([]);
  });

  test("does not allow unencrypted traffic", () => {
    const { NSAppTransportSecurity } = readPropertyList("Info.plist");

    expect(NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test("takes signed updates from the API", () => {
    expect(readPropertyList("Supporting/Expo.plist")).toMatchObject({
      EXUpdatesEnabled: true,
      EXUpdatesURL: MANIFEST_URL,
      EXUpdatesCodeSigningCertificate: expect.stringContaining("CERTIFICATE"),
      EXUpdatesCodeSigningMetadata: { keyid: "main", alg: "rsa-v1_5-sha256" },
    });
  });

  test("has the map key of the environment", () => {
    expect(readText("ios/NeerBhoomi/AppDelegate.swift")).toContain('provideAPIKey("ios-map-key")');
  });

  test("starts Firebase", () => {
    expect(readText("ios/NeerBhoomi/AppDelegate.swift")).toContain("FirebaseApp.configure()");
  });

  test("excludes the database from backups", () => {
    expect(readText("ios/NeerBhoomi/AppDelegate.swift")).toContain("isExcludedFromBackup = true");
  });
});

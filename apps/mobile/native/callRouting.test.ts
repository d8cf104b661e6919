/** Routing on iOS. callAudio.test.ts covers Android. */
import { setAudioModeAsync } from "expo-audio";
import { NativeModules, Platform } from "react-native";

jest.mock("expo-audio", () => ({ setAudioModeAsync: jest.fn(), setIsAudioActiveAsync: jest.fn() }));

/** UIDevice.proximityMonitoringEnabled, as RNInCallManager.m sets it. */
let isProximityMonitored = false;
NativeModules.InCallManager = {
  startProximitySensor: () => (isProximityMonitored = true),
  stopProximitySensor: () => (isProximityMonitored = false),
};
jest.replaceProperty(Platform, "OS", "ios");
const { callRouting }: typeof import("./callRouting") = require("./callRouting");

test("the proximity sensor is monitored only on the earpiece", async () => {
  await callRouting.startRouting();
  expect(isProximityMonitored).toBe(false);

  await callRouting.setSpeakerOn(false);

  expect(isProximityMonitored).toBe(true);
});

test("the proximity lock ends with the call", async () => {
  await callRouting.setSpeakerOn(false);

  await callRouting.stopRouting();

  expect(isProximityMonitored).toBe(false);
});

test("other audio is excluded for the call, and allowed after it", async () => {
  jest.mocked(setAudioModeAsync).mockClear();

  await callRouting.startRouting();
  await callRouting.stopRouting();

  const modes = jest.mocked(setAudioModeAsync).mock.calls.map(([mode]) => mode.interruptionMode);
  expect(modes).toEqual(["doNotMix", "mixWithOthers"]);
});

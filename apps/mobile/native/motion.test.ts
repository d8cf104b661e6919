import { Accelerometer, DeviceMotion, Magnetometer } from "expo-sensors";
import { setImmediate as flushPromises } from "node:timers/promises";
import { motion } from "./motion";

const mockListeners = new Map<unknown, (measurement: object) => void>();

jest.mock("expo-sensors", () => {
  const createSensor = () => ({
    isAvailableAsync: jest.fn(async () => true),
    setUpdateInterval() {},
    addListener(listener: () => void) {
      mockListeners.set(this, listener);
      return { remove: () => mockListeners.delete(this) };
    },
  });
  return {
    Accelerometer: createSensor(),
    DeviceMotion: createSensor(),
    Magnetometer: createSensor(),
  };
});

const magneticField = { x: 0, y: -40, z: -30 };
const rotation = { alpha: 1, beta: 1.5, gamma: 0 };
const acceleration = { x: 0, y: 1, z: 0 };

async function startWatching() {
  const listener = jest.fn();
  motion.watchSamples(listener);
  await flushPromises();
  mockListeners.get(Magnetometer)?.(magneticField);
  return listener;
}

beforeEach(() => mockListeners.clear());

test("a phone without a magnetometer has no compass", async () => {
  jest.mocked(Magnetometer.isAvailableAsync).mockResolvedValueOnce(false);
  expect(await motion.hasCompass()).toBe(false);
});

test("a phone with a gyroscope reports the events that have a rotation", async () => {
  const listener = await startWatching();
  mockListeners.get(DeviceMotion)?.({});
  mockListeners.get(DeviceMotion)?.({ rotation });
  expect(listener.mock.calls).toEqual([[{ platform: "android", magneticField, rotation }]]);
});

test("a phone without a gyroscope reports its acceleration", async () => {
  jest.mocked(DeviceMotion.isAvailableAsync).mockResolvedValueOnce(false);
  const listener = await startWatching();
  mockListeners.get(Accelerometer)?.(acceleration);
  expect(listener.mock.calls).toEqual([[{ platform: "android", magneticField, acceleration }]]);
});

test("stopping at once leaves no sensor running", async () => {
  const stopWatching = motion.watchSamples(jest.fn());
  stopWatching();
  await flushPromises();
  expect(mockListeners.size).toBe(0);
});

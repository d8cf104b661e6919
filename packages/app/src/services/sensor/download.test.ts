import { createBluetooth } from "@neerbhoomi/dev/standIns/bluetooth";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import type { BluetoothService, GattConnection } from "../platform/bluetooth";
import { identifySensor, type NearbySensor } from "./discovery";
import { downloadReadings } from "./download";
import { ENVIRONMENTAL_SENSING } from "./environmentalSensingFrames";
import { FLOWER_CARE } from "./flowerCareFrames";

const NOW = "2027-01-09T06:00:00.000Z";
const HOUR_MS = 3_600_000;
const VALUES = { moisturePct: 40, tempC: 18.4, batteryPct: 86 };

beforeEach(() => void vi.setSystemTime(NOW));
afterEach(() => void vi.useRealTimers());

function createBluetoothService(protocol: NearbySensor["protocol"]): BluetoothService {
  return createBluetooth(() => ({ ...VALUES, devices: [protocol], scanDurationMs: 0 }));
}

/** `createRead` is called for each connection, with that connection's own `read`. */
function interceptReads(
  bluetooth: BluetoothService,
  createRead: (read: GattConnection["read"]) => GattConnection["read"],
): BluetoothService {
  return {
    ...bluetooth,
    async connect(deviceId) {
      const connection = await bluetooth.connect(deviceId);
      return { ...connection, read: createRead(connection.read) };
    },
  };
}

async function scanAndDownload(bluetooth: BluetoothService, historyHours?: number) {
  const sensors: (NearbySensor | null)[] = [];
  await bluetooth.scan(
    (frame) => sensors.push(identifySensor(frame)),
    new AbortController().signal,
  );
  const sinceMs = historyHours === undefined ? null : Date.now() - historyHours * HOUR_MS;
  return downloadReadings(bluetooth, sensors[0]!, sinceMs);
}

test.each(["flowerCare", "bthome", "environmentalSensing"] as const)(
  "reads the current values of a %s sensor",
  async (protocol) => {
    expect(await scanAndDownload(createBluetoothService(protocol))).toEqual({
      readings: [{ at: NOW, moisturePct: 40, tempC: 18.4 }],
      batteryPct: 86,
    });
  },
);

test("dates Flower Care history from the sensor's uptime, back to the last sync", async () => {
  const { readings } = await scanAndDownload(createBluetoothService("flowerCare"), 3);
  expect(readings.map(({ at }) => at.slice(11, 16))).toEqual(["06:00", "05:40", "04:40", "03:40"]);
});

test("samples a long history, and stops after 30 days", async () => {
  const { readings } = await scanAndDownload(createBluetoothService("flowerCare"), 24 * 90);
  expect(readings).toHaveLength(1 + 72 + 27 * 6);
});

test("resumes the history when the sensor ends each connection early", async () => {
  const bluetooth = interceptReads(createBluetoothService("flowerCare"), (read) => {
    let readCount = 0;
    return (address) =>
      ++readCount > 6 ? Promise.reject(new Error("Disconnected")) : read(address);
  });
  const expected = await scanAndDownload(createBluetoothService("flowerCare"), 24);
  expect(await scanAndDownload(bluetooth, 24)).toEqual(expected);
});

test("keeps the current values when the history cannot be read", async () => {
  const bluetooth = interceptReads(
    createBluetoothService("flowerCare"),
    (read) => (address) =>
      address === FLOWER_CARE.uptime ? Promise.reject(new Error("Disconnected")) : read(address),
  );
  expect((await scanAndDownload(bluetooth, 24)).readings).toHaveLength(1);
});

test("leaves out history from before a battery change, whose time is unknown", async () => {
  const bluetooth = interceptReads(
    createBluetoothService("flowerCare"),
    (read) => async (address) =>
      address === FLOWER_CARE.uptime ? Uint8Array.of(60, 0, 0, 0) : read(address),
  );
  expect((await scanAndDownload(bluetooth, 24)).readings).toHaveLength(1);
});

test("reads a probe that has no temperature and no battery service", async () => {
  const bluetooth = interceptReads(
    createBluetoothService("environmentalSensing"),
    (read) => (address) =>
      address === ENVIRONMENTAL_SENSING.humidity
        ? read(address)
        : Promise.reject(new Error("Not found")),
  );
  expect(await scanAndDownload(bluetooth)).toEqual({
    readings: [{ at: NOW, moisturePct: 40, tempC: null }],
    batteryPct: null,
  });
});

test("rejects a malformed live frame", async () => {
  const bluetooth = interceptReads(
    createBluetoothService("flowerCare"),
    () => async () => new Uint8Array(16),
  );
  await expect(scanAndDownload(bluetooth)).rejects.toThrow("malformed frame");
});

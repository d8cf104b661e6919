import { getCurrentTime } from "../clock";
import type { BluetoothService, GattConnection } from "../platform/bluetooth";
import type { NearbySensor } from "./discovery";
import {
  decodeBatteryLevel,
  decodeEnvironmentalSensing,
  ENVIRONMENTAL_SENSING,
} from "./environmentalSensingFrames";
import {
  decodeFlowerCareBattery,
  decodeHistoryCount,
  decodeHistoryEntry,
  decodeLiveValues,
  decodeUptime,
  encodeHistoryRequest,
  FLOWER_CARE,
  HISTORY_MODE_COMMAND,
  LIVE_MODE_COMMAND,
} from "./flowerCareFrames";
import type { Measurement } from "./frames";

const MAX_HISTORY_HOURS = 30 * 24;
/** Each entry costs a round trip, so older history is sampled: the advice needs one value a day. */
const HOURLY_HISTORY_HOURS = 3 * 24;
const OLD_HISTORY_STEP_HOURS = 4;
/** The sensor's clock drifts, and an entry that was downloaded must not look new again. */
const CLOCK_DRIFT_MARGIN_MS = 10 * 60_000;

interface LiveValues {
  measurement: Measurement | null;
  batteryPct: number | null;
}

interface Reading extends Measurement {
  at: string;
}

interface SensorDownload {
  /** Newest first. */
  readings: Reading[];
  batteryPct: number | null;
}

function createReading(timeMs: number, { moisturePct, tempC }: Measurement): Reading {
  return { at: new Date(timeMs).toISOString(), moisturePct, tempC };
}

async function withConnection<Result>(
  bluetooth: BluetoothService,
  deviceId: string,
  runOperations: (connection: GattConnection) => Promise<Result>,
): Promise<Result> {
  const connection = await bluetooth.connect(deviceId);
  try {
    return await runOperations(connection);
  } finally {
    await connection.close();
  }
}

async function readFlowerCare(connection: GattConnection): Promise<LiveValues> {
  await connection.write(FLOWER_CARE.mode, LIVE_MODE_COMMAND);
  return {
    measurement: decodeLiveValues(await connection.read(FLOWER_CARE.liveValues)),
    batteryPct: decodeFlowerCareBattery(await connection.read(FLOWER_CARE.battery)),
  };
}

async function readEnvironmentalSensing(connection: GattConnection): Promise<LiveValues> {
  const { humidity, temperature, batteryLevel } = ENVIRONMENTAL_SENSING;
  const humidityFrame = await connection.read(humidity);
  // A device need not have these two characteristics.
  const temperatureFrame = await connection.read(temperature).catch(() => new Uint8Array());
  const batteryFrame = await connection.read(batteryLevel).catch(() => new Uint8Array());
  return {
    measurement: decodeEnvironmentalSensing(humidityFrame, temperatureFrame),
    batteryPct: decodeBatteryLevel(batteryFrame),
  };
}

async function readLiveValues(
  bluetooth: BluetoothService,
  sensor: NearbySensor,
): Promise<LiveValues> {
  switch (sensor.protocol) {
    case "bthome":
      return { measurement: sensor.measurement, batteryPct: sensor.measurement.batteryPct };
    case "flowerCare":
      return withConnection(bluetooth, sensor.deviceId, readFlowerCare);
    case "environmentalSensing":
      return withConnection(bluetooth, sensor.deviceId, readEnvironmentalSensing);
  }
}

/** Returns the hourly entries after `sinceMs` that can be read. The sensor keeps its history. */
async function readFlowerCareHistory(
  bluetooth: BluetoothService,
  deviceId: string,
  sinceMs: number,
): Promise<Reading[]> {
  const readings: Reading[] = [];
  // Index 0 is the newest entry.
  let entryIndex = 0;

  async function readRemainingEntries(connection: GattConnection): Promise<void> {
    const uptimeSeconds = decodeUptime(await connection.read(FLOWER_CARE.uptime));
    if (uptimeSeconds === null) return;
    const bootTimeMs = getCurrentTime() - uptimeSeconds * 1000;
    await connection.write(FLOWER_CARE.historyControl, HISTORY_MODE_COMMAND);
    const entryCount = decodeHistoryCount(await connection.read(FLOWER_CARE.historyData));

    while (entryIndex < Math.min(entryCount, MAX_HISTORY_HOURS)) {
      await connection.write(FLOWER_CARE.historyControl, encodeHistoryRequest(entryIndex));
      const entry = decodeHistoryEntry(await connection.read(FLOWER_CARE.historyData));
      if (entry) {
        const timeMs = bootTimeMs + entry.uptimeSeconds * 1000;
        const precedesBatteryChange = entry.uptimeSeconds > uptimeSeconds;
        if (precedesBatteryChange || timeMs < sinceMs + CLOCK_DRIFT_MARGIN_MS) return;
        readings.push(createReading(timeMs, entry));
      }
      entryIndex += entryIndex < HOURLY_HISTORY_HOURS ? 1 : OLD_HISTORY_STEP_HOURS;
    }
  }

  // The sensor ends a connection after a few seconds, so reconnect while that makes progress.
  while (true) {
    const firstIndex = entryIndex;
    try {
      await withConnection(bluetooth, deviceId, readRemainingEntries);
      return readings;
    } catch {
      if (entryIndex === firstIndex) return readings;
    }
  }
}

/** Reads the current values of `sensor`, and what it has stored after `historySinceMs`. */
export async function downloadReadings(
  bluetooth: BluetoothService,
  sensor: NearbySensor,
  historySinceMs: number | null,
): Promise<SensorDownload> {
  const { measurement, batteryPct } = await readLiveValues(bluetooth, sensor);
  if (!measurement) throw new Error(`The ${sensor.protocol} sensor sent a malformed frame`);
  const readings = [createReading(getCurrentTime(), measurement)];
  if (sensor.protocol === "flowerCare" && historySinceMs !== null) {
    readings.push(...(await readFlowerCareHistory(bluetooth, sensor.deviceId, historySinceMs)));
  }
  return { readings, batteryPct };
}

import type {
  Advertisement,
  GattConnection,
} from "@neerbhoomi/app/src/services/platform/bluetooth";
import { expandUuid } from "@neerbhoomi/app/src/services/sensor/frames";

const SECONDS_PER_HOUR = 3600;
const FLOWER_CARE_ENTRY_COUNT = 24 * 40;
const FLOWER_CARE_ENTRY_AGE_SECONDS = 1200;
const MODE_NOT_SET_FRAME = parseHex("aa bb cc dd ee ff 99 88 77 66 55 44 33 22 11 10");

export interface SimulatedValues {
  moisturePct: number;
  tempC: number;
  batteryPct: number;
}

/** Frames are encoded here from the devices' documentation, with no code of the app's decoders. */
interface SimulatedDevice {
  advertisement: Advertisement;
  connect(): GattConnection;
}

export function parseHex(hex: string): Uint8Array {
  return Uint8Array.from(hex.split(" "), (byte) => Number.parseInt(byte, 16));
}

function encodeLittleEndian(value: number, byteCount: number): number[] {
  return Array.from({ length: byteCount }, (_, index) => (Math.round(value) >> (8 * index)) & 0xff);
}

/** `readFrame` and `onWrite` take the 16-bit UUIDs of service and characteristic: "1204/1a01". */
function createConnection(
  readFrame: (address: string) => ArrayLike<number> | undefined,
  onWrite?: (address: string, value: Uint8Array) => void,
): GattConnection {
  const shortenUuids = (...uuids: string[]) => uuids.map((uuid) => uuid.slice(4, 8)).join("/");
  return {
    async read({ serviceUuid, characteristicUuid }) {
      const frame = readFrame(shortenUuids(serviceUuid, characteristicUuid));
      if (!frame) throw new Error(`Characteristic ${characteristicUuid} not found`);
      return Uint8Array.from(frame);
    },
    async write({ serviceUuid, characteristicUuid }, value) {
      onWrite?.(shortenUuids(serviceUuid, characteristicUuid), value);
    },
    async close() {},
  };
}

/** The soil has dried by 0.8 points a day, and its temperature follows the day. */
function encodeHistoryEntry({ moisturePct, tempC }: SimulatedValues, entryIndex: number): number[] {
  return [
    ...encodeLittleEndian((FLOWER_CARE_ENTRY_COUNT - entryIndex) * SECONDS_PER_HOUR, 4),
    ...encodeLittleEndian((tempC + 2 * Math.sin((entryIndex * Math.PI) / 12)) * 10, 2),
    ...parseHex("00 5a 00 00 00"),
    Math.round(moisturePct + (0.8 * entryIndex) / 24),
    ...parseHex("b3 00 00 00"),
  ];
}

function connectFlowerCare(values: SimulatedValues): GattConnection {
  const commands = new Map<string, Uint8Array>();

  function readLiveValues() {
    if (commands.get("1204/1a00")?.join() !== [0xa0, 0x1f].join()) return MODE_NOT_SET_FRAME;
    return [
      ...encodeLittleEndian(values.tempC * 10, 2),
      ...parseHex("00 ab 00 00 00"),
      Math.round(values.moisturePct),
      ...parseHex("b2 00 02 3c 00 fb 34 9b"),
    ];
  }

  function readHistoryData() {
    const [opcode, lowByte = 0, highByte = 0] = commands.get("1206/1a10") ?? [];
    if (opcode === 0xa1) return encodeHistoryEntry(values, lowByte + 256 * highByte);
    if (opcode !== 0xa0) return MODE_NOT_SET_FRAME;
    return [...encodeLittleEndian(FLOWER_CARE_ENTRY_COUNT, 2), ...new Uint8Array(14)];
  }

  const uptimeSeconds = FLOWER_CARE_ENTRY_COUNT * SECONDS_PER_HOUR + FLOWER_CARE_ENTRY_AGE_SECONDS;
  return createConnection(
    (address) =>
      ({
        "1204/1a01": readLiveValues(),
        "1204/1a02": [values.batteryPct, ...parseHex("28 33 2e 31 2e 39")],
        "1206/1a11": readHistoryData(),
        "1206/1a12": encodeLittleEndian(uptimeSeconds, 4),
      })[address],
    (address, value) => commands.set(address, value),
  );
}

function createFlowerCare(values: SimulatedValues): SimulatedDevice {
  const frame = parseHex("71 20 98 00 69 7a 3e 6a 8d 7c c4 0d 04 10 02 f4 00");
  return {
    advertisement: {
      deviceId: "C4:7C:8D:6A:3E:7A",
      name: "Flower care",
      rssi: -58,
      serviceUuids: [expandUuid("fe95")],
      serviceData: { [expandUuid("fe95")]: frame },
    },
    connect: () => connectFlowerCare(values),
  };
}

/** The layout of a b-parasite: battery, temperature, light, voltage, air humidity, moisture. */
function createBthome({ moisturePct, tempC, batteryPct }: SimulatedValues): SimulatedDevice {
  const objects = [
    [0x01, batteryPct],
    [0x02, ...encodeLittleEndian(tempC * 100, 2)],
    [...parseHex("05 13 8a 14 0c 02 0c 2e 23")],
    [0x2f, Math.round(moisturePct)],
  ];
  return {
    advertisement: {
      deviceId: "F0:CA:F0:CA:01:5D",
      name: "prst",
      rssi: -76,
      serviceUuids: [],
      serviceData: { [expandUuid("fcd2")]: Uint8Array.of(0x40, ...objects.flat()) },
    },
    connect() {
      throw new Error("The device accepts no connection");
    },
  };
}

function createEnvironmentalSensing(values: SimulatedValues): SimulatedDevice {
  const frames: Record<string, number[]> = {
    "181a/2a6f": encodeLittleEndian(values.moisturePct * 100, 2),
    "181a/2a6e": encodeLittleEndian(values.tempC * 100, 2),
    "180f/2a19": [values.batteryPct],
  };
  return {
    advertisement: {
      deviceId: "24:6F:28:B1:90:C2",
      name: "SoilProbe",
      rssi: -91,
      serviceUuids: [expandUuid("181a"), expandUuid("180f")],
      serviceData: {},
    },
    connect: () => createConnection((address) => frames[address]),
  };
}

export const DEVICE_FACTORIES = {
  flowerCare: createFlowerCare,
  bthome: createBthome,
  environmentalSensing: createEnvironmentalSensing,
};

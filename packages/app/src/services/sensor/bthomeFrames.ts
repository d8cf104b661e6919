import {
  createMeasurement,
  createView,
  expandUuid,
  validatePercentage,
  type Measurement,
} from "./frames";

export const BTHOME_SERVICE_UUID = expandUuid("fcd2");

const ENCRYPTION_FLAG = 0x01;
const SUPPORTED_VERSION = 2;
const TEXT_ID = 0x53;
const RAW_ID = 0x54;
const COMMAND_ID = 0x3b;

/** Objects carry no length, so one that is skipped has to be known too. */
const ID_RANGES_BY_VALUE_LENGTH = {
  1: "00-01 09 0f-11 15-2f 3a 46 57-59 60 64-65 67",
  2: "02-03 06-08 0c-0e 12-14 3c-3d 3f-41 43-45 47-4a 51-52 56 5a 5d-5f 61 66 f0",
  3: "04-05 0a-0b 42 4b f2",
  4: "3e 4c-50 55 5b-5c 62-63 f1",
};

type Quantity = "batteryPct" | "moisturePct" | "tempC";

/** Ids 0x03 and 0x2e are the humidity of air, and are left out on purpose. */
const DECODERS_BY_ID: Record<number, [Quantity, (value: DataView) => number] | undefined> = {
  0x01: ["batteryPct", (value) => value.getUint8(0)],
  0x02: ["tempC", (value) => value.getInt16(0, true) / 100],
  0x14: ["moisturePct", (value) => value.getUint16(0, true) / 100],
  0x2f: ["moisturePct", (value) => value.getUint8(0)],
  0x45: ["tempC", (value) => value.getInt16(0, true) / 10],
  0x57: ["tempC", (value) => value.getInt8(0)],
  0x58: ["tempC", (value) => (value.getInt8(0) * 35) / 100],
};

export interface BthomeMeasurement extends Measurement {
  batteryPct: number | null;
}

function isInRange(objectId: number, range: string): boolean {
  const bounds = range.split("-").map((bound) => Number.parseInt(bound, 16));
  return objectId >= Math.min(...bounds) && objectId <= Math.max(...bounds);
}

/** Returns null for an unknown `objectId`. */
function getValueLength(objectId: number, firstByte = 0): number | null {
  if (objectId === TEXT_ID || objectId === RAW_ID) return 1 + firstByte;
  if (objectId === COMMAND_ID) return 2 + (firstByte & 0x1f);
  const entry = Object.entries(ID_RANGES_BY_VALUE_LENGTH).find(([, ranges]) =>
    ranges.split(" ").some((range) => isInRange(objectId, range)),
  );
  return entry ? Number(entry[0]) : null;
}

/** Decodes BTHome v2 service data. Returns null if it is encrypted, cut off or has no moisture. */
export function decodeBthome(frame: Uint8Array): BthomeMeasurement | null {
  const [deviceInformation = 0] = frame;
  if (deviceInformation >> 5 !== SUPPORTED_VERSION) return null;
  if (deviceInformation & ENCRYPTION_FLAG) return null;

  const values: Partial<Record<Quantity, number>> = {};
  let objects = frame.subarray(1);
  while (objects.length > 0) {
    const objectId = createView(objects).getUint8(0);
    const valueLength = getValueLength(objectId, objects[1]);
    if (valueLength === null) break;
    if (objects.length <= valueLength) return null;
    const decoder = DECODERS_BY_ID[objectId];
    if (decoder) {
      const [quantity, decodeValue] = decoder;
      // A device with several probes repeats an id; the first probe is used.
      values[quantity] ??= decodeValue(createView(objects.subarray(1)));
    }
    objects = objects.subarray(1 + valueLength);
  }

  if (values.moisturePct === undefined) return null;
  const measurement = createMeasurement(values.moisturePct, values.tempC ?? null);
  return measurement && { ...measurement, batteryPct: validatePercentage(values.batteryPct) };
}

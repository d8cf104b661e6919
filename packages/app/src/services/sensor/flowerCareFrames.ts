import {
  createAddress,
  createMeasurement,
  createView,
  expandUuid,
  validatePercentage,
  type Measurement,
} from "./frames";

export const XIAOMI_SERVICE_UUID = expandUuid("fe95");
export const FLOWER_CARE = {
  mode: createAddress("1204", "1a00"),
  liveValues: createAddress("1204", "1a01"),
  battery: createAddress("1204", "1a02"),
  historyControl: createAddress("1206", "1a10"),
  historyData: createAddress("1206", "1a11"),
  uptime: createAddress("1206", "1a12"),
};
export const LIVE_MODE_COMMAND = Uint8Array.of(0xa0, 0x1f);
export const HISTORY_MODE_COMMAND = Uint8Array.of(0xa0, 0x00, 0x00);

const FLOWER_CARE_PRODUCT_ID = 0x0098;
const DATA_FRAME_LENGTH = 16;
const BATTERY_FRAME_LENGTH = 7;
/** The start of a data frame that was read before its mode was set. */
const MODE_NOT_SET_PREFIX = 0xaabbccdd;

interface HistoryEntry extends Measurement {
  uptimeSeconds: number;
}

function isDataFrame(frame: Uint8Array): boolean {
  return (
    frame.length === DATA_FRAME_LENGTH &&
    createView(frame).getUint32(0) !== MODE_NOT_SET_PREFIX &&
    !frame.every((byte) => byte === 0x00) &&
    !frame.every((byte) => byte === 0xff)
  );
}

/** Xiaomi's thermometers and lamps advertise the same service with other product ids. */
export function isFlowerCareAdvertisement(frame: Uint8Array): boolean {
  return frame.length >= 4 && createView(frame).getUint16(2, true) === FLOWER_CARE_PRODUCT_ID;
}

export function decodeLiveValues(frame: Uint8Array): Measurement | null {
  if (!isDataFrame(frame)) return null;
  const view = createView(frame);
  return createMeasurement(view.getUint8(7), view.getInt16(0, true) / 10);
}

export function decodeFlowerCareBattery(frame: Uint8Array): number | null {
  return frame.length === BATTERY_FRAME_LENGTH ? validatePercentage(frame[0]) : null;
}

/** Returns the seconds since the battery was inserted: the sensor has no calendar. */
export function decodeUptime(frame: Uint8Array): number | null {
  return frame.length === 4 ? createView(frame).getUint32(0, true) : null;
}

export function decodeHistoryCount(frame: Uint8Array): number {
  return isDataFrame(frame) ? createView(frame).getUint16(0, true) : 0;
}

export function encodeHistoryRequest(entryIndex: number): Uint8Array {
  return Uint8Array.of(0xa1, entryIndex & 0xff, entryIndex >> 8);
}

export function decodeHistoryEntry(frame: Uint8Array): HistoryEntry | null {
  if (!isDataFrame(frame)) return null;
  const view = createView(frame);
  const measurement = createMeasurement(view.getUint8(11), view.getInt16(4, true) / 10);
  return measurement && { ...measurement, uptimeSeconds: view.getUint32(0, true) };
}

import type { CharacteristicAddress } from "../platform/bluetooth";

/** What one frame says about the soil. */
export interface Measurement {
  moisturePct: number;
  tempC: number | null;
}

/** The operating range of the supported sensors. A value outside it is a corrupt frame. */
const MIN_TEMP_C = -40;
const MAX_TEMP_C = 85;

/** Expands a 16-bit UUID such as "181a" with the Bluetooth base UUID. */
export function expandUuid(shortUuid: string): string {
  return `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
}

export function createAddress(service: string, characteristic: string): CharacteristicAddress {
  return { serviceUuid: expandUuid(service), characteristicUuid: expandUuid(characteristic) };
}

export function createView(frame: Uint8Array): DataView {
  return new DataView(frame.buffer, frame.byteOffset, frame.byteLength);
}

export function validatePercentage(value: number | undefined): number | null {
  return value !== undefined && value <= 100 ? value : null;
}

/** Returns null for values that no sensor can report. The server judges what is plausible. */
export function createMeasurement(moisturePct: number, tempC: number | null): Measurement | null {
  const hasValidTemperature = tempC === null || (tempC >= MIN_TEMP_C && tempC <= MAX_TEMP_C);
  if (validatePercentage(moisturePct) === null || !hasValidTemperature) return null;
  return { moisturePct, tempC };
}

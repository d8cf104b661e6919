import {
  createAddress,
  createMeasurement,
  createView,
  validatePercentage,
  type Measurement,
} from "./frames";

/** The service has no characteristic for soil, so a probe reports its moisture as Humidity. */
export const ENVIRONMENTAL_SENSING = {
  humidity: createAddress("181a", "2a6f"),
  temperature: createAddress("181a", "2a6e"),
  batteryLevel: createAddress("180f", "2a19"),
};

const UNKNOWN_TEMPERATURE = -0x8000;

function decodeTemperature(frame: Uint8Array): number | null {
  if (frame.length !== 2) return null;
  const hundredths = createView(frame).getInt16(0, true);
  return hundredths === UNKNOWN_TEMPERATURE ? null : hundredths / 100;
}

/** `temperatureFrame` is empty for a device without that characteristic. */
export function decodeEnvironmentalSensing(
  humidityFrame: Uint8Array,
  temperatureFrame: Uint8Array,
): Measurement | null {
  if (humidityFrame.length !== 2) return null;
  const moisturePct = createView(humidityFrame).getUint16(0, true) / 100;
  return createMeasurement(moisturePct, decodeTemperature(temperatureFrame));
}

export function decodeBatteryLevel(frame: Uint8Array): number | null {
  return frame.length === 1 ? validatePercentage(frame[0]) : null;
}

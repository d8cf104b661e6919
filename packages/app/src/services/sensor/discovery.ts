import type { Advertisement, BluetoothService } from "../platform/bluetooth";
import { BTHOME_SERVICE_UUID, decodeBthome, type BthomeMeasurement } from "./bthomeFrames";
import { ENVIRONMENTAL_SENSING } from "./environmentalSensingFrames";
import { isFlowerCareAdvertisement, XIAOMI_SERVICE_UUID } from "./flowerCareFrames";

/** The server's limit. */
const MAX_NAME_LENGTH = 60;
const DEFAULT_NAMES = {
  flowerCare: "Flower Care",
  bthome: "BTHome",
  environmentalSensing: "Bluetooth",
};

type ProtocolDetails =
  | { protocol: "flowerCare" | "environmentalSensing" }
  | { protocol: "bthome"; measurement: BthomeMeasurement };

export type NearbySensor = ProtocolDetails & {
  deviceId: string;
  name: string;
  rssi: number | null;
};

function identifyProtocol({ serviceData, serviceUuids }: Advertisement): ProtocolDetails | null {
  const xiaomiFrame = serviceData[XIAOMI_SERVICE_UUID];
  if (xiaomiFrame)
    return isFlowerCareAdvertisement(xiaomiFrame) ? { protocol: "flowerCare" } : null;

  const bthomeFrame = serviceData[BTHOME_SERVICE_UUID];
  if (bthomeFrame) {
    const measurement = decodeBthome(bthomeFrame);
    return measurement && { protocol: "bthome", measurement };
  }

  const hasService = serviceUuids.includes(ENVIRONMENTAL_SENSING.humidity.serviceUuid);
  return hasService ? { protocol: "environmentalSensing" } : null;
}

/** Returns null unless `advertisement` comes from a supported soil sensor. */
export function identifySensor(advertisement: Advertisement): NearbySensor | null {
  const details = identifyProtocol(advertisement);
  if (!details) return null;
  // Some firmware pads its name with U+0000.
  const name = advertisement.name?.replaceAll("\0", "").trim().slice(0, MAX_NAME_LENGTH);
  return {
    ...details,
    deviceId: advertisement.deviceId,
    name: name || DEFAULT_NAMES[details.protocol],
    rssi: advertisement.rssi,
  };
}

/** Scans until the sensor with `deviceId` advertises. Returns null when it is out of range. */
export async function findSensor(
  bluetooth: BluetoothService,
  deviceId: string,
  signal: AbortSignal,
): Promise<NearbySensor | null> {
  if (signal.aborted) return null;
  const scanController = new AbortController();
  signal.addEventListener("abort", () => scanController.abort());
  let sensor: NearbySensor | null = null;
  await bluetooth.scan((advertisement) => {
    if (advertisement.deviceId === deviceId) sensor ??= identifySensor(advertisement);
    if (sensor) scanController.abort();
  }, scanController.signal);
  return sensor;
}

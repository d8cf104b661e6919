/** "locationOff": before Android 12, a scan also needs the phone's location service. */
export type BluetoothState = "ready" | "off" | "locationOff" | "unauthorized" | "unsupported";

/** UUIDs have 128 bits and are in lower case. */
export interface Advertisement {
  /** A MAC address on Android and a UUID on iOS. */
  deviceId: string;
  name: string | null;
  rssi: number | null;
  serviceUuids: readonly string[];
  serviceData: Readonly<Record<string, Uint8Array | undefined>>;
}

export interface CharacteristicAddress {
  serviceUuid: string;
  characteristicUuid: string;
}

export interface GattConnection {
  read(address: CharacteristicAddress): Promise<Uint8Array>;
  write(address: CharacteristicAddress, value: Uint8Array): Promise<void>;
  /** Also resolves when the device has disconnected already. */
  close(): Promise<void>;
}

export interface BluetoothService {
  /** Shows the system's permission prompt where it still can be shown. */
  requestPermission(): Promise<void>;
  getState(): Promise<BluetoothState>;
  /** Opens the system settings in which the user can leave `state`. */
  openSettings(state: BluetoothState): Promise<void>;
  /** Resolves after half a minute, or when `signal` aborts. Scans can overlap. */
  scan(onAdvertisement: (advertisement: Advertisement) => void, signal: AbortSignal): Promise<void>;
  connect(deviceId: string): Promise<GattConnection>;
}

import type {
  Advertisement,
  BluetoothService,
  BluetoothState,
  GattConnection,
} from "@neerbhoomi/app/src/services/platform/bluetooth";
import { hasServicesEnabledAsync } from "expo-location";
import { Linking, PermissionsAndroid, Platform, type Permission } from "react-native";
import { BleManager, ScanMode, State, type Device } from "react-native-ble-plx";

const ANDROID_12_API_LEVEL = 31;
const CONNECTION_TIMEOUT_MS = 10_000;
const SCAN_DURATION_MS = 30_000;

/** Unknown and Resetting are left out: another state follows them. */
const SETTLED_STATES: Partial<Record<State, BluetoothState>> = {
  [State.PoweredOn]: "ready",
  [State.PoweredOff]: "off",
  [State.Unauthorized]: "unauthorized",
  [State.Unsupported]: "unsupported",
};

const ANDROID_SETTINGS_ACTIONS: Partial<Record<BluetoothState, string>> = {
  off: "android.settings.BLUETOOTH_SETTINGS",
  locationOff: "android.settings.LOCATION_SOURCE_SETTINGS",
};

interface Scan {
  onAdvertisement(advertisement: Advertisement): void;
  stop(error?: unknown): void;
}

/** The library runs one scan at a time, so overlapping scans share it. */
const activeScans = new Set<Scan>();

/** BleManager is a singleton. On iOS, constructing it shows the permission prompt. */
function getManager(): BleManager {
  return new BleManager();
}

function needsLocation(): boolean {
  return Platform.OS === "android" && Platform.Version < ANDROID_12_API_LEVEL;
}

function listAndroidPermissions(): Permission[] {
  return needsLocation()
    ? ["android.permission.ACCESS_FINE_LOCATION"]
    : ["android.permission.BLUETOOTH_SCAN", "android.permission.BLUETOOTH_CONNECT"];
}

async function lacksAndroidPermission(): Promise<boolean> {
  if (Platform.OS !== "android") return false;
  const checks = listAndroidPermissions().map((name) => PermissionsAndroid.check(name));
  return (await Promise.all(checks)).includes(false);
}

function waitForSettledState(): Promise<BluetoothState> {
  return new Promise((resolve) => {
    const subscription = getManager().onStateChange((state) => {
      const settledState = SETTLED_STATES[state];
      if (!settledState) return;
      subscription.remove();
      resolve(settledState);
    }, true);
  });
}

function decodeBase64(value: string | null): Uint8Array {
  return Uint8Array.from(atob(value ?? ""), (character) => character.charCodeAt(0));
}

function convertDevice(device: Device): Advertisement {
  const serviceData = Object.entries(device.serviceData ?? {});
  return {
    deviceId: device.id,
    name: device.localName ?? device.name,
    rssi: device.rssi,
    serviceUuids: device.serviceUUIDs ?? [],
    serviceData: Object.fromEntries(serviceData.map(([uuid, data]) => [uuid, decodeBase64(data)])),
  };
}

function startDeviceScan(): void {
  const stopScans = (error: unknown) => activeScans.forEach((scan) => scan.stop(error));
  const options = { scanMode: ScanMode.LowLatency, allowDuplicates: true };
  // Not filtered by service: a BTHome device names its service in the service data only.
  getManager()
    .startDeviceScan(null, options, (error, device) => {
      if (!device) return stopScans(error);
      const advertisement = convertDevice(device);
      activeScans.forEach((scan) => scan.onAdvertisement(advertisement));
    })
    .catch(stopScans);
}

function createConnection(device: Device): GattConnection {
  return {
    async read({ serviceUuid, characteristicUuid }) {
      const { value } = await device.readCharacteristicForService(serviceUuid, characteristicUuid);
      return decodeBase64(value);
    },
    async write({ serviceUuid, characteristicUuid }, value) {
      const base64 = btoa(String.fromCharCode(...value));
      await device.writeCharacteristicWithResponseForService(
        serviceUuid,
        characteristicUuid,
        base64,
      );
    },
    async close() {
      await device.cancelConnection().catch(() => {});
    },
  };
}

export const bluetooth: BluetoothService = {
  async requestPermission() {
    if (Platform.OS === "android")
      await PermissionsAndroid.requestMultiple(listAndroidPermissions());
  },

  async getState() {
    if (await lacksAndroidPermission()) return "unauthorized";
    const state = await waitForSettledState();
    const lacksLocation = needsLocation() && !(await hasServicesEnabledAsync());
    return state === "ready" && lacksLocation ? "locationOff" : state;
  },

  openSettings(state) {
    const action = Platform.OS === "android" && ANDROID_SETTINGS_ACTIONS[state];
    return action ? Linking.sendIntent(action) : Linking.openSettings();
  },

  scan(onAdvertisement, signal) {
    return new Promise<void>((resolve, reject) => {
      if (signal.aborted) return resolve();
      const scan: Scan = { onAdvertisement, stop: stopScan };
      const timer = setTimeout(() => stopScan(), SCAN_DURATION_MS);

      function stopScan(error?: unknown) {
        if (!activeScans.delete(scan)) return;
        clearTimeout(timer);
        if (activeScans.size === 0) void getManager().stopDeviceScan();
        if (error) reject(error);
        else resolve();
      }

      signal.addEventListener("abort", () => stopScan());
      activeScans.add(scan);
      if (activeScans.size === 1) startDeviceScan();
    });
  },

  async connect(deviceId) {
    const device = await getManager().connectToDevice(deviceId, { timeout: CONNECTION_TIMEOUT_MS });
    const connection = createConnection(device);
    try {
      await device.discoverAllServicesAndCharacteristics();
    } catch (error) {
      await connection.close();
      throw error;
    }
    return connection;
  },
};

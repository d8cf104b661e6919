import type {
  BluetoothService,
  BluetoothState,
} from "@neerbhoomi/app/src/services/platform/bluetooth";
import { getStandInOptions, registerStandInControls } from "../../standInControls";
import { DEVICE_FACTORIES, type SimulatedValues } from "./devices";

interface BluetoothOptions extends SimulatedValues {
  state: BluetoothState;
  /** The sensors in range. */
  devices: (keyof typeof DEVICE_FACTORIES)[];
  scanDurationMs: number;
  connection: "succeeds" | "fails" | "hangs";
}

const DEFAULT_OPTIONS: BluetoothOptions = {
  state: "ready",
  devices: ["flowerCare", "bthome", "environmentalSensing"],
  scanDurationMs: 3000,
  connection: "succeeds",
  moisturePct: 24,
  tempC: 18.4,
  batteryPct: 86,
};

/** `getOverrides` is called for each operation, so that a test can change the options. */
export function createBluetooth(getOverrides: () => Partial<BluetoothOptions>): BluetoothService {
  const getOptions = () => ({ ...DEFAULT_OPTIONS, ...getOverrides() });
  const listDevices = () =>
    getOptions().devices.map((name) => DEVICE_FACTORIES[name](getOptions()));

  return {
    async requestPermission() {},
    getState: async () => getOptions().state,
    async openSettings() {},

    scan(onAdvertisement, signal) {
      return new Promise((resolve) => {
        if (signal.aborted) return resolve();
        const timer = setTimeout(resolve, getOptions().scanDurationMs);
        signal.addEventListener("abort", () => {
          clearTimeout(timer);
          resolve();
        });
        listDevices().forEach((device) => onAdvertisement(device.advertisement));
      });
    },

    async connect(deviceId) {
      const { connection } = getOptions();
      if (connection === "hangs") return new Promise(() => {});
      const device = listDevices().find(({ advertisement }) => advertisement.deviceId === deviceId);
      if (!device || connection === "fails") throw new Error(`Device ${deviceId} did not connect`);
      return device.connect();
    },
  };
}

export const bluetooth = createBluetooth(() => getStandInOptions("bluetooth"));

registerStandInControls("bluetooth", {
  setOptions(changes: Partial<BluetoothOptions>) {
    const options = { ...getStandInOptions("bluetooth"), ...changes };
    globalThis.standInOptions = { ...globalThis.standInOptions, bluetooth: options };
  },
});

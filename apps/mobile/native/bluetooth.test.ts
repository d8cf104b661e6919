import { hasServicesEnabledAsync } from "expo-location";
import { PermissionsAndroid, Platform } from "react-native";
import { bluetooth } from "./bluetooth";

const ADDRESS = { serviceUuid: "service", characteristicUuid: "characteristic" };

const mockDevice = {
  discoverAllServicesAndCharacteristics: jest.fn(async () => {}),
  readCharacteristicForService: jest.fn(async () => ({ value: "oA8=" })),
  writeCharacteristicWithResponseForService: jest.fn(async () => {}),
  cancelConnection: jest.fn(async () => {}),
};
const mockManager = {
  onStateChange: jest.fn(),
  startDeviceScan: jest.fn().mockResolvedValue(undefined),
  stopDeviceScan: jest.fn(async () => {}),
  connectToDevice: jest.fn(async () => mockDevice),
};

jest.mock("expo-location", () => ({ hasServicesEnabledAsync: jest.fn() }));
jest.mock("react-native-ble-plx", () => ({
  ...jest.requireActual("react-native-ble-plx"),
  BleManager: jest.fn(() => mockManager),
}));

function setUpPhone({ apiLevel = 34, isGranted = true, states = ["PoweredOn"] }) {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
  jest.spyOn(PermissionsAndroid, "check").mockResolvedValue(isGranted);
  mockManager.onStateChange.mockImplementation((listener: (state: string) => void) => {
    void Promise.resolve().then(() => states.forEach((state) => listener(state)));
    return { remove: jest.fn() };
  });
}

function startScan() {
  const controller = new AbortController();
  const listener = jest.fn();
  return { controller, listener, result: bluetooth.scan(listener, controller.signal) };
}

function emitScanEvent(error: Error | null, device: object | null) {
  mockManager.startDeviceScan.mock.lastCall[2](error, device);
}

beforeEach(() => jest.clearAllMocks());

test.each([
  [30, ["android.permission.ACCESS_FINE_LOCATION"]],
  [31, ["android.permission.BLUETOOTH_SCAN", "android.permission.BLUETOOTH_CONNECT"]],
])("requests the permissions of API level %i", async (apiLevel, expected) => {
  setUpPhone({ apiLevel });
  const request = jest.spyOn(PermissionsAndroid, "requestMultiple").mockImplementation();
  await bluetooth.requestPermission();
  expect(request).toHaveBeenCalledWith(expected);
});

test("is unauthorized without the permission", async () => {
  setUpPhone({ isGranted: false });
  expect(await bluetooth.getState()).toBe("unauthorized");
});

test("waits until the radio's state is known", async () => {
  setUpPhone({ states: ["Unknown", "PoweredOff"] });
  expect(await bluetooth.getState()).toBe("off");
});

test("needs the location service before Android 12", async () => {
  setUpPhone({ apiLevel: 30 });
  jest.mocked(hasServicesEnabledAsync).mockResolvedValue(false);
  expect(await bluetooth.getState()).toBe("locationOff");
});

test("reports service data as bytes", () => {
  const { controller, listener } = startScan();
  emitScanEvent(null, { id: "F0:CA", localName: "prst", rssi: -70, serviceData: { uuid: "QC8o" } });
  controller.abort();
  expect(listener).toHaveBeenCalledWith({
    deviceId: "F0:CA",
    name: "prst",
    rssi: -70,
    serviceUuids: [],
    serviceData: { uuid: Uint8Array.of(0x40, 0x2f, 0x28) },
  });
});

test("overlapping scans share one native scan until the last one ends", () => {
  const [first, second] = [startScan(), startScan()];
  first.controller.abort();
  expect(mockManager.stopDeviceScan).not.toHaveBeenCalled();
  second.controller.abort();
  expect(mockManager.startDeviceScan).toHaveBeenCalledTimes(1);
  expect(mockManager.stopDeviceScan).toHaveBeenCalledTimes(1);
});

test("rejects a scan that the library reports as failed", async () => {
  const { result } = startScan();
  emitScanEvent(new Error("BluetoothLE is powered off"), null);
  await expect(result).rejects.toThrow("powered off");
});

test("reads a characteristic as bytes", async () => {
  const connection = await bluetooth.connect("F0:CA");
  expect(await connection.read(ADDRESS)).toEqual(Uint8Array.of(0xa0, 0x0f));
});

test("writes bytes as base64", async () => {
  const connection = await bluetooth.connect("F0:CA");
  await connection.write(ADDRESS, Uint8Array.of(0xa0, 0x1f));
  expect(mockDevice.writeCharacteristicWithResponseForService).toHaveBeenCalledWith(
    "service",
    "characteristic",
    "oB8=",
  );
});

test("disconnects when service discovery fails", async () => {
  mockDevice.discoverAllServicesAndCharacteristics.mockRejectedValueOnce(new Error("GATT 133"));
  await expect(bluetooth.connect("F0:CA")).rejects.toThrow("GATT 133");
  expect(mockDevice.cancelConnection).toHaveBeenCalled();
});

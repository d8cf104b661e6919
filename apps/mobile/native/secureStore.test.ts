import type { SecureStoreService } from "@neerbhoomi/app/src/services/platform/secureStore";

const mockDevice = { items: new Map<string, string>(), isKeystoreBroken: false, options: {} };

/** As SecureStoreModule.kt: reading and writing need the Keystore, and deleting does not. */
jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlockThisDeviceOnly",
  getItem(key: string) {
    if (mockDevice.items.has(key) && mockDevice.isKeystoreBroken) throw new Error("decryption");
    return mockDevice.items.get(key) ?? null;
  },
  setItem(key: string, value: string, options: object) {
    if (mockDevice.isKeystoreBroken) throw new Error("encryption");
    mockDevice.items.set(key, value);
    mockDevice.options = options;
  },
  deleteItemAsync: async (key: string) => mockDevice.items.delete(key),
}));

function startApp(): SecureStoreService {
  jest.resetModules();
  return require("./secureStore").secureStore;
}

beforeEach(() => {
  jest.spyOn(console, "warn").mockImplementation();
  mockDevice.isKeystoreBroken = false;
  startApp().setItem("session", "first");
});

test("a value is read after a restart", () => {
  expect(startApp().getItem("session")).toBe("first");
});

test("a value stays on this phone and is readable while it is locked", () => {
  expect(mockDevice.options).toEqual({ keychainAccessible: "afterFirstUnlockThisDeviceOnly" });
});

test("a value that cannot be decrypted is absent", () => {
  mockDevice.isKeystoreBroken = true;

  expect(startApp().getItem("session")).toBeNull();
});

test("a value that cannot be encrypted is kept in memory", () => {
  mockDevice.isKeystoreBroken = true;
  const secureStore = startApp();

  secureStore.setItem("session", "second");

  expect(secureStore.getItem("session")).toBe("second");
});

test("a value whose replacement failed does not return after a restart", () => {
  mockDevice.isKeystoreBroken = true;
  startApp().setItem("session", "second");

  mockDevice.isKeystoreBroken = false;

  expect(startApp().getItem("session")).toBeNull();
});

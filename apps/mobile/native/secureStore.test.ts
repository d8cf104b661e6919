import { getItem, setItem } from "expo-secure-store";
import { secureStore } from "./secureStore";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlockThisDeviceOnly",
  getItem: jest.fn(),
  setItem: jest.fn(),
}));

test("a value is read by its key", () => {
  jest.mocked(getItem).mockImplementation((key) => `value of ${key}`);
  expect(secureStore.getItem("session")).toBe("value of session");
});

test("a value stays on this phone and is readable while it is locked", () => {
  secureStore.setItem("session", "token");
  expect(setItem).toHaveBeenCalledWith("session", "token", {
    keychainAccessible: "afterFirstUnlockThisDeviceOnly",
  });
});

import { keyValueStore } from "./keyValueStore";

// As in the library, the methods need their `this`.
jest.mock("expo-sqlite/kv-store", () => ({
  Storage: {
    rows: new Map(),
    getItemSync(key) {
      return this.rows.get(key) ?? null;
    },
    setItemSync(key, value) {
      this.rows.set(key, value);
    },
    removeItemSync(key) {
      return this.rows.delete(key);
    },
    getAllKeysSync() {
      return Array.from(this.rows.keys());
    },
  },
}));

beforeEach(() => jest.requireMock("expo-sqlite/kv-store").Storage.rows.clear());

test("a value can be read as soon as it is written", () => {
  keyValueStore.setItem("language", "ta");
  expect(keyValueStore.getItem("language")).toBe("ta");
});

test("a removed value reads as null", () => {
  keyValueStore.setItem("language", "ta");
  keyValueStore.removeItem("language");
  expect(keyValueStore.getItem("language")).toBeNull();
});

test("every key is listed", () => {
  keyValueStore.setItem("language", "ta");
  keyValueStore.setItem("account/1/user", "{}");
  expect(keyValueStore.getAllKeys()).toEqual(["language", "account/1/user"]);
});

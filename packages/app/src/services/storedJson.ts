/** Returns the JSON value that the app stored under `key`, or null if there is none. */
export function readJson<Value>(
  storage: { getItem(key: string): string | null },
  key: string,
): Value | null {
  return JSON.parse(storage.getItem(key) ?? "null") as Value | null;
}

/** Returns false where `storage.setItem` throws, as it does when the phone's storage is full. */
export function trySetItem(
  storage: { setItem(key: string, value: string): void },
  key: string,
  value: string,
): boolean {
  try {
    storage.setItem(key, value);
    return true;
  } catch {
    return false;
  }
}

/** Returns the JSON value that the app stored under `key`, or null if there is none. */
export function readJson<Value>(
  storage: { getItem(key: string): string | null },
  key: string,
): Value | null {
  return JSON.parse(storage.getItem(key) ?? "null") as Value | null;
}

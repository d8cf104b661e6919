import { useSyncExternalStore } from "react";
import { createListeners } from "../../services/listeners";
import type { AccountStorage } from "../../services/session/credentials";
import { readJson, trySetItem } from "../../services/storedJson";
import { useSession } from "./useSession";

const listeners = createListeners();
/** Gives each value a stable identity, and keeps a change that a full storage cannot. */
const valuesByStorage = new WeakMap<AccountStorage, Map<string, unknown>>();

function getValues(storage: AccountStorage): Map<string, unknown> {
  const values = valuesByStorage.get(storage) ?? new Map<string, unknown>();
  valuesByStorage.set(storage, values);
  return values;
}

function readValue<Value>(storage: AccountStorage, key: string): Value | null {
  const values = getValues(storage);
  if (!values.has(key)) values.set(key, readJson(storage, key));
  return values.get(key) as Value | null;
}

/** State of the account on this phone, which every screen shares and a restart keeps. */
export function useStoredValue<Value>(key: string) {
  const { storage } = useSession();
  const value = useSyncExternalStore(listeners.subscribe, () => readValue<Value>(storage, key));

  function saveValue(newValue: Value | null): void {
    getValues(storage).set(key, newValue);
    trySetItem(storage, key, JSON.stringify(newValue));
    listeners.notify();
  }

  /** `update` receives the latest value, also after another change in the same event. */
  function updateValue(update: (previous: Value | null) => Value): void {
    saveValue(update(readValue(storage, key)));
  }

  return [value, saveValue, updateValue] as const;
}

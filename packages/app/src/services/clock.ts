import { createListeners } from "./listeners";
import type { KeyValueStoreService } from "./platform/keyValueStore";
import { trySetItem } from "./storedJson";

const MINUTE_MS = 60_000;
const OFFSET_KEY = "clockOffsetMs";

const listeners = createListeners();
/** Server time minus phone time: a phone whose clock is wrong must still know today's date. */
let offsetMs = 0;

export const subscribeToClock = listeners.subscribe;

export function convertToServerTime(phoneTimeMs: number): number {
  return phoneTimeMs + offsetMs;
}

/** Returns the server's time in epoch milliseconds. */
export function getCurrentTime(): number {
  return convertToServerTime(Date.now());
}

export function getCurrentMinute(): number {
  return Math.floor(getCurrentTime() / MINUTE_MS) * MINUTE_MS;
}

export function synchronizeClock(serverTimeMs: number): void {
  // A smaller difference may be network latency.
  if (Math.abs(serverTimeMs - getCurrentTime()) < MINUTE_MS) return;
  offsetMs = serverTimeMs - Date.now();
  listeners.notify();
}

/** Restores and persists the offset, and notifies subscribers as time passes. */
export function startClock(
  store: KeyValueStoreService,
  subscribeToFocus: (listener: () => void) => () => void,
): () => void {
  let storedOffsetMs = Number(store.getItem(OFFSET_KEY));
  offsetMs = storedOffsetMs;
  listeners.notify();

  const timer = setInterval(listeners.notify, MINUTE_MS / 4);
  const unsubscribeFromFocus = subscribeToFocus(listeners.notify);
  const stopPersisting = listeners.subscribe(() => {
    if (offsetMs !== storedOffsetMs) trySetItem(store, OFFSET_KEY, String(offsetMs));
    storedOffsetMs = offsetMs;
  });
  return () => {
    clearInterval(timer);
    unsubscribeFromFocus();
    stopPersisting();
  };
}

import { useSyncExternalStore } from "react";
import { getCurrentMinute, subscribeToClock } from "../services/clock";

/** Returns the server's time in epoch milliseconds, rounded down to the minute. */
export function useNow(): number {
  return useSyncExternalStore(subscribeToClock, getCurrentMinute);
}

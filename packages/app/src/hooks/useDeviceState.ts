import { focusManager, onlineManager } from "@tanstack/react-query";
import { useLayoutEffect } from "react";
import { AppState } from "react-native";
import { startClock } from "../services/clock";
import { usePlatform } from "./usePlatform";

/** Feeds the network state, the foreground state and the time to the stores that the app reads. */
export function useDeviceState(): void {
  const { network, keyValueStore } = usePlatform();

  useLayoutEffect(
    () => network.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    [network],
  );
  useLayoutEffect(() => startClock(keyValueStore, focusManager.subscribe), [keyValueStore]);
  useLayoutEffect(() => {
    const subscription = AppState.addEventListener("change", (state) =>
      focusManager.setFocused(state === "active"),
    );
    return () => subscription.remove();
  }, []);
}

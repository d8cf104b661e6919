import { focusManager } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useRef } from "react";
import { Linking } from "react-native";

/** Returns a function that opens the phone's settings, and calls `onReturn` on coming back. */
export function useOpenSettings(onReturn: () => void): () => void {
  // A permission request also takes the focus, so retrying on every return would loop.
  const hasOpenedSettings = useRef(false);

  const handleFocus = useEffectEvent((isFocused: boolean) => {
    if (!isFocused || !hasOpenedSettings.current) return;
    hasOpenedSettings.current = false;
    onReturn();
  });
  useEffect(() => focusManager.subscribe((isFocused) => handleFocus(isFocused)), []);

  return () => {
    hasOpenedSettings.current = true;
    void Linking.openSettings();
  };
}

import { useEffect, useState } from "react";
import { View } from "react-native";

/** Android counts two taps within 300 ms as a double tap. Unpractised fingers are slower. */
const GUARD_DURATION_MS = 450;

/** Covers a step that has just opened, so that the second tap of a double tap cannot answer it. */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return isActive ? (
    <View collapsable={false} style={{ position: "absolute", inset: 0, zIndex: 2 }} />
  ) : null;
}

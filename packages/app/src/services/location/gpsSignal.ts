import type { LocationFix, LocationService } from "../platform/location";

const MAX_ACCURACY_M = 10;
const FIX_TIMEOUT_MS = 15_000;

export type GpsSignal = "searching" | "weak" | "good";

export function classifySignal(fix: LocationFix | null): GpsSignal {
  if (!fix) return "searching";
  return fix.accuracyM > MAX_ACCURACY_M ? "weak" : "good";
}

/** Reports each fix, and null when they stop coming. Returns the function that stops it. */
export function watchSignal(
  location: LocationService,
  listener: (fix: LocationFix | null) => void,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const stopWatching = location.watchFixes((fix) => {
    clearTimeout(timer);
    timer = setTimeout(() => listener(null), FIX_TIMEOUT_MS);
    listener(fix);
  });
  return () => {
    clearTimeout(timer);
    stopWatching();
    listener(null);
  };
}

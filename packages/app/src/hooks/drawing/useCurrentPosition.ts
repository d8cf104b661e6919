import { useState } from "react";
import type { LocationAccess, LocationFix } from "../../services/platform/location";
import { usePlatform } from "../usePlatform";

const FIX_TIMEOUT_MS = 20_000;

export type LocationFailure = Exclude<LocationAccess, "granted"> | "unavailable";

interface PositionRequest {
  isLocating: boolean;
  failure: LocationFailure | null;
  locatePhone: () => void;
  clearFailure: () => void;
}

/** Finds the phone's position once for each call of `locatePhone`. */
export function useCurrentPosition(onFix: (fix: LocationFix) => void): PositionRequest {
  const { location } = usePlatform();
  const [status, setStatus] = useState<LocationFailure | "locating" | null>(null);

  async function locatePhone() {
    setStatus("locating");
    const access = await location.requestAccess();
    if (access !== "granted") return setStatus(access);
    const fix = await new Promise<LocationFix | null>((resolve) => {
      const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
      void location
        .getCurrentFix()
        .then(resolve, () => resolve(null))
        .finally(() => clearTimeout(timer));
    });
    setStatus(fix ? null : "unavailable");
    if (fix) onFix(fix);
  }

  return {
    isLocating: status === "locating",
    failure: status === "locating" ? null : status,
    locatePhone: () => void locatePhone(),
    clearFailure: () => setStatus(null),
  };
}

import { useEffect, useState } from "react";
import type { CameraAccess } from "../../services/platform/camera";
import type { LocationAccess } from "../../services/platform/location";
import type { PlatformServices } from "../../services/platform/platformServices";
import { usePlatform } from "../usePlatform";

export interface ArAccess {
  location: LocationAccess;
  hasCompass: boolean;
  /** Null when it was not requested, because zones could not be placed on its picture. */
  camera: CameraAccess | "unavailable" | null;
}

async function requestArAccess(platform: PlatformServices): Promise<ArAccess> {
  const location = await platform.location.requestAccess();
  const hasCompass = await platform.motion.hasCompass();
  const needsCamera = location === "granted" && hasCompass;
  return {
    location,
    hasCompass,
    camera: needsCamera ? await platform.camera.requestAccess() : null,
  };
}

/** Requests location and then the camera. `access` is null until the dialogs are answered. */
export function useArAccess() {
  const platform = usePlatform();
  const [access, setAccess] = useState<ArAccess | null>(null);

  useEffect(() => void requestArAccess(platform).then(setAccess), [platform]);

  return {
    access,
    requestAccess: () => void requestArAccess(platform).then(setAccess),
    reportCameraError: () =>
      setAccess((current) => current && { ...current, camera: "unavailable" }),
  };
}

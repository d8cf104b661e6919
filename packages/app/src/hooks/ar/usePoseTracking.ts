import { useValue } from "@legendapp/state/react";
import { useEffect, useState } from "react";
import { watchSignal } from "../../services/location/gpsSignal";
import { createPoseStore, type PoseStore } from "../../state/ar/poseStore";
import { usePlatform } from "../usePlatform";

/** Feeds GPS and the compass to a store while `isEnabled`, and keeps the screen on meanwhile. */
export function usePoseTracking(isEnabled: boolean, hasCompass: boolean): PoseStore {
  const { location, motion, wakeLock } = usePlatform();
  const [pose] = useState(createPoseStore);
  // The phone derives the declination from its position.
  const canGetDeclination = useValue(() => hasCompass && pose.fix$.get() !== null);

  useEffect(() => {
    if (!isEnabled) return;
    const stopFunctions = [watchSignal(location, pose.recordFix), wakeLock.keepScreenAwake()];
    if (hasCompass) stopFunctions.push(motion.watchSamples(pose.recordSample));
    return () => stopFunctions.forEach((stop) => stop());
  }, [hasCompass, isEnabled, location, motion, pose, wakeLock]);

  useEffect(() => {
    if (!canGetDeclination) return;
    void location.getMagneticDeclination().then((degrees) => pose.setDeclination(degrees ?? 0));
  }, [canGetDeclination, location, pose]);

  return pose;
}

import { batch, observable } from "@legendapp/state";
import { smoothFix } from "../../services/ar/guidance";
import {
  applyDeclination,
  computeHeading,
  computeOrientation,
  isMagneticFieldDisturbed,
  smoothOrientation,
  type Orientation,
} from "../../services/ar/orientation";
import { measureVector } from "../../services/ar/vector";
import type { LocationFix } from "../../services/platform/location";
import type { MotionSample } from "../../services/platform/motion";

const ROTATION_WEIGHT = 0.5;
/** Without a gyroscope, each step and the magnetometer's noise shake the picture. */
const ACCELERATION_WEIGHT = 0.15;
/** Averages about a second, so that the request to calibrate does not flicker. */
const FIELD_STRENGTH_WEIGHT = 0.05;
const TYPICAL_FIELD_MICROTESLA = 45;

/** Where the phone is and where it points. Each component subscribes to the part that it draws. */
export function createPoseStore() {
  const fix$ = observable<LocationFix | null>(null);
  const orientation$ = observable<Orientation | null>(null);
  const headingDeg$ = observable<number | null>(null);
  const needsCalibration$ = observable(false);
  let declinationDeg = 0;
  let strengthMicrotesla = TYPICAL_FIELD_MICROTESLA;

  function recordSample(sample: MotionSample): void {
    strengthMicrotesla +=
      FIELD_STRENGTH_WEIGHT * (measureVector(sample.magneticField) - strengthMicrotesla);
    needsCalibration$.set(isMagneticFieldDisturbed(strengthMicrotesla));

    const magneticOrientation = computeOrientation(sample);
    if (!magneticOrientation) return;
    const measured = applyDeclination(magneticOrientation, declinationDeg);
    const weight = "rotation" in sample ? ROTATION_WEIGHT : ACCELERATION_WEIGHT;
    const smoothed = smoothOrientation(orientation$.peek() ?? measured, measured, weight);
    batch(() => {
      orientation$.set(smoothed);
      headingDeg$.set(Math.round(computeHeading(smoothed) + 360) % 360);
    });
  }

  return {
    fix$,
    orientation$,
    headingDeg$,
    needsCalibration$,
    recordSample,
    recordFix(fix: LocationFix | null): void {
      fix$.set(fix && smoothFix(fix$.peek(), fix));
    },
    setDeclination(degrees: number): void {
      declinationDeg = degrees;
    },
  };
}

export type PoseStore = ReturnType<typeof createPoseStore>;

import { RADIANS_PER_DEGREE } from "@neerbhoomi/app/src/services/geometry/plane";
import { createListeners } from "@neerbhoomi/app/src/services/listeners";
import type { MotionSample, MotionService } from "@neerbhoomi/app/src/services/platform/motion";
import { getStandInOptions, registerStandInControls } from "../standInControls";

interface Pose {
  /** Of the camera, clockwise from magnetic north. */
  headingDeg: number;
  /** Negative below the horizon. */
  pitchDeg: number;
  strengthMicrotesla: number;
}

interface MotionOptions {
  hasCompass: boolean;
  pose: Partial<Pose>;
}

const DEFAULT_POSE: Pose = { headingDeg: 48, pitchDeg: -12, strengthMicrotesla: 49 };
const PUNJAB_INCLINATION = 48 * RADIANS_PER_DEGREE;
const SAMPLE_INTERVAL_MS = 50;

const poseListeners = createListeners();
let pose = DEFAULT_POSE;

export const subscribeToPose = poseListeners.subscribe;

export function getPose(): Pose {
  return pose;
}

export function setPose(changes: Partial<Pose>): void {
  pose = { ...pose, ...changes };
  poseListeners.notify();
}

/** Returns what an Android phone without a gyroscope measures in the current pose. */
function createSample(): MotionSample {
  const { sin, cos } = Math;
  const heading = pose.headingDeg * RADIANS_PER_DEGREE;
  const pitch = pose.pitchDeg * RADIANS_PER_DEGREE;
  const northward = pose.strengthMicrotesla * cos(PUNJAB_INCLINATION);
  const downward = pose.strengthMicrotesla * sin(PUNJAB_INCLINATION);
  return {
    platform: "android",
    acceleration: { x: 0, y: cos(pitch), z: -sin(pitch) },
    magneticField: {
      x: -northward * sin(heading),
      y: -northward * cos(heading) * sin(pitch) - downward * cos(pitch),
      z: -northward * cos(heading) * cos(pitch) + downward * sin(pitch),
    },
  };
}

registerStandInControls("motion", { setPose });

export const motion: MotionService = {
  hasCompass: async () => getStandInOptions<MotionOptions>("motion").hasCompass ?? true,
  watchSamples(listener) {
    setPose({ ...DEFAULT_POSE, ...getStandInOptions<MotionOptions>("motion").pose });
    const timer = setInterval(() => listener(createSample()), SAMPLE_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};

import type { Vector } from "../ar/vector";

/** Z-X-Y Euler angles in radians, relative to magnetic north. */
export interface Rotation {
  alpha: number;
  beta: number;
  gamma: number;
}

/**
 * Sensor values in the conventions of `platform`. Vectors are in the phone's axes: x to the right,
 * y to the top edge and z out of the screen. Only a phone with a gyroscope reports `rotation`.
 */
export type MotionSample = {
  platform: "android" | "ios";
  /** In microtesla. */
  magneticField: Vector;
} & ({ rotation: Rotation } | { acceleration: Vector });

export interface MotionService {
  hasCompass(): Promise<boolean>;
  /** Reports about 20 samples a second. Returns the function that stops it. */
  watchSamples(listener: (sample: MotionSample) => void): () => void;
}

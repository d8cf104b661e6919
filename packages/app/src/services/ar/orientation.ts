import { RADIANS_PER_DEGREE } from "../geometry/plane";
import type { MotionSample, Rotation } from "../platform/motion";
import {
  addVectors,
  computeCrossProduct,
  interpolateVector,
  measureVector,
  scaleVector,
  type Vector,
} from "./vector";

const MIN_AXIS_LENGTH = 1e-6;
/** Beyond this, the camera looks too steeply at the ground to define a heading. */
const MAX_UPRIGHT_UP_Z = 0.8;
const EARTH_FIELD_MICROTESLA = { min: 22, max: 67 };

/** The directions of the world as unit vectors in the phone's axes. */
export interface Orientation {
  east: Vector;
  north: Vector;
  up: Vector;
}

/** `northward` need not be horizontal. Returns null when it is zero or parallel to `upward`. */
function createOrientation(upward: Vector, northward: Vector): Orientation | null {
  const eastward = computeCrossProduct(northward, upward);
  if (measureVector(eastward) < MIN_AXIS_LENGTH) return null;
  const east = scaleVector(eastward, 1 / measureVector(eastward));
  const up = scaleVector(upward, 1 / measureVector(upward));
  return { east, north: computeCrossProduct(up, east), up };
}

/** At alpha 0, the y axis of a level phone points north. */
function convertRotation({ alpha, beta, gamma }: Rotation): Orientation | null {
  const { sin, cos } = Math;
  const up = { x: -cos(beta) * sin(gamma), y: sin(beta), z: cos(beta) * cos(gamma) };
  return createOrientation(up, {
    x: sin(alpha) * cos(gamma) + cos(alpha) * sin(beta) * sin(gamma),
    y: cos(alpha) * cos(beta),
    z: sin(alpha) * sin(gamma) - cos(alpha) * sin(beta) * cos(gamma),
  });
}

/** Returns the orientation relative to magnetic north, or null if `sample` defines none. */
export function computeOrientation(sample: MotionSample): Orientation | null {
  const isIos = sample.platform === "ios";
  if ("rotation" in sample) {
    // On iOS it is the x axis that points north at alpha 0.
    const alpha = sample.rotation.alpha + (isIos ? Math.PI / 2 : 0);
    return convertRotation({ ...sample.rotation, alpha });
  }
  // At rest, iOS reports gravity and Android the force that opposes it.
  return createOrientation(scaleVector(sample.acceleration, isIos ? -1 : 1), sample.magneticField);
}

/** Converts magnetic to true north. `declinationDeg` is positive to the east. */
export function applyDeclination(
  { east, north, up }: Orientation,
  declinationDeg: number,
): Orientation {
  const angle = declinationDeg * RADIANS_PER_DEGREE;
  const trueNorth = addVectors(
    scaleVector(north, Math.cos(angle)),
    scaleVector(east, -Math.sin(angle)),
  );
  return { east: computeCrossProduct(trueNorth, up), north: trueNorth, up };
}

/** A low-pass filter on the axes, which unlike angles have no discontinuity at north. */
export function smoothOrientation(
  previous: Orientation,
  next: Orientation,
  weight: number,
): Orientation {
  const up = interpolateVector(previous.up, next.up, weight);
  return createOrientation(up, interpolateVector(previous.north, next.north, weight)) ?? next;
}

/** Returns degrees clockwise from north: of the camera, or of the top edge of a level phone. */
export function computeHeading({ east, north, up }: Orientation): number {
  const isLevel = up.z > MAX_UPRIGHT_UP_Z;
  const angle = isLevel ? Math.atan2(east.y, north.y) : Math.atan2(-east.z, -north.z);
  return angle / RADIANS_PER_DEGREE;
}

/** A strength that the Earth's field has nowhere means iron nearby or a lost calibration. */
export function isMagneticFieldDisturbed(strengthMicrotesla: number): boolean {
  const { min, max } = EARTH_FIELD_MICROTESLA;
  return strengthMicrotesla < min || strengthMicrotesla > max;
}

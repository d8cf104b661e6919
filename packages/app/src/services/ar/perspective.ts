import type { Size } from "../geometry/mercator";
import { RADIANS_PER_DEGREE, type Point } from "../geometry/plane";
import { listEdges } from "../geometry/polygon";
import type { Orientation } from "./orientation";
import { computeDotProduct, interpolateVector, type Vector } from "./vector";

const CAMERA_HEIGHT_M = 1.5;
/** expo-camera reports no field of view. This is the long side of a typical 4:3 main camera. */
const FIELD_OF_VIEW_DEG = 66;
const SENSOR_ASPECT_RATIO = 4 / 3;
const MIN_DEPTH_M = 0.1;
/** Keeps the edges that clipping adds, and their strokes, outside the view. */
const CLIP_MARGIN = 30;

/** Its inputs are metres east (x) and north (y) of the phone, and above the ground (z). */
interface Perspective {
  /** Returns null for a point that is out of view. */
  projectPoint: (point: Vector) => Point | null;
  /** Returns the visible part of a polygon, which can be empty. */
  projectRing: (ring: readonly Vector[]) => Point[];
}

/** Returns a value that is positive on the visible side of a plane, and linear in `point`. */
type ClipPlane = (point: Vector) => number;

/** Returns the focal length in points of a portrait preview that is cropped to fill `size`. */
export function computeFocalLength({ width, height }: Size): number {
  const longSide = Math.max(height, width * SENSOR_ASPECT_RATIO);
  return longSide / 2 / Math.tan((FIELD_OF_VIEW_DEG / 2) * RADIANS_PER_DEGREE);
}

/** One pass of the Sutherland–Hodgman algorithm. */
function clipRing(ring: Vector[], measureSide: ClipPlane): Vector[] {
  if (ring.every((point) => measureSide(point) >= 0)) return ring;
  return listEdges(ring).flatMap(([start, end]) => {
    const [startSide, endSide] = [measureSide(start), measureSide(end)];
    const points = startSide >= 0 ? [start] : [];
    if (startSide * endSide < 0)
      points.push(interpolateVector(start, end, startSide / (startSide - endSide)));
    return points;
  });
}

/** Returns the pinhole projection of the rear camera onto a view of `size`. */
export function createPerspective({ east, north, up }: Orientation, size: Size): Perspective {
  const focalLength = computeFocalLength(size);
  const rightAxis = { x: east.x, y: north.x, z: up.x };
  const downAxis = { x: -east.y, y: -north.y, z: -up.y };
  const depthAxis = { x: -east.z, y: -north.z, z: -up.z };
  const maxSlopeX = (size.width / 2 + CLIP_MARGIN) / focalLength;
  const maxSlopeY = (size.height / 2 + CLIP_MARGIN) / focalLength;
  const frustum: ClipPlane[] = [
    ({ z }) => z - MIN_DEPTH_M,
    ({ x, z }) => maxSlopeX * z - x,
    ({ x, z }) => maxSlopeX * z + x,
    ({ y, z }) => maxSlopeY * z - y,
    ({ y, z }) => maxSlopeY * z + y,
  ];

  function convertToCameraAxes(point: Vector): Vector {
    const offset = { x: point.x, y: point.y, z: point.z - CAMERA_HEIGHT_M };
    return {
      x: computeDotProduct(offset, rightAxis),
      y: computeDotProduct(offset, downAxis),
      z: computeDotProduct(offset, depthAxis),
    };
  }

  function convertToView({ x, y, z }: Vector): Point {
    return {
      x: size.width / 2 + (focalLength * x) / z,
      y: size.height / 2 + (focalLength * y) / z,
    };
  }

  return {
    projectPoint(point) {
      const cameraPoint = convertToCameraAxes(point);
      const isVisible = frustum.every((measureSide) => measureSide(cameraPoint) >= 0);
      return isVisible ? convertToView(cameraPoint) : null;
    },
    projectRing: (ring) =>
      frustum.reduce(clipRing, ring.map(convertToCameraAxes)).map(convertToView),
  };
}

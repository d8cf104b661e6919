/** Turns the line of a walk around a field into a boundary. */
import { MAX_CORNER_COUNT, MIN_CORNER_COUNT } from "../fields/boundaryRules";
import {
  computeCenter,
  createLocalPlane,
  roundPosition,
  type Point,
  type Position,
} from "../geometry/plane";
import { listEdges, measureArea, measureDistanceToEdge } from "../geometry/polygon";
import { selectLap } from "./lapSelection";
import { removeCrossings } from "./ringRepair";

/** Bends within this distance of a straight edge are GPS noise. */
const MAX_DEVIATION_M = 3;
const MAX_AREA_CHANGE = 0.01;

/** Returns the point of `ring` that lies furthest from the edges between the `kept` ones. */
function findFurthestPoint(ring: Point[], kept: Point[]): { point?: Point; distanceM: number } {
  const edges = listEdges(kept);
  let edgeIndex = -1;
  let furthest: ReturnType<typeof findFurthestPoint> = { distanceM: 0 };
  for (const point of ring) {
    if (point === kept[edgeIndex + 1]) edgeIndex += 1;
    const edge = edges.at(edgeIndex);
    const distanceM = edge ? measureDistanceToEdge(edge, point) : Math.hypot(point.x, point.y);
    if (distanceM > furthest.distanceM) furthest = { point, distanceM };
  }
  return furthest;
}

function hasSameArea(ring: Point[], originalRing: Point[]): boolean {
  const area = measureArea(originalRing);
  return Math.abs(measureArea(ring) - area) <= MAX_AREA_CHANGE * area;
}

/** Douglas-Peucker in order of deviation, so that it can stop on the area and the corner limit. */
function simplifyRing(ring: Point[]): Point[] {
  const keptPoints = new Set<Point>();
  let kept: Point[] = [];
  while (kept.length < MAX_CORNER_COUNT) {
    const { point, distanceM } = findFurthestPoint(ring, kept);
    if (!point || (distanceM <= MAX_DEVIATION_M && hasSameArea(removeCrossings(kept), ring))) break;
    keptPoints.add(point);
    kept = ring.filter((candidate) => keptPoints.has(candidate));
  }
  // A straightened edge can cross a narrow part of the ring.
  return removeCrossings(kept);
}

function transformOnPlane(positions: Position[], transform: (points: Point[]) => Point[]) {
  if (positions.length <= MIN_CORNER_COUNT) return positions;
  const plane = createLocalPlane(computeCenter(positions));
  return transform(positions.map(plane.project)).map(plane.unproject).map(roundPosition);
}

/** Returns the ring that `trace` encloses, cleared of overshoot and jitter loops. */
export function closeTrace(trace: Position[]): Position[] {
  return transformOnPlane(trace, (points) => removeCrossings(selectLap(points)));
}

/** Returns the corners of a closed trace: at most 200, with its area within 1 % if they suffice. */
export function simplifyTrace(ring: Position[]): Position[] {
  return transformOnPlane(ring, simplifyRing);
}

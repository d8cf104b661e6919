/** Turns the GPS fixes of a walk around a field into a boundary. */
import { MAX_CORNER_COUNT, MIN_CORNER_COUNT } from "../fields/boundaryRules";
import {
  computeCenter,
  createLocalPlane,
  measureDistance,
  roundPosition,
  type Point,
  type Position,
} from "../geometry/plane";
import {
  computeCrossProduct,
  findIntersection,
  listEdges,
  measureArea,
  measureDistanceToEdge,
  measureLength,
  type Edge,
} from "../geometry/polygon";
import type { LocationFix } from "../platform/location";

export const MAX_ACCURACY_M = 10;
const POINT_SPACING_M = 2;
/** Two points of a trace that are this close can be the ends of a lap. */
const MAX_CLOSING_GAP_M = 8;
/** The area that a metre of trace must enclose to count as boundary, not as a path to it. */
const MIN_AREA_PER_METRE_M2 = 2;
/** A smaller loop is a detour. The share is below 1/2 because two laps count the area twice. */
const MIN_LAP_AREA_SHARE = 0.3;
/** Bends within this distance of a straight edge are GPS noise. */
const MAX_DEVIATION_M = 3;
const MAX_AREA_CHANGE = 0.01;

/** Returns `trace` with `fix` appended, or `trace` itself if the fix is too weak or too close. */
export function extendTrace(trace: Position[], fix: LocationFix): Position[] {
  const lastPosition = trace.at(-1);
  if (fix.accuracyM > MAX_ACCURACY_M) return trace;
  if (lastPosition && measureDistance(lastPosition, fix) < POINT_SPACING_M) return trace;
  return [...trace, roundPosition(fix)];
}

export function measureTraceLength(trace: readonly Position[]): number {
  return listEdges(trace)
    .slice(0, -1)
    .reduce((lengthM, [start, end]) => lengthM + measureDistance(start, end), 0);
}

/** Returns one lap of `points`, without the approach to the field and the overshoot at the end. */
function selectLap(points: Point[]): Point[] {
  const origin = { x: 0, y: 0 };
  let sweptArea = 0;
  let walkedLength = 0;
  const totals = points.map((point, index) => {
    const edge = [points[index - 1] ?? point, point] as const;
    sweptArea += computeCrossProduct(edge, origin) / 2;
    walkedLength += measureLength(edge);
    return { point, index, sweptArea, walkedLength };
  });

  let best = { startIndex: 0, endIndex: 0, area: 0, score: 0 };
  for (const start of totals) {
    for (const end of totals.slice(start.index + 1)) {
      const closingEdge = [end.point, start.point] as const;
      const gapM = measureLength(closingEdge);
      if (gapM > MAX_CLOSING_GAP_M) continue;
      const area = Math.abs(
        end.sweptArea - start.sweptArea + computeCrossProduct(closingEdge, origin) / 2,
      );
      const score = area - MIN_AREA_PER_METRE_M2 * (end.walkedLength - start.walkedLength + gapM);
      if (score > best.score) best = { startIndex: start.index, endIndex: end.index, area, score };
    }
  }
  const isFullLap = best.area > MIN_LAP_AREA_SHARE * measureArea(points);
  return isFullLap ? points.slice(best.startIndex, best.endIndex + 1) : points;
}

/** Splits `ring` at each self-intersection and keeps the larger part. */
function removeLoops(ring: Point[]): Point[] {
  let edges = listEdges(ring);
  // A Set's iterator also visits the edges that are added during the loop.
  const uncheckedEdges = new Set(edges);
  for (const edge of uncheckedEdges) {
    const index = edges.indexOf(edge);
    if (index < 0) continue;
    const otherEdges = [...edges.slice(index + 1), ...edges.slice(0, index)];
    // The first and the last of the other edges share a vertex with this one.
    const crossedEdge = otherEdges.slice(1, -1).find((other) => findIntersection(edge, other));
    if (!crossedEdge) continue;
    const crossedIndex = otherEdges.indexOf(crossedEdge);
    const firstPart: Edge[] = [[crossedEdge[0], edge[1]], ...otherEdges.slice(0, crossedIndex)];
    const secondPart: Edge[] = [[edge[0], crossedEdge[1]], ...otherEdges.slice(crossedIndex + 1)];
    const isFirstLarger =
      measureArea(listVertices(firstPart)) > measureArea(listVertices(secondPart));
    edges = isFirstLarger ? firstPart : secondPart;
    edges.forEach((keptEdge) => uncheckedEdges.add(keptEdge));
  }
  return listVertices(edges);
}

function listVertices(edges: Edge[]): Point[] {
  return edges.map(([start]) => start);
}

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
    if (!point || (distanceM <= MAX_DEVIATION_M && hasSameArea(removeLoops(kept), ring))) break;
    keptPoints.add(point);
    kept = ring.filter((candidate) => keptPoints.has(candidate));
  }
  // A straightened edge can cross a narrow part of the ring.
  return removeLoops(kept);
}

function transformOnPlane(positions: Position[], transform: (points: Point[]) => Point[]) {
  if (positions.length <= MIN_CORNER_COUNT) return positions;
  const plane = createLocalPlane(computeCenter(positions));
  return transform(positions.map(plane.project)).map(plane.unproject).map(roundPosition);
}

/** Returns the ring that `trace` encloses, cleared of overshoot and jitter loops. */
export function closeTrace(trace: Position[]): Position[] {
  return transformOnPlane(trace, (points) => removeLoops(selectLap(points)));
}

/** Returns the corners of a closed trace: at most 200, with its area within 1 % if they suffice. */
export function simplifyTrace(ring: Position[]): Position[] {
  return transformOnPlane(ring, simplifyRing);
}

/** The server's boundary rules, for use offline. Both sides test against boundary_cases.json. */
import {
  computeCenter,
  createLocalPlane,
  roundPosition,
  type Point,
  type Position,
} from "../geometry/plane";
import {
  findIntersection,
  isOnEdge,
  listEdges,
  measureArea,
  measureLength,
  type Edge,
} from "../geometry/polygon";

export const MIN_CORNER_COUNT = 3;
export const MAX_CORNER_COUNT = 200;
export const MIN_AREA_HA = 0.05;
export const MAX_AREA_HA = 500;
const MAX_SPAN_M = 10_000;
const SQUARE_METRES_PER_HECTARE = 10_000;

type BoundaryError =
  | "boundary_too_few_corners"
  | "boundary_too_many_corners"
  | "boundary_crosses_itself"
  | "boundary_too_small"
  | "boundary_too_large";

export interface BoundaryCheck {
  error: BoundaryError | null;
  areaHa: number;
  /** Edge i runs from corner i to the next corner. */
  crossingEdgeIndices: number[];
}

function projectCorners(corners: readonly Position[]): Point[] {
  const positions = corners.map(roundPosition);
  return positions.map(createLocalPlane(computeCenter(positions)).project);
}

export function measureAreaHa(corners: readonly Position[]): number {
  return measureArea(projectCorners(corners)) / SQUARE_METRES_PER_HECTARE;
}

/** Consecutive edges share a corner, so they conflict only if the second runs back on the first. */
function isOverlappingPrevious(first: Edge, second: Edge): boolean {
  return isOnEdge(first, second[1]) || isOnEdge(second, first[0]);
}

function listCrossingEdges(edges: readonly Edge[]): Edge[] {
  return edges.filter((edge, index) =>
    edges.some((other, otherIndex) => {
      if (otherIndex === index) return false;
      if (otherIndex === (index + 1) % edges.length) return isOverlappingPrevious(edge, other);
      if (index === (otherIndex + 1) % edges.length) return isOverlappingPrevious(other, edge);
      return findIntersection(edge, other) !== undefined;
    }),
  );
}

export function checkBoundary(corners: readonly Position[]): BoundaryCheck {
  const ring = projectCorners(corners);
  const allEdges = listEdges(ring);
  const edges = allEdges.filter((edge) => measureLength(edge) > 0);
  const crossingEdges = edges.length < MIN_CORNER_COUNT ? [] : listCrossingEdges(edges);
  const areaHa = measureAreaHa(corners);
  // The plane's origin is the centre of the bounding box.
  const spanM = 2 * Math.max(...ring.flatMap(({ x, y }) => [x, y]));
  const rules: [BoundaryError, isViolated: boolean][] = [
    ["boundary_too_few_corners", edges.length < MIN_CORNER_COUNT],
    ["boundary_too_many_corners", edges.length > MAX_CORNER_COUNT],
    ["boundary_crosses_itself", crossingEdges.length > 0],
    ["boundary_too_large", spanM > MAX_SPAN_M || areaHa > MAX_AREA_HA],
    ["boundary_too_small", areaHa < MIN_AREA_HA],
  ];
  return {
    error: rules.find(([, isViolated]) => isViolated)?.[0] ?? null,
    areaHa,
    crossingEdgeIndices: crossingEdges.map((edge) => allEdges.indexOf(edge)),
  };
}

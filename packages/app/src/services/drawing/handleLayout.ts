import type { Size } from "../geometry/mercator";
import type { Point } from "../geometry/plane";
import { listEdges, measureDistanceToEdge, measureLength } from "../geometry/polygon";

const MIN_HANDLE_SPACING = 26;
const MAX_EDGE_TAP_DISTANCE = 28;

export function isInView({ x, y }: Point, size: Size, margin: number): boolean {
  return x >= margin && y >= margin && x <= size.width - margin && y <= size.height - margin;
}

/** Returns the indices of the corners that get a handle. Zooming in reveals the crowded ones. */
export function listHandleIndices(
  points: readonly Point[],
  size: Size,
  selectedIndex: number | null,
): number[] {
  const shownPoints: Point[] = [];
  return points.flatMap((point, index) => {
    const isCrowded = shownPoints.some(
      (shown) => measureLength([shown, point]) < MIN_HANDLE_SPACING,
    );
    if (index !== selectedIndex && (isCrowded || !isInView(point, size, 0))) return [];
    shownPoints.push(point);
    return [index];
  });
}

/** Returns the index of the edge that a finger at `tap` means, or null if none is near. */
export function findTappedEdgeIndex(points: readonly Point[], tap: Point): number | null {
  const distances = listEdges(points).map((edge) => measureDistanceToEdge(edge, tap));
  const minDistance = Math.min(...distances);
  return minDistance <= MAX_EDGE_TAP_DISTANCE ? distances.indexOf(minDistance) : null;
}

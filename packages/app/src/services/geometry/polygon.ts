import type { Point } from "./plane";

export type Edge<Vertex = Point> = readonly [start: Vertex, end: Vertex];

/** Returns the edges of a ring. The last one closes it. */
export function listEdges<Vertex>(ring: readonly Vertex[]): Edge<Vertex>[] {
  return ring.map((start, index) => [start, ring[(index + 1) % ring.length] ?? start]);
}

export function measureLength([start, end]: Edge): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

export function interpolatePoint([start, end]: Edge, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** Returns twice the area of the triangle, positive when `point` is to the left of the edge. */
export function computeCrossProduct([start, end]: Edge, point: Point): number {
  return (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
}

export function measureArea(ring: readonly Point[]): number {
  const origin = { x: 0, y: 0 };
  const sum = listEdges(ring).reduce((total, edge) => total + computeCrossProduct(edge, origin), 0);
  return Math.abs(sum) / 2;
}

export function containsPoint(ring: readonly Point[], point: Point): boolean {
  const crossedEdges = listEdges(ring).filter(([start, end]) => {
    if (start.y > point.y === end.y > point.y) return false;
    return point.x < interpolatePoint([start, end], (point.y - start.y) / (end.y - start.y)).x;
  });
  return crossedEdges.length % 2 === 1;
}

export function measureDistanceToEdge(edge: Edge, point: Point): number {
  const [start, end] = edge;
  const dotProduct =
    (point.x - start.x) * (end.x - start.x) + (point.y - start.y) * (end.y - start.y);
  const fraction = dotProduct <= 0 ? 0 : Math.min(1, dotProduct / measureLength(edge) ** 2);
  return measureLength([point, interpolatePoint(edge, fraction)]);
}

/** Returns the distance to the nearest edge, from inside the ring as well. */
export function measureDistanceToRing(ring: readonly Point[], point: Point): number {
  return Math.min(...listEdges(ring).map((edge) => measureDistanceToEdge(edge, point)));
}

function isWithinBounds([start, end]: Edge, { x, y }: Point): boolean {
  return (x - start.x) * (x - end.x) <= 0 && (y - start.y) * (y - end.y) <= 0;
}

export function isOnEdge(edge: Edge, point: Point): boolean {
  return computeCrossProduct(edge, point) === 0 && isWithinBounds(edge, point);
}

/** Returns a point at which the edges cross or touch. */
export function findIntersection(first: Edge, second: Edge): Point | undefined {
  const startSide = computeCrossProduct(first, second[0]);
  const endSide = computeCrossProduct(first, second[1]);
  if (startSide * endSide > 0) return undefined;
  if (computeCrossProduct(second, first[0]) * computeCrossProduct(second, first[1]) > 0) {
    return undefined;
  }
  if (startSide !== endSide) return interpolatePoint(second, startSide / (startSide - endSide));
  return (
    second.find((point) => isOnEdge(first, point)) ?? first.find((point) => isOnEdge(second, point))
  );
}

/** Returns twice the area divided by the perimeter, which is the width of a long strip. */
export function measureMeanWidth(ring: readonly Point[]): number {
  const perimeter = listEdges(ring).reduce((total, edge) => total + measureLength(edge), 0);
  return perimeter > 0 ? (2 * measureArea(ring)) / perimeter : 0;
}

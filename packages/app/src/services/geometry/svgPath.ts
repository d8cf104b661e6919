import { listCorners, type GeoPolygon, type Point, type Projection } from "./plane";

export function createLinePath(points: readonly Point[]): string {
  return points
    .map(({ x, y }, index) => `${index === 0 ? "M" : "L"}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join("");
}

export function createRingPath(points: readonly Point[]): string {
  return points.length === 0 ? "" : `${createLinePath(points)}Z`;
}

export function createPolygonPath(polygon: GeoPolygon, projection: Projection): string {
  return createRingPath(listCorners(polygon).map(projection.project));
}

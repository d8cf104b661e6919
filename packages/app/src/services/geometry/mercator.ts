import { RADIANS_PER_DEGREE, type Point, type Position, type Projection } from "./plane";

/** The width of the world in points at zoom 0, as in Google Maps. */
const WORLD_SIZE = 256;
export const MAX_ZOOM = 20;

/** The centre of a north-up Web Mercator map. */
export interface MapCamera extends Position {
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Padding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export function createPadding(length: number): Padding {
  return { top: length, right: length, bottom: length, left: length };
}

export function projectToWorld({ lat, lon }: Position): Point {
  const northing = Math.atanh(Math.sin(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
  return { x: (0.5 + lon / 360) * WORLD_SIZE, y: (0.5 - northing) * WORLD_SIZE };
}

function unprojectFromWorld({ x, y }: Point): Position {
  const latitude = Math.asin(Math.tanh((0.5 - y / WORLD_SIZE) * 2 * Math.PI));
  return { lat: latitude / RADIANS_PER_DEGREE, lon: (x / WORLD_SIZE - 0.5) * 360 };
}

/** Returns the projection onto a view of `size`, whose origin is its top left corner. */
export function createProjection(camera: MapCamera, size: Size): Projection {
  const center = projectToWorld(camera);
  const scale = 2 ** camera.zoom;
  return {
    project(position) {
      const { x, y } = projectToWorld(position);
      return {
        x: (x - center.x) * scale + size.width / 2,
        y: (y - center.y) * scale + size.height / 2,
      };
    },
    unproject: ({ x, y }) =>
      unprojectFromWorld({
        x: (x - size.width / 2) / scale + center.x,
        y: (y - size.height / 2) / scale + center.y,
      }),
  };
}

/** Returns the zoom at which `longitudeSpan` degrees fill `width` points. */
export function computeZoom(longitudeSpan: number, width: number): number {
  return Math.log2((360 * width) / (WORLD_SIZE * longitudeSpan));
}

/** Returns the closest camera that shows `positions` inside the padding of a view of `size`. */
export function fitCamera(
  positions: readonly Position[],
  size: Size,
  padding: Padding,
  maxZoom = MAX_ZOOM,
): MapCamera {
  const points = positions.map(projectToWorld);
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  const scale = Math.min(
    Math.max(1, size.width - padding.left - padding.right) / (right - left),
    Math.max(1, size.height - padding.top - padding.bottom) / (bottom - top),
    2 ** maxZoom,
  );
  const center = unprojectFromWorld({
    x: (left + right + (padding.right - padding.left) / scale) / 2,
    y: (top + bottom + (padding.bottom - padding.top) / scale) / 2,
  });
  return { ...center, zoom: Math.log2(scale) };
}

import type { Schemas } from "@neerbhoomi/api";

const WGS84_SEMI_MAJOR_AXIS_M = 6_378_137;
const WGS84_ECCENTRICITY_SQUARED = 0.00669437999014;
/** About 1 cm, as the server stores it. */
const COORDINATE_DIGITS = 7;

export const RADIANS_PER_DEGREE = Math.PI / 180;

export type GeoPolygon = Schemas["GeoPolygon"];

export interface Position {
  lat: number;
  lon: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Projection {
  project: (position: Position) => Point;
  unproject: (point: Point) => Position;
}

/** Returns the plane on which x is metres east and y is metres north of `origin`. */
export function createLocalPlane(origin: Position): Projection {
  const latitude = origin.lat * RADIANS_PER_DEGREE;
  const curvature = 1 - WGS84_ECCENTRICITY_SQUARED * Math.sin(latitude) ** 2;
  const normalRadiusM = WGS84_SEMI_MAJOR_AXIS_M / Math.sqrt(curvature);
  const meridianRadiusM = (normalRadiusM * (1 - WGS84_ECCENTRICITY_SQUARED)) / curvature;
  const metresPerDegreeLat = meridianRadiusM * RADIANS_PER_DEGREE;
  const metresPerDegreeLon = normalRadiusM * Math.cos(latitude) * RADIANS_PER_DEGREE;
  return {
    project: ({ lat, lon }) => ({
      x: (lon - origin.lon) * metresPerDegreeLon,
      y: (lat - origin.lat) * metresPerDegreeLat,
    }),
    unproject: ({ x, y }) => ({
      lat: origin.lat + y / metresPerDegreeLat,
      lon: origin.lon + x / metresPerDegreeLon,
    }),
  };
}

/** Returns the centre of the bounding box of `positions`. */
export function computeCenter(positions: readonly Position[]): Position {
  const lats = positions.map(({ lat }) => lat);
  const lons = positions.map(({ lon }) => lon);
  return {
    lat: (Math.min(...lats) + Math.max(...lats)) / 2,
    lon: (Math.min(...lons) + Math.max(...lons)) / 2,
  };
}

/** Returns the distance in metres. */
export function measureDistance(start: Position, end: Position): number {
  const { x, y } = createLocalPlane(start).project(end);
  return Math.hypot(x, y);
}

export function roundPosition({ lat, lon }: Position): Position {
  return {
    lat: Number(lat.toFixed(COORDINATE_DIGITS)),
    lon: Number(lon.toFixed(COORDINATE_DIGITS)),
  };
}

/** Returns the ring of `polygon` without its closing position. */
export function listCorners(polygon: GeoPolygon): Position[] {
  return (polygon.coordinates[0] ?? []).slice(0, -1).map(([lon, lat]) => ({ lat, lon }));
}

export function createPolygon(corners: readonly Position[]): GeoPolygon {
  const ring = [...corners, ...corners.slice(0, 1)].map(roundPosition);
  return { type: "Polygon", coordinates: [ring.map(({ lat, lon }) => [lon, lat])] };
}

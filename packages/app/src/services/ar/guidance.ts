import type { Schemas } from "@neerbhoomi/api";
import type { Field } from "../fields/field";
import {
  createLocalPlane,
  listCorners,
  measureDistance,
  RADIANS_PER_DEGREE,
  type GeoPolygon,
  type Position,
} from "../geometry/plane";
import { containsPoint, measureDistanceToRing } from "../geometry/polygon";
import type { LocationFix } from "../platform/location";

/** From further away, the whole field is a line on the horizon. */
const MAX_FIELD_DISTANCE_M = 200;
const MAX_AHEAD_ANGLE_DEG = 20;
const MIN_BEHIND_ANGLE_DEG = 135;
const COMPASS_POINTS = [
  "north",
  "northEast",
  "east",
  "southEast",
  "south",
  "southWest",
  "west",
  "northWest",
] as const;

export interface Guidance {
  /** From far away it is the field; otherwise the class of the nearest target zone. */
  target: "field" | "stressed" | "watch";
  /** The centre of the field or zone. */
  destination: Position;
  /** To the edge of the field or zone; 0 inside the zone. */
  distanceM: number;
  bearingDeg: number;
}

/**
 * Returns the stressed zones, or without any the zones to watch. The server counts neither in a
 * small or ripening crop, or in a drop that may be haze.
 */
export function listTargetZones({ zones, overview: { image } }: Field): Schemas["FieldZone"][] {
  if (!image) return [];
  return zones
    .flatMap((zone) => {
      const level = image.zoneLevels[zone.zoneId];
      return level == null ? [] : [{ zone, level }];
    })
    .sort((a, b) => a.level - b.level)
    .slice(0, image.affectedZoneCount)
    .map(({ zone }) => zone);
}

/** Returns metres, and 0 from inside `polygon`. */
export function measureDistanceToPolygon(position: Position, polygon: GeoPolygon): number {
  const ring = listCorners(polygon).map(createLocalPlane(position).project);
  const origin = { x: 0, y: 0 };
  return containsPoint(ring, origin) ? 0 : measureDistanceToRing(ring, origin);
}

/** Returns null at a field that has no target zone. */
export function computeGuidance(field: Field, position: Position): Guidance | null {
  function createGuidance(target: Guidance["target"], { lat, lon }: Position, distanceM: number) {
    const { x, y } = createLocalPlane(position).project({ lat, lon });
    const bearingDeg = Math.atan2(x, y) / RADIANS_PER_DEGREE;
    return { target, destination: { lat, lon }, distanceM, bearingDeg };
  }

  const fieldDistanceM = measureDistanceToPolygon(position, field.boundary);
  if (fieldDistanceM > MAX_FIELD_DISTANCE_M)
    return createGuidance("field", field.centroid, fieldDistanceM);

  const [nearest] = listTargetZones(field)
    .map((zone) => ({ zone, distanceM: measureDistanceToPolygon(position, zone.polygon) }))
    .sort((a, b) => a.distanceM - b.distanceM);
  if (!nearest) return null;
  const isStressed = field.overview.image?.condition === "stressed";
  return createGuidance(isStressed ? "stressed" : "watch", nearest.zone, nearest.distanceM);
}

/** Names the turn from `headingDeg` to `bearingDeg`. */
export function classifyTurn(headingDeg: number, bearingDeg: number) {
  const angleDeg = ((bearingDeg - headingDeg + 540) % 360) - 180;
  if (Math.abs(angleDeg) <= MAX_AHEAD_ANGLE_DEG) return "ahead";
  if (Math.abs(angleDeg) >= MIN_BEHIND_ANGLE_DEG) return "behind";
  return angleDeg > 0 ? "right" : "left";
}

export function getCompassPoint(bearingDeg: number) {
  return COMPASS_POINTS.at(Math.round(bearingDeg / 45)) ?? "north";
}

/** Halves a movement that is within the accuracy of `next`, and follows a larger one at once. */
export function smoothFix(previous: LocationFix | null, next: LocationFix): LocationFix {
  if (!previous || measureDistance(previous, next) > next.accuracyM) return next;
  return { ...next, lat: (previous.lat + next.lat) / 2, lon: (previous.lon + next.lon) / 2 };
}

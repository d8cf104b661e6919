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

interface Target {
  zone: Schemas["FieldZone"];
  target: "stressed" | "watch";
  finding: Schemas["FieldFinding"];
}

interface Course {
  /** The centre of the field or zone. */
  destination: Position;
  /** To the edge of the field or zone; 0 inside the zone. */
  distanceM: number;
  bearingDeg: number;
}

/** From far away it leads to the field, and otherwise to the nearest target zone. */
export type Guidance = Course & ({ target: "field" } | Target);

/** Returns the stressed zones of the image's findings, or without any their zones to watch. */
export function listTargets({ zones, overview: { image, findings } }: Field): Target[] {
  // A finding without zones covers those that no other one has.
  const imageFindings = findings.filter((finding) => finding.indexName !== null);
  const wholeFieldFinding = imageFindings.find(({ zoneIds }) => zoneIds.length === 0);
  const targets = zones.flatMap((zone) => {
    const target = image?.zoneConditions[zone.zoneId];
    const finding =
      imageFindings.find(({ zoneIds }) => zoneIds.includes(zone.zoneId)) ?? wholeFieldFinding;
    const isMarked = target === "stressed" || target === "watch";
    return finding && isMarked ? [{ zone, target, finding }] : [];
  });
  const stressedTargets = targets.filter(({ target }) => target === "stressed");
  return stressedTargets.length > 0 ? stressedTargets : targets;
}

/** Returns metres, and 0 from inside `polygon`. */
export function measureDistanceToPolygon(position: Position, polygon: GeoPolygon): number {
  const ring = listCorners(polygon).map(createLocalPlane(position).project);
  const origin = { x: 0, y: 0 };
  return containsPoint(ring, origin) ? 0 : measureDistanceToRing(ring, origin);
}

/** Returns null at a field that has no target zone. */
export function computeGuidance(field: Field, position: Position): Guidance | null {
  function createCourse({ lat, lon }: Position, polygon: GeoPolygon): Course {
    const { x, y } = createLocalPlane(position).project({ lat, lon });
    return {
      destination: { lat, lon },
      distanceM: measureDistanceToPolygon(position, polygon),
      bearingDeg: Math.atan2(x, y) / RADIANS_PER_DEGREE,
    };
  }

  const fieldCourse = createCourse(field.centroid, field.boundary);
  if (fieldCourse.distanceM > MAX_FIELD_DISTANCE_M) return { ...fieldCourse, target: "field" };

  const [nearest] = listTargets(field)
    .map((target) => ({ ...target, ...createCourse(target.zone, target.zone.polygon) }))
    .sort((a, b) => a.distanceM - b.distanceM);
  return nearest ?? null;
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

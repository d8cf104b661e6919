import type { Schemas } from "@neerbhoomi/api";
import { computeCenter, measureDistance } from "../geometry/plane";

/** The scale spans at least these factors, so that noise does not look like a dry patch. */
const MAX_LOW_FACTOR = 0.94;
const MIN_HIGH_FACTOR = 1.1;
/** Labels are at least this fraction of the field's radius apart. */
const MIN_LABEL_DISTANCE_FRACTION = 0.6;

type DepthZone = Schemas["FieldZone"] & { factor: number; isCovered: boolean };

interface DepthScale {
  lowFactor: number;
  highFactor: number;
}

export function createDepthScale(zones: readonly Pick<DepthZone, "factor">[]): DepthScale {
  const factors = zones.map(({ factor }) => factor);
  return {
    lowFactor: Math.min(MAX_LOW_FACTOR, ...factors),
    highFactor: Math.max(MIN_HIGH_FACTOR, ...factors),
  };
}

export function getColorIndex(scale: DepthScale, factor: number, colorCount: number): number {
  const fraction = (factor - scale.lowFactor) / (scale.highFactor - scale.lowFactor);
  return Math.min(colorCount - 1, Math.floor(fraction * colorCount));
}

/** Returns the deepest, the shallowest and the central zone, where their labels do not collide. */
export function selectLabelledZones(zones: readonly DepthZone[]): DepthZone[] {
  const visibleZones = zones.filter((zone) => !zone.isCovered);
  if (visibleZones.length === 0) return [];
  const center = computeCenter(zones);
  const radiusM = Math.max(...zones.map((zone) => measureDistance(zone, center)));
  const byCentrality = [...visibleZones].sort(
    (a, b) => measureDistance(a, center) - measureDistance(b, center),
  );
  const candidates = [
    byCentrality.reduce((deepest, zone) => (zone.factor > deepest.factor ? zone : deepest)),
    byCentrality.reduce((shallowest, zone) =>
      zone.factor < shallowest.factor ? zone : shallowest,
    ),
    ...byCentrality.slice(0, 1),
  ];

  const labelledZones: DepthZone[] = [];
  for (const candidate of candidates) {
    const isDistinct = labelledZones.every(
      (zone) =>
        zone.factor !== candidate.factor &&
        measureDistance(zone, candidate) >= MIN_LABEL_DISTANCE_FRACTION * radiusM,
    );
    if (isDistinct) labelledZones.push(candidate);
  }
  return labelledZones;
}

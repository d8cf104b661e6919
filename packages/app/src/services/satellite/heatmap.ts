import type { Schemas } from "@neerbhoomi/api";
import { findZoneValue, type ClearScene, type IndexName } from "./scenes";

type Zone = Pick<Schemas["FieldZone"], "zoneId" | "areaHa">;

const LEVELS = [0, 1, 2, 3, 4, 5];
const STRESS_CONDITIONS: readonly ZoneCondition[] = ["stressed", "watch", "healthy"];
const UNCOLORED_CONDITIONS: readonly ZoneCondition[] = ["unconfirmed", "not_crop", "covered"];
const LEGEND_ORDER: readonly ZoneCondition[] = [
  ...STRESS_CONDITIONS,
  "small",
  "ripening",
  "checked",
  ...UNCOLORED_CONDITIONS,
];

export type ZoneCondition = Schemas["CropCondition"] | "covered";

interface Legend {
  /** The colours of the zones, worst first, with their fraction of the area. */
  segments: { level: number; color: string | undefined; fraction: number }[];
  /** Whole percentages that add up to 100. */
  conditions: { name: ZoneCondition; areaPct: number }[];
}

/** A zone whose value says nothing about the crop is hatched instead. */
export function isColored(condition: ZoneCondition): boolean {
  return !UNCOLORED_CONDITIONS.includes(condition);
}

export function getZoneCondition(
  scene: ClearScene,
  indexName: IndexName,
  zoneId: number,
): ZoneCondition {
  return findZoneValue(scene, indexName, zoneId)?.condition ?? "covered";
}

function getZoneLevel(scene: ClearScene, indexName: IndexName, zoneId: number): number | null {
  const zoneValue = findZoneValue(scene, indexName, zoneId);
  return zoneValue && isColored(zoneValue.condition) ? zoneValue.level : null;
}

/** `levels` is indexed by zoneId. */
export function colorZonesByLevel<Z extends Zone>(
  zones: readonly Z[],
  levels: readonly (number | null)[],
  healthScale: readonly string[],
): (Z & { color: string | undefined; isCovered: boolean })[] {
  return zones.map((zone) => {
    const level = levels[zone.zoneId] ?? null;
    const color = level === null ? undefined : healthScale[level];
    return { ...zone, color, isCovered: level === null };
  });
}

export function colorZones<Z extends Zone>(
  zones: readonly Z[],
  scene: ClearScene,
  indexName: IndexName,
  healthScale: readonly string[],
) {
  const levels = zones.map((zone) => getZoneLevel(scene, indexName, zone.zoneId));
  return colorZonesByLevel(zones, levels, healthScale);
}

/** Returns the fraction of the area of the zones whose id `isIncluded` accepts. */
export function measureAreaFraction(
  zones: readonly Zone[],
  isIncluded: (zoneId: number) => boolean,
): number {
  const sumAreas = (items: readonly Zone[]) => items.reduce((sum, zone) => sum + zone.areaHa, 0);
  return sumAreas(zones.filter((zone) => isIncluded(zone.zoneId))) / sumAreas(zones);
}

export function buildLegend(
  zones: readonly Zone[],
  scene: ClearScene,
  indexName: IndexName,
  healthScale: readonly string[],
): Legend {
  const segments = LEVELS.map((level) => ({
    level,
    color: healthScale[level],
    fraction: measureAreaFraction(zones, (id) => getZoneLevel(scene, indexName, id) === level),
  })).filter((segment) => segment.fraction > 0);

  const zoneConditions = zones.map((zone) => getZoneCondition(scene, indexName, zone.zoneId));
  const isAssessed = scene.canopyPhase === "grown" && !zoneConditions.includes("unconfirmed");
  const names = LEGEND_ORDER.filter(
    (name) => zoneConditions.includes(name) || (isAssessed && STRESS_CONDITIONS.includes(name)),
  );
  // Rounding the running total, not each fraction, keeps the sum at 100.
  let totalPct = 0;
  const conditions = names.map((name) => {
    const previousPct = totalPct;
    totalPct += 100 * measureAreaFraction(zones, (id) => zoneConditions[id] === name);
    return { name, areaPct: Math.round(totalPct) - Math.round(previousPct) };
  });
  return { segments, conditions };
}

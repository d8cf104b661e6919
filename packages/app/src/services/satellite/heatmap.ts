import type { Schemas } from "@neerbhoomi/api";
import { getLevelColor } from "./indexColors";
import { findZoneValue, type ClearScene, type IndexName } from "./scenes";

type Zone = Pick<Schemas["FieldZone"], "zoneId" | "areaHa">;

const LEVELS = [0, 1, 2, 3, 4, 5];
const STRESS_CLASSES = ["stressed", "watch", "healthy"] as const;

export type ShownClass = Schemas["CropCondition"] | "covered";

interface Legend {
  /** The colours of the clear zones, worst first, with their share of the area from 0 to 1. */
  segments: { level: number; color: string | undefined; share: number }[];
  /** Whole percentages that add up to 100. */
  classes: { name: ShownClass; areaPct: number }[];
}

/** A low value is not stress on a seedling or a ripe crop, or in a drop that may be haze. */
function convertZoneClass(scene: ClearScene, zoneClass: Schemas["ZoneClass"]): ShownClass {
  if (scene.canopyPhase !== "grown") return scene.canopyPhase;
  const mayBeHaze = scene.dropStatus === "unconfirmed" || scene.dropStatus === "reversed";
  return mayBeHaze && zoneClass !== "healthy" ? "unconfirmed" : zoneClass;
}

export function getShownClass(scene: ClearScene, indexName: IndexName, zoneId: number): ShownClass {
  const zoneValue = findZoneValue(scene, indexName, zoneId);
  return zoneValue ? convertZoneClass(scene, zoneValue.class) : "covered";
}

export function colorZones<Z extends Zone>(
  zones: readonly Z[],
  scene: ClearScene,
  indexName: IndexName,
  healthScale: readonly string[],
): (Z & { color: string | undefined; isCovered: boolean })[] {
  return zones.map((zone) => {
    const zoneValue = findZoneValue(scene, indexName, zone.zoneId);
    const color = zoneValue && getLevelColor(healthScale, zoneValue.level, scene.canopyPhase);
    return { ...zone, color, isCovered: !zoneValue };
  });
}

/** Returns the share of the area, from 0 to 1, of the zones whose id `isIncluded` accepts. */
export function measureAreaShare(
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
    color: getLevelColor(healthScale, level, scene.canopyPhase),
    share: measureAreaShare(zones, (id) => findZoneValue(scene, indexName, id)?.level === level),
  })).filter((segment) => segment.share > 0);

  const names = [...new Set(STRESS_CLASSES.map((name) => convertZoneClass(scene, name)))];
  if (scene.indices[indexName].zones.length < zones.length) names.push("covered");
  // Rounding the running total, not each share, keeps the sum at 100.
  let totalPct = 0;
  const classes = names.map((name) => {
    const previousPct = totalPct;
    totalPct += 100 * measureAreaShare(zones, (id) => getShownClass(scene, indexName, id) === name);
    return { name, areaPct: Math.round(totalPct) - Math.round(previousPct) };
  });
  return { segments, classes };
}

import type { MapZone } from "../geometry/mapZone";
import type { Field } from "../fields/field";
import { getLevelColor } from "./indexColors";

/** Returns the NDVI heatmap that comes with the list of fields; hatched if it was never clear. */
export function colorOverviewZones(field: Field, healthScale: readonly string[]): MapZone[] {
  const { image, sceneStatus } = field.overview;
  if (!image && sceneStatus !== "cloudy") return [];
  return field.zones.map((zone) => {
    const level = image?.zoneLevels[zone.zoneId];
    if (!image || level == null) return { ...zone, isCovered: true };
    return { ...zone, color: getLevelColor(healthScale, level, image.canopyPhase) };
  });
}

import { getCalendarDate } from "../calendarDates";
import { getCurrentTime } from "../clock";
import type { Field } from "../fields/field";
import type { MapZone } from "../geometry/mapZone";
import { colorZonesByLevel, isColored } from "./heatmap";
import { rateImage } from "./imageAge";

/** Returns the NDVI heatmap that comes with the list of fields; hatched if it was never clear. */
export function colorOverviewZones(field: Field, healthScale: readonly string[]): MapZone[] {
  const { image, sceneStatus } = field.overview;
  if (!image && sceneStatus !== "cloudy") return [];
  const levels = image?.zoneLevels.map((level, zoneId) =>
    isColored(image.zoneConditions[zoneId] ?? "covered") ? level : null,
  );
  const today = getCalendarDate(getCurrentTime(), field.timeZone);
  const isFaded = rateImage(image?.confidencePeriods ?? [], today) === "none";
  return colorZonesByLevel(field.zones, levels ?? [], healthScale).map((zone) => ({
    ...zone,
    isFaded,
  }));
}

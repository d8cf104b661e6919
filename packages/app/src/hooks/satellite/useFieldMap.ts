import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useUnistyles } from "react-native-unistyles";
import { countDaysBetween } from "../../services/calendarDates";
import type { Field } from "../../services/fields/field";
import type { MapZone } from "../../services/geometry/mapZone";
import { colorZones, colorZonesByLevel } from "../../services/satellite/heatmap";
import { rateImage } from "../../services/satellite/imageAge";
import { colorOverviewZones } from "../../services/satellite/overviewZones";
import type { IndexName } from "../../services/satellite/scenes";
import { useFieldCropName } from "../seasons/useFieldCropName";
import { useFormatters } from "../useFormatters";
import { useToday } from "../useToday";
import { useSceneSelection } from "./useSceneSelection";

export interface MapFocus {
  /** Null for the image that the assessment rests on. */
  date: string | null;
  indexName: IndexName;
  /** The zones to outline; null for those of the worst finding. */
  zoneIds: number[] | null;
}

/** Returns what Field detail's map shows, and the function that changes it. */
export function useFieldMap(field: Field) {
  const { t } = useTranslation("satellite");
  const { formatDate, formatLocalArea, formatPercent } = useFormatters();
  const cropName = useFieldCropName(field);
  const today = useToday(field.timeZone);
  const scale = useUnistyles().theme.scales.health;
  const [focus, setFocus] = useState<MapFocus>({ date: null, indexName: "ndvi", zoneIds: null });
  const selection = useSceneSelection(field, focus.date);
  const { scene, otherDate, query } = selection;
  const { image, findings } = field.overview;
  const date = otherDate ?? scene?.date ?? image?.date;
  const pass = query.data?.passes.find((item) => item.date === date);
  const isFaded = !otherDate && rateImage(image?.confidencePeriods ?? [], today) === "none";
  const outlinedIds = focus.zoneIds ?? (otherDate ? [] : (findings[0]?.zoneIds ?? []));

  /** Until a scene has loaded, and offline, its NDVI map comes with one of the lists. */
  function listZones(): MapZone[] {
    if (scene) return colorZones(field.zones, scene, focus.indexName, scale);
    if (focus.indexName !== "ndvi") return [];
    if (otherDate && pass) return colorZonesByLevel(field.zones, pass.thumbnailLevels, scale);
    return colorOverviewZones(field, scale);
  }

  function describeImage(): string {
    if (!date) return `${cropName} · ${formatLocalArea(field.areaHa)}`;
    const cloudPct = pass?.cloudPct ?? null;
    const parts = [
      formatDate(date, "long"),
      isFaded
        ? t("guidance.age", { count: countDaysBetween(date, today) })
        : cloudPct !== null && t("cloudCover", { cloud: formatPercent(cloudPct) }),
    ];
    return parts.filter(Boolean).join(" · ");
  }

  return {
    selection,
    focus,
    changeFocus: (changes: Partial<MapFocus>) => setFocus({ ...focus, ...changes }),
    zones: listZones().map((zone) => ({
      ...zone,
      isFaded,
      isHighlighted: outlinedIds.includes(zone.zoneId),
    })),
    layerKey: `${date} ${focus.indexName}`,
    caption: describeImage(),
  };
}

import type { Schemas } from "@neerbhoomi/api";
import type { IconName, Tone } from "@neerbhoomi/ui";

export type Season = Schemas["SummarizedSeason"];

export type SeasonRecord = NonNullable<Season["record"]>;

export interface SeasonMetric {
  key: Exclude<keyof Season["summary"], "imageCount">;
  icon: IconName;
  tone: Tone;
  /** The smallest value that fills a bar, so that a small figure does not look large. */
  fullScale: number;
  formatValue: (value: number) => string;
}

export const KG_PER_QUINTAL = 100;

/** Of a season that the server has not summarized. */
export const EMPTY_SEASON_DETAILS: Omit<Season, keyof Schemas["SeasonResponse"]> = {
  isHarvested: false,
  yieldKg: null,
  usualWatering: { count: null, minutes: null },
  record: null,
  summary: {
    imageCount: 0,
    peakNdvi: null,
    meanNdvi: null,
    appliedMm: 0,
    rainMm: null,
    stressDayCount: null,
  },
};

/** Returns whether the crop has been harvested and no next one is entered. */
export function isFieldEmpty(field: { activeSeason: Schemas["SeasonResponse"] }): boolean {
  return field.activeSeason.status === "closed";
}

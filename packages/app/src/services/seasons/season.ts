import type { Schemas } from "@neerbhoomi/api";
import type { IconName, Tone } from "@neerbhoomi/ui";

export type Season = Schemas["SummarizedSeason"];

export interface SeasonMetric {
  key: Exclude<keyof Season["summary"], "imageCount">;
  icon: IconName;
  tone: Tone;
  /** The smallest value that fills a bar, so that a small figure does not look large. */
  fullScale: number;
  formatValue: (value: number) => string;
}

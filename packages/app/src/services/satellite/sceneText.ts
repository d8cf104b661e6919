import type { Schemas } from "@neerbhoomi/api";
import type { TFunction } from "i18next";
import type { Formatters } from "../../i18n/formatters";
import type { SeasonHistory } from "./historyChart";

/** "2 days old · high confidence" */
export function describeImageConfidence(
  t: TFunction<"satellite">,
  ageDays: number,
  confidence: Schemas["ImageConfidence"],
): string {
  const age = ageDays === 0 ? t("guidance.fromToday") : t("guidance.age", { count: ageDays });
  return `${age} · ${t(`guidance.confidence.${confidence}`)}`;
}

export function describeDayAxis(
  t: TFunction<"satellite">,
  formatDate: Formatters["formatDate"],
  { startDate, sowingDate }: SeasonHistory,
): string {
  if (startDate === sowingDate) return t("history.daysSinceSowing");
  return t("history.daysSinceDate", { date: formatDate(startDate, "withYear") });
}

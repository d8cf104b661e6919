import type { Schemas } from "@neerbhoomi/api";
import type { TFunction } from "i18next";

/** "2 days old · high confidence" */
export function describeImageConfidence(
  t: TFunction<"satellite">,
  ageDays: number,
  confidence: Schemas["ImageConfidence"],
): string {
  const age = ageDays === 0 ? t("guidance.fromToday") : t("guidance.age", { count: ageDays });
  return `${age} · ${t(`guidance.confidence.${confidence}`)}`;
}

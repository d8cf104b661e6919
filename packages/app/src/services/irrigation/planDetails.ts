import { formatNeed, roundLitres, type TextContext } from "./adviceText";
import type { PlanView } from "./planView";
import type { AdviceDay } from "./types";

type DetailContext = Omit<TextContext, "field">;

export function isWaterDue({ day, queuedChange }: PlanView): boolean {
  return !queuedChange && ["water_today", "wait_for_canal"].includes(day.decision);
}

/** Returns a paddy's standing water in mm, or null if that rests on an assumed start. */
export function getKnownWaterLevel(day: AdviceDay): number | null {
  return day.decision === "last_watering_unknown" ? null : day.waterLevelMm;
}

/** Returns the figures behind the advice, each with a plain name. */
export function listFigures({ t, format, advice, day, delivery }: DetailContext) {
  const { formatLitres, formatMm, formatNumber, formatPercent } = format;
  const figures: { label: string; value: string }[] = [
    { label: t("figures.need"), value: formatNeed(format, day.netMm) },
    { label: t("figures.needLitres"), value: formatLitres(day.netLitres) },
  ];
  if (day.watering)
    figures.push(
      { label: t("figures.efficiency"), value: formatPercent(100 * delivery.efficiency) },
      { label: t("figures.gross"), value: formatLitres(roundLitres(day.watering.grossLitres)) },
    );
  const waterLevelMm = getKnownWaterLevel(day);
  if (waterLevelMm !== null && advice.percolationMm !== null)
    figures.push(
      { label: t("figures.waterLevel"), value: formatMm(waterLevelMm, 0) },
      { label: t("figures.percolation"), value: formatMm(advice.percolationMm) },
    );
  figures.push(
    { label: t("figures.et0"), value: formatMm(day.et0Mm) },
    { label: t("figures.kc"), value: formatNumber(day.kc, 2) },
    ...(day.ks < 1 ? [{ label: t("figures.ks"), value: formatNumber(day.ks, 2) }] : []),
    { label: t("figures.etc"), value: formatMm(day.etcMm) },
    { label: t("figures.rain"), value: formatMm(day.effectiveRainMm) },
  );
  return figures;
}

/** Says why the figures are less certain than usual, or returns null. */
export function describeUncertainty({ t, format, advice, dayIndex }: DetailContext): string | null {
  if (dayIndex > 0) return t("notices.projection");
  if (advice.isWeatherStale && advice.weatherFetchedAt)
    return t("notices.staleWeather", { age: format.formatAge(advice.weatherFetchedAt) });
  return advice.missingWeatherDayCount > 0 ? t("notices.missingWeather") : null;
}

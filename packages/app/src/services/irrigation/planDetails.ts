import type { PlanView, TextContext } from "./planView";
import type { AdviceDay } from "./types";

type DetailContext = Omit<TextContext, "field">;

const WAITING_DECISIONS: AdviceDay["decision"][] = [
  "wait_for_rain",
  "wait_for_wind",
  "wait_for_pump",
  "save_water",
  "sensor_wet",
  "dry_spell",
];

export function isWaterDue({ day, queuedChange }: PlanView): boolean {
  return !queuedChange && ["water_today", "wait_for_canal"].includes(day.decision);
}

/** "warning" means that the soil lacks water, but the advice is not to water today. */
export function getAdviceTone(view: PlanView): "water" | "warning" | "crop" {
  if (isWaterDue(view)) return "water";
  const { decision, isDue } = view.day;
  const isWaiting = decision === "wait_to_sow" || (isDue && WAITING_DECISIONS.includes(decision));
  return isWaiting && !view.queuedChange ? "warning" : "crop";
}

/** Returns whether the day's status says something that its headline does not. */
export function hasOwnStatus({ advice, day, queuedChange }: PlanView): boolean {
  if (queuedChange) return false;
  if (day.textIfUnwatered || day.decision === "dry_spell") return true;
  return day.watering !== null && (day.watering.purpose !== "refill" || advice.isEstimate);
}

/** A pump's flow is not known to the litre. */
export function roundLitres(litres: number): number {
  return Number(litres.toPrecision(3));
}

/** Returns the server's wording of the day, unless a queued change has made it unreliable. */
export function getAdviceText({
  t,
  day,
  queuedChange,
}: Omit<DetailContext, "format">): AdviceDay["text"] {
  if (!queuedChange) return day.text;
  const [headline, detail] = [t(`headlines.queued.${queuedChange}`), t("notes.queued")];
  return {
    status: t("statuses.queued"),
    headline,
    detail,
    note: detail,
    steps: [],
    spoken: `${headline}. ${detail}`,
  };
}

/** Returns a paddy's standing water in mm, or null if that rests on an assumed start. */
export function getKnownWaterLevel(day: AdviceDay): number | null {
  return day.decision === "last_watering_unknown" ? null : day.waterLevelMm;
}

/** Returns whether the advice rests on water in a paddy that the farmer may find gone. */
export function assumesStandingWater({ decision, waterLevelMm }: AdviceDay): boolean {
  if (waterLevelMm === null) return false;
  return (
    decision === "sensor_wet" ||
    (waterLevelMm > 0 && ["not_yet", "last_watering_unknown"].includes(decision))
  );
}

/** Returns the figures behind the advice, each with a plain name. */
export function listFigures({ t, format, advice, day, field }: TextContext) {
  const { formatDay, formatLitres, formatMm, formatNumber } = format;
  const figures: { label: string; value: string }[] = [
    // A small need keeps two decimals, so that it agrees with the litres beside it.
    { label: t("figures.need"), value: formatMm(day.netMm, day.netMm < 10 ? 2 : 0) },
  ];
  if (field.irrigationType !== "rainfed")
    figures.push({ label: t("figures.needLitres"), value: formatLitres(day.netLitres) });
  const nextDate = day.decision === "last_watering_unknown" ? null : day.nextIrrigationDate;
  if (nextDate) figures.push({ label: t("figures.next"), value: formatDay(nextDate, day.date) });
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

import type { TFunction } from "i18next";
import type { Formatters } from "../../i18n/formatters";
import { UNKNOWN_VALUE } from "../../i18n/quantityFormatters";
import { countDaysBetween } from "../calendarDates";
import { KG_PER_QUINTAL, type Season } from "./season";

const MAX_DAY_NUMBER = 2 * 365;

interface SeasonTextContext {
  t: TFunction<"seasons">;
  format: Formatters;
}

/** "2027", or "2026–27" for a season that has crossed the new year. */
export function formatSeasonYears({ sowingDate, endDate }: Season, today: string): string {
  const [startYear, endYear] = [sowingDate.slice(0, 4), (endDate ?? today).slice(0, 4)];
  return endYear > startYear ? `${startYear}–${endYear.slice(2)}` : startYear;
}

export function formatYield({ t, format }: SeasonTextContext, yieldKg: number): string {
  const count = yieldKg / KG_PER_QUINTAL;
  return t("quintals", { count, value: format.formatNumber(count, 2) });
}

/** A season's total is read in whole hours. */
export function formatPumpTime(format: Formatters, minutes: number): string {
  return format.formatDuration(minutes < 60 ? minutes : 60 * Math.round(minutes / 60));
}

export function describeStatus(context: SeasonTextContext, season: Season, today: string): string {
  const { t, format } = context;
  const date = format.formatDate(season.endDate ?? season.sowingDate, "long");
  if (!season.endDate)
    return t(season.sowingDate > today ? "status.planned" : "status.sown", { date });
  if (!season.isHarvested) return t("status.ended", { date });
  const yieldTexts = season.yieldKg === null ? [] : [formatYield(context, season.yieldKg)];
  return [t("status.harvested", { date }), ...yieldTexts].join(" · ");
}

export function describeHeadline({ t }: SeasonTextContext, season: Season, today: string): string {
  const saving = season.isHarvested ? season.record?.saving : null;
  if (saving?.pumpMinutes)
    return t("headline.savedHours", { count: Math.round(saving.pumpMinutes / 60) });
  if (saving?.wateringCount) return t("headline.savedWaterings", { count: saving.wateringCount });
  const count = countDaysBetween(season.sowingDate, season.endDate ?? today);
  if (count < 0) return t("headline.planned");
  if (count === 0 && !season.endDate) return t("headline.firstDay");
  if (count > MAX_DAY_NUMBER) return t("headline.years", { yearCount: Math.floor(count / 365) });
  return t("headline.days", { count });
}

export function listTotals({ t, format }: SeasonTextContext, { record, summary }: Season) {
  const count = record?.wateringDates.length;
  const { appliedMm, stressDayCount } = summary;
  const depthText = record || appliedMm ? format.formatMm(appliedMm, 0) : UNKNOWN_VALUE;
  return [
    { value: String(count ?? UNKNOWN_VALUE), label: t("totals.waterings", { count: count ?? 0 }) },
    record?.pumpMinutes
      ? { value: formatPumpTime(format, record.pumpMinutes), label: t("totals.pumping") }
      : { value: depthText, label: t("totals.applied") },
    {
      value: String(stressDayCount ?? UNKNOWN_VALUE),
      label: t("totals.stressDays", { count: stressDayCount ?? 0 }),
    },
  ];
}

import type { TFunction } from "i18next";
import { getDayPeriod } from "../../i18n/dateFormatters";
import type { Formatters } from "../../i18n/formatters";
import { UNKNOWN_VALUE } from "../../i18n/quantityFormatters";
import { countDaysBetween } from "../calendarDates";
import type { SprayOutlook, SprayWindow } from "./sprayOutlook";

const DAYS_PER_WEEK = 7;

function allowUnknown(format: (value: number) => string, unknownText = UNKNOWN_VALUE) {
  return (value: number | null) => (value === null ? unknownText : format(value));
}

function getClockHour(hour: number): number {
  return hour % 12 || 12;
}

export function createWeatherFormatters(t: TFunction<["weather", "common"]>, format: Formatters) {
  const { formatDate, formatDay, formatMm, formatNumber, formatPercent } = format;
  const formatValue = allowUnknown(formatNumber);

  function formatHour(hour: number): string {
    return t(`common:times.${getDayPeriod(hour)}`, { time: getClockHour(hour) });
  }

  /** "7 – 10 am" or "9 am – 1 pm" */
  function formatWindow({ startHour, endHour }: SprayWindow): string {
    const period = getDayPeriod(startHour);
    if (period !== getDayPeriod(endHour))
      return `${formatHour(startHour)} – ${formatHour(endHour)}`;
    const time = `${getClockHour(startHour)} – ${getClockHour(endHour)}`;
    return t(`common:times.${period}`, { time });
  }

  function formatOutlook(outlook: SprayOutlook): string {
    if (outlook.kind === "windows") return formatWindow(outlook.longestWindow);
    const isUnknown = outlook.kind === "unsuitable" && outlook.obstacle === "unknown";
    return t(isUnknown ? "verdicts.unknown" : `spray.outlooks.${outlook.kind}`);
  }

  /** "Tomorrow", "Monday", or "18 Jan" once a weekday would be ambiguous. */
  function formatDayName(date: string, today: string): string {
    const daysAhead = countDaysBetween(today, date);
    const isLaterThisWeek = daysAhead > 1 && daysAhead < DAYS_PER_WEEK;
    return isLaterThisWeek ? formatDate(date, "weekdayLong") : formatDay(date, today);
  }

  /** "tomorrow" or "on Monday", for use inside a sentence. */
  function formatDayPhrase(date: string, today: string): string {
    const key = (["today", "tomorrow"] as const)[countDaysBetween(today, date)] ?? "later";
    return t(`dayPhrases.${key}`, { day: formatDayName(date, today) });
  }

  return {
    formatHour,
    formatWindow,
    formatOutlook,
    formatDayName,
    formatDayPhrase,
    formatValue,
    formatTemperature: allowUnknown((value) => `${formatNumber(value)}°`),
    formatRain: allowUnknown(formatMm, t("common:units.mm", { value: UNKNOWN_VALUE })),
    formatWind: (value: number | null) => `${formatValue(value)}\u00A0${t("units.wind")}`,
    formatPercentage: allowUnknown(formatPercent),
  };
}

export type WeatherFormatters = ReturnType<typeof createWeatherFormatters>;

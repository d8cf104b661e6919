import type { TFunction } from "i18next";
import { getDayPeriod } from "../../i18n/dateFormatters";
import type { Formatters } from "../../i18n/formatters";
import { UNKNOWN_VALUE } from "../../i18n/quantityFormatters";
import { countDaysBetween } from "../calendarDates";
import type { SprayWindow, WeatherDay } from "./forecast";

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
  // A wind of 14.6 km/h allows spraying, so it must not be shown as the limit of 15.
  const formatRoundedDown = allowUnknown((value) => formatNumber(Math.floor(value)));

  function formatHour(hour: number): string {
    return t(`common:times.${getDayPeriod(hour)}`, { time: getClockHour(hour) });
  }

  /** "7 – 10 am" or "9 am – 1 pm" */
  function formatWindow({ startHour, endHour }: SprayWindow): string {
    const period = getDayPeriod(startHour);
    if (period !== getDayPeriod(endHour))
      return `${formatHour(startHour)} – ${formatHour(endHour)}`;
    const time = `${getClockHour(startHour)}\u00A0–\u00A0${getClockHour(endHour)}`;
    return t(`common:times.${period}`, { time });
  }

  /** A speech engine reads the dash of a range as a pause or as "minus". */
  function formatSpokenWindow({ startHour, endHour }: SprayWindow): string {
    return t("spray.spokenWindow", { start: formatHour(startHour), end: formatHour(endHour) });
  }

  function formatWindows(windows: readonly SprayWindow[], isSpoken = false): string {
    return windows.map(isSpoken ? formatSpokenWindow : formatWindow).join(", ");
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

  /** "Spray today, 8 am – 6 pm" or "Do not spray on Monday: windy" */
  function formatSprayVerdict(day: WeatherDay, today: string, { isSpoken = false } = {}): string {
    const { sprayVerdict: verdict } = day;
    const hasOwnText = verdict === "suitable" || verdict === "over" || verdict === "unknown";
    return t(`spray.verdicts.${hasOwnText ? verdict : "unsuitable"}`, {
      day: formatDayPhrase(day.date, today),
      times: formatWindows(day.sprayWindows, isSpoken),
      reason: t(`flags.${verdict}`).toLowerCase(),
    });
  }

  return {
    formatHour,
    formatWindows,
    formatSprayVerdict,
    formatRoundedDown,
    formatDayName,
    formatDayPhrase,
    formatValue,
    // A bare dash before the maximum would read as its minus sign.
    formatTemperature: (value: number | null) => `${formatValue(value)}°`,
    formatRain: allowUnknown(formatMm, t("common:units.mm", { value: UNKNOWN_VALUE })),
    formatWind: (value: number | null) => `${formatRoundedDown(value)}\u00A0${t("units.wind")}`,
    formatPercentage: allowUnknown((value) => formatPercent(Math.floor(value))),
  };
}

export type WeatherFormatters = ReturnType<typeof createWeatherFormatters>;

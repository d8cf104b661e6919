import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";
import type { TFunction } from "i18next";

type DateStyle =
  | "short"
  | "long"
  | "withYear"
  | "weekday"
  | "weekdayLong"
  | "weekdayAndDate"
  | "month"
  | "monthAndYear";

/** An ISO 8601 timestamp or epoch milliseconds. */
type Instant = string | number;

export interface DateFormatters {
  /** Formats a "YYYY-MM-DD" date, which no time zone shifts. */
  formatDate(date: string, style?: DateStyle): string;
  /** "Yesterday", "Today", "Tomorrow" or "6 Jan". */
  formatDay(date: string, today: string): string;
  /** "6:12 pm" in the phone's time zone. */
  formatTime(instant: Instant): string;
  /** "2 h ago" */
  formatAge(instant: Instant): string;
}

const NEARBY_DAYS = ["yesterday", "today", "tomorrow"] as const;

/** Hindi and Tamil name the part of the day where English says am or pm. */
export function getDayPeriod(hour: number) {
  if (hour < 4) return "afterMidnight";
  if (hour < 12) return "morning";
  if (hour < 16) return "afternoon";
  return hour < 20 ? "evening" : "night";
}

export function createDateFormatters(t: TFunction, nowMs: number): DateFormatters {
  function getName(list: "months" | "shortMonths" | "weekdays" | "shortWeekdays", index: number) {
    return t(`dates.${list}`).split(",")[index];
  }

  function formatDate(calendarDate: string, style: DateStyle = "short"): string {
    const date = parseISO(calendarDate);
    const day = date.getDate();
    switch (style) {
      case "short":
        return `${day}\u00A0${getName("shortMonths", date.getMonth())}`;
      case "long":
        return `${day} ${getName("months", date.getMonth())}`;
      case "withYear":
        return `${formatDate(calendarDate, "long")} ${date.getFullYear()}`;
      case "weekday":
        return `${getName("shortWeekdays", date.getDay())}`;
      case "weekdayLong":
        return `${getName("weekdays", date.getDay())}`;
      case "weekdayAndDate":
        return `${formatDate(calendarDate, "weekday")}, ${formatDate(calendarDate)}`;
      case "month":
        return `${getName("shortMonths", date.getMonth())}`;
      case "monthAndYear":
        return `${getName("months", date.getMonth())} ${date.getFullYear()}`;
    }
  }

  function formatDay(date: string, today: string): string {
    const nearbyDay = NEARBY_DAYS[differenceInCalendarDays(parseISO(date), parseISO(today)) + 1];
    return nearbyDay ? t(`dates.${nearbyDay}`) : formatDate(date);
  }

  function formatTime(instant: Instant): string {
    const date = new Date(instant);
    const time = `${date.getHours() % 12 || 12}:${String(date.getMinutes()).padStart(2, "0")}`;
    return t(`times.${getDayPeriod(date.getHours())}`, { time });
  }

  function formatAge(instant: Instant): string {
    const minutes = Math.round((nowMs - new Date(instant).getTime()) / 60_000);
    const hours = Math.round(minutes / 60);
    if (minutes < 1) return t("ages.now");
    if (minutes < 60) return t("ages.minutes", { count: minutes });
    if (hours < 24) return t("ages.hours", { count: hours });
    return t("ages.days", { count: Math.round(hours / 24) });
  }

  return { formatDate, formatDay, formatTime, formatAge };
}

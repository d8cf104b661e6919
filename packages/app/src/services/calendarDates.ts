import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";

export const INDIAN_TIME_ZONES = ["Asia/Kolkata", "Asia/Calcutta"];
const INDIAN_UTC_OFFSET_MS = 330 * 60_000;

/** Constructing a DateTimeFormat takes milliseconds on Hermes. */
const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Returns the "YYYY-MM-DD" date of `instant` in `timeZone`, by default the phone's. */
export function getCalendarDate(instant: number | string | Date, timeZone?: string): string {
  if (!timeZone) return formatISO(new Date(instant), { representation: "date" });
  // Hermes can reject "Asia/Kolkata" on iOS, whose list of time zones has only the older name.
  if (INDIAN_TIME_ZONES.includes(timeZone)) {
    return new Date(new Date(instant).getTime() + INDIAN_UTC_OFFSET_MS).toISOString().slice(0, 10);
  }
  const format =
    formatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
    });
  formatsByTimeZone.set(timeZone, format);
  const [month, day, year] = format.format(new Date(instant)).split("/");
  return `${year}-${month}-${day}`;
}

export function addCalendarDays(date: string, dayCount: number): string {
  return getCalendarDate(addDays(parseISO(date), dayCount));
}

/** The result is positive when `endDate` is after `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

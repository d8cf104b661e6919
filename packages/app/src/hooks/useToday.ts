import { useSyncExternalStore } from "react";
import { getCalendarDate } from "../services/calendarDates";
import { getCurrentTime, subscribeToClock } from "../services/clock";

/** Returns today's "YYYY-MM-DD" date in `timeZone`, by default the phone's. */
export function useToday(timeZone?: string): string {
  return useSyncExternalStore(subscribeToClock, () => getCalendarDate(getCurrentTime(), timeZone));
}

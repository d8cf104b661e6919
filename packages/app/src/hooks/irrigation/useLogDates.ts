import { addCalendarDays } from "../../services/calendarDates";
import type { Field } from "../../services/fields/field";
import { useToday } from "../useToday";

const MAX_AGE_DAYS = 365;

/** Returns the range of a log entry's date: the active season, and at most the last year. */
export function useLogDates(field: Field): { today: string; minDate: string; maxDate: string } {
  const today = useToday(field.timeZone);
  const { sowingDate } = field.activeSeason;
  const oldestDate = addCalendarDays(today, -MAX_AGE_DAYS);
  const isSowingInRange = sowingDate > oldestDate && sowingDate <= today;
  return { today, minDate: isSowingInRange ? sowingDate : oldestDate, maxDate: today };
}

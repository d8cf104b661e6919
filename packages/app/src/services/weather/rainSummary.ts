import type { Schemas } from "@neerbhoomi/api";
import { countDaysBetween } from "../calendarDates";
import type { Forecast, LocalTime, WeatherDay } from "./forecast";

export type RainDay = Schemas["RainDayResponse"];

export interface RainSummary {
  /** Two weeks before today, followed by the forecast. */
  days: RainDay[];
  nextRain: WeatherDay | undefined;
  /** Whether a later day has rain that is too little to count as `nextRain`. */
  hasDrizzle: boolean;
  /** The number of days from today on whose rain is known. */
  forecastDayCount: number;
  /** Null while the rain of most past days is unknown. */
  fallenMm: number | null;
  dryDayCount: number;
  /** False if the dry spell can be longer than `dryDayCount`. */
  isDryCountExact: boolean;
}

function isRainAhead({ date, rainEndHour }: WeatherDay, now: LocalTime): boolean {
  return rainEndHour !== null && (date > now.date || now.hour < rainEndHour);
}

/** The days of a cached forecast that have passed count as past days. */
export function summarizeRain(
  { items, pastRain, drySpell }: Pick<Forecast, "items" | "pastRain" | "drySpell">,
  now: LocalTime,
): RainSummary {
  const elapsedDays = items.filter(({ date }) => date < now.date);
  const comingDays = items.slice(elapsedDays.length);
  const pastDays = [...pastRain, ...elapsedDays].slice(elapsedDays.length);
  const pastDepths = pastDays.map(({ rainMm }) => rainMm).filter((rainMm) => rainMm !== null);
  const lastRain = elapsedDays.filter(({ rainEndHour }) => rainEndHour !== null).pop();
  return {
    days: [...pastDays, ...comingDays],
    nextRain: comingDays.find((day) => isRainAhead(day, now)),
    hasDrizzle: comingDays.some(({ rainMm, rainEndHour }) => rainMm && rainEndHour === null),
    forecastDayCount: comingDays.filter(({ rainMm }) => rainMm !== null).length,
    fallenMm:
      pastDepths.length > pastDays.length / 2
        ? pastDepths.reduce((sum, rainMm) => sum + rainMm, 0)
        : null,
    dryDayCount: lastRain
      ? countDaysBetween(lastRain.date, now.date) - 1
      : Math.max(0, countDaysBetween(drySpell.firstDate, now.date)),
    isDryCountExact: drySpell.isStartKnown || lastRain !== undefined,
  };
}

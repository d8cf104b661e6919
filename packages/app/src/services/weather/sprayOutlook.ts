import type { Schemas } from "@neerbhoomi/api";
import type { LocalTime, WeatherDay } from "./forecast";

export type SprayWindow = Schemas["SprayWindowResponse"];
type UnsuitabilityReason = Exclude<WeatherDay["sprayVerdict"], "suitable">;
type SprayDay = Pick<WeatherDay, "date" | "sprayVerdict" | "sprayWindows" | "hours">;

/** What is left of the server's verdict on a day, given the hours that have passed. */
export type SprayOutlook =
  | { kind: "windows"; windows: SprayWindow[]; longestWindow: SprayWindow }
  | { kind: "wholeDay" }
  | { kind: "over" }
  | { kind: "unsuitable"; obstacle: UnsuitabilityReason };

/** From this hour on, the spray card starts with tomorrow. */
const EVENING_HOUR = 17;
const CARD_DAY_COUNT = 2;

function countHours({ startHour, endHour }: SprayWindow): number {
  return endHour - startHour;
}

function findMostFrequentObstacle({ hours }: SprayDay): UnsuitabilityReason {
  const obstacles = hours.map((hour) => hour.sprayVerdict).filter((item) => item !== "suitable");
  const countOccurrences = (obstacle: UnsuitabilityReason) =>
    hours.filter((hour) => hour.sprayVerdict === obstacle).length;
  obstacles.sort((first, second) => countOccurrences(second) - countOccurrences(first));
  return obstacles[0] ?? "unknown";
}

export function getSprayOutlook(day: SprayDay, now: LocalTime): SprayOutlook {
  if (day.sprayVerdict !== "suitable") return { kind: "unsuitable", obstacle: day.sprayVerdict };
  const firstHour = day.date === now.date ? now.hour : 0;
  if (firstHour >= EVENING_HOUR) return { kind: "over" };
  if (day.hours.length === 0) return { kind: "wholeDay" };

  const windows = day.sprayWindows
    .filter(({ endHour }) => endHour > firstHour)
    .map(({ startHour, endHour }) => ({ startHour: Math.max(startHour, firstHour), endHour }));
  const [longestWindow] = [...windows].sort(
    (first, second) => countHours(second) - countHours(first),
  );
  if (longestWindow) return { kind: "windows", windows, longestWindow };
  if (day.sprayWindows.length > 0) return { kind: "over" };
  return { kind: "unsuitable", obstacle: findMostFrequentObstacle(day) };
}

/** Returns the next two days that still have daylight. */
export function selectSprayDays<Day extends SprayDay>(days: readonly Day[], now: LocalTime): Day[] {
  return days
    .filter(({ date }) => date > now.date || (date === now.date && now.hour < EVENING_HOUR))
    .slice(0, CARD_DAY_COUNT);
}

export function isSprayHour(outlook: SprayOutlook, hour: number): boolean {
  return (
    outlook.kind === "windows" &&
    outlook.windows.some(({ startHour, endHour }) => startHour <= hour && hour < endHour)
  );
}

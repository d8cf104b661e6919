import type { Schemas } from "@neerbhoomi/api";

export type Forecast = Schemas["WeatherForecast"];
export type WeatherDay = Schemas["WeatherDayResponse"];
export type WeatherHour = Schemas["WeatherHourResponse"];
export type WeatherWarning = Schemas["DayWarningResponse"];
export type SprayWindow = Schemas["SprayWindowResponse"];

/** The time at the field. */
export interface LocalTime {
  date: string;
  hour: number;
  minute: number;
}

/** What still holds of a forecast, which can have been cached days ago. */
interface CurrentForecast {
  now: LocalTime;
  days: WeatherDay[];
  /** The warnings to act on. */
  warnings: WeatherWarning[];
  isStale: boolean;
}

const MINUTE_MS = 60_000;
const MIN_REMAINING_HOUR_COUNT = 1;

export function getLocalTime(nowMs: number, utcOffsetMinutes: number): LocalTime {
  const shiftedTime = new Date(nowMs + utcOffsetMinutes * MINUTE_MS);
  return {
    date: shiftedTime.toISOString().slice(0, 10),
    hour: shiftedTime.getUTCHours(),
    minute: shiftedTime.getUTCMinutes(),
  };
}

/** The server does the same; both follow its tests/weather/window_cases.json. */
function removeElapsedWindows(today: WeatherDay, now: LocalTime): WeatherDay {
  if (!today.spraySuitable) return today;
  const sprayWindows = today.sprayWindows
    .filter(({ endHour }) => endHour - (now.hour + now.minute / 60) >= MIN_REMAINING_HOUR_COUNT)
    .map(({ startHour, endHour }) => ({ startHour: Math.max(startHour, now.hour), endHour }));
  if (sprayWindows.length > 0) return { ...today, sprayWindows };
  return { ...today, sprayWindows, spraySuitable: false, sprayVerdict: "over" };
}

export function selectCurrentForecast(forecast: Forecast, nowMs: number): CurrentForecast {
  const now = getLocalTime(nowMs, forecast.utcOffsetMinutes);
  const days = forecast.items
    .filter(({ date }) => date >= now.date)
    .map((day) => {
      if (day.date > now.date) return day;
      const warnings = day.warnings.filter(({ actionDate }) => actionDate >= now.date);
      return removeElapsedWindows({ ...day, warnings }, now);
    });
  return {
    now,
    days,
    warnings: days.flatMap((day) => day.warnings).filter(({ firstDate }) => firstDate <= now.date),
    isStale: forecast.staleAt === null || nowMs > Date.parse(forecast.staleAt),
  };
}

export function isSprayHour({ sprayWindows }: WeatherDay, hour: number): boolean {
  return sprayWindows.some(({ startHour, endHour }) => startHour <= hour && hour < endHour);
}

/** Returns the earliest warning of each type. */
export function listFirstWarnings(warnings: readonly WeatherWarning[]): WeatherWarning[] {
  return warnings.filter(
    (warning) => warning === warnings.find(({ type }) => type === warning.type),
  );
}

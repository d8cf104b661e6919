import type { Schemas } from "@neerbhoomi/api";

export type Forecast = Schemas["WeatherForecast"];
export type WeatherDay = Schemas["WeatherDayResponse"];
export type WeatherHour = Schemas["WeatherHourResponse"];
export type WeatherWarning = Schemas["WeatherWarningResponse"];

/** The time at the field. */
export interface LocalTime {
  date: string;
  hour: number;
}

export interface TemperatureRange {
  minC: number;
  maxC: number;
}

const MINUTE_MS = 60_000;

export function getLocalTime(nowMs: number, utcOffsetMinutes: number): LocalTime {
  const shiftedTime = new Date(nowMs + utcOffsetMinutes * MINUTE_MS);
  return { date: shiftedTime.toISOString().slice(0, 10), hour: shiftedTime.getUTCHours() };
}

/** Returns the scale that the temperature bars of `days` share. It spans at least one degree. */
export function findTemperatureRange(
  days: readonly Pick<WeatherDay, "tMin" | "tMax">[],
): TemperatureRange {
  const temperatures = days
    .flatMap(({ tMin, tMax }) => [tMin, tMax])
    .filter((value) => value !== null);
  const minC = Math.min(...temperatures);
  return { minC, maxC: Math.max(minC + 1, ...temperatures) };
}

import { addCalendarDays, countDaysBetween } from "../calendarDates";
import type { ChartData } from "./sensorChart";

export const CHART_RANGES = ["week", "month", "season"] as const;
export type ChartRange = (typeof CHART_RANGES)[number];

/** Returns the days of `range`, which end with `today`. */
export function getChartPeriod(data: ChartData, range: ChartRange, today: string) {
  const measuredDayCount = countDaysBetween(data.days[0]?.date ?? today, today) + 1;
  const dayCount = { week: 7, month: 30, season: Math.max(30, measuredDayCount) }[range];
  return { firstDate: addCalendarDays(today, 1 - dayCount), dayCount };
}

/** Returns the totals of the waterings and of the rain from `firstDate` on. */
export function sumWaterInputs(data: ChartData, firstDate: string) {
  const inputs = data.waterInputs.filter(({ date }) => date >= firstDate);
  return [
    { kind: "watering", depthMm: inputs.reduce((sum, input) => sum + input.irrigationMm, 0) },
    { kind: "rain", depthMm: inputs.reduce((sum, input) => sum + input.rainMm, 0) },
  ] as const;
}

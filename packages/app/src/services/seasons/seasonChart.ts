import { addCalendarDays, countDaysBetween } from "../calendarDates";
import type { Point } from "../geometry/plane";
import type { SeasonRecord } from "./season";

export const CHART_HEIGHT = 96;
/** The row of the waterings' drops. */
const TOP_MARGIN = 22;
const PADDY_MIN_TOP_MM = 60;
/** Daily drip would otherwise draw one solid band. */
const MIN_DROP_DISTANCE = 12;

/** Returns the geometry of the season's soil water curve, or null with fewer than two days. */
export function layOutSeasonChart(record: SeasonRecord, width: number) {
  const { soilWater, stages, wateringDates, isPonded } = record;
  const firstDate = stages[0]?.date;
  if (!firstDate || soilWater.length < 2) return null;
  const lastIndex = soilWater.length - 1;
  const maxValue = isPonded ? Math.max(PADDY_MIN_TOP_MM, ...soilWater) : 100;
  const inset = MIN_DROP_DISTANCE / 2;
  const getX = (dayIndex: number) => inset + ((width - 2 * inset) * dayIndex) / lastIndex;

  const points: Point[] = soilWater.map((value, dayIndex) => ({
    x: getX(dayIndex),
    y: CHART_HEIGHT - 2 - ((CHART_HEIGHT - 2 - TOP_MARGIN) * value) / maxValue,
  }));
  const dropXs: number[] = [];
  for (const date of wateringDates) {
    const x = getX(Math.max(0, countDaysBetween(firstDate, date)));
    if (x - (dropXs.at(-1) ?? -Infinity) >= MIN_DROP_DISTANCE) dropXs.push(x);
  }
  return {
    points,
    area: [{ x: getX(0), y: CHART_HEIGHT }, ...points, { x: getX(lastIndex), y: CHART_HEIGHT }],
    dropXs,
    firstDate,
    lastDate: addCalendarDays(firstDate, lastIndex),
    /** Returns the stage at `fraction` of the curve's length. */
    findStage(fraction: number) {
      const date = addCalendarDays(firstDate, Math.round(fraction * lastIndex));
      return stages.filter((stage) => stage.date <= date).at(-1)?.stage;
    },
  };
}

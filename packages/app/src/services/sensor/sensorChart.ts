import type { Schemas } from "@neerbhoomi/api";
import { parseISO } from "date-fns/parseISO";
import type { Point } from "../geometry/plane";
import { createLinePath } from "../geometry/svgPath";

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
/** The report has hourly readings for this many days, and one value a day before them. */
const HOURLY_DAY_COUNT = 7;
/** A line across a longer gap would show values that nobody measured. */
const MAX_JOINED_GAP_MS = 4 * DAY_MS;
/** Even, so that the middle of the axis is a whole number. */
const TICK_STEP = 4;
const AXIS_MARGIN = 1;
const MAX_BAR_WIDTH = 14;
const MIN_BAR_WIDTH = 3;
const MAX_BAR_HEIGHT_FRACTION = 0.35;
const MIN_FULL_BAR_MM = 40;

export type ChartData = Pick<Schemas["SensorReportResponse"], "readings" | "days" | "waterInputs">;
export type ChartQuantity = "moisturePct" | "tempC";

/** A plot of `dayCount` whole days from `firstDate`, with its origin at the top left. */
interface ChartFrame {
  firstDate: string;
  dayCount: number;
  width: number;
  height: number;
}

interface SeriesGeometry {
  /** Runs of points without a gap. */
  segments: Point[][];
  /** Lowest first. */
  ticks: { value: number; y: number }[];
}

interface WaterBar extends Point {
  kind: "rain" | "watering";
  width: number;
  height: number;
}

function getNoon(date: string): number {
  return parseISO(date).getTime() + 12 * HOUR_MS;
}

function scaleTime({ firstDate, dayCount, width }: ChartFrame, timeMs: number): number {
  return (width * (timeMs - parseISO(firstDate).getTime())) / (dayCount * DAY_MS);
}

/** Returns the line of `quantity`, or null when `frame` has no value of it. */
export function computeSeries(
  data: ChartData,
  quantity: ChartQuantity,
  frame: ChartFrame,
): SeriesGeometry | null {
  const rows = frame.dayCount <= HOURLY_DAY_COUNT ? data.readings : data.days;
  const samples = rows.flatMap((row) => {
    const timeMs = "at" in row ? Date.parse(row.at) : getNoon(row.date);
    const value = row[quantity];
    return value === null || scaleTime(frame, timeMs) < 0 ? [] : [{ timeMs, value }];
  });
  if (samples.length === 0) return null;

  const values = samples.map(({ value }) => value);
  const min = TICK_STEP * Math.floor((Math.min(...values) - AXIS_MARGIN) / TICK_STEP);
  const max = TICK_STEP * Math.ceil((Math.max(...values) + AXIS_MARGIN) / TICK_STEP);
  const scaleValue = (value: number) => (frame.height * (max - value)) / (max - min);

  const segments: Point[][] = [];
  let previousTimeMs = -Infinity;
  for (const { timeMs, value } of samples) {
    if (timeMs - previousTimeMs > MAX_JOINED_GAP_MS) segments.push([]);
    segments.at(-1)?.push({ x: scaleTime(frame, timeMs), y: scaleValue(value) });
    previousTimeMs = timeMs;
  }
  return {
    segments,
    ticks: [min, (min + max) / 2, max].map((value) => ({ value, y: scaleValue(value) })),
  };
}

export function createAreaPath(points: readonly Point[], baselineY: number): string {
  return `${createLinePath(points)}V${baselineY}H${points[0]?.x.toFixed(1)}Z`;
}

/** Returns a bar for each watering and each rain, on one scale. Those of one day are stacked. */
export function computeWaterBars(data: ChartData, frame: ChartFrame): WaterBar[] {
  const inputs = data.waterInputs.filter(({ date }) => date >= frame.firstDate);
  const totalsMm = inputs.map(({ rainMm, irrigationMm }) => rainMm + irrigationMm);
  const heightPerMm =
    (MAX_BAR_HEIGHT_FRACTION * frame.height) / Math.max(MIN_FULL_BAR_MM, ...totalsMm);
  const width = Math.max(MIN_BAR_WIDTH, Math.min(MAX_BAR_WIDTH, frame.width / frame.dayCount - 1));
  return inputs.flatMap(({ date, rainMm, irrigationMm }) => {
    const createBar = (kind: WaterBar["kind"], baseMm: number, depthMm: number) => ({
      kind,
      x: scaleTime(frame, getNoon(date)) - width / 2,
      y: frame.height - heightPerMm * (baseMm + depthMm),
      width,
      height: heightPerMm * depthMm,
    });
    const bars = [createBar("watering", 0, irrigationMm), createBar("rain", irrigationMm, rainMm)];
    return bars.filter(({ height }) => height > 0);
  });
}

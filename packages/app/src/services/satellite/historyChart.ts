import type { Schemas } from "@neerbhoomi/api";
import { addCalendarDays } from "../calendarDates";
import type { Point } from "../geometry/plane";
import { createLinePath } from "../geometry/svgPath";
import type { IndexName } from "./scenes";

export type SeasonHistory = Schemas["SeasonIndexHistoryResponse"];

/** Room for the axis labels. */
const MARGINS = { left: 32, right: 22, top: 10, bottom: 24 };
const DAY_STEPS = [10, 20, 30, 45, 60, 90, 120, 180];
const VALUE_STEPS = [0.1, 0.2, 0.3, 0.5];
const MAX_VALUE_INTERVAL_COUNT = 5;
/** A date is a wider label than a value. */
const MAX_DATE_INTERVAL_COUNT = 4;

interface SeasonLine {
  seasonId: string;
  solidPath: string;
  /** Bridges the cloudy passes between two images. */
  gapPath: string;
  dots: (Point & { date: string; isTrusted: boolean })[];
}

interface HistoryChartGeometry {
  plot: { left: number; right: number; top: number; bottom: number };
  dateTicks: { date: string; x: number }[];
  valueTicks: { label: string; y: number }[];
  expectedPath: string;
  cloudBands: { x: number; width: number }[];
  line: SeasonLine;
  otherLines: SeasonLine[];
}

function chooseStep(minStep: number, steps: readonly number[]): number {
  return steps.find((step) => step >= minStep) ?? Math.ceil(minStep);
}

function listMultiples(step: number, firstFactor: number, lastFactor: number): number[] {
  const length = lastFactor - firstFactor + 1;
  return Array.from({ length }, (_, index) => (firstFactor + index) * step);
}

function listValueTicks(values: readonly number[]): number[] {
  const [min, max] = [Math.min(0, ...values), Math.max(0.1, ...values)];
  const step = chooseStep((max - min) / MAX_VALUE_INTERVAL_COUNT, VALUE_STEPS);
  return listMultiples(step, Math.floor(min / step), Math.ceil(max / step));
}

function buildSeasonLine(
  season: SeasonHistory,
  project: (point: Schemas["IndexPointResponse"]) => Point,
): SeasonLine {
  const paths = { solidPath: "", gapPath: "" };
  const trustedPoints = season.observed.filter((point) => point.isTrusted);
  trustedPoints.forEach((end, index) => {
    const start = trustedPoints[index - 1];
    if (!start) return;
    const hasGap = season.cloudyDays.some((day) => day > start.day && day < end.day);
    paths[hasGap ? "gapPath" : "solidPath"] += createLinePath([project(start), project(end)]);
  });
  const dots = season.observed.map((point) => ({
    ...project(point),
    date: addCalendarDays(season.startDate, point.day),
    isTrusted: point.isTrusted,
  }));
  return { seasonId: season.seasonId, ...paths, dots };
}

/** Lays out `season` and `otherSeasons` by crop age, on an axis with the dates of `season`. */
export function buildHistoryChart(
  season: SeasonHistory,
  otherSeasons: readonly SeasonHistory[],
  indexName: IndexName,
  size: { width: number; height: number },
): HistoryChartGeometry {
  const { left, top } = MARGINS;
  const [right, bottom] = [size.width - MARGINS.right, size.height - MARGINS.bottom];
  const points = [season, ...otherSeasons].flatMap((item) => item.observed);
  const dayCount = Math.max(season.dayCount, ...points.map((point) => point.day));
  const values = listValueTicks(
    [...points, ...season.expected].map(({ means }) => means[indexName]),
  );
  const [minValue, maxValue] = [Math.min(...values), Math.max(...values)];

  const getX = (day: number) => left + ((right - left) * day) / dayCount;
  const getY = (value: number) =>
    bottom - ((bottom - top) * (value - minValue)) / (maxValue - minValue);
  const project = ({ day, means }: Schemas["IndexPointResponse"]) => ({
    x: getX(day),
    y: getY(means[indexName]),
  });
  const dayStep = chooseStep(dayCount / MAX_DATE_INTERVAL_COUNT, DAY_STEPS);
  const days = listMultiples(dayStep, 0, Math.floor(dayCount / dayStep));
  const bandWidth = getX(4) - left;

  return {
    plot: { left, right, top, bottom },
    dateTicks: days.map((day) => ({ date: addCalendarDays(season.startDate, day), x: getX(day) })),
    valueTicks: values.map((value) => ({ label: value.toFixed(1), y: getY(value) })),
    expectedPath: createLinePath(season.expected.map(project)),
    cloudBands: season.cloudyDays.map((day) => ({
      x: getX(day) - bandWidth / 2,
      width: bandWidth,
    })),
    line: buildSeasonLine(season, project),
    otherLines: otherSeasons.map((item) => buildSeasonLine(item, project)),
  };
}

/** Returns the kinds of mark that the chart of `season` contains. */
export function listChartKeys(season: SeasonHistory, otherSeasons: readonly SeasonHistory[]) {
  const entries = [
    { name: "observed", isShown: true },
    { name: "expected", isShown: true },
    { name: "otherSeasons", isShown: otherSeasons.length > 0 },
    { name: "cloudy", isShown: season.cloudyDays.length > 0 },
    { name: "untrusted", isShown: season.observed.some((point) => !point.isTrusted) },
  ] as const;
  return entries.filter((entry) => entry.isShown).map((entry) => entry.name);
}

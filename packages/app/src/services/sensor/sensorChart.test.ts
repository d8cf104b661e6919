import { expect, test } from "vitest";
import { computeSeries, computeWaterBars, type ChartData } from "./sensorChart";

const WEEK = { firstDate: "2027-01-01", dayCount: 7, width: 700, height: 100 };
const MONTH = { ...WEEK, dayCount: 30, width: 300 };

function createData(parts: Partial<ChartData>): ChartData {
  return { readings: [], days: [], waterInputs: [], ...parts };
}

function createDays(...dates: string[]): ChartData {
  return createData({ days: dates.map((date) => ({ date, moisturePct: 24, tempC: null })) });
}

test("a single reading lies at its time, in the middle of the axis", () => {
  const readings = [{ at: "2027-01-02T06:00:00+05:30", moisturePct: 24, tempC: 18 }];
  const series = computeSeries(createData({ readings }), "moisturePct", WEEK);
  expect(series?.segments).toEqual([[{ x: 125, y: 50 }]]);
});

test("the line breaks at a gap of more than four days", () => {
  const series = computeSeries(
    createDays("2027-01-01", "2027-01-05", "2027-01-10"),
    "moisturePct",
    MONTH,
  );
  expect(series?.segments.map((segment) => segment.length)).toEqual([2, 1]);
});

test("days before the frame give no line", () => {
  expect(computeSeries(createDays("2026-12-31"), "moisturePct", MONTH)).toBeNull();
});

test("a sensor without a thermometer has no temperature line", () => {
  expect(computeSeries(createDays("2027-01-01"), "tempC", MONTH)).toBeNull();
});

test("rain is stacked on the watering of its day", () => {
  const waterInputs = [{ date: "2027-01-02", rainMm: 20, irrigationMm: 50 }];
  expect(computeWaterBars(createData({ waterInputs }), WEEK)).toEqual([
    { kind: "watering", x: 143, y: 75, width: 14, height: 25 },
    { kind: "rain", x: 143, y: 65, width: 14, height: 10 },
  ]);
});

import { expect, test } from "vitest";
import type { WeatherDay } from "./forecast";
import { summarizeRain } from "./rainSummary";

const FORECAST = {
  pastRain: [
    { date: "2027-01-05", rainMm: 14 },
    { date: "2027-01-06", rainMm: 0 },
    { date: "2027-01-07", rainMm: 0 },
  ],
  drySpell: { firstDate: "2027-01-06", isStartKnown: true },
  items: [
    { date: "2027-01-08", rainMm: 6, rainEndHour: 16 },
    { date: "2027-01-09", rainMm: 0.5, rainEndHour: null },
    { date: "2027-01-10", rainMm: 18, rainEndHour: 24 },
  ] as WeatherDay[],
};

function summarizeRainAt(date: string, hour: number, changes = {}) {
  return summarizeRain({ ...FORECAST, ...changes }, { date, hour, minute: 0 });
}

test.each([
  [15, "2027-01-08"],
  [16, "2027-01-10"],
])("at %i o'clock the next rain is on %s", (hour, expectedDate) => {
  expect(summarizeRainAt("2027-01-08", hour).nextRain?.date).toBe(expectedDate);
});

test.each([
  ["2027-01-08", 14],
  ["2027-01-10", 6.5],
])("on %s the fallen rain is %d mm", (date, expectedMm) => {
  expect(summarizeRainAt(date, 9).fallenMm).toBe(expectedMm);
});

test.each([
  ["2027-01-08", 2],
  ["2027-01-10", 1],
])("on %s the dry spell has lasted %i days", (date, expectedCount) => {
  expect(summarizeRainAt(date, 9).dryDayCount).toBe(expectedCount);
});

test("unknown past rain is not reported as none", () => {
  const pastRain = FORECAST.pastRain.map(({ date }) => ({ date, rainMm: null }));
  expect(summarizeRainAt("2027-01-08", 9, { pastRain }).fallenMm).toBeNull();
});

import { expect, test } from "vitest";
import type { PlanView } from "./planView";
import { estimateWaterLeft } from "./soilGauge";

const date = "2027-01-09";
const VIEW = {
  day: { date, netMm: 60, waterLeftPct: 40 },
  delivery: { netMmPerMinute: 0.1 },
} as PlanView;

test.each([
  [{ date, durationMinutes: 300 }, 70],
  [{ date, mm: 90 }, 100],
  [{ date, fillsSoil: true }, 100],
  [{ date: "2027-01-02", mm: 30 }, 40],
])("the queued watering %o fills a soil of 40 %% to %i %%", (watering, expected) => {
  expect(estimateWaterLeft(VIEW, [watering])).toBe(expected);
});

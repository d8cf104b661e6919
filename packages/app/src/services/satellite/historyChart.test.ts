import { expect, test } from "vitest";
import { createLinePath } from "../geometry/svgPath";
import { buildHistoryChart, type SeasonHistory } from "./historyChart";

function createPoint(day: number, value: number, isTrusted = true) {
  const means = { ndvi: value, ndwi: value, ndre: value, savi: value, msi: value };
  return { day, means, isTrusted };
}

function createSeason(changes: Partial<SeasonHistory>): SeasonHistory {
  return {
    seasonId: "season",
    cropCode: "wheat",
    sowingDate: "2026-11-01",
    startDate: "2026-11-01",
    dayCount: 150,
    observed: [],
    expected: [],
    cloudyDays: [],
    ...changes,
  };
}

function buildChart(season: Partial<SeasonHistory>, ...otherSeasons: Partial<SeasonHistory>[]) {
  const size = { width: 300, height: 200 };
  return buildHistoryChart(createSeason(season), otherSeasons.map(createSeason), "ndvi", size);
}

test("a cloudy pass makes a gap in the line", () => {
  const observed = [createPoint(10, 0.3), createPoint(15, 0.4), createPoint(25, 0.6)];

  const { line } = buildChart({ observed, cloudyDays: [20] });

  expect(line.solidPath).toBe(createLinePath(line.dots.slice(0, 2)));
  expect(line.gapPath).toBe(createLinePath(line.dots.slice(1)));
});

test("the line skips a drop that may be haze", () => {
  const observed = [createPoint(10, 0.7), createPoint(15, 0.3, false), createPoint(20, 0.7)];

  const { line } = buildChart({ observed });

  expect(line.solidPath).toBe(createLinePath([line.dots[0]!, line.dots[2]!]));
});

test("a longer earlier season extends the day axis", () => {
  const chart = buildChart({}, { observed: [createPoint(360, 0.5)] });

  expect(chart.otherLines[0]?.dots[0]?.x).toBe(chart.plot.right);
});

test("the value axis includes negative values", () => {
  const { valueTicks } = buildChart({ observed: [createPoint(5, -0.15), createPoint(60, 0.45)] });

  expect(valueTicks.map((tick) => tick.label)).toEqual(["-0.2", "0.0", "0.2", "0.4", "0.6"]);
});

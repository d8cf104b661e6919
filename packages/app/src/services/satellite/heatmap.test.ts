import type { Schemas } from "@neerbhoomi/api";
import { expect, test } from "vitest";
import { buildLegend, colorZones } from "./heatmap";
import type { ClearScene } from "./scenes";

const SCALE = ["red", "orange", "yellow", "lime", "green", "forest"];

function createScene(
  conditions: Schemas["CropCondition"][],
  canopyPhase: Schemas["CanopyPhase"] = "grown",
): ClearScene {
  const zones = conditions.map((condition, zoneId) => ({ zoneId, condition, level: 0 }));
  return { canopyPhase, indices: { ndvi: { zones } } } as ClearScene;
}

function createZones(...areas: number[]) {
  return areas.map((areaHa, zoneId) => ({ zoneId, areaHa }));
}

function getPercentages(areas: number[], scene: ClearScene) {
  const { conditions } = buildLegend(createZones(...areas), scene, "ndvi", SCALE);
  return Object.fromEntries(conditions.map(({ name, areaPct }) => [name, areaPct]));
}

test("percentages are weighted by area", () => {
  const percentages = getPercentages([1, 3], createScene(["stressed", "healthy"]));

  expect(percentages).toEqual({ stressed: 25, watch: 0, healthy: 75 });
});

test("percentages add up to 100", () => {
  const percentages = getPercentages([1, 1, 1], createScene(["stressed", "watch", "healthy"]));

  expect(percentages).toEqual({ stressed: 33, watch: 34, healthy: 33 });
});

test("a zone without a value is covered, not stressed", () => {
  expect(getPercentages([1, 1], createScene(["healthy"]))).toMatchObject({
    stressed: 0,
    covered: 50,
  });
});

test("the legend of a small crop lists only the conditions that occur", () => {
  const scene = createScene(["small", "watch"], "small");

  expect(getPercentages([3, 1], scene)).toEqual({ watch: 25, small: 75 });
});

test.each(["unconfirmed", "not_crop"] as const)("a zone that is %s is not red", (condition) => {
  const [zone] = colorZones(createZones(1), createScene([condition]), "ndvi", SCALE);

  expect(zone).toMatchObject({ color: undefined, isCovered: true });
});

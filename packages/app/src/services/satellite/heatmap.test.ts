import type { Schemas } from "@neerbhoomi/api";
import { expect, test } from "vitest";
import { buildLegend, colorZones } from "./heatmap";
import type { ClearScene } from "./scenes";

const SCALE = ["red", "orange", "yellow", "lime", "green", "forest"];
const LEVEL_BY_CLASS = { stressed: 0, watch: 1, healthy: 5 };

function createScene(
  classes: Schemas["ZoneClass"][],
  canopyPhase: Schemas["CanopyPhase"] = "grown",
): ClearScene {
  const zones = classes.map((name, zoneId) => ({
    zoneId,
    class: name,
    level: LEVEL_BY_CLASS[name],
  }));
  return { canopyPhase, indices: { ndvi: { zones } } } as ClearScene;
}

function createZones(...areas: number[]) {
  return areas.map((areaHa, zoneId) => ({ zoneId, areaHa }));
}

function getClassShares(areas: number[], scene: ClearScene) {
  const { classes } = buildLegend(createZones(...areas), scene, "ndvi", SCALE);
  return Object.fromEntries(classes.map(({ name, areaPct }) => [name, areaPct]));
}

test("class shares are weighted by area", () => {
  const shares = getClassShares([1, 3], createScene(["stressed", "healthy"]));

  expect(shares).toEqual({ stressed: 25, watch: 0, healthy: 75 });
});

test("class shares add up to 100", () => {
  const shares = getClassShares([1, 1, 1], createScene(["stressed", "watch", "healthy"]));

  expect(shares).toEqual({ stressed: 33, watch: 34, healthy: 33 });
});

test("a zone without a value is covered, not stressed", () => {
  expect(getClassShares([1, 1], createScene(["healthy"]))).toMatchObject({
    stressed: 0,
    covered: 50,
  });
});

test.each(["small", "ripening"] as const)("a %s crop has no stress class or colour", (phase) => {
  const scene = createScene(["stressed"], phase);

  expect(getClassShares([1], scene)).toEqual({ [phase]: 100 });
  expect(colorZones(createZones(1), scene, "ndvi", SCALE)[0]?.color).toMatch(/yellow|lime/);
});

test.each(["unconfirmed", "reversed"] as const)(
  "a drop that is %s has no stress class",
  (dropStatus) => {
    const scene = { ...createScene(["stressed", "watch", "healthy"]), dropStatus };

    expect(getClassShares([1, 1, 2], scene)).toEqual({ unconfirmed: 50, healthy: 50 });
  },
);

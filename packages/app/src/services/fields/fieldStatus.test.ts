import { expect, test } from "vitest";
import { listFieldStatuses } from "./fieldStatus";
import { buildField, buildImage } from "./testBuilders";

const TODAY = "2027-01-08";

test("a rainfed field that lacks water is not called healthy", () => {
  expect(listFieldStatuses(buildField({ needsRain: true }), TODAY, "current")).toEqual([
    "needsRain",
  ]);
});

test("a clouded field is not called healthy", () => {
  expect(listFieldStatuses(buildField({ sceneStatus: "cloudy" }), TODAY, "current")).toEqual([
    "cloudy",
  ]);
});

test("a field with an old image is not called healthy", () => {
  expect(listFieldStatuses(buildField({ cloudSituation: "outdated" }), TODAY, "current")).toEqual([
    "outdated",
  ]);
});

test("stress stays visible under cloud", () => {
  const field = buildField({ sceneStatus: "cloudy", image: buildImage("stressed") });

  expect(listFieldStatuses(field, TODAY, "current")).toEqual(["stressed", "cloudy"]);
});

test("from the harvest date on, the only status is harvest", () => {
  const field = buildField({ harvestDate: TODAY, nextIrrigationDate: TODAY });

  expect(listFieldStatuses(field, TODAY, "current")).toEqual(["harvest"]);
});

test("a queued edit of the advice's inputs removes every badge", () => {
  expect(listFieldStatuses(buildField(), TODAY, "invalid")).toEqual([]);
});

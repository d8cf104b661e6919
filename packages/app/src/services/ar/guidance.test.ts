import type { Schemas } from "@neerbhoomi/api";
import { expect, test } from "vitest";
import { buildField, buildFinding, buildImage } from "../fields/testBuilders";
import { createLocalPlane, createPolygon } from "../geometry/plane";
import { classifyTurn, computeGuidance, getCompassPoint, listTargets, smoothFix } from "./guidance";

const plane = createLocalPlane({ lat: 30.83, lon: 75.64 });

function createFix(x: number, y: number) {
  return { ...plane.unproject({ x, y }), accuracyM: 5 };
}

/** Returns a square of 100 m, cut from west to east into strips of 25 m. */
function buildStrips(
  zoneConditions: (Schemas["CropCondition"] | null)[],
  ...findingZoneIds: number[][]
) {
  const zones = zoneConditions.map((_, zoneId) => {
    const [west, east] = [25 * zoneId, 25 * zoneId + 25];
    const polygon = createPolygon([
      createFix(west, 0),
      createFix(east, 0),
      createFix(east, 100),
      createFix(west, 100),
    ]);
    return { zoneId, polygon, areaHa: 0.25, ...plane.unproject({ x: west + 12.5, y: 50 }) };
  });
  const findings = findingZoneIds.map((zoneIds) => buildFinding({ zoneIds }));
  return {
    ...buildField({ image: { ...buildImage("stressed"), zoneConditions }, findings }),
    zones,
  };
}

const STRESSED_WEST = buildStrips(["stressed", "healthy", "healthy", "healthy"], [0]);

test("guidance leads to the edge of the nearest stressed zone", () => {
  const guidance = computeGuidance(
    buildStrips(["stressed", "watch", "watch", "stressed"], [0, 1], [2, 3]),
    createFix(55, 50),
  );

  expect(guidance).toMatchObject({
    target: "stressed",
    distanceM: expect.closeTo(20, 1),
    bearingDeg: expect.closeTo(90),
  });
});

test("the distance is 0 inside a stressed zone", () => {
  expect(computeGuidance(STRESSED_WEST, createFix(10, 50))?.distanceM).toBe(0);
});

test("without a stressed zone, guidance leads to a zone to watch", () => {
  expect(computeGuidance(buildStrips(["healthy", "watch"], [1]), createFix(10, 50))?.target).toBe(
    "watch",
  );
});

test("from far away, guidance leads to the field", () => {
  const guidance = computeGuidance(STRESSED_WEST, createFix(50, -900));

  expect(guidance).toMatchObject({ target: "field", distanceM: expect.closeTo(900, 0) });
});

test("a finding about the whole field has no covered zone as a target", () => {
  const targets = listTargets(buildStrips([null, "watch", "watch", null], []));

  expect(targets.map(({ zone }) => zone.zoneId)).toEqual([1, 2]);
});

test("a red zone of an image that is too old for a finding is no target", () => {
  expect(computeGuidance(buildStrips(["stressed"]), createFix(10, 50))).toBeNull();
});

test.each([
  [355, 5, "ahead"],
  [350, 60, "right"],
  [10, -60, "left"],
  [359, -179, "behind"],
])("from heading %i to bearing %i is %s", (headingDeg, bearingDeg, expected) => {
  expect(classifyTurn(headingDeg, bearingDeg)).toBe(expected);
});

test("a bearing is named by the nearest compass point", () => {
  expect([-10, 50, 180, -180, -50].map(getCompassPoint)).toEqual([
    "north",
    "northEast",
    "south",
    "south",
    "northWest",
  ]);
});

test("a movement within the accuracy is halved", () => {
  expect(plane.project(smoothFix(createFix(0, 0), createFix(4, 0))).x).toBeCloseTo(2);
});

test("a movement beyond the accuracy is followed at once", () => {
  expect(plane.project(smoothFix(createFix(0, 0), createFix(40, 0))).x).toBeCloseTo(40);
});

import type { Schemas } from "@neerbhoomi/api";
import { expect, test } from "vitest";
import { buildField, buildImage } from "../fields/testBuilders";
import { createLocalPlane, createPolygon } from "../geometry/plane";
import {
  classifyTurn,
  computeGuidance,
  getCompassPoint,
  listTargetZones,
  smoothFix,
} from "./guidance";

const plane = createLocalPlane({ lat: 30.83, lon: 75.64 });

function createFix(x: number, y: number) {
  return { ...plane.unproject({ x, y }), accuracyM: 5 };
}

/** Returns a square of 100 m, cut from west to east into strips of 25 m. */
function buildStrips(
  condition: Schemas["FieldImage"]["condition"],
  zoneLevels: (number | null)[],
  affectedZoneCount: number,
) {
  const zones = zoneLevels.map((_, zoneId) => {
    const [west, east] = [25 * zoneId, 25 * zoneId + 25];
    const polygon = createPolygon([
      createFix(west, 0),
      createFix(east, 0),
      createFix(east, 100),
      createFix(west, 100),
    ]);
    return { zoneId, polygon, areaHa: 0.25, ...plane.unproject({ x: west + 12.5, y: 50 }) };
  });
  return {
    ...buildField({ image: { ...buildImage(condition), zoneLevels, affectedZoneCount } }),
    zones,
  };
}

test("guidance leads to the edge of the nearest stressed zone", () => {
  const guidance = computeGuidance(buildStrips("stressed", [0, 1, 1, 0], 2), createFix(55, 50));

  expect(guidance).toMatchObject({
    target: "stressed",
    distanceM: expect.closeTo(20, 1),
    bearingDeg: expect.closeTo(90),
  });
});

test("the distance is 0 inside a stressed zone", () => {
  expect(
    computeGuidance(buildStrips("stressed", [0, 5, 5, 5], 1), createFix(10, 50))?.distanceM,
  ).toBe(0);
});

test("without a stressed zone, guidance leads to a zone to watch", () => {
  expect(computeGuidance(buildStrips("watch", [5, 5, 5, 2], 1), createFix(10, 50))?.target).toBe(
    "watch",
  );
});

test("from far away, guidance leads to the field", () => {
  const guidance = computeGuidance(buildStrips("stressed", [0, 5, 5, 5], 1), createFix(50, -900));

  expect(guidance).toMatchObject({ target: "field", distanceM: expect.closeTo(900, 0) });
});

test("a covered zone is not a target", () => {
  const zones = listTargetZones(buildStrips("stressed", [null, 5, 0, null], 1));

  expect(zones.map(({ zoneId }) => zoneId)).toEqual([2]);
});

test.each(["small", "ripening", "unconfirmed"] as const)(
  "low values are no target when the condition is %s",
  (condition) => {
    expect(computeGuidance(buildStrips(condition, [0, 0, 0, 0], 0), createFix(10, 50))).toBeNull();
  },
);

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

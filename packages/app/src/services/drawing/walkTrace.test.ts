import { expect, test } from "vitest";
import { checkBoundary, measureAreaHa } from "../fields/boundaryRules";
import { createLocalPlane, type Position } from "../geometry/plane";
import { interpolatePoint, listEdges, measureLength } from "../geometry/polygon";
import { closeTrace, extendTrace, simplifyTrace } from "./walkTrace";

const { unproject } = createLocalPlane({ lat: 30.83, lon: 75.64 });
const HECTARE_LAP = "0,0 100,0 100,100 0,100 0,0";

/** Returns a point about every 2 m along `route`, which lists "x,y" waypoints in metres. */
function walkRoute(route: string): Position[] {
  const waypoints = route.split(" ").map((pair) => {
    const [x = 0, y = 0] = pair.split(",").map(Number);
    return { x, y };
  });
  return listEdges(waypoints)
    .slice(0, -1)
    .flatMap((edge) => {
      const length = Math.ceil(measureLength(edge) / 2);
      return Array.from({ length }, (_, index) =>
        unproject(interpolatePoint(edge, index / length)),
      );
    });
}

function finishTrace(trace: Position[]): Position[] {
  return simplifyTrace(closeTrace(trace));
}

test.each([
  { distanceM: 2.1, accuracyM: 10, isRecorded: true },
  { distanceM: 2.1, accuracyM: 10.1, isRecorded: false },
  { distanceM: 1.9, accuracyM: 3, isRecorded: false },
])(
  "a fix $distanceM m on with accuracy $accuracyM m is recorded: $isRecorded",
  ({ distanceM, accuracyM, isRecorded }) => {
    const fix = { ...unproject({ x: distanceM, y: 0 }), accuracyM };

    expect(extendTrace([unproject({ x: 0, y: 0 })], fix)).toHaveLength(isRecorded ? 2 : 1);
  },
);

test("a lap around a square is thinned to its four corners", () => {
  expect(finishTrace(walkRoute(HECTARE_LAP))).toHaveLength(4);
});

test.each([
  ["stops short of its start", "0,0 100,0 100,100 0,100 0,30"],
  ["overshoots around a corner", `${HECTARE_LAP} 1,1 99,1 99,40`],
  ["starts on the path to the field", `-60,-40 ${HECTARE_LAP}`],
  ["has a jitter loop", "0,0 100,0 100,52 104,50 98,46 100,56 100,100 0,100 0,0"],
  ["goes around twice", `${HECTARE_LAP} 100,1 101,100 0,101 1,0`],
])("a walk that %s gives a valid boundary within 2 %% of the field", (_description, route) => {
  const { error, areaHa } = checkBoundary(finishTrace(walkRoute(route)));

  expect(error).toBeNull();
  expect(Math.abs(areaHa - 1)).toBeLessThan(0.02);
});

test("a strip 6 m wide keeps its whole length", () => {
  expect(measureAreaHa(finishTrace(walkRoute("0,0 150,0 150,6 0,6 0,0")))).toBeCloseTo(0.09, 2);
});

test("a winding walk of 3,000 points keeps its area within 2 % in at most 200 corners", () => {
  const trace = Array.from({ length: 3_000 }, (_, index) => {
    const angle = (2 * Math.PI * index) / 3_000;
    const radiusM = 900 + 6 * Math.sin(150 * angle);
    return unproject({ x: radiusM * Math.cos(angle), y: radiusM * Math.sin(angle) });
  });

  const corners = finishTrace(trace);

  expect(corners.length).toBeLessThanOrEqual(200);
  expect(Math.abs(measureAreaHa(corners) / measureAreaHa(trace) - 1)).toBeLessThan(0.02);
}, 120_000);

test("a walk along one line gives an invalid boundary", () => {
  expect(checkBoundary(finishTrace(walkRoute("0,0 80,0"))).error).toBe("boundary_too_few_corners");
});

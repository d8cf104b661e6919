import { expect, test } from "vitest";
import { checkBoundary, measureAreaHa } from "../fields/boundaryRules";
import { createLocalPlane, type Position } from "../geometry/plane";
import { interpolatePoint, listEdges, measureLength } from "../geometry/polygon";
import { closeTrace, simplifyTrace } from "./walkTrace";

const { unproject } = createLocalPlane({ lat: 30.83, lon: 75.64 });
const HECTARE_LAP = "0,0 100,0 100,100 0,100 0,0";
const PLOT_LAP = "0,0 50,0 50,40 0,40 0,0";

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

test("a lap around a square is simplified to its four corners", () => {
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

test.each([
  ["starts 150 m away", `-110,100 -110,0 ${PLOT_LAP}`],
  ["ends at home", `${PLOT_LAP} 0,-120 -150,-120`],
  ["comes and leaves by one path", `-110,100 -110,0 ${PLOT_LAP} 0,-3 -113,-3 -113,100`],
  ["comes and leaves by different paths", `-110,100 -110,0 ${PLOT_LAP} 0,-120 150,-120`],
])("a walk that %s gives the lap of 0.20 ha alone", (_description, route) => {
  expect(measureAreaHa(finishTrace(walkRoute(route)))).toBeCloseTo(0.2, 2);
});

test.each([
  ["stops 10 m short", "100,0 200,0 200,7 0,7 0,0 90,0"],
  ["stops 25 m short", "100,0 200,0 200,7 0,7 0,0 75,0"],
  ["has sides that cross", "0,0 200,0 200,7 105,7 101,-1 99,-1 95,7 0,7 0,0"],
])("a walk around a strip of 7 by 200 m that %s gives its area", (_description, route) => {
  expect(Math.abs(measureAreaHa(finishTrace(walkRoute(route))) - 0.14)).toBeLessThan(0.007);
});

test("a walk along three sides is closed with the fourth", () => {
  expect(measureAreaHa(finishTrace(walkRoute("0,0 100,0 100,100 0,100")))).toBeCloseTo(1, 1);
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

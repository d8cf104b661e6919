import { expect, test } from "vitest";
import { cases } from "../../../../../apps/server/tests/fields/boundary_cases.json";
import { checkBoundary } from "./boundaryRules";

function checkCase(name: string) {
  const { lats, lons } = cases.find((boundaryCase) => boundaryCase.name === name)!;
  return checkBoundary(lats.map((lat, index) => ({ lat, lon: lons[index]! })));
}

test.each(cases)("$name gets the server's verdict", ({ name, error }) => {
  expect(checkCase(name).error).toBe(error);
});

test.each(cases.filter(({ error }) => !error))(
  "$name has its geodesic area",
  ({ name, areaHa }) => {
    expect(checkCase(name).areaHa / areaHa!).toBeCloseTo(1, 4);
  },
);

test("the closing edge is among the crossing edges", () => {
  expect(checkCase("only the closing side crosses").crossingEdgeIndices).toEqual([2, 4]);
});

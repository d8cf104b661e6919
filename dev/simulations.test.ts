import { closeTrace, simplifyTrace } from "@neerbhoomi/app/src/services/drawing/walkTrace";
import { checkBoundary } from "@neerbhoomi/app/src/services/fields/boundaryRules";
import type { LocationFix } from "@neerbhoomi/app/src/services/platform/location";
import { expect, onTestFinished, test, vi } from "vitest";
import { selectSimulations } from "./simulations";

test.each([
  [undefined, []],
  ["sensor", ["bluetooth"]],
  ["sensor,walk", ["bluetooth", "location"]],
])("%s replaces the services %j", (names, expected) => {
  expect(Object.keys(selectSimulations(names))).toEqual(expected);
});

test("an unknown name is refused with the valid ones", () => {
  expect(() => selectSimulations("gps")).toThrow('"gps" is not one of: sensor, walk');
});

test("40 seconds of the walk give a valid boundary of about half a hectare", () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const fixes: LocationFix[] = [];

  selectSimulations("walk").location?.watchFixes((fix) => fixes.push(fix));
  vi.advanceTimersByTime(40_000);

  expect(checkBoundary(simplifyTrace(closeTrace(fixes)))).toMatchObject({
    error: null,
    areaHa: expect.closeTo(0.5, 1),
  });
});

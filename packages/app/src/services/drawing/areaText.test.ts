import { expect, test } from "vitest";
import { formatAreaNearLimit } from "./areaText";

test.each([
  [0.0499, 0.05, "0.04"],
  [0.031, 0.05, "0.03"],
  [612, 500, "612.00"],
])("%d ha against a limit of %d ha reads %s", (areaHa, limitHa, expected) => {
  expect(formatAreaNearLimit(areaHa, limitHa, (value) => value.toFixed(2))).toBe(expected);
});

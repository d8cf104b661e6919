import { expect, test } from "vitest";
import { parseNumber } from "./parseNumber";

test.each([
  [" 42 ", 42],
  [".5", 0.5],
  ["2,5", 2.5],
  ["0,125", 0.125],
  ["1,200", 1_200],
  ["2,52,000", 252_000],
  ["१२.५", 12.5],
  ["௪௨", 42],
])("parseNumber(%j) is %d", (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

test.each(["", ".", "-3", "1e3", "1.2.3", "12 mm", "Infinity"])(
  "parseNumber(%j) is null",
  (text) => {
    expect(parseNumber(text)).toBeNull();
  },
);

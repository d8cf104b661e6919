import { expect, test } from "vitest";
import { detectScript, splitByFont } from "./scripts";

test.each([
  ["42 mm", "latin"],
  ["42 मिमी", "devanagari"],
  ["NDVI வயல்", "tamil"],
  ["தமிழ் · हिन्दी", "devanagari"],
])("detectScript(%s) is %s", (text, expected) => {
  expect(detectScript(text)).toBe(expected);
});

test("Latin letters stay in the run of the surrounding script", () => {
  expect(splitByFont("NDVI வயல் 0.6")).toEqual(["NDVI வயல் 0.6"]);
});

test("Tamil inside Devanagari text is a run of its own", () => {
  expect(splitByFont("हिन्दी, English, தமிழ்")).toEqual(["हिन्दी, English, ", "தமிழ்"]);
});

import { expect, test } from "vitest";
import { createFileName } from "./fileName";

test.each([
  ["Canal plot", "NeerBhoomi-Canal-plot-2027-01-09.pdf"],
  ["नहर वाला खेत", "NeerBhoomi-नहर-वाला-खेत-2027-01-09.pdf"],
  ["../Survey 12/3", "NeerBhoomi-Survey-12-3-2027-01-09.pdf"],
  ["🌾", "NeerBhoomi-2027-01-09.pdf"],
])("the field %s gives %s", (fieldName, expected) => {
  expect(createFileName(fieldName, "2027-01-09")).toBe(expected);
});

test("a long Tamil name fits in 255 bytes", () => {
  const fileName = createFileName("வயல்".repeat(50), "2027-01-09");

  expect(new TextEncoder().encode(fileName).length).toBeLessThanOrEqual(255);
});

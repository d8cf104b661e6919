import { expect, test } from "vitest";
import { findTemperatureRange, getLocalTime } from "./forecast";

test.each([
  ["2027-01-08T18:29:00Z", 330, { date: "2027-01-08", hour: 23 }],
  ["2027-01-08T18:30:00Z", 330, { date: "2027-01-09", hour: 0 }],
  ["2027-01-08T02:00:00Z", -360, { date: "2027-01-07", hour: 20 }],
])("%s at an offset of %i minutes", (instant, offsetMinutes, expected) => {
  expect(getLocalTime(Date.parse(instant), offsetMinutes)).toEqual(expected);
});

test("an unknown temperature does not pull the range to 0", () => {
  const days = [
    { tMin: 22, tMax: 31 },
    { tMin: null, tMax: 33 },
  ];
  expect(findTemperatureRange(days)).toEqual({ minC: 22, maxC: 33 });
});

test("the range of a single temperature is not empty", () => {
  expect(findTemperatureRange([{ tMin: -3, tMax: -3 }])).toEqual({ minC: -3, maxC: -2 });
});

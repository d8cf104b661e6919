import { expect, test } from "vitest";
import { addCalendarDays, countDaysBetween, getCalendarDate } from "./calendarDates";

test.each([
  ["Asia/Kolkata", "2027-01-09"],
  ["America/Vancouver", "2027-01-08"],
])("19:00 UTC on 8 January in %s is %s", (timeZone, expected) => {
  expect(getCalendarDate("2027-01-08T19:00:00Z", timeZone)).toBe(expected);
});

test("addCalendarDays counts the leap day", () => {
  expect(addCalendarDays("2028-02-28", 2)).toBe("2028-03-01");
});

test("countDaysBetween is negative for an earlier endDate", () => {
  expect(countDaysBetween("2027-01-02", "2026-12-30")).toBe(-3);
});

import { expect, onTestFinished, test, vi } from "vitest";
import { addCalendarDays, countDaysBetween, getCalendarDate } from "./calendarDates";

test.each([
  ["Asia/Kathmandu", "2027-01-09"],
  ["America/Vancouver", "2027-01-08"],
])("19:00 UTC on 8 January in %s is %s", (timeZone, expected) => {
  expect(getCalendarDate("2027-01-08T19:00:00Z", timeZone)).toBe(expected);
});

test.each([
  ["2027-01-08T18:29:59Z", "2027-01-08"],
  ["2027-01-08T18:30:00Z", "2027-01-09"],
])("%s in India is %s without Intl", (instant, expected) => {
  vi.stubGlobal("Intl", {});
  onTestFinished(() => void vi.unstubAllGlobals());

  expect(getCalendarDate(instant, "Asia/Kolkata")).toBe(expected);
});

test("addCalendarDays counts the leap day", () => {
  expect(addCalendarDays("2028-02-28", 2)).toBe("2028-03-01");
});

test("countDaysBetween is negative for an earlier endDate", () => {
  expect(countDaysBetween("2027-01-02", "2026-12-30")).toBe(-3);
});

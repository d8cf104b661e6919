import { afterEach, expect, test, vi } from "vitest";
import { i18n } from ".";
import { createDateFormatters } from "./dateFormatters";

const NOW_MS = Date.parse("2027-01-08T19:10:00+05:30");
const english = createDateFormatters(i18n.getFixedT("en"), NOW_MS);
const hindi = createDateFormatters(i18n.getFixedT("hi"), NOW_MS);

afterEach(() => vi.unstubAllEnvs());

test.each(["Asia/Kolkata", "America/Vancouver"])(
  "a calendar date does not shift in %s",
  (timeZone) => {
    vi.stubEnv("TZ", timeZone);
    expect(english.formatDate("2027-01-01", "withYear")).toBe("1 January 2027");
  },
);

test("weekdays and months are named in the interface language", () => {
  expect(hindi.formatDate("2027-01-14", "weekdayAndDate")).toBe("गुरु, 14\u00A0जनवरी");
});

test.each([
  ["2027-01-06", "6\u00A0Jan"],
  ["2027-01-07", "Yesterday"],
  ["2027-01-08", "Today"],
  ["2027-01-09", "Tomorrow"],
])("formatDay(%s) is %s", (date, expected) => {
  expect(english.formatDay(date, "2027-01-08")).toBe(expected);
});

test("a Hindi time names the part of the day", () => {
  expect(hindi.formatTime(NOW_MS)).toBe("शाम 7:10");
});

test.each([
  [-5, "just now"],
  [12, "12 min ago"],
  [130, "2 h ago"],
  [3 * 24 * 60, "3 days ago"],
])("an age of %d minutes is %s", (minutes, expected) => {
  expect(english.formatAge(NOW_MS - minutes * 60_000)).toBe(expected);
});

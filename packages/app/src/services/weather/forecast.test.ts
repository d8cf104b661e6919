import { expect, test } from "vitest";
import windowCases from "../../../../../apps/server/tests/weather/window_cases.json";
import { getLocalTime, selectCurrentForecast, type Forecast } from "./forecast";

const TODAY = "2027-01-08";
const FROST = {
  type: "frost",
  date: "2027-01-12",
  firstDate: "2027-01-09",
  actionDate: "2027-01-11",
};

function buildDay(date: string, [startHour, endHour]: number[] = [6, 10]) {
  const sprayWindows = [{ startHour, endHour }];
  return { date, spraySuitable: true, sprayVerdict: "suitable", sprayWindows, warnings: [] };
}

function selectForecastAt(localTime: string, items: object[]) {
  const forecast = { items, staleAt: "2027-01-09T12:00+05:30", utcOffsetMinutes: 330 };
  return selectCurrentForecast(forecast as Forecast, Date.parse(`${localTime}+05:30`));
}

test.each([
  ["2027-01-08T18:29:00Z", 330, { date: "2027-01-08", hour: 23, minute: 59 }],
  ["2027-01-08T18:30:00Z", 330, { date: "2027-01-09", hour: 0, minute: 0 }],
  ["2027-01-08T02:00:00Z", -360, { date: "2027-01-07", hour: 20, minute: 0 }],
])("%s at an offset of %i minutes", (instant, offsetMinutes, expected) => {
  expect(getLocalTime(Date.parse(instant), offsetMinutes)).toEqual(expected);
});

test.each(windowCases)("at $time the window $window becomes $expected", (windowCase) => {
  const { days } = selectForecastAt(`${TODAY}T${windowCase.time}`, [
    buildDay(TODAY, windowCase.window),
  ]);
  expect(days[0]?.sprayWindows.map(Object.values)).toEqual(windowCase.expected);
});

test("only today's verdict expires with its last window", () => {
  const { days } = selectForecastAt(`${TODAY}T12:00`, [buildDay(TODAY), buildDay("2027-01-09")]);
  expect(days.map((day) => day.sprayVerdict)).toEqual(["over", "suitable"]);
});

test.each([
  ["2027-01-09T11:59", false],
  ["2027-01-14T09:00", true],
])("at %s isStale of a cached forecast is %s", (localTime, expected) => {
  expect(selectForecastAt(localTime, []).isStale).toBe(expected);
});

test.each([
  ["2027-01-08", 0],
  ["2027-01-09", 1],
  ["2027-01-11", 1],
  ["2027-01-12", 0],
])("on %s a cached frost warning is listed %i times", (date, expectedCount) => {
  const { warnings } = selectForecastAt(`${date}T09:00`, [{ date: FROST.date, warnings: [FROST] }]);
  expect(warnings).toHaveLength(expectedCount);
});

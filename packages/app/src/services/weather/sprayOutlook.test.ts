import { expect, test } from "vitest";
import type { WeatherDay, WeatherHour } from "./forecast";
import { getSprayOutlook, isSprayHour, selectSprayDays } from "./sprayOutlook";

const TODAY = "2027-01-08";
const MORNING = { startHour: 7, endHour: 11 };
const AFTERNOON = { startHour: 14, endHour: 16 };

function buildHour(hour: number, sprayVerdict: WeatherHour["sprayVerdict"]): WeatherHour {
  return { hour, sprayVerdict, temperatureC: 20, humidityPct: 60, windKmH: 8, rainMm: 0 };
}

function buildDay(changes: Partial<WeatherDay> = {}) {
  return {
    date: TODAY,
    sprayVerdict: "suitable" as const,
    sprayWindows: [MORNING, AFTERNOON],
    hours: [buildHour(7, "suitable")],
    ...changes,
  };
}

function getOutlookAt(hour: number, changes?: Partial<WeatherDay>) {
  return getSprayOutlook(buildDay(changes), { date: TODAY, hour });
}

test.each([
  [5, MORNING],
  [8, { startHour: 8, endHour: 11 }],
  [10, AFTERNOON],
])("at %i o'clock the longest remaining window is %j", (hour, longestWindow) => {
  expect(getOutlookAt(hour)).toMatchObject({ longestWindow });
});

test("tomorrow's windows are not shortened", () => {
  expect(getOutlookAt(20, { date: "2027-01-09" })).toMatchObject({ windows: [MORNING, AFTERNOON] });
});

test("the day is over after its last window", () => {
  expect(getOutlookAt(16)).toEqual({ kind: "over" });
});

test("a suitable day without hours is suitable as a whole", () => {
  expect(getOutlookAt(8, { hours: [], sprayWindows: [] })).toEqual({ kind: "wholeDay" });
});

test("an unsuitable day gives its reason", () => {
  expect(getOutlookAt(8, { sprayVerdict: "wind" })).toEqual({
    kind: "unsuitable",
    obstacle: "wind",
  });
});

test("a suitable day without a window gives the most frequent reason of its hours", () => {
  const hours = [buildHour(6, "humidity"), buildHour(7, "heat"), buildHour(8, "heat")];
  expect(getOutlookAt(5, { hours, sprayWindows: [] })).toMatchObject({ obstacle: "heat" });
});

test("a window excludes its end hour", () => {
  const outlook = getOutlookAt(5);
  expect([6, 7, 10, 11].filter((hour) => isSprayHour(outlook, hour))).toEqual([7, 10]);
});

test.each([
  [16, ["2027-01-08", "2027-01-09"]],
  [17, ["2027-01-09", "2027-01-10"]],
])("at %i o'clock the spray days are %j", (hour, expectedDates) => {
  const days = ["2027-01-07", TODAY, "2027-01-09", "2027-01-10"].map((date) => buildDay({ date }));
  expect(selectSprayDays(days, { date: TODAY, hour }).map(({ date }) => date)).toEqual(
    expectedDates,
  );
});

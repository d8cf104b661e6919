import { expect, test } from "vitest";
import { buildItem } from "../queue/testBuilders";
import { selectAdviceStatus } from "./adviceStatus";

const TODAY = "2027-01-09";
const DUE_DAY = {
  date: TODAY,
  decision: "water_today",
  isDue: true,
  watering: { netMm: 75, dailyMinutes: 480, dayCount: 3 },
};
const MOIST_DAY = { date: TODAY, decision: "not_yet", isDue: false, watering: null };
const SENSOR_DAY = { ...MOIST_DAY, decision: "sensor_wet" };
const DELETION = buildItem("DELETE /fields/{fieldId}/irrigation-events/{eventId}", {
  path: { eventId: TODAY },
});

function buildWatering(date = TODAY, amount: object = { durationMinutes: 480 }) {
  return buildItem("POST /fields/{fieldId}/irrigation-events", {
    body: { id: date, date, ...amount },
  });
}

function buildRain(rainMm: number) {
  return buildItem("PUT /fields/{fieldId}/rain-corrections/{date}", {
    path: { date: "2027-01-08" },
    body: { rainMm },
  });
}

function getStatus(items, { today = TODAY, ...advice } = {}) {
  const question = { kind: "rain", date: "2027-01-08", rainMm: 30 };
  const plan = {
    advice: { days: [DUE_DAY], followedDays: [], question, ...advice },
    delivery: { netMmPerUnit: 15 },
  };
  return selectAdviceStatus(items, { fieldId: "field", today, plan, dataUpdatedAt: 100 });
}

test.each([
  [{ status: "pending" }, "watered"],
  [{ status: "rejected" }, "current"],
  [{ status: "delivered", deliveredAt: 101 }, "watered"],
  [{ status: "delivered", deliveredAt: 99 }, "current"],
  [{ path: { fieldId: "other" } }, "current"],
])("a watering with %j gives the status %s", (changes, expected) => {
  expect(getStatus([{ ...buildWatering(), ...changes }])).toBe(expected);
});

test("an undone watering leaves the advice current", () => {
  expect(getStatus([buildWatering(), DELETION])).toBe("current");
});

test("deleting a watering that the server has outdates the advice", () => {
  expect(getStatus([DELETION])).toBe("outdated");
});

test.each([
  [[30], "current"],
  [[0], "outdated"],
  [[0, 30], "current"],
])("answering %j to the question about 30 mm of rain gives the status %s", (depths, expected) => {
  expect(getStatus(depths.map(buildRain))).toBe(expected);
});

test.each([
  [{ name: "Low field" }, "current"],
  [{ cropCode: "mustard" }, "invalid"],
  [{ irrigationType: "drip" }, "invalid"],
])("the field edit %j gives the status %s", (body, expected) => {
  expect(getStatus([buildItem("PATCH /fields/{fieldId}", { body })])).toBe(expected);
});

test.each([
  { moisturePct: 40, day: DUE_DAY, expected: "outdated" },
  { moisturePct: 20, day: DUE_DAY, expected: "current" },
  { moisturePct: 40, day: MOIST_DAY, expected: "current" },
  { moisturePct: 40, day: SENSOR_DAY, expected: "current" },
  { moisturePct: 20, day: SENSOR_DAY, expected: "outdated" },
])(
  "a reading of $moisturePct on a day of $day.decision gives the status $expected",
  ({ moisturePct, day, expected }) => {
    const item = buildItem("POST /fields/{fieldId}/sensor/readings", {
      body: { readings: [{ moisturePct }] },
    });

    expect(getStatus([item], { days: [day] })).toBe(expected);
  },
);

const [DAY_2, DAY_3] = ["2027-01-10", "2027-01-11"];
const RUN_DAYS = [TODAY, DAY_2, DAY_3].map((date) => ({ ...DUE_DAY, date }));

test.each([
  ["day 1, on day 1", [buildWatering()], TODAY, "watered"],
  ["day 1, on day 2", [buildWatering()], DAY_2, "followed"],
  ["only day 1, on day 3", [buildWatering()], DAY_3, "watered"],
  ["days 1 and 2, on day 2", [buildWatering(), buildWatering(DAY_2)], DAY_2, "watered"],
  ["days 1 and 2, on day 3", [buildWatering(), buildWatering(DAY_2)], DAY_3, "followed"],
  ["half of day 1, on day 2", [buildWatering(TODAY, { durationMinutes: 240 })], DAY_2, "watered"],
  ["day 1 and other rain, on day 2", [buildWatering(), buildRain(0)], DAY_2, "watered"],
])("status of a three-day run with a log of %s", (_name, items, today, expected) => {
  expect(getStatus(items, { today, days: RUN_DAYS, followedDays: RUN_DAYS.slice(1) })).toBe(
    expected,
  );
});

test("the advised amount counts as followed although it is rounded", () => {
  const day = { ...DUE_DAY, watering: { netMm: 33.8, amount: 2.5 } };
  const advice = { today: DAY_2, days: [day], followedDays: RUN_DAYS.slice(1) };

  expect(getStatus([buildWatering(TODAY, { mm: 37.5 })], advice)).toBe("followed");
});

test("one routine counts as followed on its third day", () => {
  const routine = buildWatering(TODAY, { durationMinutes: 480, isRoutine: true });
  const advice = { today: DAY_3, days: RUN_DAYS, followedDays: RUN_DAYS.slice(1) };

  expect(getStatus([routine], advice)).toBe("followed");
});

import { QueryClient } from "@tanstack/react-query";
import { expect, test } from "vitest";
import { buildField } from "../fields/testBuilders";
import { selectAdviceStatus } from "../irrigation/adviceStatus";
import { buildItem } from "../queue/testBuilders";
import { listRunSpans, orderFields, selectRunDate } from "./farmPlan";
import { placeLabels } from "./mapLabels";
import { changesPumpTurns } from "./sharedPumpQueries";
import { buildFarmPlan, PLAN_DATE } from "./testBuilders";
import { selectWaterTurn } from "./waterTurn";

const PLAN = buildFarmPlan({
  first: [PLAN_DATE, "2027-01-10", "2027-01-14"],
  second: ["2027-01-11"],
});

test.each([
  [PLAN_DATE, ["first", "second", "unplanned"]],
  ["2027-01-11", ["second", "first", "unplanned"]],
])("on %s the order is %o", (today, expected) => {
  const fields = [{ id: "unplanned" }, { id: "second" }, { id: "first" }];

  expect(orderFields(fields, PLAN, today).map(({ id }) => id)).toEqual(expected);
});

test("consecutive runs form one span", () => {
  expect(listRunSpans(PLAN.fields[0]?.runs ?? [], PLAN_DATE)).toEqual([
    { dayIndex: 0, dayCount: 2, minutes: 840 },
    { dayIndex: 5, dayCount: 1, minutes: 420 },
  ]);
});

test.each([
  [PLAN_DATE, PLAN_DATE, "current", "tonight"],
  ["2027-01-10", PLAN_DATE, "current", "tomorrow"],
  ["2027-01-15", PLAN_DATE, "current", "weekday"],
  ["2027-01-16", PLAN_DATE, "current", "later"],
  [PLAN_DATE, "2027-01-11", "current", "waiting"],
  [PLAN_DATE, "2027-01-16", "current", "pending"],
  [PLAN_DATE, PLAN_DATE, "watered", "watered"],
  [PLAN_DATE, PLAN_DATE, "outdated", "pending"],
] as const)(
  "a run on %s, seen on %s with %s advice, is %s",
  (date, today, adviceStatus, expected) => {
    const field = buildField();
    const plan = buildFarmPlan({ [field.id]: [date], other: ["2027-01-11"] });

    expect(selectWaterTurn(field, { plan, today, adviceStatus }).kind).toBe(expected);
  },
);

test.each([
  ["second", true],
  ["unplanned", false],
])("a watering of the first field invalidates the plan of %s: %s", (fieldId, expected) => {
  const client = new QueryClient();
  client.setQueryData(["GET /farm-plan", { query: { language: "en" } }], PLAN);
  const item = buildItem("POST /fields/{fieldId}/irrigation-events", {
    path: { fieldId: "first" },
    body: { id: "event" },
  });

  expect(
    changesPumpTurns(client, item, ["GET /fields/{fieldId}/irrigation", { path: { fieldId } }]),
  ).toBe(expected);
});

test("a label moves around its field or is dropped where others cover it", () => {
  const outline = [
    { x: 100, y: 80 },
    { x: 140, y: 120 },
  ];

  expect(placeLabels([outline, outline, outline, outline], { width: 200, height: 200 })).toEqual([
    { x: 120, y: 135 },
    { x: 120, y: 65 },
    { x: 52, y: 100 },
    null,
  ]);
});

test("a label is not placed on another field", () => {
  const upper = [
    { x: 80, y: 60 },
    { x: 120, y: 100 },
  ];
  const lower = upper.map(({ x, y }) => ({ x, y: y + 42 }));

  expect(placeLabels([upper, lower], { width: 200, height: 200 })[0]).toEqual({ x: 100, y: 45 });
});

test.each([
  [6, "22:00:00", "2027-01-08"],
  [23, "22:00:00", PLAN_DATE],
  [6, "05:00:00", PLAN_DATE],
])("a run logged at hour %i with power from %s belongs to %s", (hour, startTime, expected) => {
  expect(selectRunDate(PLAN_DATE, hour, startTime)).toBe(expected);
});

test("a queued change of a pump outdates the advice of its other fields", () => {
  const item = buildItem("PUT /fields/{fieldId}/irrigation-setup", {
    path: { fieldId: "first" },
    body: { powerHoursPerDay: 4, source: PLAN.sources[0]?.details },
  });
  const options = { fieldId: "second", today: PLAN_DATE, plan: undefined, dataUpdatedAt: 0 };

  expect(selectAdviceStatus([item], options)).toBe("outdated");
});

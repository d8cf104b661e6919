import { expect, test } from "vitest";
import { buildField } from "../fields/testBuilders";
import { selectLoggedDay, selectPlanView } from "./planView";

const PLAN = {
  seasonId: "season",
  setup: { source: { powerStartTime: "22:00:00" } },
  advice: { days: [{ date: "2027-01-09" }, { date: "2027-01-10" }] },
};

test("tomorrow selects tomorrow's advice", () => {
  expect(selectPlanView(PLAN, buildField(), "2027-01-10", "current")?.day.date).toBe("2027-01-10");
});

test("a plan whose days have passed gives no view", () => {
  expect(selectPlanView(PLAN, buildField(), "2027-01-11", "current")).toBeNull();
});

test("the plan of another season gives no view", () => {
  expect(
    selectPlanView({ ...PLAN, seasonId: "closed" }, buildField(), "2027-01-09", "current"),
  ).toBeNull();
});

test.each([
  ["another field has the coming night", null],
  ["the field's run starts at dawn", { startTime: "04:30:00" }],
])("a morning's log belongs to the past night when %s", (_description, watering) => {
  const plan = { ...PLAN, advice: { days: [{ date: "2027-01-09", watering }] } };
  const view = selectPlanView(plan, buildField(), "2027-01-09", "current");
  expect(selectLoggedDay(view, 6).date).toBe("2027-01-08");
});

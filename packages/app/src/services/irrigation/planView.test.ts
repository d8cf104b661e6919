import { expect, test } from "vitest";
import { buildField } from "../fields/testBuilders";
import { selectPlanView } from "./planView";

const PLAN = {
  seasonId: "season",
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

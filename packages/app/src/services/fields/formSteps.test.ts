import { expect, test } from "vitest";
import { createEmptyForm, readFormValues } from "./fieldForm";
import { findOpenStep, findPreviousStep } from "./formSteps";
import { buildField } from "./testBuilders";

const TODAY = "2027-01-08";
const planting = { cropCode: "wheat", sowingDate: "2026-12-25", durationDays: 120 };
const values = { ...readFormValues(buildField()), planting };

test("a new field with a crop is asked for its date", () => {
  const form = { ...createEmptyForm("Field 1"), corners: values.corners, planting };

  expect(findOpenStep(form, TODAY)).toBe("date");
});

test.each([
  [null, "lastWatering"],
  ["2026-12-24", "lastWatering"],
  ["2026-12-25", "review"],
  ["never", "review"],
])("after sowing on 25 December, the last watering %s leads to %s", (lastWatering, expected) => {
  expect(findOpenStep({ ...values, lastWatering }, TODAY)).toBe(expected);
});

test("going back from a rainfed field's review skips the last watering", () => {
  expect(findPreviousStep("review", { ...values, irrigationType: "rainfed" }, TODAY)).toBe(
    "method",
  );
});

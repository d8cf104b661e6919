import { expect, test } from "vitest";
import { buildLastWatering, buildUpdate, readFormValues, suggestName } from "./fieldForm";
import { buildField } from "./testBuilders";

const TODAY = "2027-01-08";
const field = buildField();
const values = readFormValues(field);

test("an update holds only what the farmer changed", () => {
  expect(buildUpdate(field, { ...values, name: " Well side " })).toEqual({ name: "Well side" });
});

test("a changed crop is sent with the duration on the form", () => {
  const planting = { ...values.planting, cropCode: "mustard" };

  expect(buildUpdate(field, { ...values, planting })).toEqual({
    cropCode: "mustard",
    durationDays: 150,
  });
});

test("a suggested name skips the names in use", () => {
  expect(suggestName([{ ...field, name: "Field 2" }], (number) => `Field ${number}`)).toBe(
    "Field 3",
  );
});

test.each([
  ["unknown", null],
  ["never", { date: null, answerDate: TODAY }],
  ["2027-01-01", { date: "2027-01-01", answerDate: TODAY }],
])("the last watering %s is sent as %o", (lastWatering, expected) => {
  expect(buildLastWatering({ ...values, lastWatering }, TODAY)).toEqual(expected);
});

test("an answer that the form has hidden again is not sent", () => {
  expect(
    buildLastWatering({ ...values, irrigationType: "rainfed", lastWatering: TODAY }, TODAY),
  ).toBeNull();
});

import { expect, test } from "vitest";
import { createWateringValues, parseWatering, type WateringValues } from "./wateringForm";

const VALUES: WateringValues = {
  date: "2027-01-09",
  unit: "time",
  hours: "",
  minutes: "",
  amount: "",
  isRoutine: false,
};
const DELIVERY = {
  efficiency: 0.6,
  flowLitresPerHour: 72_000,
  isFlowEstimated: false,
  netMmPerMinute: 0.12,
  partialRunMinutes: 180,
  amountUnit: "inch",
  netMmPerUnit: 15.24,
} as const;

test.each([
  ["2", "30", 150],
  ["२.५", "", 150],
  ["", "90", 90],
])("%j hours and %j minutes are %d minutes", (hours, minutes, expectedMinutes) => {
  expect(parseWatering({ ...VALUES, hours, minutes })?.durationMinutes).toBe(expectedMinutes);
});

test.each<Partial<WateringValues>>([
  {},
  { hours: "two" },
  { hours: "100" },
  { unit: "amount", amount: "0" },
  { unit: "amount", amount: "33" },
])("%j is not a watering", (changes) => {
  expect(parseWatering({ ...VALUES, ...changes }, DELIVERY)).toBeNull();
});

test("applied inches are logged as the depth that reaches the roots", () => {
  expect(parseWatering({ ...VALUES, unit: "amount", amount: "2" }, DELIVERY)?.mm).toBe(30.48);
});

test("an empty entry without a pump is a full watering", () => {
  const { date } = VALUES;

  expect(parseWatering(createWateringValues({ date }))).toEqual({ date, fillsSoil: true });
});

test("an unknown amount is one day's power where a full watering takes longer", () => {
  const { date } = VALUES;
  const values = createWateringValues({ date }, DELIVERY);

  expect(parseWatering({ ...values, unit: "unknown" }, DELIVERY)).toEqual({
    date,
    durationMinutes: 180,
  });
});

test("a corrected full watering stays full despite limited power", () => {
  const watering = { date: VALUES.date, fillsSoil: true };

  expect(parseWatering(createWateringValues(watering, DELIVERY), DELIVERY)).toEqual(watering);
});

import { expect, test } from "vitest";
import { createEmptyPlanting, selectCrop, selectSowingDate, type Crop } from "./planting";

const WHEAT = {
  code: "wheat",
  regionalDurations: [
    { minLatitudeDeg: 28, durationDays: 150 },
    { minLatitudeDeg: 0, durationDays: 120 },
  ],
  seasonalDurations: [{ start: "12-16", end: "01-31", durationPct: 80 }],
} as Crop;
const PLANTING = { cropCode: "wheat", sowingDate: "2026-11-05", durationDays: 150 };

test.each([
  [30.8, 150],
  [-30.8, 150],
  [21, 120],
])("at latitude %d, wheat takes %d days", (lat, expectedDays) => {
  expect(selectCrop(createEmptyPlanting("2026-11-05"), WHEAT, lat).durationDays).toBe(expectedDays);
});

test("selecting the same crop again keeps the edited duration", () => {
  expect(selectCrop({ ...PLANTING, durationDays: 135 }, WHEAT, 30.8).durationDays).toBe(135);
});

test("selecting an annual crop keeps an orchard's planting date", () => {
  const planting = { cropCode: "mango", sowingDate: "2017-01-08", durationDays: 365 };

  expect(selectCrop(planting, WHEAT, 30.8).sowingDate).toBe("2017-01-08");
});

test.each([
  ["the default duration", 150, 120],
  ["an edited duration", 135, 135],
])("a late sowing turns %s of %d days into %d", (_description, durationDays, expectedDays) => {
  const planting = selectSowingDate({ ...PLANTING, durationDays }, "2027-01-02", WHEAT, 30.8);

  expect(planting.durationDays).toBe(expectedDays);
});

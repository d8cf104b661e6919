import { expect, test } from "vitest";
import { createEmptyPlanting, selectCrop, type Crop } from "./planting";

const TODAY = "2027-01-08";
const WHEAT = {
  code: "wheat",
  isPerennial: false,
  regionalDurations: [
    { minLatitudeDeg: 28, durationDays: 150 },
    { minLatitudeDeg: 0, durationDays: 120 },
  ],
} as Crop;

test.each([
  [30.8, 150],
  [-30.8, 150],
  [21, 120],
])("at latitude %d, wheat takes %d days", (lat, expectedDays) => {
  expect(selectCrop(createEmptyPlanting(TODAY), WHEAT, lat, TODAY).durationDays).toBe(expectedDays);
});

test("selecting the same crop again keeps the edited duration", () => {
  const planting = { cropCode: "wheat", sowingDate: TODAY, durationDays: 135 };

  expect(selectCrop(planting, WHEAT, 30.8, TODAY).durationDays).toBe(135);
});

test("an orchard's planting date does not carry over to an annual crop", () => {
  const planting = { cropCode: "mango", sowingDate: "2017-01-08", durationDays: 365 };

  expect(selectCrop(planting, WHEAT, 30.8, TODAY).sowingDate).toBe(TODAY);
});

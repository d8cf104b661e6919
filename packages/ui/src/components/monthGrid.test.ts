import { expect, test } from "vitest";
import { addMonths, listWeeks } from "./monthGrid";

test("addMonths crosses a year boundary", () => {
  expect(addMonths("2027-01", -1)).toBe("2026-12");
});

test("the first week starts on the Sunday on or before the first of the month", () => {
  expect(listWeeks("2027-01")[0][0]).toBe("2026-12-27");
});

test("the weeks include the last day of a month that spans six weeks", () => {
  expect(listWeeks("2027-01")[5]).toContain("2027-01-31");
});

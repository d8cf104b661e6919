import { expect, test } from "vitest";
import {
  createTimer,
  getElapsedMinutes,
  getEndTime,
  isTimerAbandoned,
  togglePause,
} from "./pumpTimer";

const HOUR_MS = 3_600_000;
const TIMER = createTimer({ fieldId: "field", date: "2027-01-09", minutes: 420 }, [], "event", 0);
const PAUSED_TIMER = togglePause(TIMER, 2 * HOUR_MS);

test("a pause does not count as pump time", () => {
  expect(getElapsedMinutes(togglePause(PAUSED_TIMER, 5 * HOUR_MS), 6 * HOUR_MS)).toBe(180);
});

test("a pause moves the end", () => {
  expect(getEndTime(togglePause(PAUSED_TIMER, 5 * HOUR_MS))).toBe(10 * HOUR_MS);
});

test("a clock that is set back gives no negative time", () => {
  expect(getElapsedMinutes(TIMER, -HOUR_MS)).toBe(0);
});

test.each([
  ["running", 8, false],
  ["running", 9, true],
  ["paused", 14, false],
  ["paused", 15, true],
])("a %s timer of 7 hours is abandoned after %i hours: %s", (state, hours, expected) => {
  expect(isTimerAbandoned(state === "paused" ? PAUSED_TIMER : TIMER, hours * HOUR_MS)).toBe(
    expected,
  );
});

import { createMemoryStore } from "@neerbhoomi/dev/testing/memoryStore";
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from "vitest";
import { getCurrentTime, startClock, synchronizeClock } from "./clock";

const PHONE_TIME_MS = Date.parse("2020-01-01T00:00:00Z");
const SERVER_TIME_MS = Date.parse("2027-01-08T06:00:00Z");

function startTestClock(store = createMemoryStore()) {
  const stopClock = startClock(store, () => () => {});
  onTestFinished(stopClock);
  return stopClock;
}

beforeEach(() => void vi.useFakeTimers({ now: PHONE_TIME_MS }));
afterEach(() => void vi.useRealTimers());

test("a wrong phone clock is corrected, and keeps running", () => {
  startTestClock();
  synchronizeClock(SERVER_TIME_MS);
  vi.advanceTimersByTime(5_000);
  expect(getCurrentTime()).toBe(SERVER_TIME_MS + 5_000);
});

test("a difference of a few seconds is ignored", () => {
  startTestClock();
  synchronizeClock(PHONE_TIME_MS - 9_000);
  expect(getCurrentTime()).toBe(PHONE_TIME_MS);
});

test("the correction is restored at the next start", () => {
  const store = createMemoryStore();
  const stopClock = startTestClock(store);
  synchronizeClock(SERVER_TIME_MS);
  stopClock();
  synchronizeClock(PHONE_TIME_MS);

  startTestClock(store);

  expect(getCurrentTime()).toBe(SERVER_TIME_MS);
});

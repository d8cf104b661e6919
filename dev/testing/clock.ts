/** Every test run starts on this winter morning in India, so that none meets a midnight. */
const START_TIME = "2027-01-09T11:00:00+05:30";

export const DAY_MS = 86_400_000;

/** Returns the test clock minus the real one. Workers inherit it through the environment. */
export function getClockOffset(): number {
  return Number(process.env.CLOCK_OFFSET_MS ?? 0);
}

/** Call it in a global setup, before the API starts. */
export function startTestClock(): void {
  process.env.CLOCK_OFFSET_MS = String(Date.parse(START_TIME) - Date.now());
}

/** Moves `Date` by `offsetMs` and leaves timers alone. It also runs serialized in a browser page. */
export function shiftDate(offsetMs: number): void {
  const getUnshiftedTime = Date.now;
  Date.now = () => getUnshiftedTime() + offsetMs;
  globalThis.Date = new Proxy(Date, {
    construct: (target, values, newTarget) =>
      Reflect.construct(target, values.length > 0 ? values : [Date.now()], newTarget),
  });
}

const SHORT_INTERVAL_MS = 500;

export const getRealTime = Date.now;

/** Applies until `jest.restoreAllMocks` is called. */
export function shiftPhoneClock(offsetMs: number): void {
  jest.spyOn(Date, "now").mockImplementation(() => getRealTime() + offsetMs);
}

/** Speeds up the intervals of `intervalMs` that start before `jest.restoreAllMocks` is called. */
export function shortenInterval(intervalMs: number): void {
  const startInterval = setInterval;
  jest
    .spyOn(globalThis, "setInterval")
    .mockImplementation((callback, delayMs) =>
      startInterval(callback, delayMs === intervalMs ? SHORT_INTERVAL_MS : delayMs),
    );
}

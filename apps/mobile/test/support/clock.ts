export const getRealTime = Date.now;

/** Applies until `jest.restoreAllMocks` is called. */
export function shiftPhoneClock(offsetMs: number): void {
  jest.spyOn(Date, "now").mockImplementation(() => getRealTime() + offsetMs);
}

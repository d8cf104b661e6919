const MINUTE_MS = 60_000;
/** A farmer who stops the pump later than this has more likely forgotten the timer. */
const MAX_OVERRUN_MINUTES = 60;
/** After this long, the power that returns is the next day's. */
const MAX_PAUSE_MINUTES = 12 * 60;

export interface PlannedRun {
  fieldId: string;
  /** The plan's date, under which the run is logged also after midnight. */
  date: string;
  minutes: number;
}

/** Times are in epoch milliseconds, so that nothing has to run while the app is closed. */
export interface PumpTimer extends PlannedRun {
  /** The id of the watering to log, which makes a repeated stop harmless. */
  eventId: string;
  startedAt: number;
  /** The latest start, pause or resumption. */
  changedAt: number;
  /** The pump time up to `changedAt`. */
  elapsedMs: number;
  isPaused: boolean;
  /** The runs of other fields that follow on the same power. */
  nextRuns: PlannedRun[];
}

export function createTimer(
  run: PlannedRun,
  nextRuns: PlannedRun[],
  eventId: string,
  nowMs: number,
): PumpTimer {
  const progress = { startedAt: nowMs, changedAt: nowMs, elapsedMs: 0, isPaused: false };
  return { ...run, ...progress, eventId, nextRuns };
}

function getElapsedMs(timer: PumpTimer, nowMs: number): number {
  return timer.elapsedMs + (timer.isPaused ? 0 : Math.max(0, nowMs - timer.changedAt));
}

export function getElapsedMinutes(timer: PumpTimer, nowMs: number): number {
  return Math.round(getElapsedMs(timer, nowMs) / MINUTE_MS);
}

/** `timer` must be running. */
export function getEndTime(timer: PumpTimer): number {
  return timer.changedAt + timer.minutes * MINUTE_MS - timer.elapsedMs;
}

export function togglePause(timer: PumpTimer, nowMs: number): PumpTimer {
  const elapsedMs = getElapsedMs(timer, nowMs);
  return { ...timer, elapsedMs, changedAt: nowMs, isPaused: !timer.isPaused };
}

export function isTimerAbandoned(timer: PumpTimer, nowMs: number): boolean {
  const isPauseExpired = timer.isPaused && nowMs - timer.changedAt > MAX_PAUSE_MINUTES * MINUTE_MS;
  const overrunMinutes = getElapsedMinutes(timer, nowMs) - timer.minutes;
  return isPauseExpired || overrunMinutes > Math.min(timer.minutes, MAX_OVERRUN_MINUTES);
}

/** Decides which GPS fixes of a walk extend its line. */
import { measureDistance, roundPosition, type Position } from "../geometry/plane";
import { listEdges } from "../geometry/polygon";
import { classifySignal } from "../location/gpsSignal";
import type { LocationFix } from "../platform/location";

const POINT_SPACING_M = 2;
/** A straight step of this length across a right-angled corner loses at most 0.01 ha. */
const MAX_STEP_M = 20;
/** Two fixes of one spot can differ by this much. */
const REATTACH_DISTANCE_M = 10;

export interface WalkRecording {
  trace: Position[];
  /** The walker is away from the end of `trace`. Nothing is recorded until they return to it. */
  isDetached: boolean;
}

export function applyFix({ trace, isDetached }: WalkRecording, fix: LocationFix): WalkRecording {
  if (classifySignal(fix) !== "good") return { trace, isDetached };
  const end = trace.at(-1);
  const stepM = end ? measureDistance(end, fix) : POINT_SPACING_M;
  if (stepM > (isDetached ? REATTACH_DISTANCE_M : MAX_STEP_M)) return { trace, isDetached: true };
  return {
    trace: stepM < POINT_SPACING_M ? trace : [...trace, roundPosition(fix)],
    isDetached: false,
  };
}

export function measureTraceLength(trace: readonly Position[]): number {
  return listEdges(trace)
    .slice(0, -1)
    .reduce((lengthM, [start, end]) => lengthM + measureDistance(start, end), 0);
}

/** Reads walks (lists of GPS fixes) as JSON and prints the boundary that the app makes of each. */
import { applyFix, type WalkRecording } from "@neerbhoomi/app/src/services/drawing/walkRecording";
import { closeTrace, simplifyTrace } from "@neerbhoomi/app/src/services/drawing/walkTrace";
import { checkBoundary, measureAreaHa } from "@neerbhoomi/app/src/services/fields/boundaryRules";
import { createPolygon, type Position } from "@neerbhoomi/app/src/services/geometry/plane";
import type { LocationFix } from "@neerbhoomi/app/src/services/platform/location";
import { json } from "node:stream/consumers";

const RETURN_TIMEOUT_FIX_COUNT = 70;

/** A walker who is sent back to the end of the line and does not go there joins it instead. */
function recordTrace(fixes: LocationFix[]): Position[] {
  let recording: WalkRecording = { trace: [], isDetached: false };
  for (const [index, fix] of fixes.entries()) {
    const next = applyFix(recording, fix);
    const isBridged =
      next.isDetached &&
      !recording.isDetached &&
      fixes
        .slice(index, index + RETURN_TIMEOUT_FIX_COUNT)
        .every((laterFix) => applyFix(next, laterFix).isDetached);
    recording = isBridged ? { trace: [...next.trace, fix], isDetached: false } : next;
  }
  return recording.trace;
}

function replayWalk(fixes: LocationFix[]) {
  const ring = closeTrace(recordTrace(fixes));
  const corners = simplifyTrace(ring);
  const { error, areaHa } = checkBoundary(corners);
  return {
    boundary: createPolygon(corners),
    error,
    areaHa,
    unsimplifiedAreaHa: measureAreaHa(ring),
  };
}

void json(process.stdin).then((walks) =>
  console.log(JSON.stringify((walks as LocationFix[][]).map(replayWalk))),
);

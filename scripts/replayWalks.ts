/** Reads walks (lists of GPS fixes) as JSON and prints the boundary that the app makes of each. */
import {
  closeTrace,
  extendTrace,
  simplifyTrace,
} from "@neerbhoomi/app/src/services/drawing/walkTrace";
import { checkBoundary, measureAreaHa } from "@neerbhoomi/app/src/services/fields/boundaryRules";
import { createPolygon, type Position } from "@neerbhoomi/app/src/services/geometry/plane";
import type { LocationFix } from "@neerbhoomi/app/src/services/platform/location";
import { json } from "node:stream/consumers";

function replayWalk(fixes: LocationFix[]) {
  const ring = closeTrace(fixes.reduce<Position[]>(extendTrace, []));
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

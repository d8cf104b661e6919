/** Finds the lap around a field in a walk that also leads to the field and away from it. */
import type { Point } from "../geometry/plane";
import {
  computeCrossProduct,
  measureArea,
  measureLength,
  measureMeanWidth,
} from "../geometry/polygon";

/** A part of a ring that is narrower than this fraction of the rest is a path, not field. */
export const MIN_WIDTH_FRACTION = 0.4;
/** GPS drift separates the two directions of one path by up to this much. */
export const MAX_PATH_WIDTH_M = 8;
/** The ends of a lap are apart by at most this fraction of its length. */
const MAX_GAP_FRACTION = 0.15;
/** A chord of length g across a right-angled bend encloses up to g²/4, and costs twice that. */
const GAP_PENALTY = 0.5;
/** The smallest valid field, less its GPS error. A smaller loop leads around an obstacle. */
const MIN_LAP_AREA_M2 = 300;
const ORIGIN = { x: 0, y: 0 };

/** Returns the nearly closed run of `points` with the most area, less `pathWidthM` along it. */
function findBestLap(points: Point[], pathWidthM: number): Point[] {
  let sweptArea = 0;
  let walkedLength = 0;
  const totals = points.map((point, index) => {
    const edge = [points[index - 1] ?? point, point] as const;
    sweptArea += computeCrossProduct(edge, ORIGIN) / 2;
    walkedLength += measureLength(edge);
    return { x: point.x, y: point.y, index, sweptArea, walkedLength };
  });

  let best = { startIndex: 0, endIndex: 0, score: 0 };
  for (const start of totals) {
    for (const end of totals.slice(start.index + 1)) {
      const lengthM = end.walkedLength - start.walkedLength;
      const gapM = Math.sqrt((end.x - start.x) ** 2 + (end.y - start.y) ** 2);
      if (gapM > MAX_GAP_FRACTION * lengthM) continue;
      const closingArea = computeCrossProduct([end, start], ORIGIN) / 2;
      const area = Math.abs(end.sweptArea - start.sweptArea + closingArea);
      const score = area - (pathWidthM * (lengthM + gapM)) / 2 - GAP_PENALTY * gapM ** 2;
      if (score > best.score) best = { startIndex: start.index, endIndex: end.index, score };
    }
  }
  return points.slice(best.startIndex, best.endIndex + 1);
}

/** Returns the lap in `points`, or all of them if the walk never returns to its own line. */
export function selectLap(points: Point[]): Point[] {
  // A strip can be as narrow as a path, so the limit follows the width of the field.
  const widthM = Math.max(
    measureMeanWidth(findBestLap(points, 0)),
    measureMeanWidth(findBestLap(points, MAX_PATH_WIDTH_M)),
  );
  const lap = findBestLap(points, Math.min(MAX_PATH_WIDTH_M, MIN_WIDTH_FRACTION * widthM));
  return measureArea(lap) >= MIN_LAP_AREA_M2 ? lap : points;
}

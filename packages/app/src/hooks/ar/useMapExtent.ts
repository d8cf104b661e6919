import { observe } from "@legendapp/state";
import { useEffect, useState } from "react";
import { measureDistanceToPolygon } from "../../services/ar/guidance";
import {
  createLocalPlane,
  listCorners,
  measureDistance,
  type GeoPolygon,
  type Position,
} from "../../services/geometry/plane";
import type { PoseStore } from "../../state/ar/poseStore";

/** A phone this close to the boundary is within the map's padding. */
const BOUNDARY_TOLERANCE_M = 3;
const MARGIN_M = 20;

/**
 * Returns the positions that the map must show: the field, and the surroundings of a phone that is
 * outside it. They change once in MARGIN_M, so that the map does not move with every step.
 */
export function useMapExtent(boundary: GeoPolygon, { fix$ }: PoseStore): Position[] {
  const [surroundings, setSurroundings] = useState<Position[]>([]);

  useEffect(() => {
    let center: Position | undefined;
    return observe(() => {
      const fix = fix$.get();
      if (!fix) return;
      const isInExtent = center
        ? measureDistance(center, fix) < MARGIN_M
        : measureDistanceToPolygon(fix, boundary) < BOUNDARY_TOLERANCE_M;
      if (isInExtent) return;
      center = measureDistanceToPolygon(fix, boundary) > 0 ? fix : undefined;
      const { unproject } = createLocalPlane(fix);
      const offsets = center ? [-MARGIN_M, MARGIN_M] : [];
      setSurroundings(offsets.map((offset) => unproject({ x: offset, y: offset })));
    });
  }, [boundary, fix$]);

  return [...listCorners(boundary), ...surroundings];
}

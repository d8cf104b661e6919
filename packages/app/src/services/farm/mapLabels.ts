import type { Size } from "../geometry/mercator";
import type { Point } from "../geometry/plane";

export const LABEL_SIZE: Size = { width: 96, height: 30 };

function isOverlapping(first: Point, second: Point): boolean {
  return (
    Math.abs(first.x - second.x) < LABEL_SIZE.width &&
    Math.abs(first.y - second.y) < LABEL_SIZE.height
  );
}

/** Returns the centre of a label below or above each outline, or null where earlier ones are. */
export function placeLabels(outlines: readonly Point[][], map: Size): (Point | null)[] {
  const [halfWidth, halfHeight] = [LABEL_SIZE.width / 2, LABEL_SIZE.height / 2];
  const centers: (Point | null)[] = [];
  for (const outline of outlines) {
    const [xs, ys] = [outline.map(({ x }) => x), outline.map(({ y }) => y)];
    const middleX = (Math.min(...xs) + Math.max(...xs)) / 2;
    const x = Math.min(map.width - halfWidth, Math.max(halfWidth, middleX));
    const center = [Math.max(...ys) + halfHeight, Math.min(...ys) - halfHeight]
      .filter((y) => y >= halfHeight && y <= map.height - halfHeight)
      .map((y) => ({ x, y }))
      .find((point) => !centers.some((other) => other && isOverlapping(point, other)));
    centers.push(center ?? null);
  }
  return centers;
}

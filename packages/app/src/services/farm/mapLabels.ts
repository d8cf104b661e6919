import type { Size } from "../geometry/mercator";
import type { Point } from "../geometry/plane";

export const LABEL_SIZE: Size = { width: 96, height: 30 };

function isOverlapping(first: Point, second: Point): boolean {
  return (
    Math.abs(first.x - second.x) < LABEL_SIZE.width &&
    Math.abs(first.y - second.y) < LABEL_SIZE.height
  );
}

function isWithinBounds({ x, y }: Point, outline: readonly Point[]): boolean {
  const [xs, ys] = [outline.map((point) => point.x), outline.map((point) => point.y)];
  return x > Math.min(...xs) && x < Math.max(...xs) && y > Math.min(...ys) && y < Math.max(...ys);
}

/** Returns the centre of a label next to each outline, or null where earlier ones leave no room. */
export function placeLabels(outlines: readonly Point[][], map: Size): (Point | null)[] {
  const [halfWidth, halfHeight] = [LABEL_SIZE.width / 2, LABEL_SIZE.height / 2];
  const centers: (Point | null)[] = [];
  for (const outline of outlines) {
    const [xs, ys] = [outline.map(({ x }) => x), outline.map(({ y }) => y)];
    const [left, right] = [Math.min(...xs), Math.max(...xs)];
    const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
    const middleX = Math.min(map.width - halfWidth, Math.max(halfWidth, (left + right) / 2));
    const center = [
      { x: middleX, y: bottom + halfHeight },
      { x: middleX, y: top - halfHeight },
      { x: right + halfWidth, y: (top + bottom) / 2 },
      { x: left - halfWidth, y: (top + bottom) / 2 },
    ]
      .filter(({ x }) => x >= halfWidth && x <= map.width - halfWidth)
      .filter(({ y }) => y >= halfHeight && y <= map.height - halfHeight)
      // On another field, the label would read as that field's turn.
      .filter((point) => !outlines.some((other) => isWithinBounds(point, other)))
      .find((point) => !centers.some((other) => other && isOverlapping(point, other)));
    centers.push(center ?? null);
  }
  return centers;
}

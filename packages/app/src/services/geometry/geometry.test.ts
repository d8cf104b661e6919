import { expect, test } from "vitest";
import { computeZoom, createProjection, fitCamera } from "./mercator";
import { createLocalPlane, measureDistance } from "./plane";
import { containsPoint, measureDistanceToRing } from "./polygon";

const ORIGIN = { lat: 30.83, lon: 75.64 };
const SIZE = { width: 400, height: 300 };
const L_SHAPE = [
  { x: 0, y: 0 },
  { x: 9, y: 0 },
  { x: 9, y: 3 },
  { x: 3, y: 3 },
  { x: 3, y: 9 },
  { x: 0, y: 9 },
];

test("0.01 degrees of longitude on the equator are 1,113.2 m", () => {
  expect(measureDistance({ lat: 0, lon: 0 }, { lat: 0, lon: 0.01 })).toBeCloseTo(1113.19, 1);
});

test.each([
  [{ x: 1, y: 8 }, true],
  [{ x: 6, y: 6 }, false],
  [{ x: -1, y: 3 }, false],
])("a concave ring contains %o: %s", (point, expected) => {
  expect(containsPoint(L_SHAPE, point)).toBe(expected);
});

test("the distance to a ring is that to its nearest edge or corner", () => {
  expect(measureDistanceToRing(L_SHAPE, { x: 6, y: 5 })).toBe(2);
  expect(measureDistanceToRing(L_SHAPE, { x: -3, y: -4 })).toBe(5);
});

test("unprojecting a point of the map and projecting it again returns the point", () => {
  const { project, unproject } = createProjection({ ...ORIGIN, zoom: 18 }, SIZE);

  expect(project(unproject({ x: 30, y: 250 }))).toEqual({
    x: expect.closeTo(30),
    y: expect.closeTo(250),
  });
});

test("a map's zoom follows from its longitude span", () => {
  const { unproject } = createProjection({ ...ORIGIN, zoom: 17.4 }, SIZE);
  const span = unproject({ x: SIZE.width, y: 0 }).lon - unproject({ x: 0, y: 0 }).lon;

  expect(computeZoom(span, SIZE.width)).toBeCloseTo(17.4);
});

test("a fitted camera puts north at the top padding and south at the bottom padding", () => {
  const positions = [createLocalPlane(ORIGIN).unproject({ x: 20, y: 100 }), ORIGIN];
  const camera = fitCamera(positions, SIZE, { top: 80, right: 0, bottom: 20, left: 0 });

  const ys = positions.map((position) => createProjection(camera, SIZE).project(position).y);

  expect(ys).toEqual([expect.closeTo(80), expect.closeTo(280)]);
});

import { expect, test } from "vitest";
import { containsPoint } from "../geometry/polygon";
import { createPerspective } from "./perspective";

const SIZE = { width: 360, height: 720 };
/** 360 / tan(33°) */
const FOCAL_LENGTH = 554.35;
const UPRIGHT_FACING_NORTH = {
  east: { x: 1, y: 0, z: 0 },
  north: { x: 0, y: 0, z: -1 },
  up: { x: 0, y: 1, z: 0 },
};
const { projectPoint, projectRing } = createPerspective(UPRIGHT_FACING_NORTH, SIZE);

function createRectangle(halfWidthM: number, southM: number, northM: number) {
  return [
    { x: -halfWidthM, y: southM, z: 0 },
    { x: halfWidthM, y: southM, z: 0 },
    { x: halfWidthM, y: northM, z: 0 },
    { x: -halfWidthM, y: northM, z: 0 },
  ];
}

function matchPoint(slopeX: number, slopeY: number) {
  return {
    x: expect.closeTo(180 + FOCAL_LENGTH * slopeX),
    y: expect.closeTo(360 + FOCAL_LENGTH * slopeY),
  };
}

test("distant ground lies on the horizon", () => {
  expect(projectPoint({ x: 0, y: 1e6, z: 0 })).toEqual(matchPoint(0, 0));
});

test("a rectangle on the ground becomes a trapezium", () => {
  expect(projectRing(createRectangle(2, 10, 20))).toEqual([
    matchPoint(-0.2, 0.15),
    matchPoint(0.2, 0.15),
    matchPoint(0.1, 0.075),
    matchPoint(-0.1, 0.075),
  ]);
});

test("with the phone on its left side, the ground is to the left", () => {
  const orientation = {
    ...UPRIGHT_FACING_NORTH,
    east: { x: 0, y: -1, z: 0 },
    up: { x: 1, y: 0, z: 0 },
  };

  expect(createPerspective(orientation, SIZE).projectPoint({ x: 0, y: 10, z: 0 })).toEqual(
    matchPoint(-0.15, 0),
  );
});

test("a point behind the camera is not shown", () => {
  expect(projectPoint({ x: 0, y: -10, z: 0 })).toBeNull();
});

test("a zone behind the camera is not shown", () => {
  expect(projectRing(createRectangle(10, -30, -10))).toEqual([]);
});

test("the zone around the phone fills the ground and none of the sky", () => {
  const ring = projectRing(createRectangle(10, -10, 10));

  expect(Math.min(...ring.map(({ y }) => y))).toBeCloseTo(360 + 0.15 * FOCAL_LENGTH);
  expect([0, 360].map((x) => containsPoint(ring, { x, y: 720 }))).toEqual([true, true]);
});

test("a large zone is clipped close to the view", () => {
  const ring = projectRing(createRectangle(5_000, -5_000, 5_000));

  expect(Math.max(...ring.flatMap(({ x, y }) => [Math.abs(x), Math.abs(y)]))).toBeCloseTo(750);
});

import { expect, test } from "vitest";
import { findTappedEdgeIndex, listHandleIndices } from "./handleLayout";

const SIZE = { width: 360, height: 600 };
const POINTS = [
  { x: 100, y: 100 },
  { x: 110, y: 100 },
  { x: 300, y: 100 },
  { x: 100, y: 300 },
];

test("a corner next to another one has no handle", () => {
  expect(listHandleIndices(POINTS, SIZE, null)).toEqual([0, 2, 3]);
});

test("a corner keeps its handle while it is dragged next to another one", () => {
  expect(listHandleIndices(POINTS, SIZE, 1)).toContain(1);
});

test("a tap near the closing edge selects it", () => {
  expect(findTappedEdgeIndex(POINTS, { x: 90, y: 200 })).toBe(3);
});

test("a tap far from the shape selects no edge", () => {
  expect(findTappedEdgeIndex(POINTS, { x: 300, y: 300 })).toBeNull();
});

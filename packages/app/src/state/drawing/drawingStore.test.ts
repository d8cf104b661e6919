import { createMemoryStore } from "@neerbhoomi/dev/testing/memoryStore";
import { describe, expect, test } from "vitest";
import { createLocalPlane, roundPosition } from "../../services/geometry/plane";
import { createDrawingStore, type DrawingStore } from "./drawingStore";

type Coordinates = readonly [x: number, y: number];

const plane = createLocalPlane({ lat: 30.83, lon: 75.64 });
const SQUARE: Coordinates[] = [
  [0, 0],
  [100, 0],
  [100, 100],
  [0, 100],
];

function createPosition([x, y]: Coordinates) {
  return roundPosition(plane.unproject({ x, y }));
}

function tapShape(points: Coordinates[], storage = createMemoryStore()) {
  const drawing = createDrawingStore(storage, "drawing", []);
  points.forEach((point, index) => drawing.insertCorner(index, createPosition(point)));
  return drawing;
}

function dragCorner(drawing: DrawingStore, index: number, ...path: Coordinates[]) {
  drawing.startDrag(index);
  path.forEach((point) => drawing.dragSelectedCorner(() => createPosition(point)));
  drawing.finishDrag();
}

function recordFixes(drawing: DrawingStore, points: Coordinates[]) {
  points.forEach((point) => drawing.recordFix({ ...createPosition(point), accuracyM: 4 }));
}

function walkShape(points: Coordinates[], storage = createMemoryStore()) {
  const drawing = createDrawingStore(storage, "drawing", []);
  drawing.setMode("walk");
  drawing.startWalk();
  points.map(createPosition).forEach(drawing.bridgeGap);
  return drawing;
}

describe("tap mode", () => {
  test("the area is known before the shape is closed", () => {
    expect(tapShape(SQUARE.slice(0, 3)).check$.areaHa.get()).toBeCloseTo(0.5);
  });

  test("a crossing error ends when the corner is moved back", () => {
    const drawing = tapShape(SQUARE);
    dragCorner(drawing, 3, [150, 50]);
    expect(drawing.check$.error.get()).toBe("boundary_crosses_itself");

    dragCorner(drawing, 3, [0, 90]);

    expect(drawing.check$.error.get()).toBeNull();
  });

  test("a whole drag is one step of undo", () => {
    const drawing = tapShape(SQUARE);
    dragCorner(drawing, 2, [105, 100], [110, 100], [120, 100]);

    drawing.undoChange();

    expect(drawing.state$.corners.get()).toEqual(SQUARE.map(createPosition));
  });

  test("undo restores a cleared shape", () => {
    const drawing = tapShape(SQUARE);
    drawing.clearShape();

    drawing.undoChange();

    expect(drawing.state$.corners.get()).toEqual(SQUARE.map(createPosition));
  });

  test("removing a corner of a closed triangle opens it", () => {
    const drawing = tapShape(SQUARE.slice(0, 3));
    drawing.closeShape();
    drawing.selectCorner(1);

    drawing.removeSelectedCorner();

    expect(drawing.state$.isClosed.get()).toBe(false);
  });

  test("after a restart, undo removes the last corner", () => {
    const storage = createMemoryStore();
    tapShape(SQUARE, storage);
    const drawing = createDrawingStore(storage, "drawing", []);

    drawing.undoChange();

    expect(drawing.state$.corners.get()).toEqual(SQUARE.slice(0, 3).map(createPosition));
  });

  test("a discarded draft is gone after a restart", () => {
    const storage = createMemoryStore();
    tapShape(SQUARE, storage).discardDraft();

    expect(createDrawingStore(storage, "drawing", []).hasChanges()).toBe(false);
  });
});

describe("walk mode", () => {
  test("every point survives the app being killed", () => {
    const storage = createMemoryStore();
    walkShape(SQUARE, storage);

    expect(createDrawingStore(storage, "drawing", []).state$.get()).toMatchObject({
      trace: SQUARE.map(createPosition),
      walkStatus: "interrupted",
    });
  });

  test("a paused walk records nothing", () => {
    const drawing = walkShape(SQUARE);
    drawing.pauseWalk();

    recordFixes(drawing, [[0, 95]]);

    expect(drawing.state$.trace.get()).toHaveLength(4);
  });

  test("recording continues after pause, undo and resume", () => {
    const drawing = walkShape([0, 3, 6, 9, 12, 15].map((x) => [x, 0]));
    drawing.pauseWalk();
    drawing.undoChange();
    drawing.startWalk();

    recordFixes(drawing, [[0, 3]]);

    expect(drawing.state$.trace.get()).toEqual([createPosition([0, 0]), createPosition([0, 3])]);
  });

  test("undo after Finish returns to the paused walk", () => {
    const drawing = walkShape(SQUARE);
    drawing.finishWalk();

    drawing.undoChange();

    expect(drawing.state$.get()).toMatchObject({
      mode: "walk",
      trace: SQUARE.map(createPosition),
      walkStatus: "idle",
    });
  });

  test("undoing an earlier tap keeps the walk", () => {
    const drawing = tapShape([[0, 0]]);
    drawing.setMode("walk");
    drawing.startWalk();
    recordFixes(
      drawing,
      [0, 3, 6, 9].map((x) => [x, 0]),
    );
    drawing.setMode("tap");

    drawing.undoChange();

    expect(drawing.state$.trace.get()).toHaveLength(4);
  });
});

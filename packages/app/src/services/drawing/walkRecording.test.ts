import { expect, test } from "vitest";
import { createLocalPlane } from "../geometry/plane";
import { applyFix } from "./walkRecording";

const { unproject } = createLocalPlane({ lat: 30.83, lon: 75.64 });
const trace = [unproject({ x: 0, y: 0 })];

function createFix(distanceM: number, accuracyM = 4) {
  return { ...unproject({ x: distanceM, y: 0 }), accuracyM };
}

test.each([
  { distanceM: 2.1, accuracyM: 10, isRecorded: true },
  { distanceM: 2.1, accuracyM: 10.1, isRecorded: false },
  { distanceM: 1.9, accuracyM: 3, isRecorded: false },
])(
  "a fix $distanceM m on with accuracy $accuracyM m is recorded: $isRecorded",
  ({ distanceM, accuracyM, isRecorded }) => {
    const recording = applyFix({ trace, isDetached: false }, createFix(distanceM, accuracyM));

    expect(recording.trace).toHaveLength(isRecorded ? 2 : 1);
  },
);

test.each([21, 66, 117])("a fix %d m from the end of the line detaches the walk", (distanceM) => {
  expect(applyFix({ trace, isDetached: false }, createFix(distanceM))).toEqual({
    trace,
    isDetached: true,
  });
});

test("a distant weak fix does not detach the walk", () => {
  expect(applyFix({ trace, isDetached: false }, createFix(60, 25)).isDetached).toBe(false);
});

test.each([
  { distanceM: 15, isDetached: true },
  { distanceM: 9, isDetached: false },
])("a walker who returns to $distanceM m is detached: $isDetached", ({ distanceM, isDetached }) => {
  expect(applyFix({ trace, isDetached: true }, createFix(distanceM)).isDetached).toBe(isDetached);
});

import { describe, expect, test } from "vitest";
import type { MotionSample } from "../platform/motion";
import {
  applyDeclination,
  computeHeading,
  computeOrientation,
  smoothOrientation,
} from "./orientation";
import { createPerspective } from "./perspective";

const QUARTER_TURN = Math.PI / 2;
const SIZE = { width: 360, height: 720 };
const magneticField = { x: 0, y: 0, z: 0 };

function getOrientation(sample: MotionSample) {
  const orientation = computeOrientation(sample);
  if (!orientation) throw new Error("The sample defines no orientation");
  return orientation;
}

function createUprightOrientation(headingDeg: number) {
  const rotation = { alpha: (-headingDeg * Math.PI) / 180, beta: QUARTER_TURN, gamma: 0 };
  return getOrientation({ platform: "android", magneticField, rotation });
}

// The camera faces east, 45° down, in a field of 30 µT northward and 40 µT downward.
const tiltedMagneticField = { x: -30, y: -40 * Math.SQRT1_2, z: -40 * Math.SQRT1_2 };
const TILTED_SAMPLES: Record<string, MotionSample> = {
  "Android with a gyroscope": {
    platform: "android",
    magneticField: tiltedMagneticField,
    rotation: { alpha: -QUARTER_TURN, beta: Math.PI / 4, gamma: 0 },
  },
  "iOS with a gyroscope": {
    platform: "ios",
    magneticField: tiltedMagneticField,
    rotation: { alpha: Math.PI, beta: Math.PI / 4, gamma: 0 },
  },
  "Android without a gyroscope": {
    platform: "android",
    magneticField: tiltedMagneticField,
    acceleration: { x: 0, y: Math.SQRT1_2, z: Math.SQRT1_2 },
  },
  "iOS without a gyroscope": {
    platform: "ios",
    magneticField: tiltedMagneticField,
    acceleration: { x: 0, y: -Math.SQRT1_2, z: -Math.SQRT1_2 },
  },
};

describe.each(Object.entries(TILTED_SAMPLES))("facing east and 45° down on %s", (_name, sample) => {
  const orientation = getOrientation(sample);
  const { projectPoint } = createPerspective(orientation, SIZE);

  test("the heading is 90°", () => {
    expect(computeHeading(orientation)).toBeCloseTo(90);
  });

  test("the ground 1.5 m to the east is at the centre", () => {
    expect(projectPoint({ x: 1.5, y: 0, z: 0 })).toEqual({
      x: expect.closeTo(180),
      y: expect.closeTo(360),
    });
  });

  test("north is on the left", () => {
    expect(projectPoint({ x: 1.5, y: 0.5, z: 0 })?.x).toBeLessThan(100);
  });
});

test("an upright phone's heading combines alpha and gamma", () => {
  const rotation = { alpha: Math.PI / 6, beta: QUARTER_TURN, gamma: -QUARTER_TURN };

  expect(
    computeHeading(getOrientation({ platform: "android", magneticField, rotation })),
  ).toBeCloseTo(60);
});

test("a level phone's heading is that of its top edge", () => {
  const rotation = { alpha: QUARTER_TURN, beta: 0, gamma: 0 };

  expect(
    computeHeading(getOrientation({ platform: "android", magneticField, rotation })),
  ).toBeCloseTo(-90);
});

test("a magnetic field of zero defines no orientation", () => {
  const acceleration = { x: 0, y: 1, z: 0 };

  expect(computeOrientation({ platform: "android", magneticField, acceleration })).toBeNull();
});

test("an eastward declination is added to the heading", () => {
  expect(computeHeading(applyDeclination(createUprightOrientation(30), 2))).toBeCloseTo(32);
});

test("smoothing crosses north by the short way", () => {
  const smoothed = smoothOrientation(
    createUprightOrientation(350),
    createUprightOrientation(20),
    0.5,
  );

  expect(computeHeading(smoothed)).toBeCloseTo(5);
});

import { expect, test } from "vitest";
import { createPoseStore, type PoseStore } from "./poseStore";

function recordSamples(pose: PoseStore, count: number, headingDeg: number, microtesla = 45) {
  const heading = (headingDeg * Math.PI) / 180;
  const magneticField = {
    x: -microtesla * Math.sin(heading),
    y: 0,
    z: -microtesla * Math.cos(heading),
  };
  for (let index = 0; index < count; index++)
    pose.recordSample({ platform: "android", magneticField, acceleration: { x: 0, y: 1, z: 0 } });
}

test("compass noise of 10° moves the heading by 1°", () => {
  const pose = createPoseStore();
  recordSamples(pose, 1, 90);

  recordSamples(pose, 1, 100);

  expect(pose.headingDeg$.get()).toBe(91);
});

test("the heading follows a turn within two seconds", () => {
  const pose = createPoseStore();
  recordSamples(pose, 1, 0);

  recordSamples(pose, 40, 270);

  expect(pose.headingDeg$.get()).toBe(270);
});

test("one disturbed sample does not ask for calibration", () => {
  const pose = createPoseStore();

  recordSamples(pose, 1, 0, 150);

  expect(pose.needsCalibration$.get()).toBe(false);
});

test("calibration is asked for until the field is normal again", () => {
  const pose = createPoseStore();

  recordSamples(pose, 20, 0, 150);
  expect(pose.needsCalibration$.get()).toBe(true);
  recordSamples(pose, 40, 0);
  expect(pose.needsCalibration$.get()).toBe(false);
});

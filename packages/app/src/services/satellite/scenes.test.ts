import { expect, test } from "vitest";
import { buildField } from "../fields/testBuilders";
import { isAwaitingScenes } from "./scenes";

test.each([
  ["pending", true],
  ["not_sown", false],
] as const)("a %s field without passes awaits scenes: %s", (cloudSituation, expected) => {
  expect(isAwaitingScenes(buildField({ cloudSituation }), [])).toBe(expected);
});

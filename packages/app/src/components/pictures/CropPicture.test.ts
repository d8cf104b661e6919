import { readdirSync } from "node:fs";
import { expect, test, vi } from "vitest";
import { PICTURES } from "./CropPicture";

vi.mock("react-native", () => ({}));
vi.mock("react-native-svg", () => ({}));

const RECORD_DIRECTORY = "apps/server/neerbhoomi/agronomy/data/crops";

test("the pictures are those of the server's crops", () => {
  const cropCodes = readdirSync(RECORD_DIRECTORY).map((name) => name.replace(".yaml", ""));

  expect(Object.keys(PICTURES).sort()).toEqual(cropCodes.sort());
});

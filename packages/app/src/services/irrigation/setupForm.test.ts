import { expect, test } from "vitest";
import { createSetupValues, listInvalidInputs, parseSetup } from "./setupForm";

const EMPTY_VALUES = createSetupValues({}, false, "source");
const DRUM_TEST = { drumLitres: 200, drumFillSeconds: 10 };
const DRUM_VALUES = createSetupValues(DRUM_TEST, false, "source");

test("canal days need no pump", () => {
  expect(
    listInvalidInputs({
      ...EMPTY_VALUES,
      canalTurns: { ...EMPTY_VALUES.canalTurns, canalWeekdays: [2] },
    }),
  ).toEqual([]);
});

test("a drum size needs its fill time", () => {
  expect(listInvalidInputs({ ...EMPTY_VALUES, drumLitres: "200" })).toEqual(["drumFillSeconds"]);
});

test("a filled Horsepower tab replaces the drum test", () => {
  const setup = parseSetup(
    { ...DRUM_VALUES, method: "horsepower", horsepower: "5", liftM: "100" },
    "field",
  );

  expect([setup.drumLitres, setup.horsepower, setup.liftM]).toEqual([undefined, 5, 30.48]);
});

test("an empty Horsepower tab keeps the drum test", () => {
  expect(parseSetup({ ...DRUM_VALUES, method: "horsepower" }, "field")).toMatchObject(DRUM_TEST);
});

test("a drip field's emitters keep the drum test of its pump", () => {
  const emitters = {
    rowSpacingM: 2,
    plantSpacingM: 2,
    emittersPerPlant: 2,
    emitterLitresPerHour: 8,
  };
  const values = createSetupValues({ ...emitters, ...DRUM_TEST }, true, "source");

  expect(parseSetup(values, "field")).toMatchObject(DRUM_TEST);
});

test("a form without a pump has no source", () => {
  expect(parseSetup(EMPTY_VALUES, "field").source).toBeNull();
});

test("a stored set-up opens with its method, in feet", () => {
  expect(createSetupValues({ horsepower: 5, liftM: 30.48 }, false, "source")).toMatchObject({
    method: "horsepower",
    liftM: "100",
  });
});

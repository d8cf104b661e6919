import { expect, test } from "vitest";
import { createSetupValues, listInvalidInputs, parseSetup } from "./setupForm";

const EMPTY_VALUES = createSetupValues({}, false);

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

test("only the chosen method is sent, with feet as metres", () => {
  const setup = parseSetup({
    ...EMPTY_VALUES,
    method: "horsepower",
    drumLitres: "200",
    horsepower: "5",
    liftM: "100",
  });

  expect(setup).toEqual({ horsepower: 5, liftM: 30.48, ...EMPTY_VALUES.canalTurns });
});

test("a stored set-up opens with its method, in feet", () => {
  expect(createSetupValues({ horsepower: 5, liftM: 30.48 }, false)).toMatchObject({
    method: "horsepower",
    liftM: "100",
  });
});

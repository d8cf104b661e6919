import { expect, test } from "vitest";
import cases from "../../../../apps/server/tests/offline_rule_cases.json";
import { convertArea } from "../i18n/areaUnits";
import { findMatchingWords, splitNormalizedWords } from "./search/words";
import { WET_SENSOR_PCT } from "./sensor/sensorWrites";

test.each(cases.wordSearch)(
  "word search matches the server's: $name",
  ({ searchWord, text, expected }) => {
    const [normalizedWord] = splitNormalizedWords(searchWord);

    expect(findMatchingWords(normalizedWord, splitNormalizedWords(text))).toEqual(
      new Set(expected),
    );
  },
);

test.each(cases.oneHectare)(
  "one hectare is $expected in $areaUnit",
  ({ expected, ...preference }) => {
    expect(convertArea(1, preference).value).toBeCloseTo(expected, 3);
  },
);

test("the threshold of a wet sensor is the server's", () => {
  expect(WET_SENSOR_PCT).toBe(cases.wetSensorPct);
});

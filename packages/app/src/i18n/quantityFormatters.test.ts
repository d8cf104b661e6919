import { expect, test } from "vitest";
import { i18n } from ".";
import type { AreaUnit } from "./areaUnits";
import { createQuantityFormatters } from "./quantityFormatters";

function createFormatters(areaUnit: AreaUnit = "acre", bighasPerAcre: number | null = null) {
  return createQuantityFormatters(i18n.getFixedT("en"), { areaUnit, bighasPerAcre });
}

function normalizeSpaces(text: string) {
  return text.replaceAll("\u00A0", " ");
}

test("litres use Indian digit grouping", () => {
  expect(normalizeSpaces(createFormatters().formatLitres(252_000))).toBe("2,52,000 L");
});

test("a negative number that rounds to zero has no sign", () => {
  expect(createFormatters().formatNumber(-0.2)).toBe("0");
});

test.each([
  [3.14, "3.1 mm"],
  [42.4, "42 mm"],
])("formatMm(%d) is %s", (depthMm, expected) => {
  expect(normalizeSpaces(createFormatters().formatMm(depthMm))).toBe(expected);
});

test.each([
  [45, "45 min"],
  [119.7, "2 h"],
  [560, "9 h 20 min"],
])("formatDuration(%d) is %s", (minutes, expected) => {
  expect(normalizeSpaces(createFormatters().formatDuration(minutes))).toBe(expected);
});

test.each([
  ["hectare", null, "0.40 ha"],
  ["acre", null, "1 acre (0.40 ha)"],
  ["guntha", null, "40 gunthas (0.40 ha)"],
  ["cent", null, "100 cents (0.40 ha)"],
  ["kanal", null, "8 kanals (0.40 ha)"],
  ["bigha", 1.6, "1.6 bighas (0.40 ha)"],
  ["bigha", null, "1 acre (0.40 ha)"],
] as const)(
  "one acre in unit %s with bighasPerAcre %s is %s",
  (areaUnit, bighasPerAcre, expected) => {
    expect(normalizeSpaces(createFormatters(areaUnit, bighasPerAcre).formatArea(0.404686))).toBe(
      expected,
    );
  },
);

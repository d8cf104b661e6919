import { describe, expect, test } from "vitest";
import { themes, toneColors, type ColorRole } from "./tokens";

function computeLuminance(hexColor: string) {
  const weights = [0.2126, 0.7152, 0.0722];
  return weights.reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function computeContrast(foreground: string, background: string) {
  const luminances = [computeLuminance(foreground), computeLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const tones = Object.values(toneColors);
const textPairs: [ColorRole, ColorRole][] = [
  ...tones.flatMap(({ foreground, background }): [ColorRole, ColorRole][] => [
    [foreground, background],
    [foreground, "surface"],
    [foreground, "background"],
    ["text", background],
    ["textSecondary", background],
  ]),
  ["onPrimary", "primary"],
  ["onDangerSolid", "dangerSolid"],
  ["waterGradientAction", "onGradient"],
  ["cropGradientAction", "onGradient"],
  ["onInverseSurface", "inverseSurface"],
  ["inversePrimary", "inverseSurface"],
];

test("black on white has the maximum contrast of WCAG", () => {
  expect(computeContrast("#000000", "#FFFFFF")).toBeCloseTo(21);
});

describe.each(Object.entries(themes))("%s theme", (_name, { colors, gradients }) => {
  test.each(textPairs)("%s on %s has a contrast of 4.5", (foreground, background) => {
    expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.values(gradients).flat())(
    "secondary text is readable on gradient stop %s",
    (stop) => {
      expect(computeContrast(colors.onGradientSecondary, stop)).toBeGreaterThanOrEqual(4.5);
    },
  );

  test("the outline of an input has a contrast of 3", () => {
    expect(computeContrast(colors.outline, colors.background)).toBeGreaterThanOrEqual(3);
  });
});

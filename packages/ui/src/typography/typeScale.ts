import type { Script } from "./scripts";

export type FontWeight = "regular" | "medium" | "semibold";

/** Tamil words are about twice as wide as English ones, and its letters look larger. */
const variants = {
  answer: { size: 40, tamilSize: 28, weight: "semibold" },
  title: { size: 32, tamilSize: 26, weight: "semibold" },
  heading: { size: 22, tamilSize: 19, weight: "semibold" },
  subheading: { size: 20, tamilSize: 17, weight: "semibold" },
  body: { size: 17, tamilSize: 15, weight: "regular" },
  callout: { size: 15, tamilSize: 14, weight: "regular" },
  caption: { size: 13, tamilSize: 13, weight: "regular" },
} as const;

export type TextVariant = keyof typeof variants;

const lineHeightRatios: Record<Script, { display: number; text: number }> = {
  latin: { display: 1.12, text: 1.3 },
  devanagari: { display: 1.36, text: 1.48 },
  tamil: { display: 1.3, text: 1.4 },
};

const MIN_DISPLAY_SIZE = 26;
/** Display sizes are legible already, so they take only part of the increase, as on Android 14. */
const DISPLAY_SCALE_FRACTION = 0.25;

const SCRIPT_NAMES = { latin: "Latin", devanagari: "Devanagari", tamil: "Tamil" } as const;
const WEIGHT_NAMES = { regular: "Regular", medium: "Medium", semibold: "SemiBold" } as const;

/** Returns the font's PostScript name, under which the native projects embed it. */
export function getFontFamily(script: Script, weight: FontWeight) {
  return `Anek${SCRIPT_NAMES[script]}-${WEIGHT_NAMES[weight]}` as const;
}

interface FontRequest {
  script: Script;
  variant: TextVariant;
  weight?: FontWeight;
  fontScale: number;
}

export interface FontStyle {
  fontFamily: ReturnType<typeof getFontFamily>;
  fontSize: number;
  lineHeight: number;
}

export function getFontStyle({ script, variant, weight, fontScale }: FontRequest): FontStyle {
  const definition = variants[variant];
  const baseSize = script === "tamil" ? definition.tamilSize : definition.size;
  const isDisplay = baseSize >= MIN_DISPLAY_SIZE;
  const fontSize =
    baseSize * (isDisplay ? 1 + (fontScale - 1) * DISPLAY_SCALE_FRACTION : fontScale);
  return {
    fontFamily: getFontFamily(script, weight ?? definition.weight),
    fontSize,
    lineHeight: Math.round(fontSize * lineHeightRatios[script][isDisplay ? "display" : "text"]),
  };
}

/** How far above Anek Latin's the baseline of each font lies in a line, in em. */
const baselineOffsets: Record<Script, number> = { latin: 0, devanagari: 0.19, tamil: 0.07 };

/** Returns the points by which to lower text of `script` to centre it beside an icon. */
export function getBaselineShift(script: Script, fontSize: number): number {
  return Math.round(baselineOffsets[script] * fontSize);
}

/** Ascent plus descent of each font, in em. */
const fontHeights: Record<Script, number> = { latin: 1.1, devanagari: 1.706, tamil: 1.408 };

/** Returns the points by which `font` extends beyond each edge of a line that it is centred in. */
export function getLineOverflow(script: Script, { fontSize, lineHeight }: FontStyle): number {
  return Math.max(0, Math.round((fontHeights[script] * fontSize - lineHeight) / 2));
}

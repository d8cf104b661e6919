import { createContext, use } from "react";
import { detectScript } from "./scripts";
import { getFontStyle, type FontStyle, type FontWeight, type TextVariant } from "./typeScale";

const MAX_FONT_SCALE = 2;

/** The phone's text size setting. The entry point provides it. */
export const FontScaleContext = createContext(1);

export function useFontScale(): number {
  return Math.min(use(FontScaleContext), MAX_FONT_SCALE);
}

/** Returns the font for `text` where `Text` cannot be used: in an input or inside an SVG. */
export function useFontStyle(text: string, variant: TextVariant, weight?: FontWeight): FontStyle {
  return getFontStyle({ script: detectScript(text), variant, weight, fontScale: useFontScale() });
}

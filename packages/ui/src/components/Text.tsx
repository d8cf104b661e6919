import { Children, createContext, isValidElement, use, type ReactNode } from "react";
import { Platform, Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { ColorRole } from "../theme/tokens";
import { useFontScale } from "../typography/fontScale";
import { detectScript, splitByFont } from "../typography/scripts";
import {
  getBaselineShift,
  getFontStyle,
  getLineOverflow,
  type FontStyle,
  type FontWeight,
  type TextVariant,
} from "../typography/typeScale";

interface Appearance extends Pick<NativeTextProps, "maxFontSizeMultiplier"> {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorRole;
}

interface TextProps extends NativeTextProps, Appearance {
  align?: "left" | "center" | "right";
}

const ParentAppearanceContext = createContext<Appearance>({});

function collectText(node: ReactNode): string {
  return Children.toArray(node)
    .map((child) => (isValidElement<TextProps>(child) ? collectText(child.props.children) : child))
    .join("");
}

/** Text in the font and line height of its own script, which may not be the interface's. */
export function Text(props: TextProps) {
  const parent = use(ParentAppearanceContext);
  const { variant, weight, color, align, style, children, maxFontSizeMultiplier, ...nativeProps } =
    props;
  const appearance = {
    variant: variant ?? parent.variant ?? "body",
    weight: weight ?? parent.weight,
    color: color ?? parent.color ?? "text",
    maxFontSizeMultiplier: maxFontSizeMultiplier ?? parent.maxFontSizeMultiplier ?? Infinity,
  };
  const fontScale = Math.min(useFontScale(), appearance.maxFontSizeMultiplier);
  const script = detectScript(collectText(children));
  const font = getFontStyle({ ...appearance, script, fontScale });
  // iOS does not centre a font in a shorter line: all of the overflow is at the top.
  const baselineShift =
    getBaselineShift(script, font.fontSize) +
    (Platform.OS === "ios" ? getLineOverflow(script, font) : 0);

  function renderRun(run: string, index: number) {
    const { fontFamily } = getFontStyle({ ...appearance, script: detectScript(run), fontScale });
    if (fontFamily === font.fontFamily) return run;
    return (
      <NativeText key={index} style={{ fontFamily }}>
        {run}
      </NativeText>
    );
  }

  const element = (
    <NativeText
      {...nativeProps}
      allowFontScaling={false}
      // React Native converts aria-live on a View, but not on a Text.
      accessibilityLiveRegion={props["aria-live"] === "off" ? "none" : props["aria-live"]}
      style={[styles.text(font, baselineShift, appearance.color, align), style]}
    >
      {Children.map(children, (child) =>
        typeof child === "string" ? splitByFont(child).map(renderRun) : child,
      )}
    </NativeText>
  );
  if (typeof children === "string") return element;
  return <ParentAppearanceContext value={appearance}>{element}</ParentAppearanceContext>;
}

const styles = StyleSheet.create((theme) => ({
  text: (font: FontStyle, baselineShift: number, color: ColorRole, align: TextProps["align"]) => ({
    ...font,
    // Padding, because phones clip the vowel signs that rise above a text's bounds.
    ...(baselineShift > 0 && { paddingTop: baselineShift, marginBottom: -baselineShift }),
    color: theme.colors[color],
    textAlign: align,
    includeFontPadding: false,
  }),
}));

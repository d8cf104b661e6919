import type { Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { useFontStyle } from "../typography/fontScale";
import { detectScript } from "../typography/scripts";
import { getBaselineShift, type FontStyle, type TextVariant } from "../typography/typeScale";

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  textVariant?: TextVariant;
}

/** A TextInput without a frame, in the theme's colours and the font of the typed script. */
export function Input({ textVariant = "body", style, ...inputProps }: InputProps) {
  const { theme } = useUnistyles();
  const text = inputProps.value || inputProps.placeholder || "";
  const font = useFontStyle(text, textVariant, "regular");
  const baselineShift = getBaselineShift(detectScript(text), font.fontSize);
  return (
    <TextInput
      allowFontScaling={false}
      placeholderTextColor={theme.colors.textSecondary}
      cursorColor={theme.colors.primary}
      keyboardAppearance={theme.isDark ? "dark" : "light"}
      {...inputProps}
      style={[styles.input(font, baselineShift), style]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  input: (font: FontStyle, baselineShift: number) => ({
    flex: 1,
    minWidth: 0,
    minHeight: theme.sizes.touchTarget,
    paddingHorizontal: 0,
    paddingTop: 2 * baselineShift,
    paddingBottom: 0,
    fontFamily: font.fontFamily,
    fontSize: font.fontSize,
    color: theme.colors.text,
    // The frame around the input shows the focus.
    outlineWidth: 0,
    outlineStyle: "solid",
  }),
}));

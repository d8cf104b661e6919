import type { Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { useFontStyle } from "../typography/fontScale";
import type { FontStyle, TextVariant } from "../typography/typeScale";

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  textVariant?: TextVariant;
}

/** A TextInput without a frame, in the theme's colours and the font of the typed script. */
export function Input({ textVariant = "body", style, ...inputProps }: InputProps) {
  const { theme } = useUnistyles();
  const font = useFontStyle(
    inputProps.value || inputProps.placeholder || "",
    textVariant,
    "regular",
  );
  return (
    <TextInput
      allowFontScaling={false}
      placeholderTextColor={theme.colors.textSecondary}
      cursorColor={theme.colors.primary}
      keyboardAppearance={theme.isDark ? "dark" : "light"}
      {...inputProps}
      style={[styles.input(font), style]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  input: (font: FontStyle) => ({
    flex: 1,
    minWidth: 0,
    minHeight: theme.sizes.touchTarget,
    padding: 0,
    fontFamily: font.fontFamily,
    fontSize: font.fontSize,
    color: theme.colors.text,
    // The frame around the input shows the focus.
    outlineWidth: 0,
    outlineStyle: "solid",
  }),
}));

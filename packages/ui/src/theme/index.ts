import { useLayoutEffect } from "react";
import { Appearance, useColorScheme } from "react-native";
import { StyleSheet, UnistylesRuntime } from "react-native-unistyles";
import { themes, type Theme } from "./tokens";

declare module "react-native-unistyles" {
  export interface UnistylesThemes {
    light: Theme;
    dark: Theme;
  }
}

// Must run before the first StyleSheet.create, so each entry point imports this module first.
// Leave the default CSSVars on: without them, Unistyles' browser runtime keeps the first theme in
// every dynamic style function that has not been rendered before the theme changes.
StyleSheet.configure({
  themes,
  settings: { initialTheme: Appearance.getColorScheme() === "dark" ? "dark" : "light" },
});

/** Applies `preference`. With "system", the theme follows the phone's colour scheme. */
export function useThemePreference(preference: "system" | "light" | "dark"): void {
  const systemThemeName = useColorScheme() === "dark" ? "dark" : "light";
  const themeName = preference === "system" ? systemThemeName : preference;
  useLayoutEffect(() => UnistylesRuntime.setTheme(themeName), [themeName]);
}

import { StyleSheet, UnistylesRuntime } from "react-native-unistyles";
import { themes, type Theme } from "./tokens";

declare module "react-native-unistyles" {
  export interface UnistylesThemes {
    light: Theme;
    dark: Theme;
  }
}

// Must run before the first StyleSheet.create, so each entry point imports this module first.
StyleSheet.configure({ themes, settings: { adaptiveThemes: true, CSSVars: false } });

export function applyThemePreference(preference: "system" | "light" | "dark"): void {
  UnistylesRuntime.setAdaptiveThemes(preference === "system");
  if (preference !== "system") UnistylesRuntime.setTheme(preference);
}

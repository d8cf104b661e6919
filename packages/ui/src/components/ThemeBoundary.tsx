import { Fragment, type ReactNode } from "react";
import { useUnistyles } from "react-native-unistyles";

/**
 * Remounts `children` when the theme changes. On a phone, Unistyles recolours only mounted views,
 * so a memoized element that mounts later, as in a closed sheet, would keep the previous colours.
 */
export function ThemeBoundary({ children }: { children: ReactNode }) {
  const { theme } = useUnistyles();
  return <Fragment key={String(theme.isDark)}>{children}</Fragment>;
}

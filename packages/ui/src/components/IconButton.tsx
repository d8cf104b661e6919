import type { StyleProp, ViewStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { ColorRole } from "../theme/tokens";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

export type IconButtonVariant =
  | "surface"
  | "plain"
  | "primary"
  | "tonal"
  | "muted"
  | "danger"
  | "onMap"
  | "onGradient";

const variantColors: Record<IconButtonVariant, { icon: ColorRole; fill?: ColorRole }> = {
  surface: { icon: "text", fill: "surface" },
  plain: { icon: "textSecondary" },
  primary: { icon: "onPrimary", fill: "primary" },
  tonal: { icon: "primary", fill: "primaryContainer" },
  muted: { icon: "text", fill: "surfaceMuted" },
  danger: { icon: "onDangerSolid", fill: "dangerSolid" },
  onMap: { icon: "text", fill: "surface" },
  onGradient: { icon: "onGradient", fill: "gradientOverlay" },
};

interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  /** The diameter in points. */
  size?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "surface",
  size = 48,
  isDisabled,
  style,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button(variant, size), style]}
    >
      <Icon name={icon} size={Math.round(size * 0.45)} color={variantColors[variant].icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: (variant: IconButtonVariant, size: number) => {
    const { fill } = variantColors[variant];
    return {
      width: size,
      height: size,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: theme.radii.full,
      borderWidth: variant === "surface" ? 1 : 0,
      borderColor: theme.colors.border,
      backgroundColor: fill ? theme.colors[fill] : "transparent",
    };
  },
}));

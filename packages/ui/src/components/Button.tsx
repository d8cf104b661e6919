import { ActivityIndicator, type StyleProp, type ViewStyle } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import type { ColorRole } from "../theme/tokens";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ButtonVariant =
  | "primary"
  | "secondary"
  | "tonal"
  | "danger"
  | "text"
  | "onWaterGradient"
  | "onCropGradient"
  | "onWarningGradient"
  | "onEmergencyGradient"
  | "onGradientMuted";

const variantColors: Record<ButtonVariant, { label: ColorRole; fill?: ColorRole }> = {
  primary: { label: "onPrimary", fill: "primary" },
  secondary: { label: "text", fill: "surface" },
  tonal: { label: "primary", fill: "primaryContainer" },
  danger: { label: "onDangerSolid", fill: "dangerSolid" },
  text: { label: "primary" },
  onWaterGradient: { label: "waterGradientAction", fill: "onGradient" },
  onCropGradient: { label: "cropGradientAction", fill: "onGradient" },
  onWarningGradient: { label: "warningGradientAction", fill: "onGradient" },
  onEmergencyGradient: { label: "emergencyGradientAction", fill: "onGradient" },
  onGradientMuted: { label: "onGradient", fill: "gradientOverlay" },
};

export interface ButtonAction {
  label: string;
  icon?: IconName;
  onPress: () => void;
  isLoading?: boolean;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  size?: "regular" | "compact";
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  icon,
  onPress,
  variant = "primary",
  size = "regular",
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps) {
  const { theme } = useUnistyles();
  const color = variantColors[variant].label;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={() => {
        if (!isLoading) onPress();
      }}
      style={[styles.button(variant, size === "compact"), style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={theme.colors[color]} />}
      {!isLoading && icon && <Icon name={icon} size={20} color={color} />}
      <Text weight="semibold" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: (variant: ButtonVariant, isCompact: boolean) => {
    const { fill } = variantColors[variant];
    return {
      minHeight: isCompact ? theme.sizes.touchTarget : theme.sizes.button,
      maxWidth: "100%",
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: 8,
      paddingVertical: 8,
      paddingHorizontal: isCompact ? 16 : 20,
      borderRadius: 28,
      borderWidth: variant === "secondary" ? 1 : 0,
      borderColor: theme.colors.border,
      backgroundColor: fill ? theme.colors[fill] : "transparent",
    };
  },
  label: { flexShrink: 1 },
}));

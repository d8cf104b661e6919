import type { StyleProp, ViewStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Makes the chip one of a set of radio buttons. */
  isSelected?: boolean;
  /** For a chip that shares a line with a screen's title. Its text keeps one size. */
  isCompact?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  isSelected,
  isCompact,
  accessibilityLabel,
  style,
}: ChipProps) {
  const color = isSelected ? "primary" : "text";
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      style={[styles.chip, isCompact && styles.compact, isSelected && styles.selected, style]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text
        variant={isCompact ? "callout" : "body"}
        maxFontSizeMultiplier={isCompact ? 1 : undefined}
        weight="medium"
        color={color}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  chip: {
    minHeight: theme.sizes.touchTarget,
    minWidth: theme.sizes.touchTarget,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingVertical: 4,
    paddingHorizontal: 16,
    borderRadius: theme.radii.card,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  compact: { gap: 4, paddingHorizontal: 12 },
  selected: { borderColor: theme.colors.primary, backgroundColor: theme.colors.primaryContainer },
  label: { flexShrink: 1 },
}));

import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { toneColors, type Tone } from "../theme/tokens";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function Badge({ label, icon, tone = "neutral" }: BadgeProps) {
  const color = toneColors[tone].foreground;
  return (
    <View style={styles.badge(tone)}>
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text variant="caption" weight="medium" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  badge: (tone: Tone) => ({
    minHeight: 28,
    maxWidth: "100%",
    alignSelf: "flex-start",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingVertical: 2,
    paddingHorizontal: 10,
    borderRadius: theme.radii.tile,
    backgroundColor: theme.colors[toneColors[tone].background],
  }),
  label: { flexShrink: 1 },
}));

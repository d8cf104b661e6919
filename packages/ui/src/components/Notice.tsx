import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { toneColors, type Tone } from "../theme/tokens";
import { Button, type ButtonAction } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

export const toneIcons: Record<Tone, IconName> = {
  neutral: "information-circle",
  primary: "checkmark-circle",
  water: "water",
  warning: "warning",
  danger: "alert-circle",
};

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  /** Without a title, the notice is a slim banner. */
  title?: string;
  message?: string;
  action?: ButtonAction;
  children?: ReactNode;
}

export function Notice({ tone = "neutral", icon, title, message, action, children }: NoticeProps) {
  const color = toneColors[tone].foreground;
  return (
    <View
      role={tone === "danger" ? "alert" : undefined}
      aria-live="polite"
      style={styles.notice(tone, Boolean(title))}
    >
      <View style={styles.heading}>
        <Icon name={icon ?? toneIcons[tone]} size={20} color={color} />
        {title ? (
          <Text
            weight="semibold"
            color={tone === "neutral" ? "text" : color}
            style={styles.headingText}
          >
            {title}
          </Text>
        ) : (
          <Text variant="callout" style={styles.headingText}>
            {message}
          </Text>
        )}
      </View>
      {title && message ? <Text variant="callout">{message}</Text> : null}
      {children}
      {action && <Button {...action} variant="secondary" size="compact" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  notice: (tone: Tone, hasTitle: boolean) => ({
    gap: 4,
    paddingVertical: hasTitle ? 14 : 8,
    paddingHorizontal: hasTitle ? 16 : 12,
    borderRadius: hasTitle ? theme.radii.card : theme.radii.tile,
    borderCurve: "continuous",
    backgroundColor: theme.colors[toneColors[tone].background],
  }),
  heading: { flexDirection: "row", alignItems: "center", gap: 8 },
  headingText: { flex: 1 },
  action: { alignSelf: "flex-start", marginTop: 4 },
}));

import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Tone } from "../theme/tokens";
import { Button, type ButtonAction } from "./Button";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

interface EmptyStateProps {
  icon?: IconName;
  /** A drawing in place of the icon. */
  picture?: ReactNode;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonAction;
}

export function EmptyState({
  icon,
  picture,
  tone = "primary",
  title,
  message,
  action,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      {picture ?? (icon && <IconTile icon={icon} tone={tone} size={88} />)}
      <View style={styles.texts}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 20,
    paddingVertical: 32,
    paddingHorizontal: 12,
  },
  texts: { alignSelf: "stretch", gap: 8 },
  action: { minWidth: 200 },
});

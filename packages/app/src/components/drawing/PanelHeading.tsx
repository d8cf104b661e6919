import { Icon, Text, type ColorRole, type IconName } from "@neerbhoomi/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

interface PanelHeadingProps {
  title: string;
  message: string;
  /** A measurement is set larger than a sentence. */
  isFigure?: boolean;
  icon?: IconName;
  color?: ColorRole;
  badge?: ReactNode;
}

/** The text at the top of the panel below the drawing map. */
export function PanelHeading({ title, message, isFigure, icon, color, badge }: PanelHeadingProps) {
  return (
    <View role={color === "danger" ? "alert" : undefined} aria-live={isFigure ? "off" : "polite"}>
      <View style={styles.titleRow}>
        {icon && <Icon name={icon} size={24} color={color} />}
        <Text
          variant={isFigure ? "title" : "heading"}
          color={color}
          maxFontSizeMultiplier={1.1}
          style={styles.title}
        >
          {title}
        </Text>
        {badge ? <View style={styles.badge}>{badge}</View> : null}
      </View>
      <Text variant="callout" color="textSecondary" maxFontSizeMultiplier={1.2}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { minHeight: 38, flexDirection: "row", alignItems: "center", gap: 8 },
  title: { flex: 1 },
  badge: { maxWidth: "50%" },
});

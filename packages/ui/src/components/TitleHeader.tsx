import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "./Text";

interface TitleHeaderProps {
  title: string;
  subtitle?: string;
  /** Moves below the title when both do not fit on one line. */
  trailing?: ReactNode;
}

/** The large title of a top-level screen. */
export function TitleHeader({ title, subtitle, trailing }: TitleHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        {trailing}
      </View>
      {subtitle ? (
        <Text color="textSecondary" maxFontSizeMultiplier={1.15}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { paddingVertical: 8, paddingHorizontal: theme.spacing.screen },
  titleRow: {
    minHeight: theme.sizes.touchTarget,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    alignContent: "flex-end",
    justifyContent: "space-between",
    columnGap: 12,
    rowGap: 4,
  },
  title: { maxWidth: "100%" },
}));

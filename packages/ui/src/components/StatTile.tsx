import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Grid } from "./Grid";
import { Text } from "./Text";

export function StatTile({ value, label }: { value: string; label: string }) {
  return (
    <View accessible style={styles.tile}>
      <View style={styles.value}>
        <Text variant="heading" maxFontSizeMultiplier={1}>
          {value}
        </Text>
      </View>
      <Text variant="callout" color="textSecondary" maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </View>
  );
}

export function StatGrid({ children }: { children: ReactNode }) {
  return <Grid columnCount={2}>{children}</Grid>;
}

const styles = StyleSheet.create((theme) => ({
  tile: {
    flexGrow: 1,
    paddingTop: 10,
    paddingBottom: 12,
    paddingHorizontal: 14,
    borderRadius: theme.radii.tile,
    borderCurve: "continuous",
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  // The line height of Devanagari, so that values in any script share a baseline.
  value: { minHeight: 33, justifyContent: "center" },
}));

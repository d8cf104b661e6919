import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

/** One line of chips that scrolls from edge to edge of the screen. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View style={styles.chips}>{children}</View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  chips: { flexDirection: "row", gap: 8, paddingTop: 8, paddingHorizontal: theme.spacing.screen },
}));

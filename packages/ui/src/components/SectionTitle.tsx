import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "./Text";

export function SectionTitle({ children }: { children: ReactNode }) {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="callout" weight="medium" color="textSecondary">
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: 4, marginBottom: -4, paddingHorizontal: 4 },
});

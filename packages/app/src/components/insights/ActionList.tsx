import { Text, useFontScale } from "@neerbhoomi/ui";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

const NUMBER_SIZE = 26;

export function ActionList({ actions }: { actions: readonly string[] }) {
  const size = NUMBER_SIZE * useFontScale();
  return actions.map((action, index) => (
    <View key={action} accessible style={styles.row}>
      <View style={[styles.number, { width: size, height: size }]}>
        <Text variant="callout" weight="semibold" color="primary">
          {String(index + 1)}
        </Text>
      </View>
      <Text weight="medium" style={styles.action}>
        {action}
      </Text>
    </View>
  ));
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: "row", gap: 10 },
  number: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radii.full,
    backgroundColor: theme.colors.primaryContainer,
  },
  action: { flex: 1, paddingTop: 2 },
}));

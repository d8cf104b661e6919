import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "./Text";

/** The row of figures on a GradientCard. */
export function GradientStats({ stats }: { stats: readonly { value: string; label: string }[] }) {
  return (
    <View style={styles.stats}>
      {stats.map(({ value, label }) => (
        <View key={label} accessible style={styles.stat}>
          <Text variant="heading" color="onGradient">
            {value}
          </Text>
          <Text variant="callout" color="onGradientSecondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stats: { flexDirection: "row", flexWrap: "wrap", columnGap: 14, rowGap: 8 },
  stat: { flexGrow: 1, maxWidth: "100%" },
});

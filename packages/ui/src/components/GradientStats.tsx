import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "./Text";

/** Above this, two Tamil figures no longer fit in a row. */
const MAX_FONT_SCALE = 1.1;

/** The row of figures on a GradientCard. */
export function GradientStats({ stats }: { stats: readonly { value: string; label: string }[] }) {
  return (
    <View style={styles.stats}>
      {stats.map(({ value, label }) => (
        <View key={label} accessible style={styles.stat}>
          <View style={styles.value}>
            <Text variant="heading" color="onGradient" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {value}
            </Text>
          </View>
          <Text
            variant="callout"
            color="onGradientSecondary"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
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
  // Centring aligns the baselines of values whose scripts differ in line height.
  value: { flexGrow: 1, justifyContent: "center" },
});

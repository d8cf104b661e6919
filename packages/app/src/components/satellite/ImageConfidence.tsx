import type { Schemas } from "@neerbhoomi/api";
import { Text } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { describeImageConfidence } from "../../services/satellite/sceneText";

const FILLED_BAR_COUNTS = { none: 0, low: 1, medium: 2, high: 3 };
const BAR_HEIGHTS = [6, 10, 14];

interface ImageConfidenceProps {
  ageDays: number;
  confidence: Schemas["ImageConfidence"];
}

export function ImageConfidence({ ageDays, confidence }: ImageConfidenceProps) {
  const { t } = useTranslation("satellite");
  return (
    <View style={styles.row}>
      <View style={styles.bars}>
        {BAR_HEIGHTS.map((height, index) => (
          <View key={height} style={styles.bar(height, index < FILLED_BAR_COUNTS[confidence])} />
        ))}
      </View>
      <Text variant="callout" weight="medium" color="textSecondary" style={styles.text}>
        {describeImageConfidence(t, ageDays, confidence)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: "row", alignItems: "center", gap: 8, marginTop: 2 },
  bars: { flexDirection: "row", alignItems: "flex-end", gap: 2 },
  bar: (height: number, isFilled: boolean) => ({
    width: 5,
    height,
    borderRadius: 2,
    backgroundColor: theme.colors.textSecondary,
    opacity: isFilled ? 1 : 0.25,
  }),
  text: { flex: 1 },
}));

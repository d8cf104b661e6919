import { useValue } from "@legendapp/state/react";
import { Text } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { G, Path, Rect } from "react-native-svg";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import type { PoseStore } from "../../state/ar/poseStore";

/** Shows how to calibrate while the compass is disturbed. Otherwise it renders nothing. */
export function CalibrationCard({ pose }: { pose: PoseStore }) {
  const { t } = useTranslation("ar");
  const { colors } = useUnistyles().theme;
  if (!useValue(pose.needsCalibration$)) return null;
  return (
    <View aria-live="polite" style={styles.card}>
      <Svg width={72} height={48} viewBox="0 0 72 48" aria-hidden>
        <G fill="none" stroke={colors.warning} strokeWidth={2} strokeLinecap="round">
          <Path d="M34 24C22 4 3 8 3 24S22 44 34 24S64 8 64 24S46 44 34 24" strokeDasharray="1 5" />
          <Path d="M17 6l-5 5l6 4" strokeLinejoin="round" />
          <G transform="rotate(18 59 22)">
            <Rect x={51} y={8} width={16} height={28} rx={4} fill={colors.surface} />
            <Path d="M57 13h4" />
          </G>
        </G>
      </Svg>
      <View style={styles.texts}>
        <Text weight="semibold" color="warning" maxFontSizeMultiplier={1.1}>
          {t("calibration.title")}
        </Text>
        <Text variant="callout" maxFontSizeMultiplier={1.1}>
          {t("calibration.message")}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    padding: 12,
    borderRadius: theme.radii.tile,
    borderCurve: "continuous",
    backgroundColor: theme.colors.warningContainer,
  },
  texts: { flex: 1 },
}));

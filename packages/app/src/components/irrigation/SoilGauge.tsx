import { Text } from "@neerbhoomi/ui";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { useUnsentItems } from "../../hooks/queue/useUnsentItems";
import { useFormatters } from "../../hooks/useFormatters";
import type { PlanView } from "../../services/irrigation/planView";
import { estimateWaterLeft, hasSoilGauge } from "../../services/irrigation/soilGauge";
import { hasRoute } from "../../services/queue/queuedRequests";

const FILL_DURATION_MS = 900;

/** Stays mounted while it is hidden, so that a watering fills it from the level before. */
export function SoilGauge({ fieldId, view }: { fieldId: string; view: PlanView }) {
  const { t } = useTranslation("irrigation");
  const { formatPercent } = useFormatters();
  const backgroundColor = useUnistyles().theme.colors.onGradient;
  const waterings = useUnsentItems(["fields", fieldId, "watering"])
    .filter((item) => hasRoute(item, "POST /fields/{fieldId}/irrigation-events"))
    .filter(({ status }) => status === "pending")
    .map(({ body }) => body);
  // Between a watering's delivery and the new plan, the gauge keeps its estimate.
  const isAwaitingPlan = view.queuedChange !== null && waterings.length === 0;
  const targetPct = estimateWaterLeft(view, waterings);
  const levelPct = useSharedValue(view.day.waterLeftPct);

  useEffect(() => {
    // withTiming follows the reduce-motion setting.
    if (!isAwaitingPlan) levelPct.set(withTiming(targetPct, { duration: FILL_DURATION_MS }));
  }, [levelPct, targetPct, isAwaitingPlan]);
  const fillStyle = useAnimatedStyle(() => ({ width: `${levelPct.get()}%` }));
  if (!hasSoilGauge(view)) return null;

  return (
    <View style={styles.frame}>
      <View aria-hidden style={styles.track}>
        <Animated.View
          testID="soil-gauge"
          style={[{ height: 8, borderRadius: 4, backgroundColor }, fillStyle]}
        />
      </View>
      {!view.queuedChange && (
        <Text variant="callout" color="onGradientSecondary">
          {`${t("chart.title")} · ${formatPercent(view.day.waterLeftPct)}`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: { gap: 6 },
  track: { height: 8, borderRadius: 4, backgroundColor: theme.colors.gradientOverlay },
}));

import type { Schemas } from "@neerbhoomi/api";
import { Button, Text } from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useFormatters } from "../../hooks/useFormatters";
import type { Field } from "../../services/fields/field";
import type { PlanView } from "../../services/irrigation/planView";
import { SowingSheet } from "./SowingSheet";

/** The lower part of the advice card while a rainfed field waits to be sown. */
export function SowingActions({ field, view }: { field: Field; view: PlanView }) {
  const { t } = useTranslation("operations");
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { day, queuedChange } = view;
  const isWaiting = day.decision === "wait_to_sow" && !queuedChange;

  return (
    <>
      {day.sowing && !queuedChange && <SowingRainBar {...day.sowing} />}
      <Button
        label={t("sowing.confirm")}
        variant={isWaiting ? "onWarningGradient" : "onCropGradient"}
        onPress={() => setIsSheetOpen(true)}
      />
      <SowingSheet field={field} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

function SowingRainBar({ fallenMm, forecastMm, neededMm }: Schemas["SowingRain"]) {
  const { t } = useTranslation("operations");
  const { formatMm } = useFormatters();
  const getWidth = (depthMm: number) => `${Math.min(100, (100 * depthMm) / neededMm)}%` as const;
  return (
    <View style={styles.progress}>
      <View aria-hidden style={styles.track}>
        <View style={[styles.bar, { width: getWidth(fallenMm + forecastMm), opacity: 0.4 }]} />
        <View style={[styles.bar, { width: getWidth(fallenMm) }]} />
      </View>
      <View style={styles.labels}>
        <Text variant="callout" color="onGradient">
          {t("sowing.fallen", { depth: formatMm(fallenMm, 0) })}
        </Text>
        {forecastMm >= 1 && (
          <Text variant="callout" color="onGradient">
            {t("sowing.forecast", { depth: formatMm(forecastMm, 0) })}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  progress: { gap: 8 },
  track: { height: 10, borderRadius: 5, backgroundColor: theme.colors.gradientOverlay },
  bar: {
    position: "absolute",
    height: 10,
    borderRadius: 5,
    backgroundColor: theme.colors.onGradient,
  },
  labels: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: 12,
  },
}));

import type { Schemas } from "@neerbhoomi/api";
import { Text } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useFormatters } from "../../hooks/useFormatters";
import { isNightTime } from "../../services/farm/farmPlan";
import { formatAmount } from "../../services/irrigation/amounts";
import type { PlanView } from "../../services/irrigation/planView";

interface RunBarProps {
  watering: Schemas["AdvisedWatering"];
  view: PlanView;
}

/** Today's part of a watering that takes several days of power. */
export function RunBar({ watering, view: { delivery, powerStartTime } }: RunBarProps) {
  const { t } = useTranslation("farm");
  const format = useFormatters();
  const amountContext = { t: useTranslation("irrigation").t, format };
  const { runs, isContinued } = watering;
  const laterRuns = runs.slice(1);
  if (!laterRuns[0]) return null;
  const period = isNightTime(powerStartTime) ? "night" : "day";

  return (
    <View style={styles.frame}>
      <View aria-hidden style={styles.bar}>
        {runs.map(({ date, minutes }, index) => (
          <View key={date} style={styles.segment(minutes, index === 0)} />
        ))}
      </View>
      <View style={styles.captions}>
        <Text variant="callout" color="onGradientSecondary">
          {t(`runs.${period}.${isContinued ? "continued" : "first"}`, {
            runCount: runs.length,
            amount: formatAmount(amountContext, watering.amount, delivery),
          })}
        </Text>
        <Text variant="callout" color="onGradientSecondary">
          {t(laterRuns.length > 1 ? "runs.thenSeveral" : "runs.thenOne", {
            duration: format.formatDuration(laterRuns.reduce((sum, run) => sum + run.minutes, 0)),
            day: format.formatDate(laterRuns[0].date, "weekdayLong"),
          })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: { gap: 8 },
  bar: { flexDirection: "row", gap: 4, height: 8 },
  segment: (minutes: number, isToday: boolean) => ({
    flex: minutes,
    borderRadius: 4,
    backgroundColor: theme.colors.onGradient,
    opacity: isToday ? 1 : 0.25,
  }),
  captions: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: 8,
  },
}));

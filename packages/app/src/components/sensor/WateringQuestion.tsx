import type { Schemas } from "@neerbhoomi/api";
import { Button, Notice } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useLogActions } from "../../hooks/irrigation/useLogActions";
import { useQueue } from "../../hooks/queue/useQueue";
import { useFormatters } from "../../hooks/useFormatters";
import { useToday } from "../../hooks/useToday";
import { countDaysBetween } from "../../services/calendarDates";
import type { Field } from "../../services/fields/field";

const RECENT_DAYS = ["today", "yesterday"] as const;

interface WateringQuestionProps {
  field: Field;
  jump: Schemas["SensorMoistureJump"] | null | undefined;
}

/** Asks about a rise in soil moisture that no rain or logged watering explains. */
export function WateringQuestion({ field, jump }: WateringQuestionProps) {
  const { t } = useTranslation("sensor");
  const { formatDate, formatPercent } = useFormatters();
  const queue = useQueue();
  const { addWatering } = useLogActions(field.id);
  const today = useToday(field.timeZone);
  if (!jump) return null;

  const path = { fieldId: field.id };
  const { localDate, wateringDate } = jump;
  const isDateKnown = countDaysBetween(jump.previousDate, localDate) === 1;
  const dayName = RECENT_DAYS[countDaysBetween(wateringDate, today)] ?? "weekday";

  function logWatering() {
    const message = t("question.logged", { date: formatDate(wateringDate) });
    addWatering({ date: wateringDate, fillsSoil: true }, { message });
  }

  function dismissJump() {
    queue.enqueue("PATCH /fields/{fieldId}/sensor", {
      path,
      body: { dismissedJumpDate: localDate },
    });
  }

  return (
    <Notice
      tone="water"
      icon="help-circle"
      title={t(`question.${isDateKnown ? dayName : "around"}`, {
        weekday: formatDate(wateringDate, "weekdayLong"),
      })}
      message={t("question.reason", {
        from: formatPercent(jump.previousPct),
        to: formatPercent(jump.moisturePct),
      })}
    >
      <View style={styles.answers}>
        <Button label={t("question.yes")} icon="checkmark" size="compact" onPress={logWatering} />
        <Button label={t("question.no")} variant="secondary" size="compact" onPress={dismissJump} />
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: "row", flexWrap: "wrap", gap: 8, marginTop: 8 },
});

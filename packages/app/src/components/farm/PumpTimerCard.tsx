import { Button, GradientCard, Text, useFontScale } from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { usePumpActions } from "../../hooks/farm/usePumpActions";
import { useSelectedField } from "../../hooks/fields/useSelectedField";
import { useLogActions } from "../../hooks/irrigation/useLogActions";
import { useNotificationAccess } from "../../hooks/notifications/useNotificationAccess";
import { useFormatters } from "../../hooks/useFormatters";
import { useNow } from "../../hooks/useNow";
import { getCurrentTime } from "../../services/clock";
import {
  getElapsedMinutes,
  getEndTime,
  isTimerAbandoned,
  type PumpTimer,
} from "../../services/farm/pumpTimer";
import type { Field } from "../../services/fields/field";
import type { Delivery, Watering } from "../../services/irrigation/types";
import { WateringSheet } from "../irrigation/WateringSheet";
import { ActionRow } from "./ActionRow";
import { TimerRing } from "./TimerRing";

interface PumpTimerCardProps {
  field: Field;
  timer: PumpTimer;
  delivery: Delivery | undefined;
}

interface TimerContentProps extends PumpTimerCardProps {
  /** Without a watering, nothing is logged. */
  onFinish: (watering?: Watering) => void;
}

export function PumpTimerCard(props: PumpTimerCardProps) {
  const { field, timer } = props;
  const { addWatering } = useLogActions(field.id);
  const { removeTimer } = usePumpActions();
  const Content = isTimerAbandoned(timer, useNow()) ? RunQuestion : Countdown;

  function finishRun(watering?: Watering) {
    if (watering) addWatering(watering, { id: timer.eventId });
    removeTimer(field.id);
  }

  return (
    <GradientCard gradient="water">
      <Content {...props} onFinish={finishRun} />
    </GradientCard>
  );
}

function Countdown({ timer, onFinish }: TimerContentProps) {
  const { t } = useTranslation("farm");
  const { formatDuration, formatTime } = useFormatters();
  const { startTimer, toggleTimerPause } = usePumpActions();
  const { access } = useNotificationAccess();
  const { query, selectField } = useSelectedField();
  const hasLargeText = useFontScale() > 1.15;
  const elapsedMinutes = getElapsedMinutes(timer, useNow());
  const remainingMinutes = timer.minutes - elapsedMinutes;
  const nextField = query.data?.find(({ id }) => id === timer.nextRuns[0]?.fieldId);

  function stopPump() {
    const durationMinutes = getElapsedMinutes(timer, getCurrentTime());
    onFinish(durationMinutes > 0 ? { date: timer.date, durationMinutes } : undefined);
  }

  function switchField(fieldId: string) {
    stopPump();
    startTimer(timer.nextRuns);
    selectField(fieldId);
  }

  function describeEnd(): string {
    if (timer.isPaused || remainingMinutes <= 0)
      return t("timer.elapsed", { duration: formatDuration(elapsedMinutes) });
    const time = formatTime(getEndTime(timer));
    return t(access === "granted" ? "timer.reminder" : "timer.noReminder", { time });
  }

  return (
    <>
      <View style={styles.progress}>
        <TimerRing
          fraction={Math.min(1, elapsedMinutes / timer.minutes)}
          icon={timer.isPaused ? "flash-off" : "water"}
          size={hasLargeText ? 72 : 112}
        />
        <View style={styles.texts}>
          <Text variant="callout" weight="semibold" color="onGradient">
            {timer.isPaused
              ? t("timer.pausedSince", { time: formatTime(timer.changedAt) })
              : t("timer.runningSince", { time: formatTime(timer.startedAt) })}
          </Text>
          <Text role="heading" variant="title" color="onGradient">
            {remainingMinutes > 0
              ? t("timer.remaining", { duration: formatDuration(remainingMinutes) })
              : t("timer.stopNow")}
          </Text>
          <Text variant="callout" color="onGradientSecondary">
            {describeEnd()}
          </Text>
        </View>
      </View>
      <ActionRow
        actions={[
          { label: t("timer.stop"), icon: "stop", variant: "onWaterGradient", onPress: stopPump },
          {
            label: t(timer.isPaused ? "timer.resume" : "timer.pause"),
            icon: timer.isPaused ? "flash" : "flash-off",
            variant: "onGradientMuted",
            onPress: () => toggleTimerPause(timer),
          },
        ]}
      />
      {nextField && (
        <Button
          label={t("timer.switchField", { name: nextField.name })}
          icon="arrow-forward"
          variant="onGradientMuted"
          onPress={() => switchField(nextField.id)}
        />
      )}
    </>
  );
}

function RunQuestion({ field, timer, delivery, onFinish }: TimerContentProps) {
  const { t } = useTranslation("farm");
  const { formatDate, formatDuration, formatTime } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const durationMinutes =
    Math.min(timer.minutes, getElapsedMinutes(timer, useNow())) || timer.minutes;
  const watering = { date: timer.date, durationMinutes };

  return (
    <>
      <View>
        <Text weight="semibold" color="onGradient">
          {t("timer.startedOn", {
            date: formatDate(timer.date),
            time: formatTime(timer.startedAt),
          })}
        </Text>
        <Text role="heading" variant="answer" color="onGradient">
          {t("timer.question")}
        </Text>
      </View>
      <Button
        label={t("timer.confirm", { duration: formatDuration(durationMinutes) })}
        icon="checkmark-circle"
        variant="onWaterGradient"
        onPress={() => onFinish(watering)}
      />
      <ActionRow
        actions={[
          {
            label: t("timer.otherTime"),
            variant: "onGradientMuted",
            onPress: () => setIsSheetOpen(true),
          },
          { label: t("timer.discard"), variant: "onGradientMuted", onPress: () => onFinish() },
        ]}
      />
      <WateringSheet
        field={field}
        delivery={delivery}
        watering={watering}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onSave={onFinish}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: "row", alignItems: "center", gap: 16 },
  texts: { flex: 1 },
});

import { playHaptic } from "@neerbhoomi/ui";
import { randomUUID } from "expo-crypto";
import { useTranslation } from "react-i18next";
import { getCurrentTime } from "../../services/clock";
import {
  createTimer,
  getEndTime,
  togglePause,
  type PlannedRun,
  type PumpTimer,
} from "../../services/farm/pumpTimer";
import { useFields } from "../fields/useFields";
import { useNotificationAccess } from "../notifications/useNotificationAccess";
import { usePlatform } from "../usePlatform";
import { usePumpTimers } from "./usePumpTimers";

/** Returns the changes to the pump timers. Each keeps the notification to stop in step. */
export function usePumpActions() {
  const { t } = useTranslation("farm");
  const { notifications } = usePlatform();
  const { access, requestAccess } = useNotificationAccess();
  const { setTimer } = usePumpTimers();
  const fields = useFields().data;

  function scheduleAlarm(timer: PumpTimer): Promise<void> {
    const delayMs = getEndTime(timer) - getCurrentTime();
    if (timer.isPaused || delayMs <= 0) return notifications.cancelAlarm(timer.fieldId);
    return notifications.scheduleAlarm(timer.fieldId, {
      title: t("timer.stopNow"),
      body: t("timer.alarm", { name: fields?.find(({ id }) => id === timer.fieldId)?.name }),
      data: { topic: "pump", fieldId: timer.fieldId },
      delayMs,
    });
  }

  function saveTimer(timer: PumpTimer): void {
    setTimer(timer.fieldId, timer);
    void scheduleAlarm(timer);
    playHaptic("selection");
  }

  /** Starts the first of `runs`. The others follow it on the same power. */
  function startTimer([run, ...nextRuns]: PlannedRun[]): void {
    if (!run) return;
    const timer = createTimer(run, nextRuns, randomUUID(), getCurrentTime());
    saveTimer(timer);
    // iOS can drop a notification that was scheduled before the permission was granted.
    if (access === "unrequested") void requestAccess().then(() => scheduleAlarm(timer));
  }

  function removeTimer(fieldId: string): void {
    setTimer(fieldId, undefined);
    void notifications.cancelAlarm(fieldId);
  }

  return {
    startTimer,
    removeTimer,
    toggleTimerPause: (timer: PumpTimer) => saveTimer(togglePause(timer, getCurrentTime())),
  };
}

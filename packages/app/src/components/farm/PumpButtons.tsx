import { useTranslation } from "react-i18next";
import { useFarmPlan } from "../../hooks/farm/useFarmPlan";
import { usePumpActions } from "../../hooks/farm/usePumpActions";
import { usePumpTimers } from "../../hooks/farm/usePumpTimers";
import { getCurrentTime } from "../../services/clock";
import { findSource, listRuns, selectRunDate } from "../../services/farm/farmPlan";
import type { PlannedRun } from "../../services/farm/pumpTimer";
import { ActionRow } from "./ActionRow";

interface PumpButtonsProps {
  run: PlannedRun;
  powerStartTime: string | null;
  onLog: () => void;
}

/** Times the advised `run`, or logs one that is over. */
export function PumpButtons({ run, powerStartTime, onLog }: PumpButtonsProps) {
  const { t } = useTranslation(["farm", "irrigation"]);
  const { plan } = useFarmPlan();
  const { timers } = usePumpTimers();
  const { startTimer } = usePumpActions();
  const source = findSource(plan, run.fieldId);
  const dayRuns = source ? listRuns(plan, run.date, source) : [];
  const nextRuns = dayRuns.slice(dayRuns.findIndex(({ fieldId }) => fieldId === run.fieldId) + 1);

  function startRuns() {
    const hour = new Date(getCurrentTime()).getHours();
    const date = selectRunDate(run.date, hour, powerStartTime);
    startTimer([run, ...nextRuns].map((item) => ({ ...item, date })));
  }

  return (
    <ActionRow
      actions={[
        {
          label: t("timer.start"),
          icon: "play",
          variant: "onWaterGradient",
          isDisabled: timers.some(({ fieldId }) => source?.details.fieldIds.includes(fieldId)),
          onPress: startRuns,
        },
        {
          label: t("irrigation:actions.markIrrigated"),
          variant: "onGradientMuted",
          onPress: onLog,
        },
      ]}
    />
  );
}

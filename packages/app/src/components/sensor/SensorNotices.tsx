import { useValue } from "@legendapp/state/react";
import type { Schemas } from "@neerbhoomi/api";
import { Notice } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { useBluetoothProblem } from "../../hooks/sensor/useBluetoothProblem";
import { useIsOnline } from "../../hooks/useIsOnline";
import type { Sensor } from "../../services/sensor/sensor";
import { syncStatuses$ } from "../../state/sensor/syncStatus";
import { SyncNotice } from "../sync/SyncNotice";

const LOW_BATTERY_PCT = 15;

interface SensorNoticesProps {
  sensor: Sensor;
  exclusions?: readonly Schemas["SensorExclusionCount"][];
}

/** Everything about a paired sensor that needs the farmer's attention. */
export function SensorNotices({ sensor, exclusions = [] }: SensorNoticesProps) {
  const { t } = useTranslation("sensor");
  const isOnline = useIsOnline();
  return (
    <>
      <SyncNotice recordKey={["fields", sensor.fieldId, "sensor"]} />
      <SyncProblemNotice fieldId={sensor.fieldId} />
      {!isOnline && sensor.queuedReadingCount > 0 && (
        <Notice
          icon="cloud-upload-outline"
          message={t("sync.queued", { count: sensor.queuedReadingCount })}
        />
      )}
      {sensor.batteryPct !== null && sensor.batteryPct <= LOW_BATTERY_PCT && (
        <Notice
          tone="warning"
          icon="battery-dead"
          title={t("lowBattery.title")}
          message={t("lowBattery.message")}
        />
      )}
      {exclusions.map(({ reason, readingCount }) => {
        const isOngoing = reason === sensor.latestReading?.setAsideReason;
        const cause = t(`exclusions.${reason}.cause`);
        // The latest reading is never a future-dated one.
        const needsRemedy = isOngoing || reason === "future_dated";
        return (
          <Notice
            key={reason}
            tone={isOngoing ? "warning" : "neutral"}
            title={t("exclusions.title", { count: readingCount })}
            message={needsRemedy ? `${cause} ${t(`exclusions.${reason}.remedy`)}` : cause}
          />
        );
      })}
    </>
  );
}

function SyncProblemNotice({ fieldId }: { fieldId: string }) {
  const { t } = useTranslation("sensor");
  const describeProblem = useBluetoothProblem();
  const status = useValue(() => syncStatuses$.get()[fieldId]);
  if (status === undefined || status === "syncing" || status === "synced") return null;
  if (status !== "outOfRange" && status !== "failed")
    return <Notice {...describeProblem(status)} />;
  return (
    <Notice
      tone={status === "failed" ? "warning" : "neutral"}
      icon="walk"
      title={t(`sync.${status}.title`)}
      message={t(`sync.${status}.message`)}
    />
  );
}

import { Button, EmptyState, Screen } from "@neerbhoomi/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useBluetoothProblem } from "../../hooks/sensor/useBluetoothProblem";
import { useSensorScan, type SensorScan } from "../../hooks/sensor/useSensorScan";
import { SyncNotice } from "../sync/SyncNotice";
import { NearbySensors } from "./NearbySensors";
import { SensorIntroduction } from "./SensorIntroduction";

/** The Sensor screen of a field that has no sensor. */
export function SensorPairing({ fieldId, header }: { fieldId: string; header: ReactNode }) {
  const { t } = useTranslation("sensor");
  const scan = useSensorScan();
  const isFirstScan = scan.status === "idle";
  const footer = scan.status !== "scanning" && scan.status !== "unsupported" && (
    <Button
      label={t(isFirstScan ? "scan.start" : "scan.restart")}
      icon={isFirstScan ? "bluetooth" : "refresh"}
      variant={isFirstScan ? "primary" : "secondary"}
      onPress={scan.startScan}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <SyncNotice recordKey={["fields", fieldId, "sensor"]} />
      <ScanContent fieldId={fieldId} scan={scan} />
    </Screen>
  );
}

function ScanContent({ fieldId, scan }: { fieldId: string; scan: SensorScan }) {
  const { t } = useTranslation("sensor");
  const describeProblem = useBluetoothProblem();
  if (scan.status === "idle") return <SensorIntroduction />;
  if (scan.status !== "scanning" && scan.status !== "finished") {
    return <EmptyState {...describeProblem(scan.status)} />;
  }
  if (scan.status === "finished" && scan.sensors.length === 0) {
    return (
      <EmptyState
        icon="search"
        tone="water"
        title={t("scan.none.title")}
        message={t("scan.none.message")}
      />
    );
  }
  return <NearbySensors fieldId={fieldId} scan={scan} />;
}

import { ConfirmSheet, ListGroup, Notice, playHaptic, Text, useToast } from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useFields } from "../../hooks/fields/useFields";
import { useSensors } from "../../hooks/sensor/useSensors";
import type { SensorScan } from "../../hooks/sensor/useSensorScan";
import { useSyncServices } from "../../hooks/sensor/useSyncServices";
import type { NearbySensor } from "../../services/sensor/discovery";
import { pairSensor } from "../../state/sensor/sensorSync";
import { NearbySensorRow } from "./NearbySensorRow";
import { ScanIndicator } from "./ScanIndicator";

interface PairingAttempt {
  sensor: NearbySensor;
  status: "confirming" | "pairing" | "failed";
}

/** Lists what `scan` has found, and pairs the sensor that is tapped. */
export function NearbySensors({ fieldId, scan }: { fieldId: string; scan: SensorScan }) {
  const { t } = useTranslation("sensor");
  const services = useSyncServices();
  const showToast = useToast();
  const fields = useFields().data;
  const pairedSensors = useSensors().data;
  const [attempt, setAttempt] = useState<PairingAttempt | null>(null);
  const isPairing = attempt?.status === "pairing";

  function findFieldName({ deviceId }: NearbySensor) {
    const pairedSensor = pairedSensors?.find(({ id }) => id === deviceId);
    return fields?.find(({ id }) => id === pairedSensor?.fieldId)?.name;
  }

  async function startPairing(sensor: NearbySensor) {
    // Many Android phones fail to connect during a scan.
    scan.stopScan();
    setAttempt({ sensor, status: "pairing" });
    try {
      await pairSensor(services, fieldId, sensor);
      playHaptic("success");
      showToast({ message: t("scan.paired") });
    } catch {
      playHaptic("error");
      setAttempt({ sensor, status: "failed" });
    }
  }

  function selectSensor(sensor: NearbySensor) {
    if (findFieldName(sensor)) setAttempt({ sensor, status: "confirming" });
    else void startPairing(sensor);
  }

  const heading = scan.sensors.length > 0 ? "found" : "searching";
  return (
    <>
      <View aria-live="polite" style={[styles.heading, heading === "searching" && styles.centered]}>
        <ScanIndicator isScanning={scan.status === "scanning"} />
        <Text role="heading" variant="heading" align="center">
          {t(`scan.${heading}.title`)}
        </Text>
        <Text color="textSecondary" align="center">
          {t(`scan.${heading}.message`)}
        </Text>
      </View>
      {attempt?.status === "failed" && (
        <Notice
          tone="danger"
          title={t("scan.failed.title", { name: attempt.sensor.name })}
          message={t("scan.failed.message")}
        />
      )}
      {scan.sensors.length > 0 && (
        <ListGroup>
          {scan.sensors.map((sensor) => (
            <NearbySensorRow
              key={sensor.deviceId}
              sensor={sensor}
              fieldName={findFieldName(sensor)}
              isPairing={isPairing && attempt.sensor === sensor}
              onPress={isPairing ? undefined : () => selectSensor(sensor)}
            />
          ))}
        </ListGroup>
      )}
      <ConfirmSheet
        isOpen={attempt?.status === "confirming"}
        onClose={() => setAttempt(null)}
        title={t("scan.move.title")}
        message={t("scan.move.message")}
        confirmLabel={t("scan.move.confirm")}
        onConfirm={() => attempt && startPairing(attempt.sensor)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 8, paddingVertical: 12, paddingHorizontal: 12 },
  centered: { flexGrow: 1, justifyContent: "center", paddingBottom: 96 },
});

import { useValue } from "@legendapp/state/react";
import type { Schemas } from "@neerbhoomi/api";
import { Button, GradientCard, GradientStats, Icon, Text } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useSyncServices } from "../../hooks/sensor/useSyncServices";
import { useFormatters } from "../../hooks/useFormatters";
import { UNKNOWN_VALUE } from "../../i18n/quantityFormatters";
import type { Sensor } from "../../services/sensor/sensor";
import { syncSensor } from "../../state/sensor/sensorSync";
import { syncStatuses$ } from "../../state/sensor/syncStatus";
import { ReadAloudButton } from "../ReadAloudButton";

interface MoistureCardProps {
  sensor: Sensor;
  report?: Schemas["SensorReportResponse"];
}

function selectMeaning({ sensor, report }: MoistureCardProps) {
  if (!sensor.latestReading) return "missing";
  if (sensor.latestReading.setAsideReason) return "excluded";
  // The report describes an earlier reading until the queued ones have arrived.
  if (!report || sensor.queuedReadingCount > 0) return "pending";
  return report.wetness ?? "old";
}

/** Green says that all is well, so a doubtful reading or a waterlogged soil is amber. */
function selectGradient(meaningKey: ReturnType<typeof selectMeaning>) {
  if (meaningKey === "dry") return "water";
  return ["excluded", "disputed", "old", "saturated"].includes(meaningKey) ? "warning" : "crop";
}

export function MoistureCard({ sensor, report }: MoistureCardProps) {
  const { t } = useTranslation("sensor");
  const { formatAge, formatCelsius, formatPercent } = useFormatters();
  const services = useSyncServices();
  const isSyncing = useValue(() => syncStatuses$.get()[sensor.fieldId] === "syncing");

  const { latestReading, batteryPct, lastSync } = sensor;
  const moisture = latestReading ? formatPercent(latestReading.moisturePct) : UNKNOWN_VALUE;
  const tempC = latestReading?.tempC ?? null;
  const meaningKey = selectMeaning({ sensor, report });
  const meaning = t(`meaning.${meaningKey}`);
  const gradient = selectGradient(meaningKey);
  const stats = [
    { label: t("temperature"), value: tempC === null ? UNKNOWN_VALUE : formatCelsius(tempC) },
    { label: t("battery"), value: batteryPct === null ? UNKNOWN_VALUE : formatPercent(batteryPct) },
    { label: t("lastSync"), value: lastSync ? formatAge(lastSync) : UNKNOWN_VALUE },
  ];

  async function startSync() {
    await services.bluetooth.requestPermission();
    await syncSensor(services, sensor);
  }

  return (
    <GradientCard gradient={gradient}>
      <View style={styles.heading}>
        <Icon name={gradient === "warning" ? "warning" : "water"} size={20} color="onGradient" />
        <Text weight="medium" color="onGradient" style={styles.title}>
          {t("moisture")}
        </Text>
        <ReadAloudButton text={`${t("moisture")} ${moisture}. ${meaning}`} variant="onGradient" />
      </View>
      <View accessible>
        <Text variant="answer" color="onGradient">
          {moisture}
        </Text>
        <Text variant="subheading" weight="medium" color="onGradient">
          {meaning}
        </Text>
      </View>
      <GradientStats stats={stats} />
      <Button
        label={t(isSyncing ? "sync.running" : "sync.start")}
        icon="sync"
        variant="onGradientMuted"
        isLoading={isSyncing}
        onPress={startSync}
      />
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: 8, marginBottom: -8 },
  title: { flex: 1 },
});

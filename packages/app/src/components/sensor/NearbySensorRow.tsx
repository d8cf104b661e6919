import { ListRow } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useUnistyles } from "react-native-unistyles";
import type { NearbySensor } from "../../services/sensor/discovery";

const MIN_CLOSE_RSSI = -65;
const MIN_NEARBY_RSSI = -85;

interface NearbySensorRowProps {
  sensor: NearbySensor;
  /** The field that the sensor is paired with already. */
  fieldName?: string;
  isPairing: boolean;
  onPress?: () => void;
}

function classifyDistance(rssi: number | null) {
  if (rssi === null || rssi < MIN_NEARBY_RSSI) return "far";
  return rssi < MIN_CLOSE_RSSI ? "nearby" : "close";
}

export function NearbySensorRow({ sensor, fieldName, isPairing, onPress }: NearbySensorRowProps) {
  const { t } = useTranslation("sensor");
  const { colors } = useUnistyles().theme;
  // Every Flower Care has the same name.
  const lines = [
    `${t(`scan.distance.${classifyDistance(sensor.rssi)}`)} · ${sensor.deviceId.slice(-5)}`,
  ];
  if (fieldName) lines.push(t("scan.pairedWith", { fieldName }));
  else if (sensor.protocol === "environmentalSensing") lines.push(t("scan.mayMeasureAir"));

  return (
    <ListRow
      icon="bluetooth"
      tone="water"
      title={sensor.name}
      subtitle={isPairing ? t("scan.pairing") : lines.join("\n")}
      trailing={isPairing ? <ActivityIndicator color={colors.water} /> : undefined}
      onPress={onPress}
    />
  );
}

import { GradientCard, Icon, Text, type IconName } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Field } from "../../services/fields/field";
import { getAdviceText, getAdviceTone, isWaterDue } from "../../services/irrigation/planDetails";
import type { PlanView } from "../../services/irrigation/planView";
import type { AdviceDay } from "../../services/irrigation/types";
import { ReadAloudButton } from "../ReadAloudButton";
import { AdviceActions } from "./AdviceActions";

const DECISION_ICONS: Record<AdviceDay["decision"], IconName> = {
  water_today: "water",
  not_yet: "checkmark-circle",
  watered: "checkmark-circle",
  wait_for_rain: "rainy",
  routine: "repeat",
  skip_routine: "rainy",
  wait_for_wind: "warning",
  save_water: "hourglass",
  resting: "moon",
  wait_for_canal: "time",
  wait_for_pump: "time",
  last_watering_unknown: "help-circle",
  sensor_wet: "bluetooth",
  rainfed: "rainy",
  not_sown: "calendar",
  drying: "sunny",
  ready_to_harvest: "basket",
  empty: "basket",
};

export function AdviceCard({ field, view }: { field: Field; view: PlanView }) {
  const { t } = useTranslation("irrigation");
  const { status, headline, detail, spoken } = getAdviceText({ ...view, t });
  const { decision } = view.day;
  const isDue = isWaterDue(view);

  return (
    <GradientCard gradient={getAdviceTone(view)}>
      <View>
        <View style={styles.statusRow}>
          <Icon
            name={view.queuedChange ? "cloud-upload" : DECISION_ICONS[decision]}
            size={20}
            color="onGradient"
          />
          <Text weight="semibold" color="onGradient" style={styles.status}>
            {status}
          </Text>
          <ReadAloudButton text={spoken} variant="onGradient" />
        </View>
        <Text role="heading" aria-live="polite" variant="answer" color="onGradient">
          {headline}
        </Text>
      </View>
      {detail !== "" && <Text color="onGradientSecondary">{detail}</Text>}
      <AdviceActions field={field} view={view} isDue={isDue} />
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  statusRow: { flexDirection: "row", alignItems: "center", gap: 8 },
  status: { flex: 1 },
});

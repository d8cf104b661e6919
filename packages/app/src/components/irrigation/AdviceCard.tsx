import { GradientCard, Icon, Text, type IconName } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { usePumpTimer } from "../../hooks/farm/usePumpTimers";
import { useFields } from "../../hooks/fields/useFields";
import { useCropSummary } from "../../hooks/irrigation/useCropSummary";
import type { Field } from "../../services/fields/field";
import {
  getAdviceText,
  getAdviceTone,
  hasOwnStatus,
  isWaterDue,
} from "../../services/irrigation/planDetails";
import type { PlanView } from "../../services/irrigation/planView";
import type { AdviceDay } from "../../services/irrigation/types";
import { PumpTimerCard } from "../farm/PumpTimerCard";
import { ReadAloudButton } from "../ReadAloudButton";
import { AdviceActions } from "./AdviceActions";
import { RunBar } from "./RunBar";
import { SoilGauge } from "./SoilGauge";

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
  dry_spell: "sunny",
  not_sown: "calendar",
  wait_to_sow: "hourglass",
  sow: "leaf",
  drying: "sunny",
  ready_to_harvest: "basket",
  empty: "basket",
};

interface AdviceCardProps {
  field: Field;
  view: PlanView;
}

export function AdviceCard({ field, view }: AdviceCardProps) {
  const timer = usePumpTimer(field.id);
  if (timer) return <PumpTimerCard field={field} timer={timer} delivery={view.delivery} />;
  return <DailyAdviceCard field={field} view={view} />;
}

function DailyAdviceCard({ field, view }: AdviceCardProps) {
  const { t } = useTranslation("irrigation");
  const { status, headline, detail, note, spoken } = getAdviceText({ ...view, t });
  const { cropAndAge } = useCropSummary(field, view);
  const namesField = (useFields().data?.length ?? 0) > 1;
  const { decision, watering } = view.day;
  const isDue = isWaterDue(view);
  const hasRunBar = isDue && watering !== null && watering.runs.length > 1;
  const isDetailDrawn = hasRunBar || field.irrigationType === "rainfed";
  const lines = [namesField && hasOwnStatus(view) && status, isDetailDrawn ? note : detail].filter(
    Boolean,
  );

  return (
    <GradientCard gradient={getAdviceTone(view)}>
      <View>
        <View style={styles.statusRow}>
          <Icon
            name={view.queuedChange ? "cloud-upload" : DECISION_ICONS[decision]}
            size={20}
            color="onGradient"
          />
          <Text
            weight="semibold"
            color="onGradient"
            maxFontSizeMultiplier={1.1}
            style={styles.status}
          >
            {namesField ? `${field.name} · ${cropAndAge}` : status}
          </Text>
          <ReadAloudButton text={spoken} variant="onGradient" />
        </View>
        <Text role="heading" aria-live="polite" variant="answer" color="onGradient">
          {headline}
        </Text>
      </View>
      {hasRunBar && <RunBar watering={watering} view={view} />}
      {lines.length > 0 && <Text color="onGradientSecondary">{lines.join("\n")}</Text>}
      <SoilGauge fieldId={field.id} view={view} />
      <AdviceActions field={field} view={view} isDue={isDue} />
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  statusRow: { flexDirection: "row", alignItems: "center", gap: 8 },
  status: { flex: 1, paddingVertical: 4 },
});

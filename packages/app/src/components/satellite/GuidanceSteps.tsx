import type { Schemas } from "@neerbhoomi/api";
import { Icon, IconTile, Text, Touchable, type IconName, type Tone } from "@neerbhoomi/ui";
import { useRouter } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useField } from "../../hooks/fields/useFields";
import { SoilCheckSheet } from "../checks/SoilCheckSheet";

const APPEARANCES: Record<Schemas["GuidanceStep"], { icon: IconName; tone: Tone }> = {
  walk: { icon: "walk", tone: "primary" },
  hand_test: { icon: "hand-left", tone: "warning" },
  check_water_level: { icon: "water", tone: "water" },
  sync_sensor: { icon: "sync", tone: "water" },
  pair_sensor: { icon: "bluetooth", tone: "water" },
};

interface GuidanceStepsProps {
  fieldId: string;
  steps: readonly Schemas["GuidanceStepResponse"][];
}

export function GuidanceSteps({ fieldId, steps }: GuidanceStepsProps) {
  const router = useRouter();
  const field = useField(fieldId).data;
  const [isChecking, setIsChecking] = useState(false);
  const openSensor = () => router.push(`/field/${fieldId}/sensor`);
  const actions: Partial<Record<Schemas["GuidanceStep"], () => void>> = {
    hand_test: () => setIsChecking(true),
    sync_sensor: openSensor,
    pair_sensor: openSensor,
  };

  return (
    <>
      {steps.map((step) => (
        <StepRow key={step.kind} {...step} onPress={actions[step.kind]} />
      ))}
      {field && (
        <SoilCheckSheet field={field} isOpen={isChecking} onClose={() => setIsChecking(false)} />
      )}
    </>
  );
}

function StepRow({
  kind,
  text,
  onPress,
}: Schemas["GuidanceStepResponse"] & { onPress?: () => void }) {
  const content = (
    <>
      <IconTile {...APPEARANCES[kind]} size={36} />
      <Text variant="callout" style={styles.text}>
        {text}
      </Text>
    </>
  );
  if (!onPress) return <View style={styles.step}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.step}>
      {content}
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  step: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    marginTop: 4,
    padding: 10,
    borderRadius: theme.radii.tile,
    borderCurve: "continuous",
    backgroundColor: theme.colors.surface,
  },
  text: { flex: 1 },
}));

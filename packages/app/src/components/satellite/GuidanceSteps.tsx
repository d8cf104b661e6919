import type { Schemas } from "@neerbhoomi/api";
import { Icon, IconTile, Text, Touchable, type IconName, type Tone } from "@neerbhoomi/ui";
import { useRouter } from "expo-router";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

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
  const openSensor = () => router.push(`/field/${fieldId}/sensor`);

  return steps.map(({ kind, text }) => {
    const content = (
      <>
        <IconTile {...APPEARANCES[kind]} size={36} />
        <Text variant="callout" style={styles.text}>
          {text}
        </Text>
      </>
    );
    return kind === "sync_sensor" || kind === "pair_sensor" ? (
      <Touchable key={kind} onPress={openSensor} style={styles.step}>
        {content}
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Touchable>
    ) : (
      <View key={kind} style={styles.step}>
        {content}
      </View>
    );
  });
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

import type { Schemas } from "@neerbhoomi/api";
import { Icon, Text } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { useFormatters } from "../../hooks/useFormatters";
import { buildLegend } from "../../services/satellite/heatmap";
import { formatIndexValue, type ClearScene, type IndexName } from "../../services/satellite/scenes";
import { ZONE_CLASS_APPEARANCES } from "./zoneClassAppearances";

interface HeatmapLegendProps {
  zones: readonly Schemas["FieldZone"][];
  scene: ClearScene;
  indexName: IndexName;
}

export function HeatmapLegend({ zones, scene, indexName }: HeatmapLegendProps) {
  const { t } = useTranslation("satellite");
  const { formatPercent } = useFormatters();
  const { theme } = useUnistyles();
  const { segments, conditions } = buildLegend(zones, scene, indexName, theme.scales.health);

  return (
    <View style={styles.legend}>
      <Text variant="callout" weight="semibold">
        {`${t(`indices.${indexName}.name`)} · ${indexName.toUpperCase()} ${formatIndexValue(scene.indices[indexName].mean)}`}
      </Text>
      <View style={styles.bar}>
        {segments.map(({ level, color, fraction }) => (
          <View key={level} style={{ width: `${100 * fraction}%`, backgroundColor: color }} />
        ))}
      </View>
      <View style={styles.labels}>
        {conditions.map(({ name, areaPct }) => (
          <View key={name} style={styles.label}>
            <Icon {...ZONE_CLASS_APPEARANCES[name]} size={15} />
            <Text variant="callout" color="textSecondary" style={styles.labelText}>
              {t(`classes.${name}`) + (conditions.length > 1 ? ` ${formatPercent(areaPct)}` : "")}
            </Text>
          </View>
        ))}
      </View>
      {scene.canopyPhase !== "grown" && (
        <Text variant="callout" color="textSecondary">
          {t(`phaseNotes.${scene.canopyPhase}`)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  legend: { gap: 4 },
  // The part that the segments leave free is the area under cloud.
  bar: {
    height: 10,
    flexDirection: "row",
    overflow: "hidden",
    borderRadius: theme.radii.full,
    backgroundColor: theme.map.cloud,
  },
  labels: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: 8 },
  label: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 3 },
  labelText: { flexShrink: 1 },
}));

import type { Schemas } from "@neerbhoomi/api";
import { Badge, Card, Chip, Icon, Text, type IconName, type Tone } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useFormatters } from "../../hooks/useFormatters";
import { measureAreaFraction } from "../../services/satellite/heatmap";
import { formatIndexValue, type ClearScene, type IndexName } from "../../services/satellite/scenes";

type Direction = Schemas["ChangeDirection"];

const DIRECTION_ICONS: Record<Direction, IconName> = {
  rose: "trending-up",
  steady: "remove",
  fell: "trending-down",
};

function getChangeTone(scene: ClearScene, indexName: IndexName, direction: Direction): Tone {
  if (direction === "steady" || scene.canopyPhase === "ripening") return "neutral";
  return direction === (indexName === "msi" ? "fell" : "rose") ? "primary" : "warning";
}

interface ChangeCardProps {
  zones: readonly Schemas["FieldZone"][];
  scene: ClearScene;
  indexName: IndexName;
  selectedZoneIds: number[] | null;
  onSelectZones: (zoneIds: number[] | null) => void;
}

/** What differs from the previous clear image. For a season's first image it renders nothing. */
export function ChangeCard(props: ChangeCardProps) {
  const { zones, scene, indexName, selectedZoneIds, onSelectZones } = props;
  const { t } = useTranslation("satellite");
  const { formatDate, formatPercent } = useFormatters();
  const { mean, change } = scene.indices[indexName];
  if (!change || !scene.previousDate) return null;

  const { dropStatus } = scene;
  const changedParts = [
    { direction: "fell" as const, zoneIds: change.fallenZoneIds },
    { direction: "rose" as const, zoneIds: change.risenZoneIds },
  ].filter((part) => part.zoneIds.length > 0);
  const isUntrusted = dropStatus === "unconfirmed" || dropStatus === "reversed";
  // "About the same" would contradict the parts that are listed as changed.
  const hasDirection = !isUntrusted && (change.direction !== "steady" || changedParts.length === 0);

  return (
    <Card>
      <Text role="heading" weight="semibold">
        {t("change.title", {
          index: t(`indices.${indexName}.name`),
          date: formatDate(scene.previousDate, "long"),
        })}
      </Text>
      <View style={styles.row}>
        <Text variant="heading" weight="medium" color="textSecondary">
          {formatIndexValue(change.previousMean)}
        </Text>
        <Icon name="arrow-forward" size={18} color="textSecondary" />
        <Text variant="heading" weight="semibold" style={styles.mean}>
          {formatIndexValue(mean)}
        </Text>
        {isUntrusted && <Badge label={t(`change.${dropStatus}`)} icon="help-circle" />}
        {hasDirection && (
          <Badge
            label={t(`change.direction.${change.direction}`)}
            icon={DIRECTION_ICONS[change.direction]}
            tone={getChangeTone(scene, indexName, change.direction)}
          />
        )}
      </View>
      {changedParts.map(({ direction, zoneIds }) => {
        const percentage = formatPercent(
          100 * measureAreaFraction(zones, (id) => zoneIds.includes(id)),
        );
        const isSelected = selectedZoneIds === zoneIds;
        return (
          <Chip
            key={direction}
            label={t(`change.part.${direction}`, { percentage })}
            icon={DIRECTION_ICONS[direction]}
            trailingIcon="locate"
            isSelected={isSelected}
            onPress={() => onSelectZones(isSelected ? null : zoneIds)}
          />
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
  mean: { flexGrow: 1 },
});

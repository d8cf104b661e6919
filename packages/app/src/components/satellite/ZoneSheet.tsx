import type { Schemas } from "@neerbhoomi/api";
import { Icon, ListGroup, Sheet, Text } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useFormatters } from "../../hooks/useFormatters";
import { UNKNOWN_VALUE } from "../../i18n/quantityFormatters";
import { getZoneCondition } from "../../services/satellite/heatmap";
import {
  findZoneValue,
  formatIndexValue,
  INDEX_NAMES,
  type ClearScene,
  type IndexName,
} from "../../services/satellite/scenes";
import { Sparkline } from "./Sparkline";
import { ZONE_CLASS_APPEARANCES } from "./zoneClassAppearances";

interface ZoneValuesProps {
  zone: Schemas["FieldZone"];
  scene: ClearScene;
  /** Oldest first, ending with `scene`. */
  trendScenes: readonly ClearScene[];
}

interface ZoneSheetProps extends ZoneValuesProps {
  isOpen: boolean;
  onClose: () => void;
}

export function ZoneSheet({ isOpen, onClose, ...valuesProps }: ZoneSheetProps) {
  const { t } = useTranslation("satellite");
  const { formatDate, formatLocalArea } = useFormatters();
  const { zone, scene, trendScenes } = valuesProps;
  const firstDate = trendScenes[0]?.date ?? scene.date;
  const description = t(firstDate < scene.date ? "zone.withTrend" : "zone.withoutTrend", {
    area: formatLocalArea(zone.areaHa),
    date: formatDate(scene.date, "short"),
    firstDate: formatDate(firstDate, "short"),
  });

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t("zone.title", { number: zone.zoneId + 1 })}>
      <Text variant="callout" color="textSecondary">
        {description}
      </Text>
      <ListGroup>
        {INDEX_NAMES.map((indexName) => (
          <IndexRow key={indexName} indexName={indexName} {...valuesProps} />
        ))}
      </ListGroup>
    </Sheet>
  );
}

function IndexRow({
  zone,
  scene,
  trendScenes,
  indexName,
}: ZoneValuesProps & { indexName: IndexName }) {
  const { t } = useTranslation("satellite");
  const findValue = (item: ClearScene) => findZoneValue(item, indexName, zone.zoneId)?.value;
  const value = findValue(scene);
  const condition = getZoneCondition(scene, indexName, zone.zoneId);
  const appearance = ZONE_CLASS_APPEARANCES[condition];
  const trendValues = trendScenes
    .filter((item) => item === scene || item.dropStatus !== "reversed")
    .flatMap((item) => findValue(item) ?? []);

  return (
    <View accessible style={styles.row}>
      <View style={styles.texts}>
        <Text weight="semibold">{t(`indices.${indexName}.name`)}</Text>
        <View style={styles.zoneClass}>
          <Icon {...appearance} size={14} />
          <Text variant="caption" color={appearance.color} style={styles.texts}>
            {t(`classes.${condition}`)}
          </Text>
        </View>
      </View>
      <Sparkline values={trendValues} color={appearance.color} />
      <View style={styles.value}>
        <Text weight="semibold">
          {value === undefined ? UNKNOWN_VALUE : formatIndexValue(value)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t("zone.fieldMean", { value: formatIndexValue(scene.indices[indexName].mean) })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingVertical: 8,
    paddingHorizontal: 14,
  },
  texts: { flex: 1 },
  zoneClass: { flexDirection: "row", alignItems: "center", gap: 4 },
  value: { minWidth: 72, alignItems: "flex-end" },
});

import type { Schemas } from "@neerbhoomi/api";
import { Card, Text } from "@neerbhoomi/ui";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { useFormatters } from "../../hooks/useFormatters";
import type { Field } from "../../services/fields/fieldOverlay";
import {
  createDepthScale,
  getColorIndex,
  selectLabelledZones,
} from "../../services/irrigation/depthScale";
import type { PlanView } from "../../services/irrigation/planView";
import { ZoneMap } from "../map/ZoneMap";

const MAP_HEIGHT = 200;

interface ZoneDepthCardProps {
  field: Field;
  view: PlanView;
  depths: readonly Schemas["IrrigationZone"][];
}

export function ZoneDepthCard({ field, view: { advice, day }, depths }: ZoneDepthCardProps) {
  const { t } = useTranslation("irrigation");
  const { formatMm } = useFormatters();
  const router = useRouter();
  const colors = useUnistyles().theme.scales.depth;
  const { dryRegion, uniformReason } = advice;

  const fieldMm = day.watering?.netMm ?? day.netMm;
  const zones = field.zones.map((zone) => ({
    ...zone,
    factor: depths[zone.zoneId]?.factor ?? 1,
    isCovered: depths[zone.zoneId]?.isCovered ?? false,
  }));
  const scale = createDepthScale(zones);
  const labelledZones = fieldMm > 0 ? selectLabelledZones(zones) : [];
  const mapZones = zones.map((zone) => ({
    ...zone,
    color: colors[fieldMm > 0 ? getColorIndex(scale, zone.factor, colors.length) : 0],
    label: labelledZones.includes(zone) ? formatMm(fieldMm * zone.factor) : undefined,
  }));

  function getTitle(): string {
    if (fieldMm === 0) return t("zones.noNeed");
    if (uniformReason) return t("zones.uniform");
    if (!dryRegion) return t("zones.even");
    if (dryRegion === "scattered" || dryRegion === "most" || dryRegion === "whole")
      return t("zones.scattered");
    return t(day.watering ? "zones.giveMore" : "zones.drier", {
      region: t(`regions.${dryRegion}`),
    });
  }

  return (
    <Card isPadded={false} onPress={() => router.push(`/field/${field.id}`)}>
      <ZoneMap
        boundary={field.boundary}
        zones={mapZones}
        label={t("zones.mapLabel")}
        height={MAP_HEIGHT}
      />
      <View style={styles.caption}>
        <Text weight="semibold">{getTitle()}</Text>
        {uniformReason && (
          <Text variant="callout" color="textSecondary">
            {t(`zones.reasons.${uniformReason}`)}
          </Text>
        )}
        {!uniformReason && fieldMm > 0 && (
          <>
            <View style={styles.scale}>
              {colors.map((color) => (
                <View key={color} style={styles.swatch(color)} />
              ))}
            </View>
            <View style={styles.scaleLabels}>
              {[scale.lowFactor, scale.highFactor].map((factor) => (
                <Text key={factor} variant="callout" color="textSecondary">
                  {formatMm(fieldMm * factor)}
                </Text>
              ))}
            </View>
          </>
        )}
        {zones.some((zone) => zone.isCovered) && (
          <Text variant="callout" color="textSecondary">
            {t("zones.covered")}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  caption: { gap: 4, paddingVertical: 12, paddingHorizontal: 16 },
  scale: { flexDirection: "row", height: 8, marginTop: 4, borderRadius: 4, overflow: "hidden" },
  swatch: (backgroundColor: string) => ({ flex: 1, backgroundColor }),
  scaleLabels: { flexDirection: "row", justifyContent: "space-between" },
});

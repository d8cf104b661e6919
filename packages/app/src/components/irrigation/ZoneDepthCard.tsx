import type { Schemas } from "@neerbhoomi/api";
import { Card, ListGroup, ListRow, Text } from "@neerbhoomi/ui";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { useFormatters } from "../../hooks/useFormatters";
import type { Field } from "../../services/fields/field";
import { buildDepthMap } from "../../services/irrigation/depthMap";
import type { PlanView } from "../../services/irrigation/planView";
import { FieldShape } from "../fields/FieldShape";
import { ZoneMap } from "../map/ZoneMap";

const MAP_HEIGHT = 200;

interface ZoneDepthCardProps {
  field: Field;
  view: PlanView;
  depths: readonly Schemas["IrrigationZone"][];
}

export function ZoneDepthCard({ field, view, depths }: ZoneDepthCardProps) {
  const { t } = useTranslation("irrigation");
  const router = useRouter();
  const colors = useUnistyles().theme.scales.depth;
  const context = { ...view, field, t, format: useFormatters() };
  const { zones, title, scaleLabels, notes } = buildDepthMap(context, depths, colors);
  const openField = () => router.push(`/field/${field.id}`);

  if (scaleLabels.length === 0) {
    // One depth for all matters only when watering, and cloud guidance already explains it.
    if (!view.day.watering || view.advice.cloudGuidance) return null;
    return (
      <ListGroup>
        <ListRow
          leading={<FieldShape boundary={field.boundary} zones={zones} size={40} />}
          title={title}
          subtitle={notes[0]}
          onPress={openField}
        />
      </ListGroup>
    );
  }
  return (
    <Card isPadded={false} onPress={openField}>
      <ZoneMap
        boundary={field.boundary}
        zones={zones}
        label={t("zones.mapLabel")}
        height={MAP_HEIGHT}
      />
      <View style={styles.caption}>
        <Text weight="semibold">{title}</Text>
        <View style={styles.scale}>
          {colors.map((color) => (
            <View key={color} style={styles.swatch(color)} />
          ))}
        </View>
        <View style={styles.scaleLabels}>
          {scaleLabels.map((label) => (
            <Text key={label} variant="callout" color="textSecondary">
              {label}
            </Text>
          ))}
        </View>
        {notes.map((note) => (
          <Text key={note} variant="callout" color="textSecondary">
            {note}
          </Text>
        ))}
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

import { Icon } from "@neerbhoomi/ui";
import type { QueryStatus } from "@tanstack/react-query";
import { ActivityIndicator, View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import type { Field } from "../../services/fields/field";
import { colorOverviewZones } from "../../services/satellite/overviewZones";
import { FieldShape } from "../fields/FieldShape";

const LINE_WIDTHS = [84, 68, 44];

/** A page with the field on it, and the status of the report at its corner. */
export function ReportPicture({ field, status }: { field: Field; status: QueryStatus }) {
  const { theme } = useUnistyles();
  const zones = colorOverviewZones(field, theme.scales.health);
  return (
    <View aria-hidden style={styles.page}>
      <View style={styles.heading} />
      <FieldShape boundary={field.boundary} zones={zones} size={84} />
      {LINE_WIDTHS.map((width) => (
        <View key={width} style={[styles.line, { width }]} />
      ))}
      <View style={styles.status}>
        {status === "pending" && <ActivityIndicator color={theme.colors.primary} />}
        {status === "success" && <Icon name="checkmark-circle" size={38} color="primary" />}
        {status === "error" && <Icon name="alert-circle" size={38} color="warning" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  page: {
    gap: 6,
    padding: 12,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  heading: { width: 40, height: 6, borderRadius: 3, backgroundColor: theme.colors.primary },
  line: { height: 4, borderRadius: 2, backgroundColor: theme.colors.border },
  status: {
    position: "absolute",
    right: -18,
    bottom: -10,
    width: 46,
    height: 46,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radii.full,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
}));

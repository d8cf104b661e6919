import type { Schemas } from "@neerbhoomi/api";
import { Icon, Text, Touchable } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

export interface ZoneSelection {
  selectedZoneIds?: readonly number[];
  /** An empty list clears the selection. */
  onSelectZones: (zoneIds: number[]) => void;
}

interface FindingLocationProps extends ZoneSelection {
  finding: Schemas["InsightFinding"];
}

export function FindingLocation({ finding, selectedZoneIds, onSelectZones }: FindingLocationProps) {
  const { t } = useTranslation("insights");
  const isSelected = finding.zoneIds.join() === selectedZoneIds?.join();
  return (
    <Touchable
      onPress={() => onSelectZones(isSelected ? [] : finding.zoneIds)}
      style={styles.tile(isSelected)}
    >
      <Icon name={isSelected ? "location" : "location-outline"} size={22} color="primary" />
      <View style={styles.texts}>
        <Text variant="callout" weight="semibold">
          {finding.location}
        </Text>
        <Text variant="caption" weight="medium" color="primary">
          {t(isSelected ? "map.hide" : "map.show")}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: (isSelected: boolean) => ({
    minHeight: theme.sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    marginBottom: 4,
    paddingVertical: 8,
    paddingHorizontal: 10,
    borderRadius: theme.radii.tile,
    borderCurve: "continuous",
    backgroundColor: isSelected ? theme.colors.primaryContainer : theme.colors.surfaceMuted,
  }),
  texts: { flex: 1 },
}));

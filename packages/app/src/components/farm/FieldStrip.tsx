import { playHaptic, Text, toneColors, Touchable } from "@neerbhoomi/ui";
import { useState } from "react";
import { View, type LayoutRectangle } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { useWaterTurn } from "../../hooks/farm/useWaterTurn";
import { useSelectedField } from "../../hooks/fields/useSelectedField";
import type { Field } from "../../services/fields/field";
import { colorOverviewZones } from "../../services/satellite/overviewZones";
import { FieldShape } from "../fields/FieldShape";
import { ScrollingRow } from "../satellite/ScrollingRow";

/** The fields in the order of the farm plan, each with its turn. */
export function FieldStrip() {
  const { query, field: selectedField, selectField } = useSelectedField();
  const [centerXById, setCenterXById] = useState<Record<string, number>>({});
  return (
    <ScrollingRow centerX={selectedField && centerXById[selectedField.id]}>
      {query.data?.map((field, index) => (
        <FieldTab
          // A browser reports no layout for a view that only moves.
          key={`${index} ${field.id}`}
          field={field}
          isSelected={field.id === selectedField?.id}
          onPress={() => selectField(field.id)}
          onLayout={({ x, width }) =>
            setCenterXById((centers) => ({ ...centers, [field.id]: x + width / 2 }))
          }
        />
      ))}
    </ScrollingRow>
  );
}

interface FieldTabProps {
  field: Field;
  isSelected: boolean;
  onPress: () => void;
  onLayout: (layout: LayoutRectangle) => void;
}

function FieldTab({ field, isSelected, onPress, onLayout }: FieldTabProps) {
  const { scales } = useUnistyles().theme;
  const { label, tone } = useWaterTurn(field);
  return (
    <View onLayout={({ nativeEvent }) => onLayout(nativeEvent.layout)}>
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-label={`${field.name}, ${label}`}
        onPress={() => {
          playHaptic("selection");
          onPress();
        }}
        style={[styles.tab, isSelected && styles.selectedTab]}
      >
        <FieldShape
          boundary={field.boundary}
          zones={colorOverviewZones(field, scales.health)}
          size={40}
          hasTile={false}
        />
        <View>
          <Text variant="callout" weight="semibold">
            {field.name}
          </Text>
          <Text variant="caption" weight="medium" color={toneColors[tone].foreground}>
            {label}
          </Text>
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  tab: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingVertical: 6,
    paddingLeft: 8,
    paddingRight: 14,
    borderRadius: theme.radii.tile,
    borderCurve: "continuous",
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  selectedTab: {
    paddingVertical: 5,
    paddingLeft: 7,
    paddingRight: 13,
    borderWidth: 2,
    borderColor: theme.colors.primary,
  },
}));

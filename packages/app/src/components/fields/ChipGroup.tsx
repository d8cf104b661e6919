import { Chip } from "@neerbhoomi/ui";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

interface ChipGroupProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** For labels of which one would be left alone on a second line. */
  hasTwoColumns?: boolean;
}

/** One choice among chips that wrap onto as many lines as they need. */
export function ChipGroup<Value extends string>({
  options,
  value,
  onChange,
  hasTwoColumns,
}: ChipGroupProps<Value>) {
  return (
    <View role="radiogroup" style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.chip, hasTwoColumns && styles.column]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  chip: { flexGrow: 1, paddingHorizontal: 10 },
  column: { minWidth: "45%" },
});

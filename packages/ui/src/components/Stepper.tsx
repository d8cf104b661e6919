import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { playHaptic } from "../haptics";
import { useUiLocalization } from "../localization";
import { FormField, type FormFieldTexts } from "./FormField";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface StepperProps extends FormFieldTexts {
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
}

export function Stepper({
  value,
  onChange,
  min,
  max,
  step = 1,
  formatValue = String,
  ...texts
}: StepperProps) {
  const { labels } = useUiLocalization();

  function addToValue(difference: number) {
    playHaptic("selection");
    // Rounded, because fractional steps accumulate floating-point error.
    const sum = Number((value + difference).toFixed(6));
    onChange(Math.min(max, Math.max(min, sum)));
  }

  return (
    <FormField {...texts}>
      <View style={styles.control}>
        <IconButton
          icon="remove"
          variant="tonal"
          label={`${labels.decrease}: ${texts.label}`}
          isDisabled={value <= min}
          onPress={() => addToValue(-step)}
        />
        <Text aria-live="polite" variant="heading" align="center" style={styles.value}>
          {formatValue(value)}
        </Text>
        <IconButton
          icon="add"
          variant="tonal"
          label={`${labels.increase}: ${texts.label}`}
          isDisabled={value >= max}
          onPress={() => addToValue(step)}
        />
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create((theme) => ({
  control: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    padding: 4,
    borderRadius: 30,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  value: { flex: 1 },
}));

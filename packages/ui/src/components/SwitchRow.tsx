import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { playHaptic } from "../haptics";
import { Icon } from "./Icon";
import { ListRow, type ListRowProps } from "./ListRow";
import { Touchable } from "./Touchable";

interface SwitchRowProps extends Pick<ListRowProps, "title" | "subtitle" | "icon" | "tone"> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, because the platform's control is smaller than a touch target. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  function toggleValue() {
    playHaptic("selection");
    onChange(!value);
  }

  const indicator = (
    <View style={styles.track(value)}>
      <View style={styles.thumb}>
        {value && <Icon name="checkmark" size={16} color="primary" />}
      </View>
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      onPress={toggleValue}
    >
      <ListRow {...rowProps} trailing={indicator} />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: (isOn: boolean) => ({
    width: 52,
    padding: 4,
    alignItems: isOn ? "flex-end" : "flex-start",
    borderRadius: theme.radii.full,
    backgroundColor: isOn ? theme.colors.primary : theme.colors.outline,
  }),
  thumb: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radii.full,
    backgroundColor: theme.colors.surface,
  },
}));

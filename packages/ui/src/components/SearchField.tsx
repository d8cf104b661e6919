import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useUiLocalization } from "../localization";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Input, type InputProps } from "./Input";

interface SearchFieldProps extends InputProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  variant?: "muted" | "surface";
}

export function SearchField({ variant = "muted", ...inputProps }: SearchFieldProps) {
  const { labels } = useUiLocalization();
  return (
    <View style={[styles.field, variant === "surface" && styles.surface]}>
      <Icon name="search" size={20} color="textSecondary" />
      <Input
        aria-label={inputProps.placeholder}
        enterKeyHint="search"
        autoCorrect={false}
        {...inputProps}
      />
      {inputProps.value !== "" && (
        <IconButton
          icon="close-circle"
          variant="plain"
          label={labels.clear}
          onPress={() => inputProps.onChangeText("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingLeft: 16,
    borderRadius: theme.radii.tile,
    borderCurve: "continuous",
    backgroundColor: theme.colors.surfaceMuted,
  },
  surface: { borderRadius: theme.radii.full, backgroundColor: theme.colors.surface },
}));

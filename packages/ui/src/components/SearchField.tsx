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
}

export function SearchField(inputProps: SearchFieldProps) {
  const { labels } = useUiLocalization();
  return (
    <View style={styles.field}>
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
}));

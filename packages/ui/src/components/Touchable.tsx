import { use } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ClosingSheetContext } from "./closingSheetContext";

interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** A Pressable that is a button by default and shows its pressed and disabled states. */
export function Touchable({ style, onPress, ...pressableProps }: TouchableProps) {
  const isInClosingSheet = use(ClosingSheetContext);
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={isInClosingSheet ? undefined : onPress}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.68 },
  disabled: { opacity: 0.45 },
});

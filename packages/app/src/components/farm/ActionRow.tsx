import { Button } from "@neerbhoomi/ui";
import type { ComponentProps } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

/** Buttons side by side, or one below the other where their labels need the room. */
export function ActionRow({ actions }: { actions: ComponentProps<typeof Button>[] }) {
  return (
    <View style={styles.row}>
      {actions.map((action) => (
        <Button key={action.label} {...action} style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  button: { flexGrow: 1, paddingHorizontal: 12 },
});

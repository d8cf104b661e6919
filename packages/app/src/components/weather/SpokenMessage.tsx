import { Text } from "@neerbhoomi/ui";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ReadAloudButton } from "../ReadAloudButton";

/** The message of a notice, beside the button that reads `speech` aloud. */
export function SpokenMessage({ message, speech }: { message: string; speech: string }) {
  return (
    <View style={styles.row}>
      <Text variant="callout" style={styles.message}>
        {message}
      </Text>
      <ReadAloudButton text={speech} variant="surface" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  message: { flex: 1 },
});

import { Text } from "@neerbhoomi/ui";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

export function CardHeading({ title, detail }: { title: string; detail?: string }) {
  return (
    <View style={styles.heading}>
      <Text role="heading" weight="semibold">
        {title}
      </Text>
      <Text variant="callout" color="textSecondary">
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 8,
  },
});

import { Text } from "@neerbhoomi/ui";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Point } from "../../services/geometry/plane";

const BOX_WIDTH = 140;
const BOX_HEIGHT = 40;

/** A short text in a pill that is centred on `point`. */
export function MapLabel({ point, text }: { point: Point; text: string }) {
  return (
    <View style={[styles.box, { left: point.x - BOX_WIDTH / 2, top: point.y - BOX_HEIGHT / 2 }]}>
      <View style={styles.pill}>
        <Text variant="caption" weight="semibold" maxFontSizeMultiplier={1} style={styles.text}>
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  box: {
    position: "absolute",
    width: BOX_WIDTH,
    height: BOX_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
  pill: {
    paddingVertical: 3,
    paddingHorizontal: 9,
    borderRadius: theme.radii.full,
    backgroundColor: theme.map.label,
  },
  text: { color: theme.map.onLabel },
}));

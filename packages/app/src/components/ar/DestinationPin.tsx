import { Icon, Text } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Guidance } from "../../services/ar/guidance";
import type { Point } from "../../services/geometry/plane";
import { ZONE_CLASS_APPEARANCES } from "../satellite/zoneClassAppearances";

const BOX_WIDTH = 200;
const BOX_HEIGHT = 72;
const DOT_SIZE = 10;
const FIELD_APPEARANCE = { name: "leaf", color: "primary" } as const;

/** A sign whose post stands on `point`. */
export function DestinationPin({ point, target }: { point: Point; target: Guidance["target"] }) {
  const transform = [
    { translateX: point.x - BOX_WIDTH / 2 },
    { translateY: point.y - BOX_HEIGHT + DOT_SIZE / 2 },
  ];
  const { t } = useTranslation(["ar", "satellite"]);
  const isField = target === "field";
  return (
    <View style={[styles.box, { transform }]}>
      <View style={styles.sign}>
        <Icon {...(isField ? FIELD_APPEARANCE : ZONE_CLASS_APPEARANCES[target])} size={18} />
        <Text variant="callout" weight="semibold" maxFontSizeMultiplier={1}>
          {t(isField ? "yourField" : `satellite:classes.${target}`)}
        </Text>
      </View>
      <View style={styles.post} />
      <View style={styles.dot} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  box: {
    position: "absolute",
    top: 0,
    left: 0,
    width: BOX_WIDTH,
    height: BOX_HEIGHT,
    alignItems: "center",
    justifyContent: "flex-end",
    pointerEvents: "none",
  },
  sign: {
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    paddingVertical: 5,
    paddingLeft: 9,
    paddingRight: 12,
    borderRadius: theme.radii.full,
    backgroundColor: theme.colors.surface,
  },
  post: { width: 2, height: 22, backgroundColor: theme.map.outline },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: theme.radii.full,
    backgroundColor: theme.map.outline,
  },
}));

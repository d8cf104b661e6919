import { useValue } from "@legendapp/state/react";
import { Icon, Text } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useFormatters } from "../../hooks/useFormatters";
import { classifyTurn, getCompassPoint, type Guidance } from "../../services/ar/guidance";
import type { PoseStore } from "../../state/ar/poseStore";

const DIAL_SIZE = 68;
const METRES_PER_KILOMETRE = 1_000;

interface DirectionsProps {
  guidance: Guidance;
  pose: PoseStore;
}

/** The arrow, the distance and the turn that lead to the destination. */
export function Directions({ guidance, pose }: DirectionsProps) {
  const { t } = useTranslation(["ar", "drawing"]);
  const { formatNumber } = useFormatters();
  const distanceM = Math.ceil(guidance.distanceM);
  return (
    <View style={styles.row}>
      <DirectionArrow guidance={guidance} pose={pose} />
      <View style={styles.texts}>
        <View style={styles.headline}>
          <Text variant="title" maxFontSizeMultiplier={1.1}>
            {distanceM < METRES_PER_KILOMETRE
              ? t("drawing:metres", { value: distanceM })
              : t("kilometres", { value: formatNumber(distanceM / METRES_PER_KILOMETRE, 1) })}
          </Text>
          <Instruction guidance={guidance} pose={pose} />
        </View>
        <Text variant="callout" color="textSecondary" maxFontSizeMultiplier={1.2}>
          {t(`targets.${guidance.target}`)}
        </Text>
      </View>
    </View>
  );
}

function DirectionArrow({ guidance, pose }: DirectionsProps) {
  const headingDeg = useValue(pose.headingDeg$);
  // Without a heading, an arrow would be followed in the wrong direction.
  const angleDeg = headingDeg === null ? 0 : Math.round(guidance.bearingDeg - headingDeg);
  return (
    <View style={[styles.dial, { transform: [{ rotate: `${angleDeg}deg` }] }]}>
      <Icon name={headingDeg === null ? "walk" : "arrow-up"} size={40} color="onPrimary" />
    </View>
  );
}

function Instruction({ guidance: { bearingDeg }, pose }: DirectionsProps) {
  const { t } = useTranslation("ar");
  const key = useValue(() => {
    const headingDeg = pose.headingDeg$.get();
    return headingDeg === null ? getCompassPoint(bearingDeg) : classifyTurn(headingDeg, bearingDeg);
  });
  return (
    <Text aria-live="polite" variant="subheading" color="primary" maxFontSizeMultiplier={1.1}>
      {t(`instructions.${key}`)}
    </Text>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: "row", alignItems: "center", gap: 14 },
  texts: { flex: 1 },
  headline: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 10 },
  dial: {
    width: DIAL_SIZE,
    height: DIAL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radii.full,
    backgroundColor: theme.colors.primary,
  },
}));

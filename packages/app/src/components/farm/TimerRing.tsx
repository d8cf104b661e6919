import { Icon, type IconName } from "@neerbhoomi/ui";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

const STROKE_WIDTH = 10;

interface TimerRingProps {
  /** The part of the ring to fill, from 0 to 1. */
  fraction: number;
  icon: IconName;
  size: number;
}

export function TimerRing({ fraction, icon, size }: TimerRingProps) {
  const { colors } = useUnistyles().theme;
  const radius = (size - STROKE_WIDTH) / 2;
  const length = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, fill: "none", strokeWidth: STROKE_WIDTH };
  return (
    <View aria-hidden style={styles.frame(size)}>
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.gradientOverlay} />
          <Circle
            {...circle}
            stroke={colors.onGradient}
            strokeLinecap="round"
            strokeDasharray={`${length * fraction} ${length}`}
          />
        </Svg>
      </View>
      <Icon name={icon} size={0.4 * size} color="onGradient" />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: (size: number) => ({
    width: size,
    height: size,
    alignItems: "center",
    justifyContent: "center",
  }),
  // A circle's stroke starts at three o'clock.
  ring: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});

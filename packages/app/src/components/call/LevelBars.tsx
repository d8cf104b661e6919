import type { Observable } from "@legendapp/state";
import { useReducedMotion } from "@neerbhoomi/ui";
import { useEffect } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

/** Each bar's height at full level, as a fraction of the tallest. */
const BAR_HEIGHT_FRACTIONS = [0.36, 0.66, 1, 0.58, 0.8, 0.36];
const SILENT_HEIGHT_FRACTION = 0.4;
const BAR_WIDTH_FRACTION = 0.125;
const TRANSITION_MS = 100;

interface LevelBarsProps {
  level$: Observable<number>;
  height: number;
}

/** Follows the audio level on the UI thread, without rendering. */
export function LevelBars({ level$, height }: LevelBarsProps) {
  const isMotionReduced = useReducedMotion();
  const level = useSharedValue(isMotionReduced ? 1 : 0);
  const barWidth = Math.round(height * BAR_WIDTH_FRACTION);

  useEffect(() => {
    if (isMotionReduced) return;
    return level$.onChange(({ value }) =>
      level.set(withTiming(value, { duration: TRANSITION_MS })),
    );
  }, [isMotionReduced, level, level$]);

  return (
    <View style={styles.bars(height, barWidth * 0.75)}>
      {BAR_HEIGHT_FRACTIONS.map((fraction, index) => (
        <Bar key={index} level={level} width={barWidth} maxHeight={height * fraction} />
      ))}
    </View>
  );
}

function Bar({
  level,
  width,
  maxHeight,
}: {
  level: SharedValue<number>;
  width: number;
  maxHeight: number;
}) {
  const { theme } = useUnistyles();
  const heightStyle = useAnimatedStyle(() => ({
    height: maxHeight * (SILENT_HEIGHT_FRACTION + (1 - SILENT_HEIGHT_FRACTION) * level.get()),
  }));
  const barStyle = { width, borderRadius: width, backgroundColor: theme.colors.onPrimary };
  return <Animated.View style={[barStyle, heightStyle]} />;
}

const styles = StyleSheet.create({
  bars: (height: number, gap: number) => ({
    height,
    gap,
    flexDirection: "row",
    alignItems: "center",
  }),
});

import { useEffect } from "react";
import type { DimensionValue } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { useUnistyles } from "react-native-unistyles";

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height: DimensionValue;
  radius?: number;
}

/** A pulsing block that reserves the space of content that is loading. */
export function Skeleton({ width = "100%", height, radius }: SkeletonProps) {
  const { theme } = useUnistyles();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (isMotionReduced) return;
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [isMotionReduced, opacity]);

  const blockStyle = {
    width,
    height,
    borderRadius: radius ?? theme.radii.card,
    backgroundColor: theme.colors.surfaceMuted,
  };
  return <Animated.View aria-hidden testID="skeleton" style={[blockStyle, pulseStyle]} />;
}

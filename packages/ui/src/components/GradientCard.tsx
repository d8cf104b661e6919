import { useId, type ReactNode } from "react";
import { View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import type { Theme } from "../theme/tokens";

type GradientName = keyof Theme["gradients"];

interface GradientCardProps {
  gradient: GradientName;
  children: ReactNode;
}

export function GradientCard({ gradient, children }: GradientCardProps) {
  const { theme } = useUnistyles();
  const gradientId = useId();
  const [startColor, endColor] = theme.gradients[gradient];
  return (
    <View style={styles.card(gradient)}>
      <View aria-hidden style={styles.backdrop}>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0.2" y1="0" x2="0.8" y2="1">
              <Stop offset="0" stopColor={startColor} />
              <Stop offset="1" stopColor={endColor} />
            </LinearGradient>
          </Defs>
          <Rect width={1} height={1} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: (gradient: GradientName) => ({
    overflow: "hidden",
    padding: 16,
    gap: 12,
    borderRadius: theme.radii.card,
    borderCurve: "continuous",
    backgroundColor: theme.gradients[gradient][1],
  }),
  backdrop: { position: "absolute", top: 0, right: 0, bottom: 0, left: 0 },
}));

import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

/** From the outermost ring to the disc: diameter as a fraction of the size, and opacity. */
const CIRCLES = [
  [1, 0.09],
  [0.85, 0.18],
  [0.71, 1],
] as const;

interface OrbProps {
  size: number;
  isActive: boolean;
  children: ReactNode;
}

/** The ringed disc that stands for the assistant. */
export function Orb({ size, isActive, children }: OrbProps) {
  return (
    <View style={styles.orb(size)}>
      {CIRCLES.map(([fraction, opacity]) => (
        <View key={fraction} style={styles.circle(size * fraction, opacity, isActive)} />
      ))}
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  orb: (size: number) => ({
    width: size,
    height: size,
    alignItems: "center",
    justifyContent: "center",
  }),
  circle: (diameter: number, opacity: number, isActive: boolean) => ({
    position: "absolute",
    width: diameter,
    height: diameter,
    borderRadius: theme.radii.full,
    backgroundColor: isActive ? theme.colors.primary : theme.colors.cloud,
    opacity,
  }),
}));

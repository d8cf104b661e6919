import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Touchable } from "./Touchable";

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, isPadded = true, style }: CardProps) {
  const cardStyle = [styles.card, isPadded && styles.padded, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    overflow: "hidden",
    borderRadius: theme.radii.card,
    borderCurve: "continuous",
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  padded: { padding: 16, gap: 8 },
}));

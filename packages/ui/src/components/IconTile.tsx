import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { toneColors, type Tone } from "../theme/tokens";
import { Icon, type IconName } from "./Icon";

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = "neutral", size = 40 }: IconTileProps) {
  return (
    <View style={styles.tile(tone, size)}>
      <Icon name={icon} size={size / 2} color={toneColors[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: (tone: Tone, size: number) => ({
    width: size,
    height: size,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: size * 0.32,
    borderCurve: "continuous",
    backgroundColor: theme.colors[toneColors[tone].background],
  }),
}));

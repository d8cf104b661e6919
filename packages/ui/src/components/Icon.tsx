import Ionicons from "@expo/vector-icons/Ionicons";
import { useUnistyles } from "react-native-unistyles";
import type { ColorRole } from "../theme/tokens";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Hidden from screen readers: the text or label beside an icon carries its meaning. */
export function Icon({ name, size = 22, color = "text" }: IconProps) {
  const { theme } = useUnistyles();
  return <Ionicons aria-hidden name={name} size={size} color={theme.colors[color]} />;
}

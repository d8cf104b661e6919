import { Icon, type IconName } from "@neerbhoomi/ui";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Point } from "../../services/geometry/plane";

/** Without an icon, the marker is the dot that shows the phone's position. */
export function MapMarker({ point, icon }: { point: Point; icon?: IconName }) {
  const size = icon ? 36 : 22;
  const frame = { left: point.x - size / 2, top: point.y - size / 2, width: size, height: size };
  return (
    <View style={[styles.marker, frame]}>
      {icon && <Icon name={icon} size={18} color="onMap" />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  marker: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radii.full,
    borderWidth: 3,
    borderColor: theme.map.outline,
    backgroundColor: theme.map.position,
    pointerEvents: "none",
  },
}));

import type { ReactNode } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";
import { StyleSheet } from "react-native-unistyles";
import type { Size } from "../../services/geometry/mercator";
import type { Projection } from "../../services/geometry/plane";

export interface LayerProps {
  projection: Projection;
  size: Size;
}

/** An SVG canvas over the map that lets touches through. */
export function MapLayer({ size, children }: { size: Size; children: ReactNode }) {
  return (
    <View style={styles.layer}>
      <Svg {...size}>{children}</Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
});

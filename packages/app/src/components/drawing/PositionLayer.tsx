import type { Observable } from "@legendapp/state";
import { useValue } from "@legendapp/state/react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { createLocalPlane } from "../../services/geometry/plane";
import type { LocationFix } from "../../services/platform/location";
import { MapMarker } from "../map/MapMarker";
import type { LayerProps } from "./MapLayer";

interface PositionLayerProps extends LayerProps {
  fix$: Observable<LocationFix | null>;
}

/** The phone's position inside its circle of uncertainty. */
export function PositionLayer({ fix$, projection, size }: PositionLayerProps) {
  const fix = useValue(fix$);
  if (!fix) return null;
  const center = projection.project(fix);
  const rim = projection.project(createLocalPlane(fix).unproject({ x: fix.accuracyM, y: 0 }));
  const radius = Math.min(rim.x - center.x, size.width / 2);
  const frame = { left: center.x - radius, top: center.y - radius, width: 2 * radius };
  return (
    <>
      <View style={[styles.uncertainty, frame]} />
      <MapMarker point={center} />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  uncertainty: {
    position: "absolute",
    aspectRatio: 1,
    borderRadius: theme.radii.full,
    backgroundColor: theme.map.position,
    opacity: 0.3,
    pointerEvents: "none",
  },
}));

import type { Observable } from "@legendapp/state";
import { useValue } from "@legendapp/state/react";
import { Circle } from "react-native-svg";
import { useUnistyles } from "react-native-unistyles";
import { createLocalPlane } from "../../services/geometry/plane";
import type { LocationFix } from "../../services/platform/location";
import { MapMarker } from "../map/MapMarker";
import { MapLayer, type LayerProps } from "./MapLayer";

interface PositionLayerProps extends LayerProps {
  fix$: Observable<LocationFix | null>;
}

/** The phone's position inside its circle of uncertainty. */
export function PositionLayer({ fix$, projection, size }: PositionLayerProps) {
  const { map } = useUnistyles().theme;
  const fix = useValue(fix$);
  if (!fix) return null;
  const center = projection.project(fix);
  const rim = projection.project(createLocalPlane(fix).unproject({ x: fix.accuracyM, y: 0 }));
  return (
    <>
      <MapLayer size={size}>
        <Circle
          cx={center.x}
          cy={center.y}
          r={Math.min(rim.x - center.x, size.width / 2)}
          fill={map.position}
          fillOpacity={0.28}
          stroke={map.position}
        />
      </MapLayer>
      <MapMarker point={center} />
    </>
  );
}

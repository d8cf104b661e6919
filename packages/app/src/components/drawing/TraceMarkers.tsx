import { useValue } from "@legendapp/state/react";
import { Circle, G, Path } from "react-native-svg";
import { useUnistyles } from "react-native-unistyles";
import { createLinePath, createRingPath } from "../../services/geometry/svgPath";
import type { DrawingStore } from "../../state/drawing/drawingStore";
import { MapLayer, type LayerProps } from "./MapLayer";

/** The walked line, with a dotted edge back to where it started. */
export function TraceLayer({ drawing, projection, size }: LayerProps & { drawing: DrawingStore }) {
  const { map } = useUnistyles().theme;
  const points = useValue(drawing.state$.trace).map(projection.project);
  const [start] = points;
  if (!start) return null;
  return (
    <MapLayer size={size}>
      <Path d={createRingPath(points)} fill={map.fill} />
      <G fill="none" stroke={map.outline} strokeLinecap="round" strokeLinejoin="round">
        <Path d={createLinePath(points)} strokeWidth={4} />
        <Path
          d={createLinePath([start, ...points.slice(-1)])}
          strokeWidth={3}
          strokeDasharray="2 8"
        />
      </G>
      <Circle
        cx={start.x}
        cy={start.y}
        r={10}
        fill={map.outline}
        stroke={map.accent}
        strokeWidth={4}
      />
    </MapLayer>
  );
}

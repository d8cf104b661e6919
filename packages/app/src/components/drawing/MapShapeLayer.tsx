import { Path } from "react-native-svg";
import { createProjection } from "../../services/geometry/mercator";
import { createLinePath } from "../../services/geometry/svgPath";
import type { BaseMapProps } from "../../services/platform/map";
import { MapLayer } from "./MapLayer";

/** Draws a map's shapes where no native map does. */
export function MapShapeLayer({
  shapes = [],
  camera,
  size,
}: Pick<BaseMapProps, "shapes" | "camera" | "size">) {
  const { project } = createProjection(camera, size);
  return (
    <MapLayer size={size}>
      {shapes.map(({ id, kind, positions, color, lineWidth }) => (
        <Path
          key={id}
          d={createLinePath(positions.map(project))}
          fill={kind === "area" ? color : "none"}
          stroke={kind === "area" ? "none" : color}
          strokeWidth={lineWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeDasharray={kind === "dottedLine" ? "2 8" : undefined}
        />
      ))}
    </MapLayer>
  );
}

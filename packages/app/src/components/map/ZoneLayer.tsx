import { useId } from "react";
import { Defs, G, Path } from "react-native-svg";
import { useUnistyles } from "react-native-unistyles";
import type { MapZone } from "../../services/geometry/mapZone";
import { listCorners, type Projection } from "../../services/geometry/plane";
import { listEdges } from "../../services/geometry/polygon";
import { createLinePath, createPolygonPath } from "../../services/geometry/svgPath";
import { CloudHatch } from "./CloudHatch";

interface ZoneLayerProps {
  zones: readonly MapZone[];
  projection: Projection;
}

export function ZoneLayer({ zones, projection }: ZoneLayerProps) {
  const { map } = useUnistyles().theme;
  const hatchId = `hatch${useId()}`;
  const fadedPath = zones
    .filter((zone) => zone.isFaded && !zone.isCovered)
    .map((zone) => createPolygonPath(zone.polygon, projection))
    .join("");
  return (
    <G>
      <Defs>
        <CloudHatch id={hatchId} />
      </Defs>
      {zones.map((zone) => (
        <Path
          key={zone.zoneId}
          d={createPolygonPath(zone.polygon, projection)}
          fill={zone.isCovered ? `url(#${hatchId})` : (zone.color ?? map.fill)}
          stroke={map.outline}
          strokeOpacity={0.3}
          strokeWidth={0.6}
        />
      ))}
      {fadedPath !== "" && <Path d={fadedPath} fill={map.cloud} fillOpacity={0.72} />}
    </G>
  );
}

/** Outlines the highlighted zones. Edges between two of them are left out. */
export function ZoneHighlight({ zones, projection }: ZoneLayerProps) {
  const { map } = useUnistyles().theme;
  const edges = zones
    .filter((zone) => zone.isHighlighted)
    .flatMap((zone) => listEdges(listCorners(zone.polygon).map(projection.project)));
  if (edges.length === 0) return null;
  // Neighbouring zones traverse their common edge in opposite directions.
  const reversedPaths = new Set(edges.map(([start, end]) => createLinePath([end, start])));
  const outline = edges
    .map((edge) => createLinePath(edge))
    .filter((path) => !reversedPaths.has(path))
    .join("");
  return (
    <G strokeLinecap="round">
      <Path d={outline} stroke={map.onLabel} strokeWidth={6} />
      <Path d={outline} stroke={map.outline} strokeWidth={3} />
    </G>
  );
}

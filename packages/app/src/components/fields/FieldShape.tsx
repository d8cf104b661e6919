import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { createPadding, createProjection, fitCamera } from "../../services/geometry/mercator";
import { listCorners, type GeoPolygon } from "../../services/geometry/plane";
import { createPolygonPath } from "../../services/geometry/svgPath";
import type { MapZone } from "../../services/geometry/mapZone";
import { ZoneLayer } from "../map/ZoneLayer";

interface FieldShapeProps {
  boundary: GeoPolygon;
  /** Without zones, the shape is a dashed outline. */
  zones?: readonly MapZone[];
  size: number;
  hasTile?: boolean;
}

/** A square thumbnail of a field. */
export function FieldShape({ boundary, zones = [], size, hasTile = true }: FieldShapeProps) {
  const { colors } = useUnistyles().theme;
  const frame = { width: size, height: size };
  const camera = fitCamera(listCorners(boundary), frame, createPadding(size * 0.11));
  const projection = createProjection(camera, frame);
  return (
    <View aria-hidden style={[hasTile && styles.tile, frame, { borderRadius: size * 0.22 }]}>
      <Svg {...frame}>
        {zones.length > 0 ? (
          <ZoneLayer zones={zones} projection={projection} />
        ) : (
          <Path
            d={createPolygonPath(boundary, projection)}
            fill="none"
            stroke={colors.textSecondary}
            strokeWidth={1.75}
            strokeDasharray="4 4"
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: { borderCurve: "continuous", backgroundColor: theme.colors.surfaceMuted },
}));

import type { IconName } from "@neerbhoomi/ui";
import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import {
  createPadding,
  createProjection,
  fitCamera,
  type MapCamera,
  type Padding,
} from "../../services/geometry/mercator";
import {
  computeCenter,
  listCorners,
  type GeoPolygon,
  type Point,
  type Position,
} from "../../services/geometry/plane";
import { containsPoint } from "../../services/geometry/polygon";
import { createPolygonPath } from "../../services/geometry/svgPath";
import { CrossFade } from "./CrossFade";
import { FixedImagery } from "./FixedImagery";
import { MapLabel } from "./MapLabel";
import { MapMarker } from "./MapMarker";
import type { MapZone } from "../../services/geometry/mapZone";
import { ZoneHighlight, ZoneLayer } from "./ZoneLayer";

export type { MapZone };

const DEFAULT_PADDING = 22;

interface ZoneMapProps {
  boundary: GeoPolygon;
  zones: readonly MapZone[];
  /** The zones cross-fade when this changes. */
  layerKey?: string;
  /** What a screen reader says. */
  label: string;
  height: number;
  /** The space around the field. Raise it on a side where other views cover the map. */
  padding?: Partial<Padding>;
  marker?: Position & { icon?: IconName };
  onPress?: (tap: { position: Position; zoneId: number | null }) => void;
}

/** A field's zones on fixed imagery. Swipes pass through to the surrounding tabs or list. */
export function ZoneMap({
  boundary,
  zones,
  layerKey = "",
  label,
  height,
  padding,
  marker,
  onPress,
}: ZoneMapProps) {
  const { map } = useUnistyles().theme;
  const [width, setWidth] = useState(useWindowDimensions().width);
  const size = { width, height };
  const corners = listCorners(boundary);
  const fullPadding = { ...createPadding(DEFAULT_PADDING), ...padding };
  const camera = fitCamera(corners, size, fullPadding);
  // Rural imagery often ends before the zoom that a small plot needs.
  const [reportedCamera, setReportedCamera] = useState<MapCamera>();
  const projection = createProjection(reportedCamera ?? camera, size);

  function reportTap(point: Point) {
    const tappedZone = zones.find((zone) =>
      containsPoint(listCorners(zone.polygon).map(projection.project), point),
    );
    onPress?.({ position: projection.unproject(point), zoneId: tappedZone?.zoneId ?? null });
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      accessibilityActions={onPress && [{ name: "activate" }]}
      onAccessibilityAction={() => reportTap(projection.project(computeCenter(corners)))}
      // A screen that another one covers can report a width of 0.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      onStartShouldSetResponder={() => onPress !== undefined}
      onResponderRelease={({ nativeEvent }) =>
        reportTap({ x: nativeEvent.locationX, y: nativeEvent.locationY })
      }
      style={[styles.map, { height }]}
    >
      <View style={styles.layers}>
        <FixedImagery
          {...camera}
          size={size}
          coveredHeight={Math.max(0, fullPadding.bottom - DEFAULT_PADDING)}
          onCameraChange={setReportedCamera}
        />
      </View>
      <View style={styles.layers}>
        <CrossFade layerKey={layerKey}>
          <Svg width="100%" height={height}>
            <ZoneLayer zones={zones} projection={projection} />
          </Svg>
        </CrossFade>
      </View>
      <View style={styles.layers}>
        <Svg width="100%" height={height}>
          <Path
            d={createPolygonPath(boundary, projection)}
            fill={zones.length > 0 ? "none" : map.fill}
            stroke={map.outline}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          <ZoneHighlight zones={zones} projection={projection} />
        </Svg>
        {zones.map((zone) =>
          zone.label ? (
            <MapLabel key={zone.zoneId} point={projection.project(zone)} text={zone.label} />
          ) : null,
        )}
        {marker && <MapMarker point={projection.project(marker)} icon={marker.icon} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  map: { alignSelf: "stretch", overflow: "hidden", backgroundColor: theme.map.ground[0] },
  layers: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "none" },
}));

import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Path } from "react-native-svg";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { useMapExtent } from "../../hooks/ar/useMapExtent";
import type { Field } from "../../services/fields/field";
import {
  createPadding,
  createProjection,
  fitCamera,
  type MapCamera,
  type Size,
} from "../../services/geometry/mercator";
import { createPolygonPath } from "../../services/geometry/svgPath";
import type { PoseStore } from "../../state/ar/poseStore";
import { MapLayer } from "../drawing/MapLayer";
import type { MapZone } from "../../services/geometry/mapZone";
import { FixedImagery } from "../map/FixedImagery";
import { ZoneLayer } from "../map/ZoneLayer";
import { WalkLayer } from "./WalkLayer";

const COMPACT_PADDING = 12;
/** Room for the destination's pin. */
const PADDING = { top: 72, right: 52, bottom: 32, left: 52 };

interface WalkMapProps {
  field: Field;
  zones: readonly MapZone[];
  pose: PoseStore;
  size: Size;
  /** The heights that other views cover. Without it, the map is a thumbnail without imagery. */
  covered?: { top: number; bottom: number };
}

/** A north-up map of the field that follows the phone. */
export function WalkMap({ field, zones, pose, size, covered }: WalkMapProps) {
  const { t } = useTranslation("ar");
  const { map } = useUnistyles().theme;
  const padding = covered
    ? { ...PADDING, top: covered.top + PADDING.top, bottom: covered.bottom + PADDING.bottom }
    : createPadding(COMPACT_PADDING);
  const camera = fitCamera(useMapExtent(field.boundary, pose), size, padding);
  const [reportedCamera, setReportedCamera] = useState<MapCamera>();
  const projection = createProjection((covered && reportedCamera) ?? camera, size);

  return (
    <View accessible role="img" aria-label={t("mapLabel")} style={[styles.map, size]}>
      {covered && (
        <FixedImagery
          {...camera}
          size={size}
          coveredHeight={covered.bottom}
          onCameraChange={setReportedCamera}
        />
      )}
      <MapLayer size={size}>
        <ZoneLayer zones={zones} projection={projection} />
        <Path
          d={createPolygonPath(field.boundary, projection)}
          fill={zones.length > 0 ? "none" : map.fill}
          stroke={map.outline}
          strokeWidth={covered ? 2.5 : 1.5}
          strokeLinejoin="round"
        />
      </MapLayer>
      <WalkLayer
        field={field}
        pose={pose}
        projection={projection}
        size={size}
        isCompact={!covered}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: "hidden", pointerEvents: "none" },
});

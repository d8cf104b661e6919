import { useValue } from "@legendapp/state/react";
import { playHaptic } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Path } from "react-native-svg";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { usePlatform } from "../../hooks/usePlatform";
import { findTappedEdgeIndex, isInView } from "../../services/drawing/handleLayout";
import type { Field } from "../../services/fields/field";
import { createProjection, type MapCamera, type Size } from "../../services/geometry/mercator";
import type { Position } from "../../services/geometry/plane";
import { createPolygonPath } from "../../services/geometry/svgPath";
import type { DrawingStore } from "../../state/drawing/drawingStore";
import { MIN_DRAWING_ZOOM, type MapViewStore } from "../../state/drawing/mapViewStore";
import { MapLayer } from "./MapLayer";
import { PositionLayer } from "./PositionLayer";
import { ShapeLayer } from "./ShapeLayer";
import { TraceLayer } from "./TraceLayer";

const TAP_ZOOM_STEP = 3;

interface DrawingLayersProps {
  drawing: DrawingStore;
  view: MapViewStore;
  size: Size;
  /** Shaded, so that the same land is not drawn twice. */
  otherFields: readonly Field[];
}

interface DrawingMapProps extends DrawingLayersProps {
  requestedCamera: MapCamera;
  onCameraRequest: (camera: MapCamera) => void;
  coveredHeight: number;
}

export function DrawingMap({
  requestedCamera,
  onCameraRequest,
  coveredHeight,
  ...layerProps
}: DrawingMapProps) {
  const { t } = useTranslation("drawing");
  const { BaseMap } = usePlatform().map;
  const { drawing, view, size } = layerProps;

  function addCorner(position: Position) {
    const { corners, isClosed } = drawing.state$.peek();
    const { project } = createProjection(view.camera$.peek(), size);
    const edgeIndex = isClosed
      ? findTappedEdgeIndex(corners.map(project), project(position))
      : corners.length - 1;
    if (edgeIndex === null) return;
    playHaptic("selection");
    drawing.insertCorner(edgeIndex + 1, position);
  }

  function handlePress(position: Position) {
    const { mode, selectedIndex } = drawing.state$.peek();
    const { zoom } = view.camera$.peek();
    if (zoom < MIN_DRAWING_ZOOM) onCameraRequest({ ...position, zoom: zoom + TAP_ZOOM_STEP });
    else if (selectedIndex !== null) drawing.selectCorner(null);
    else if (mode === "tap") addCorner(position);
  }

  return (
    <View aria-label={t("map")} style={[styles.map, size]}>
      <BaseMap
        camera={requestedCamera}
        size={size}
        coveredHeight={coveredHeight}
        onCameraChange={(camera) => view.camera$.set(camera)}
        onPress={handlePress}
      />
      <DrawingLayers {...layerProps} />
    </View>
  );
}

function DrawingLayers({ drawing, view, size, otherFields }: DrawingLayersProps) {
  const { map } = useUnistyles().theme;
  const mode = useValue(drawing.state$.mode);
  const projection = createProjection(useValue(view.camera$), size);
  const nearbyFields = otherFields.filter(({ centroid }) =>
    isInView(projection.project(centroid), size, -2 * size.height),
  );
  return (
    <>
      {nearbyFields.length > 0 && (
        <MapLayer size={size}>
          <Path
            d={nearbyFields.map(({ boundary }) => createPolygonPath(boundary, projection)).join("")}
            fill={map.outline}
            fillOpacity={0.18}
            stroke={map.outline}
            strokeOpacity={0.6}
            strokeWidth={1.5}
          />
        </MapLayer>
      )}
      {mode === "walk" && <TraceLayer drawing={drawing} projection={projection} size={size} />}
      <PositionLayer fix$={view.fix$} projection={projection} size={size} />
      {mode === "tap" && <ShapeLayer drawing={drawing} projection={projection} size={size} />}
    </>
  );
}

const styles = StyleSheet.create({
  map: { position: "absolute", top: 0, left: 0, overflow: "hidden" },
});

import { useValue } from "@legendapp/state/react";
import { playHaptic } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useDrawingShapes } from "../../hooks/drawing/useDrawingShapes";
import { useSettledCamera } from "../../hooks/drawing/useSettledCamera";
import { usePlatform } from "../../hooks/usePlatform";
import { findTappedEdgeIndex } from "../../services/drawing/handleLayout";
import type { Field } from "../../services/fields/field";
import { createProjection, type MapCamera, type Size } from "../../services/geometry/mercator";
import type { Position } from "../../services/geometry/plane";
import type { DrawingStore } from "../../state/drawing/drawingStore";
import { MIN_DRAWING_ZOOM, type MapViewStore } from "../../state/drawing/mapViewStore";
import { CornerLayer } from "./CornerLayer";
import { PositionLayer } from "./PositionLayer";
import { TraceMarkers } from "./TraceMarkers";

const TAP_ZOOM_STEP = 3;

interface DrawingLayersProps {
  drawing: DrawingStore;
  view: MapViewStore;
  size: Size;
}

interface DrawingMapProps extends DrawingLayersProps {
  /** Shaded, so that the same land is not drawn twice. */
  otherFields: readonly Field[];
  requestedCamera: MapCamera;
  onCameraRequest: (camera: MapCamera) => void;
  coveredHeight: number;
}

export function DrawingMap({
  otherFields,
  requestedCamera,
  onCameraRequest,
  coveredHeight,
  ...layerProps
}: DrawingMapProps) {
  const { t } = useTranslation("drawing");
  const { BaseMap } = usePlatform().map;
  const { drawing, view, size } = layerProps;
  const shapes = useDrawingShapes(drawing, otherFields);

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
        shapes={shapes}
        onCameraChange={(camera) => view.camera$.set(camera)}
        onPress={handlePress}
      />
      <DrawingLayers {...layerProps} />
    </View>
  );
}

/** Views above a moving map would trail it, so they are shown only while it rests. */
function DrawingLayers({ drawing, view, size }: DrawingLayersProps) {
  const mode = useValue(drawing.state$.mode);
  const camera = useSettledCamera(view.camera$);
  if (!camera) return null;
  const projection = createProjection(camera, size);
  return (
    <>
      {mode === "walk" && <TraceMarkers drawing={drawing} projection={projection} />}
      <PositionLayer fix$={view.fix$} projection={projection} size={size} />
      {mode === "tap" && <CornerLayer drawing={drawing} projection={projection} size={size} />}
    </>
  );
}

const styles = StyleSheet.create({
  map: { position: "absolute", top: 0, left: 0, overflow: "hidden" },
});

import { useEffect, useEffectEvent, useState } from "react";
import type { Field } from "../../services/fields/field";
import {
  createProjection,
  fitCamera,
  type MapCamera,
  type Padding,
  type Size,
} from "../../services/geometry/mercator";
import type { Position } from "../../services/geometry/plane";
import type { DrawingStore } from "../../state/drawing/drawingStore";
import {
  createMapViewStore,
  FIELD_ZOOM,
  VILLAGE_ZOOM,
  type MapViewStore,
} from "../../state/drawing/mapViewStore";

const INDIA_CAMERA: MapCamera = { lat: 22.5, lon: 80, zoom: 4.3 };
/** Shows a known field with the land around it. */
const NEIGHBOURHOOD_ZOOM = 17.3;
const MAX_FITTED_ZOOM = 19;
/** How far into the padding a walker gets before the map moves, so that it moves rarely. */
const FOLLOW_TOLERANCE = 32;

interface DrawingCamera {
  view: MapViewStore;
  requestedCamera: MapCamera;
  requestCamera: (camera: MapCamera) => void;
}

/** Starts on the drawing, else near `nearbyField`, else on India, and then follows a walker. */
export function useDrawingCamera(
  drawing: DrawingStore,
  nearbyField: Field | undefined,
  size: Size,
  padding: Padding,
): DrawingCamera {
  function fitPositions(positions: Position[], maxZoom: number): MapCamera {
    return fitCamera(positions, size, padding, maxZoom);
  }

  const [requestedCamera, requestCamera] = useState(() => {
    const { mode, corners, trace } = drawing.state$.peek();
    if (mode === "walk" && trace.length > 0) return fitPositions(trace, FIELD_ZOOM);
    if (corners.length > 0) return fitPositions(corners, MAX_FITTED_ZOOM);
    return nearbyField ? { ...nearbyField.centroid, zoom: NEIGHBOURHOOD_ZOOM } : INDIA_CAMERA;
  });
  const [view] = useState(() => createMapViewStore(requestedCamera));

  const followWalker = useEffectEvent(() => {
    const { mode, trace, walkStatus } = drawing.state$.peek();
    const fix = view.fix$.peek();
    const isPaused = walkStatus !== "recording" && trace.length > 0;
    if (!fix || mode !== "walk" || isPaused) return;
    const camera = view.camera$.peek();
    const { x, y } = createProjection(camera, size).project(fix);
    const overrun = Math.max(
      padding.left - x,
      padding.top - y,
      x + padding.right - size.width,
      y + padding.bottom - size.height,
    );
    if (overrun > FOLLOW_TOLERANCE || (trace.length === 0 && camera.zoom < VILLAGE_ZOOM)) {
      requestCamera(fitPositions([...trace, fix], FIELD_ZOOM));
    }
  });
  useEffect(() => view.fix$.onChange(() => followWalker()), [view]);

  const showCorners = useEffectEvent(() => {
    const { mode, corners } = drawing.state$.peek();
    if (mode === "tap" && corners.length > 0) requestCamera(fitPositions(corners, MAX_FITTED_ZOOM));
  });
  useEffect(() => drawing.state$.mode.onChange(() => showCorners()), [drawing]);

  return { view, requestedCamera, requestCamera };
}

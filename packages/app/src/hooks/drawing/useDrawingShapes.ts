import { useValue } from "@legendapp/state/react";
import { useUnistyles } from "react-native-unistyles";
import { buildOutlineShapes, buildSavedFieldShape } from "../../services/drawing/mapShapes";
import type { GeoPolygon } from "../../services/geometry/plane";
import type { MapShape } from "../../services/platform/map";
import type { DrawingStore } from "../../state/drawing/drawingStore";

/** Returns the shapes of `savedFields`, and above them the tapped or walked outline. */
export function useDrawingShapes(
  { state$, check$ }: DrawingStore,
  savedFields: readonly { id: string; boundary: GeoPolygon }[],
): MapShape[] {
  const colors = useUnistyles().theme.map;
  const mode = useValue(state$.mode);
  const trace = useValue(state$.trace);
  const corners = useValue(state$.corners);
  const isClosed = useValue(state$.isClosed);
  const { crossingEdgeIndices } = useValue(check$);
  const outline =
    mode === "walk"
      ? { positions: trace, isClosed: false, crossingEdgeIndices: [] }
      : { positions: corners, isClosed, crossingEdgeIndices };
  return [
    ...savedFields.map((field) => buildSavedFieldShape(field, colors)),
    ...buildOutlineShapes(outline, colors),
  ];
}

import { useValue } from "@legendapp/state/react";
import type { Projection } from "../../services/geometry/plane";
import type { DrawingStore } from "../../state/drawing/drawingStore";
import { MapMarker } from "../map/MapMarker";

interface TraceMarkersProps {
  drawing: DrawingStore;
  projection: Projection;
}

/** Marks where the walk began, and the end of the line when the walker has to return to it. */
export function TraceMarkers({ drawing: { state$ }, projection }: TraceMarkersProps) {
  const trace = useValue(state$.trace);
  const isExtending = useValue(
    () => state$.walkStatus.get() === "recording" && !state$.isDetached.get(),
  );
  const start = trace[0];
  const end = trace.at(-1);
  return (
    <>
      {start && <MapMarker point={projection.project(start)} icon="flag" />}
      {end && !isExtending && <MapMarker point={projection.project(end)} icon="walk" />}
    </>
  );
}

import type { ComponentType } from "react";
import type { MapCamera, Size } from "../geometry/mercator";
import type { Position } from "../geometry/plane";

export interface MapShape {
  /** Unique among the shapes of one map. */
  id: string;
  /** An area is filled and has no outline. */
  kind: "area" | "line" | "dottedLine";
  positions: readonly Position[];
  color: string;
  lineWidth?: number;
}

export interface BaseMapProps {
  /** The map moves whenever this is a new object. It stops at the closest zoom of its imagery. */
  camera: MapCamera;
  size: Size;
  /** The height that other views cover at the bottom. The imagery's credit stays above it. */
  coveredHeight: number;
  /** Drawn by the map itself, in this order, so that they move with the imagery. */
  shapes?: readonly MapShape[];
  /** Reports what the map shows. */
  onCameraChange: (camera: MapCamera) => void;
  /** Also enables panning and zooming. */
  onPress?: (position: Position) => void;
}

export interface MapService {
  /** North-up aerial imagery, which is blank offline. */
  BaseMap: ComponentType<BaseMapProps>;
}

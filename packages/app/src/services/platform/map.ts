import type { ComponentType } from "react";
import type { MapCamera, Size } from "../geometry/mercator";
import type { Position } from "../geometry/plane";

export interface BaseMapProps {
  /** The map moves whenever this is a new object. */
  camera: MapCamera;
  size: Size;
  /** The height that other views cover at the bottom. The imagery's credit stays above it. */
  coveredHeight: number;
  /** Enables panning and zooming. */
  onCameraChange?: (camera: MapCamera) => void;
  onPress?: (position: Position) => void;
}

export interface MapService {
  /** North-up aerial imagery. The app draws on top of it, because it is blank offline. */
  BaseMap: ComponentType<BaseMapProps>;
}

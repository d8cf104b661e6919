import { observable, type Observable } from "@legendapp/state";
import type { MapCamera } from "../../services/geometry/mercator";
import type { LocationFix } from "../../services/platform/location";

/** One point is about half a metre, so a typical field fills half of the screen. */
export const FIELD_ZOOM = 18;
export const VILLAGE_ZOOM = 16;
/** For a place whose position can be 14 km off. */
export const DISTRICT_ZOOM = 12;
/** The largest valid field still fits on the screen. */
export const MIN_DRAWING_ZOOM = 13.5;

/** The values of the drawing map that change many times a second. */
export interface MapViewStore {
  camera$: Observable<MapCamera>;
  /** Null while the phone has no current position. */
  fix$: Observable<LocationFix | null>;
}

export function createMapViewStore(camera: MapCamera): MapViewStore {
  return { camera$: observable({ ...camera }), fix$: observable<LocationFix | null>(null) };
}

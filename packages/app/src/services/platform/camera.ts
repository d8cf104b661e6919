import type { ComponentType } from "react";
import type { Size } from "../geometry/mercator";

/** After "denied" the app can ask again, and after "blocked" only the phone's settings can. */
export type CameraAccess = "granted" | "denied" | "blocked";

export interface CameraPreviewProps {
  size: Size;
  /** The phone has no rear camera, or cannot open it. */
  onError: () => void;
}

export interface CameraService {
  /** Shows the system's dialog where it is needed. */
  requestAccess(): Promise<CameraAccess>;
  /** The rear camera without zoom, cropped to fill `size`. */
  Preview: ComponentType<CameraPreviewProps>;
}

import type { Observable } from "@legendapp/state";
import { useEffect, useState } from "react";
import type { MapCamera } from "../../services/geometry/mercator";

const SETTLE_DELAY_MS = 120;

/** Returns the camera, or null while it moves. A whole gesture costs two renders. */
export function useSettledCamera(camera$: Observable<MapCamera>): MapCamera | null {
  const [camera, setCamera] = useState<MapCamera | null>(camera$.peek());

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = camera$.onChange(({ value }) => {
      setCamera(null);
      clearTimeout(timer);
      timer = setTimeout(() => setCamera(value), SETTLE_DELAY_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [camera$]);

  return camera;
}

import { useMemo } from "react";
import { usePlatform } from "../../hooks/usePlatform";
import type { MapCamera } from "../../services/geometry/mercator";
import type { BaseMapProps } from "../../services/platform/map";

type FixedImageryProps = MapCamera &
  Pick<BaseMapProps, "size" | "coveredHeight" | "onCameraChange">;

/** A map that moves only when the camera's values change, and not on the render after its report. */
export function FixedImagery({ lat, lon, zoom, ...mapProps }: FixedImageryProps) {
  const { BaseMap } = usePlatform().map;
  const camera = useMemo(() => ({ lat, lon, zoom }), [lat, lon, zoom]);
  return <BaseMap camera={camera} {...mapProps} />;
}

import { computeFocalLength } from "@neerbhoomi/app/src/services/ar/perspective";
import { RADIANS_PER_DEGREE } from "@neerbhoomi/app/src/services/geometry/plane";
import type {
  CameraAccess,
  CameraPreviewProps,
  CameraService,
} from "@neerbhoomi/app/src/services/platform/camera";
import { useEffect, useRef, useSyncExternalStore } from "react";
import { View, type GestureResponderEvent } from "react-native";
import Svg, { Defs, Ellipse, G, LinearGradient, Path, Rect, Stop } from "react-native-svg";
import { getStandInOptions } from "../standInControls";
import { getPose, setPose, subscribeToPose } from "./motion";

interface CameraOptions {
  access: CameraAccess;
  isBroken: boolean;
  /** Leaves the request for access unanswered. */
  isDialogOpen: boolean;
}

const MAX_PITCH_DEG = 30;
const TREES = Array.from({ length: 240 }, (_, index) => ({
  bearingDeg: index * 1.5 + Math.sin(index * 7),
  radius: 5 + 13 * Math.sin(index * 2.3) ** 6,
}));
/** Wedges that meet at the origin, which is placed on the horizon. */
const CROP_ROWS = Array.from({ length: 81 }, (_, index) => `M0 0L${(index - 40) * 170} 900h60Z`);

/** A drawn field with its horizon. Dragging it turns the stand-in phone. */
function Preview({ size, onError }: CameraPreviewProps) {
  const { headingDeg, pitchDeg } = useSyncExternalStore(subscribeToPose, getPose);
  const lastTouch = useRef({ pageX: 0, pageY: 0 });
  const focalLength = computeFocalLength(size);
  const pointsPerDegree = focalLength * RADIANS_PER_DEGREE;
  const horizonY = size.height / 2 + focalLength * Math.tan(pitchDeg * RADIANS_PER_DEGREE);

  useEffect(() => {
    if (getStandInOptions<CameraOptions>("camera").isBroken) onError();
  }, [onError]);

  function recordTouch({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    lastTouch.current = { pageX, pageY };
  }

  function turnPhone(event: GestureResponderEvent) {
    const { pageX, pageY } = event.nativeEvent;
    const newPitchDeg = getPose().pitchDeg + (pageY - lastTouch.current.pageY) / pointsPerDegree;
    setPose({
      headingDeg: getPose().headingDeg - (pageX - lastTouch.current.pageX) / pointsPerDegree,
      pitchDeg: Math.max(-MAX_PITCH_DEG, Math.min(MAX_PITCH_DEG, newPitchDeg)),
    });
    recordTouch(event);
  }

  return (
    <View
      onStartShouldSetResponder={() => true}
      onResponderGrant={recordTouch}
      onResponderMove={turnPhone}
    >
      <Svg {...size}>
        <Defs>
          <LinearGradient id="cameraSky" x2={0} y2={1}>
            <Stop offset={0} stopColor="#7FB2DD" />
            <Stop offset={1} stopColor="#E9EFE8" />
          </LinearGradient>
          <LinearGradient id="cameraGround" x2={0} y2={1}>
            <Stop offset={0} stopColor="#A9B070" />
            <Stop offset={1} stopColor="#66803A" />
          </LinearGradient>
        </Defs>
        <Rect width={size.width} height={horizonY} fill="url(#cameraSky)" />
        <G transform={`translate(${size.width / 2} ${horizonY})`}>
          {TREES.map(({ bearingDeg, radius }) => {
            const angle = (bearingDeg - headingDeg) * RADIANS_PER_DEGREE;
            if (Math.cos(angle) < Math.SQRT1_2) return null;
            const x = focalLength * Math.tan(angle);
            return <Ellipse key={bearingDeg} cx={x} rx={radius + 6} ry={radius} fill="#5C7A5A" />;
          })}
          <Rect x={-size.width / 2} {...size} fill="url(#cameraGround)" />
          <Path d={CROP_ROWS.join("")} fill="#4A3F24" opacity={0.3} />
        </G>
      </Svg>
    </View>
  );
}

export const camera: CameraService = {
  async requestAccess() {
    const { access = "granted", isDialogOpen } = getStandInOptions<CameraOptions>("camera");
    return isDialogOpen ? new Promise<never>(() => {}) : access;
  },
  Preview,
};

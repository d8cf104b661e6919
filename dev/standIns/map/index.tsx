import { MapShapeLayer } from "@neerbhoomi/app/src/components/drawing/MapShapeLayer";
import {
  createProjection,
  MAX_ZOOM,
  type MapCamera,
} from "@neerbhoomi/app/src/services/geometry/mercator";
import type { BaseMapProps, MapService } from "@neerbhoomi/app/src/services/platform/map";
import { useEffect, useEffectEvent, useState } from "react";
import { View, type GestureResponderEvent } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { getStandInOptions } from "../../standInControls";
import { Farmland } from "./Farmland";

const MIN_ZOOM = 3;
const TAP_DISTANCE = 8;
const WHEEL_DISTANCE_PER_ZOOM_LEVEL = 200;

/** Pans by dragging, and zooms by pinching or with the mouse wheel. */
function InteractiveMap({
  camera: requestedCamera,
  size,
  shapes,
  onCameraChange,
  onPress,
}: BaseMapProps) {
  const [state, setState] = useState({ requestedCamera, camera: requestedCamera });
  if (state.requestedCamera !== requestedCamera) {
    setState({ requestedCamera, camera: requestedCamera });
  }
  const reportCamera = useEffectEvent((camera: MapCamera) => onCameraChange(camera));
  useEffect(() => reportCamera(state.camera), [state.camera]);

  function moveCamera(offsetX: number, offsetY: number, zoomChange: number) {
    setState((previous) => {
      const target = { x: size.width / 2 - offsetX, y: size.height / 2 - offsetY };
      const center = createProjection(previous.camera, size).unproject(target);
      const zoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, previous.camera.zoom + zoomChange));
      return { ...previous, camera: { ...center, zoom } };
    });
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(TAP_DISTANCE)
    .onChange(({ changeX, changeY }) => moveCamera(changeX, changeY, 0));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => moveCamera(0, 0, Math.log2(scaleChange)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .withTestId("mapTap")
    .maxDistance(TAP_DISTANCE)
    // A loaded test machine can take seconds between the touch's start and end.
    .maxDuration(60_000)
    .onStart((point) => onPress?.(createProjection(state.camera, size).unproject(point)));
  const browserHandlers = {
    // Otherwise the browser sends a click to the corner that the tap has just created.
    onTouchEnd: (event: GestureResponderEvent) => event.cancelable && event.preventDefault(),
    onWheel: (event: WheelEvent) => moveCamera(0, 0, -event.deltaY / WHEEL_DISTANCE_PER_ZOOM_LEVEL),
  };

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch, tap)}>
      <View style={size} {...browserHandlers}>
        <Farmland camera={state.camera} size={size} />
        <MapShapeLayer shapes={shapes} camera={state.camera} size={size} />
      </View>
    </GestureDetector>
  );
}

/** Stops at the option `maxZoom`, as a real map does where its imagery is coarse. */
function FixedMap({
  camera: { lat, lon, zoom: requestedZoom },
  size,
  onCameraChange,
}: BaseMapProps) {
  const { maxZoom = MAX_ZOOM } = getStandInOptions<{ maxZoom: number }>("map");
  const zoom = Math.min(requestedZoom, maxZoom);
  const reportCamera = useEffectEvent(onCameraChange);
  useEffect(() => reportCamera({ lat, lon, zoom }), [lat, lon, zoom]);
  return <Farmland camera={{ lat, lon, zoom }} size={size} />;
}

function BaseMap(props: BaseMapProps) {
  return props.onPress ? <InteractiveMap {...props} /> : <FixedMap {...props} />;
}

export const map: MapService = { BaseMap };

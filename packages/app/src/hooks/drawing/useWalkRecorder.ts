import { useValue } from "@legendapp/state/react";
import { playHaptic } from "@neerbhoomi/ui";
import { useEffect } from "react";
import { classifySignal, watchSignal, type GpsSignal } from "../../services/location/gpsSignal";
import type { DrawingStore } from "../../state/drawing/drawingStore";
import type { MapViewStore } from "../../state/drawing/mapViewStore";
import { usePlatform } from "../usePlatform";

/** Feeds GPS fixes to the map and the trace while `isEnabled`, and returns their quality. */
export function useWalkRecorder(
  drawing: DrawingStore,
  { fix$ }: MapViewStore,
  isEnabled: boolean,
): GpsSignal {
  const { location, wakeLock } = usePlatform();
  const isRecording = useValue(drawing.state$.walkStatus) === "recording";
  const isDetached = useValue(drawing.state$.isDetached);
  const signal = useValue(() => classifySignal(fix$.get()));

  useEffect(() => {
    // A position from before the walk must not become its first point.
    fix$.set(null);
    if (!isEnabled) return;
    return watchSignal(location, (fix) => {
      fix$.set(fix);
      if (fix) drawing.recordFix(fix);
    });
  }, [drawing, fix$, isEnabled, location]);

  useEffect(() => (isRecording ? wakeLock.keepScreenAwake() : undefined), [isRecording, wakeLock]);

  // A walking farmer watches the path, not the screen.
  const isDroppingFixes = isRecording && (signal !== "good" || isDetached);
  useEffect(() => {
    if (isDroppingFixes) playHaptic("warning");
  }, [isDroppingFixes]);

  return signal;
}

import { useValue } from "@legendapp/state/react";
import { playHaptic } from "@neerbhoomi/ui";
import { useEffect } from "react";
import { MAX_ACCURACY_M } from "../../services/drawing/walkTrace";
import type { DrawingStore } from "../../state/drawing/drawingStore";
import type { MapViewStore } from "../../state/drawing/mapViewStore";
import { usePlatform } from "../usePlatform";

const FIX_TIMEOUT_MS = 15_000;

export type GpsSignal = "searching" | "weak" | "good";

/** Feeds GPS fixes to the map and the trace while `isEnabled`, and returns their quality. */
export function useWalkRecorder(
  drawing: DrawingStore,
  { fix$ }: MapViewStore,
  isEnabled: boolean,
): GpsSignal {
  const { location } = usePlatform();
  const isRecording = useValue(drawing.state$.walkStatus) === "recording";
  const signal = useValue((): GpsSignal => {
    const fix = fix$.get();
    if (!fix) return "searching";
    return fix.accuracyM > MAX_ACCURACY_M ? "weak" : "good";
  });

  useEffect(() => {
    // A position from before the walk must not become its first point.
    fix$.set(null);
    if (!isEnabled) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stopWatching = location.watchFixes((fix) => {
      clearTimeout(timer);
      timer = setTimeout(() => fix$.set(null), FIX_TIMEOUT_MS);
      fix$.set(fix);
      drawing.recordFix(fix);
    });
    return () => {
      clearTimeout(timer);
      stopWatching();
      fix$.set(null);
    };
  }, [drawing, fix$, isEnabled, location]);

  useEffect(() => (isRecording ? location.keepScreenAwake() : undefined), [isRecording, location]);

  // A walking farmer watches the path, not the screen.
  const isLosingPoints = isRecording && signal !== "good";
  useEffect(() => {
    if (isLosingPoints) playHaptic("warning");
  }, [isLosingPoints]);

  return signal;
}

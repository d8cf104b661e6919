import { useValue } from "@legendapp/state/react";
import { Button, IconButton, Notice, playHaptic } from "@neerbhoomi/ui";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useWalkRecorder } from "../../hooks/drawing/useWalkRecorder";
import { useFormatters } from "../../hooks/useFormatters";
import { usePlatform } from "../../hooks/usePlatform";
import { measureTraceLength } from "../../services/drawing/walkRecording";
import { measureAreaHa, MIN_CORNER_COUNT } from "../../services/fields/boundaryRules";
import { measureDistance } from "../../services/geometry/plane";
import { classifySignal } from "../../services/location/gpsSignal";
import type { LocationAccess } from "../../services/platform/location";
import type { DrawingStore } from "../../state/drawing/drawingStore";
import type { MapViewStore } from "../../state/drawing/mapViewStore";
import { GpsBadge } from "../map/GpsBadge";
import { LocationFailurePanel } from "./LocationFailurePanel";
import { PanelHeading } from "./PanelHeading";

interface WalkPanelProps {
  drawing: DrawingStore;
  view: MapViewStore;
}

export function WalkPanel({ drawing, view }: WalkPanelProps) {
  const { t } = useTranslation("drawing");
  const { location } = usePlatform();
  const [access, setAccess] = useState<LocationAccess | null>(null);
  const signal = useWalkRecorder(drawing, view, access === "granted");
  const walkStatus = useValue(drawing.state$.walkStatus);
  const isDetached = useValue(drawing.state$.isDetached);
  const hasTrace = useValue(() => drawing.state$.trace.get().length > 0);
  const canFinish = useValue(() => drawing.state$.trace.get().length >= MIN_CORNER_COUNT);

  useEffect(() => void location.requestAccess().then(setAccess), [location]);

  function startWalk() {
    const fix = view.fix$.peek();
    playHaptic("selection");
    drawing.startWalk();
    if (fix) drawing.recordFix(fix);
  }

  function finishWalk() {
    playHaptic("success");
    drawing.finishWalk();
  }

  if (access !== null && access !== "granted") {
    return (
      <LocationFailurePanel
        failure={access}
        onRetry={() => void location.requestAccess().then(setAccess)}
        alternative={{ label: t("walk.tapInstead"), onPress: () => drawing.setMode("tap") }}
      />
    );
  }

  const isRecording = walkStatus === "recording";
  const signalNotice = signal !== "good" && (
    <Notice tone="warning" icon="navigate" message={t(`walk.${signal}`)} />
  );
  if (!isRecording && !hasTrace) {
    return (
      <>
        <PanelHeading title={t("walk.title")} message={t("walk.instruction")} />
        {signalNotice}
        <Button label={t("walk.start")} icon="walk" onPress={startWalk} />
      </>
    );
  }

  return (
    <>
      {isRecording && isDetached ? (
        <GapNotice drawing={drawing} view={view} />
      ) : (
        <WalkProgress drawing={drawing} view={view} />
      )}
      {isRecording ? (
        <>
          {signalNotice}
          <View style={styles.actions}>
            <IconButton
              icon="pause"
              size={54}
              label={t("walk.pause")}
              onPress={drawing.pauseWalk}
            />
            <Button
              label={t("walk.finish")}
              icon="flag"
              variant={isDetached ? "secondary" : "primary"}
              isDisabled={!canFinish}
              onPress={finishWalk}
              style={styles.action}
            />
          </View>
        </>
      ) : (
        <>
          <Notice
            icon="pause-circle"
            message={t(walkStatus === "idle" ? "walk.paused" : "walk.interrupted")}
          />
          <View style={styles.actions}>
            <Button
              label={t("walk.finish")}
              variant="secondary"
              isDisabled={!canFinish}
              onPress={finishWalk}
              style={styles.action}
            />
            <Button
              label={t("walk.resume")}
              icon="play"
              onPress={startWalk}
              style={styles.action}
            />
          </View>
        </>
      )}
    </>
  );
}

function WalkProgress({ drawing, view }: WalkPanelProps) {
  const { t } = useTranslation("drawing");
  const { formatNumber, formatArea } = useFormatters();
  const trace = useValue(drawing.state$.trace);
  return (
    <PanelHeading
      isFigure
      title={t("metres", { value: formatNumber(measureTraceLength(trace)) })}
      message={t("walk.progress", { area: formatArea(measureAreaHa(trace)) })}
      badge={<GpsBadge fix$={view.fix$} />}
    />
  );
}

/** Sends the walker back. A straight edge remains possible, for a side that cannot be walked. */
function GapNotice({ drawing, view }: WalkPanelProps) {
  const { t } = useTranslation("drawing");
  const { formatNumber } = useFormatters();
  const fix = useValue(view.fix$);
  const end = useValue(drawing.state$.trace).at(-1);
  if (!fix || !end) return null;
  return (
    <>
      <PanelHeading
        icon="walk"
        color="warning"
        title={t("walk.gap.title")}
        message={t("walk.gap.message", { value: formatNumber(measureDistance(end, fix)) })}
      />
      <Button
        label={t("walk.gap.bridge")}
        variant="secondary"
        size="compact"
        isDisabled={classifySignal(fix) !== "good"}
        onPress={() => drawing.bridgeGap(fix)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  action: { flexGrow: 1 },
});

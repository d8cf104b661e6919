import { useValue } from "@legendapp/state/react";
import { Button, IconButton, Notice, SegmentedControl } from "@neerbhoomi/ui";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { useCurrentPosition } from "../../hooks/drawing/useCurrentPosition";
import { useDrawingCamera } from "../../hooks/drawing/useDrawingCamera";
import { useIsOnline } from "../../hooks/useIsOnline";
import type { Field } from "../../services/fields/field";
import type { DrawingStore } from "../../state/drawing/drawingStore";
import {
  DISTRICT_ZOOM,
  FIELD_ZOOM,
  MIN_DRAWING_ZOOM,
  VILLAGE_ZOOM,
} from "../../state/drawing/mapViewStore";
import { DrawingMap } from "./DrawingMap";
import { LocationFailurePanel } from "./LocationFailurePanel";
import { MapButtons, ShapeAction } from "./MapButtons";
import { PanelHeading } from "./PanelHeading";
import { PlaceSearch } from "./PlaceSearch";
import { TapPanel } from "./TapPanel";
import { WalkPanel } from "./WalkPanel";

/** The map keeps its size when the panel grows, so that the drawing stays under the finger. */
const MAP_BOTTOM_OFFSET = 120;
const TOP_CONTROLS_HEIGHT = 124;
const BUTTON_SIDE_MARGIN = 80;
const SHAPE_MARGIN = 48;

interface BoundaryEditorProps {
  drawing: DrawingStore;
  otherFields: readonly Field[];
  isNewField: boolean;
  onClose: () => void;
  /** Called only with a valid boundary. */
  onDone: () => void;
}

/** The full-screen map on which a boundary is tapped or walked. */
export function BoundaryEditor({
  drawing,
  otherFields,
  isNewField,
  onClose,
  onDone,
}: BoundaryEditorProps) {
  const { t } = useTranslation(["drawing", "common"]);
  const frame = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const [coveredHeight, setCoveredHeight] = useState(0);
  const size = { width: frame.width, height: frame.height - MAP_BOTTOM_OFFSET };
  const { view, requestedCamera, requestCamera } = useDrawingCamera(
    drawing,
    otherFields.at(-1),
    size,
    {
      top: insets.top + TOP_CONTROLS_HEIGHT + SHAPE_MARGIN,
      bottom: Math.max(coveredHeight, MAP_BOTTOM_OFFSET) + SHAPE_MARGIN,
      left: SHAPE_MARGIN,
      right: BUTTON_SIDE_MARGIN,
    },
  );
  const { isLocating, failure, locatePhone, clearFailure } = useCurrentPosition((fix) => {
    view.fix$.set(fix);
    requestCamera({ lat: fix.lat, lon: fix.lon, zoom: FIELD_ZOOM });
  });
  const mode = useValue(drawing.state$.mode);
  const hasCorners = useValue(() => drawing.state$.corners.get().length > 0);
  const isZoomedOut = useValue(() => view.camera$.zoom.get() < MIN_DRAWING_ZOOM);

  function renderPanelContent() {
    if (mode === "walk") return <WalkPanel drawing={drawing} view={view} />;
    if (failure) {
      const alternative = { label: t("location.skip"), onPress: clearFailure };
      return (
        <LocationFailurePanel failure={failure} onRetry={locatePhone} alternative={alternative} />
      );
    }
    return (
      <>
        {!isOnline && !hasCorners && <Notice icon="cloud-offline-outline" message={t("offline")} />}
        {isZoomedOut && !hasCorners ? (
          <>
            <PanelHeading title={t("find.title")} message={t("find.message")} />
            <Button
              label={t("find.locate")}
              icon="locate"
              isLoading={isLocating}
              onPress={locatePhone}
            />
          </>
        ) : (
          <TapPanel drawing={drawing} isNewField={isNewField} onDone={onDone} />
        )}
      </>
    );
  }

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <DrawingMap
        drawing={drawing}
        view={view}
        size={size}
        otherFields={otherFields}
        requestedCamera={requestedCamera}
        onCameraRequest={requestCamera}
        coveredHeight={coveredHeight}
      />
      <View pointerEvents="box-none" style={[styles.topControls, { paddingTop: insets.top + 8 }]}>
        <View style={styles.searchRow}>
          <IconButton
            icon="close"
            variant="onMap"
            label={t("common:actions.close")}
            onPress={onClose}
          />
          <PlaceSearch
            onLocate={locatePhone}
            onSelect={({ lat, lon, isPrecise }) => {
              clearFailure();
              drawing.setMode("tap");
              requestCamera({ lat, lon, zoom: isPrecise ? VILLAGE_ZOOM : DISTRICT_ZOOM });
            }}
          />
        </View>
        <SegmentedControl
          options={[
            { value: "tap", label: t("modes.tap"), icon: "finger-print" },
            { value: "walk", label: t("modes.walk"), icon: "walk" },
          ]}
          value={mode}
          onChange={(newMode) => newMode !== mode && drawing.setMode(newMode)}
          style={styles.modes}
        />
      </View>
      <View pointerEvents="box-none" style={styles.bottomControls}>
        <View pointerEvents="box-none" style={styles.shapeAction}>
          <ShapeAction drawing={drawing} />
        </View>
        <MapButtons drawing={drawing} isLocating={isLocating} onLocate={locatePhone} />
      </View>
      <View
        onLayout={({ nativeEvent }) =>
          setCoveredHeight(nativeEvent.layout.height - MAP_BOTTOM_OFFSET)
        }
        style={[styles.panel, { paddingBottom: insets.bottom + 16 }]}
      >
        {renderPanelContent()}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: { flex: 1, backgroundColor: theme.map.ground[0] },
  topControls: { gap: 10, paddingHorizontal: theme.spacing.screen },
  searchRow: { flexDirection: "row", gap: 8 },
  modes: { alignSelf: "center", minWidth: 210 },
  bottomControls: {
    flex: 1,
    flexDirection: "row",
    alignItems: "flex-end",
    gap: 12,
    paddingHorizontal: theme.spacing.screen,
    // Clears the map provider's logo.
    paddingBottom: 32,
  },
  shapeAction: { flex: 1, alignItems: "flex-start" },
  panel: {
    gap: 10,
    padding: theme.spacing.screen,
    borderTopLeftRadius: theme.radii.card,
    borderTopRightRadius: theme.radii.card,
    borderCurve: "continuous",
    backgroundColor: theme.colors.background,
  },
}));

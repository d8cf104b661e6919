import { Badge, IconButton, Touchable } from "@neerbhoomi/ui";
import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { ArPanel } from "../../components/ar/ArPanel";
import { GroundOverlay } from "../../components/ar/GroundOverlay";
import { WalkMap } from "../../components/ar/WalkMap";
import { FieldRoute } from "../../components/fields/FieldRoute";
import { FieldShape } from "../../components/fields/FieldShape";
import { GpsBadge } from "../../components/map/GpsBadge";
import { useArAccess } from "../../hooks/ar/useArAccess";
import { usePoseTracking } from "../../hooks/ar/usePoseTracking";
import { useGoBack } from "../../hooks/useGoBack";
import { usePlatform } from "../../hooks/usePlatform";
import type { Field } from "../../services/fields/field";
import { colorOverviewZones } from "../../services/satellite/overviewZones";

const HEADER_HEIGHT = 64;
const THUMBNAIL_SIZE = { width: 128, height: 128 };

export function ArScreen() {
  const { t } = useTranslation("ar");
  return <FieldRoute title={t("title")}>{(field) => <ArView field={field} />}</FieldRoute>;
}

function ArView({ field }: { field: Field }) {
  const { t } = useTranslation(["ar", "common"]);
  const { Preview } = usePlatform().camera;
  const { theme } = useUnistyles();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const isFocused = useIsFocused();
  const frame = useWindowDimensions();
  const [height, setHeight] = useState(frame.height);
  const [panelHeight, setPanelHeight] = useState(0);
  const [prefersMap, setPrefersMap] = useState(false);
  const { access, requestAccess, reportCameraError } = useArAccess();
  const isTracking = isFocused && access?.location === "granted";
  const pose = usePoseTracking(isTracking, access?.hasCompass ?? false);

  const size = { width: frame.width, height };
  const scene = { field, pose, zones: colorOverviewZones(field, theme.scales.health) };
  const hasCamera = access?.camera === "granted";
  const isCameraShown = hasCamera && !prefersMap;
  const isMapShown = access !== null && !isCameraShown;

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || height)}
      style={styles.screen}
    >
      {isFocused && <StatusBar style="light" />}
      <View style={styles.backdrop}>
        {isCameraShown && isFocused && (
          <>
            <Preview size={size} onError={reportCameraError} />
            <GroundOverlay {...scene} size={size} />
          </>
        )}
        {isMapShown && (
          <WalkMap
            {...scene}
            size={size}
            covered={{ top: insets.top + HEADER_HEIGHT, bottom: panelHeight }}
          />
        )}
      </View>
      <View style={[styles.statusBarShade, { height: insets.top }]} />
      <View pointerEvents="box-none" style={styles.header}>
        <IconButton
          icon="chevron-back"
          variant="onMap"
          label={t("common:actions.back")}
          onPress={goBack}
        />
        <View style={styles.badges}>
          <GpsBadge fix$={pose.fix$} />
          {isMapShown && <Badge icon="arrow-up" label={t("north")} />}
        </View>
        {isCameraShown && (
          <Touchable
            aria-label={t("showMap")}
            onPress={() => setPrefersMap(true)}
            style={styles.thumbnail}
          >
            <WalkMap {...scene} size={THUMBNAIL_SIZE} />
          </Touchable>
        )}
        {isMapShown && hasCamera && (
          <IconButton
            icon="camera"
            variant="onMap"
            label={t("showCamera")}
            onPress={() => setPrefersMap(false)}
          />
        )}
      </View>
      <View style={styles.center}>
        {!access && <FieldShape boundary={field.boundary} zones={scene.zones} size={200} />}
      </View>
      <View
        onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}
        style={styles.panel}
      >
        <ScrollView alwaysBounceVertical={false}>
          <View style={[styles.panelContent, { paddingBottom: insets.bottom + 16 }]}>
            <ArPanel field={field} pose={pose} access={access} onRequestAccess={requestAccess} />
          </View>
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: { flex: 1, backgroundColor: theme.map.ground[0] },
  backdrop: { position: "absolute", inset: 0, overflow: "hidden" },
  statusBarShade: { backgroundColor: theme.map.scrim },
  header: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: 8,
    paddingTop: 8,
    paddingHorizontal: theme.spacing.screen,
  },
  badges: { flex: 1, flexDirection: "row", flexWrap: "wrap", gap: 6, paddingTop: 10 },
  thumbnail: {
    overflow: "hidden",
    borderRadius: theme.radii.card,
    borderCurve: "continuous",
    backgroundColor: theme.map.scrim,
  },
  center: { flex: 1, alignItems: "center", justifyContent: "center", pointerEvents: "none" },
  panel: {
    maxHeight: "55%",
    overflow: "hidden",
    borderTopLeftRadius: theme.radii.card,
    borderTopRightRadius: theme.radii.card,
    borderCurve: "continuous",
    backgroundColor: theme.colors.background,
  },
  panelContent: { gap: 10, padding: theme.spacing.screen },
}));

import { IconButton, Screen, Text } from "@neerbhoomi/ui";
import { useQueryClient } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useId, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { useCropName } from "../../hooks/crops/useCropName";
import { useFormatters } from "../../hooks/useFormatters";
import { useGoBack } from "../../hooks/useGoBack";
import type { Field } from "../../services/fields/field";
import { FieldMenu } from "../fields/FieldMenu";
import { ZoneMap, type MapZone } from "../map/ZoneMap";

const HEADER_HEIGHT = 64;
const SHEET_OVERLAP = 24;
const FIELD_HEIGHT_SHARE = 0.24;

interface FieldDetailLayoutProps {
  field: Field;
  zones: readonly MapZone[];
  onPressZone?: (zoneId: number | null) => void;
  children: ReactNode;
}

/** The map stays in view above a scrolling sheet, so that any card can point at zones. */
export function FieldDetailLayout({ field, zones, onPressZone, children }: FieldDetailLayoutProps) {
  const { t } = useTranslation("satellite");
  const queryClient = useQueryClient();
  const insets = useSafeAreaInsets();
  const headerBottom = insets.top + HEADER_HEIGHT;
  const fieldHeight = Math.min(220, FIELD_HEIGHT_SHARE * useWindowDimensions().height);
  const isFocused = useIsFocused();

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <ZoneMap
        boundary={field.boundary}
        zones={zones}
        label={t("mapLabel")}
        height={headerBottom + fieldHeight + SHEET_OVERLAP}
        padding={{ top: headerBottom + 4, bottom: SHEET_OVERLAP + 22 }}
        onPress={onPressZone && (({ zoneId }) => onPressZone(zoneId))}
      />
      <HeaderShade height={headerBottom} />
      <MapHeader field={field} top={insets.top} />
      <View style={styles.sheet}>
        <SafeAreaInsetsContext value={{ ...insets, top: 0 }}>
          <Screen onRefresh={() => queryClient.invalidateQueries()}>
            <View style={styles.content}>{children}</View>
          </Screen>
        </SafeAreaInsetsContext>
      </View>
    </View>
  );
}

/** Keeps the title and the status bar readable on bright imagery. */
function HeaderShade({ height }: { height: number }) {
  const color = useUnistyles().theme.map.onLabel;
  const gradientId = `shade${useId()}`;
  return (
    <View style={styles.shade}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={color} stopOpacity={0.75} />
            <Stop offset={0.6} stopColor={color} stopOpacity={0.5} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

function MapHeader({ field, top }: { field: Field; top: number }) {
  const { t } = useTranslation();
  const { formatLocalArea } = useFormatters();
  const getCropName = useCropName();
  const goBack = useGoBack();
  const textProps = { color: "onMap", align: "center", maxFontSizeMultiplier: 1 } as const;
  return (
    <View style={styles.header(top)}>
      <IconButton icon="chevron-back" variant="onMap" label={t("actions.back")} onPress={goBack} />
      <View style={styles.titles}>
        <Text role="heading" variant="subheading" weight="semibold" {...textProps}>
          {field.name}
        </Text>
        <Text variant="caption" weight="medium" {...textProps}>
          {`${getCropName(field.activeSeason.cropCode)} · ${formatLocalArea(field.areaHa)}`}
        </Text>
      </View>
      <View>
        <FieldMenu field={field} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: { flex: 1, backgroundColor: theme.map.ground[0] },
  shade: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "none" },
  header: (top: number) => ({
    position: "absolute",
    top,
    left: theme.spacing.screen,
    right: theme.spacing.screen,
    minHeight: HEADER_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
  }),
  titles: { flex: 1 },
  sheet: {
    flex: 1,
    marginTop: -SHEET_OVERLAP,
    overflow: "hidden",
    borderTopLeftRadius: theme.radii.card,
    borderTopRightRadius: theme.radii.card,
    borderCurve: "continuous",
  },
  content: { gap: theme.spacing.gap, paddingTop: theme.spacing.gap },
}));

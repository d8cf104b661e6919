import { IconButton, Text } from "@neerbhoomi/ui";
import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useId } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { useGoBack } from "../../hooks/useGoBack";
import type { Field } from "../../services/fields/field";
import { FieldMenu } from "../fields/FieldMenu";

export const MIN_HEADER_HEIGHT = 64;

interface MapHeaderProps {
  field: Field;
  subtitle: string;
  /** A long name wraps, and the map has to make room for it. */
  onHeightChange: (height: number) => void;
}

export function MapHeader({ field, subtitle, onHeightChange }: MapHeaderProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const goBack = useGoBack();
  const textProps = { color: "onMap", align: "center", maxFontSizeMultiplier: 1 } as const;
  return (
    <View
      // A screen that another one covers can report a height of 0.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && onHeightChange(layout.height)}
      style={styles.header(insets.top)}
    >
      {isFocused && <StatusBar style="light" />}
      <HeaderShade />
      <IconButton icon="chevron-back" variant="onMap" label={t("actions.back")} onPress={goBack} />
      <View style={styles.titles}>
        <Text role="heading" variant="subheading" weight="semibold" {...textProps}>
          {field.name}
        </Text>
        <Text variant="caption" weight="medium" {...textProps}>
          {subtitle}
        </Text>
      </View>
      <View>
        <FieldMenu field={field} />
      </View>
    </View>
  );
}

/** Keeps the title and the status bar readable on bright imagery. */
function HeaderShade() {
  const color = useUnistyles().theme.map.onLabel;
  const gradientId = `shade${useId()}`;
  return (
    <View style={styles.shade}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={color} stopOpacity={0.75} />
            <Stop offset={0.7} stopColor={color} stopOpacity={0.5} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: (topInset: number) => ({
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    minHeight: topInset + MIN_HEADER_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingTop: topInset + 6,
    paddingBottom: 6,
    paddingHorizontal: theme.spacing.screen,
  }),
  shade: { position: "absolute", inset: 0, pointerEvents: "none" },
  titles: { flex: 1 },
}));

import { Card, Text } from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Circle, Path, Rect } from "react-native-svg";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { useFormatters } from "../../hooks/useFormatters";
import { addCalendarDays } from "../../services/calendarDates";
import { listSoilWater, type PlanView } from "../../services/irrigation/planView";
import { createLinePath } from "../../services/geometry/svgPath";
import { CardHeading } from "./CardHeading";

const HEIGHT = 128;
const TOP_MARGIN = 8;
/** Today is in the middle, with this many days on either side. */
const SIDE_DAY_COUNT = 13;
/** A paddy's axis starts below the surface, which leaves room for the band of dry soil. */
const PADDY_MIN_LEVEL_MM = -30;
const PADDY_MIN_TOP_MM = 60;

export function SoilWaterCard({ view }: { view: PlanView }) {
  const { t } = useTranslation(["irrigation", "common"]);
  const { formatDate, formatMm, formatPercent } = useFormatters();
  const { colors } = useUnistyles().theme;
  const [width, setWidth] = useState(0);
  const { day, advice } = view;
  const { past, future } = listSoilWater(view);

  const isPonded = day.waterLevelMm !== null;
  const minValue = isPonded ? PADDY_MIN_LEVEL_MM : 0;
  const maxValue = isPonded ? Math.max(PADDY_MIN_TOP_MM, ...past, ...future) : 100;
  const getY = (value: number) =>
    HEIGHT - ((value - minValue) / (maxValue - minValue)) * (HEIGHT - TOP_MARGIN);
  const getPoint = (dayOffset: number, value: number) => ({
    x: (width / 2) * (1 + dayOffset / SIDE_DAY_COUNT),
    y: getY(value),
  });
  const firstOffset = 1 - past.length;
  const todayPoint = getPoint(0, day.waterLevelMm ?? day.waterLeftPct);
  const pastPoints = past.map((value, index) => getPoint(firstOffset + index, value));
  const futurePoints = future.map((value, index) => getPoint(index + 1, value));
  const thresholdY = getY(isPonded ? 0 : advice.stressThresholdPct);
  const lineProps = {
    fill: "none",
    stroke: colors.water,
    strokeWidth: 2.5,
    strokeLinejoin: "round",
  } as const;

  const title = t(isPonded ? "chart.paddyTitle" : "chart.title");
  const detail = t("chart.left", {
    amount:
      day.waterLevelMm === null ? formatPercent(day.waterLeftPct) : formatMm(day.waterLevelMm, 0),
  });

  return (
    <Card>
      <CardHeading title={title} detail={detail} />
      <View
        accessible
        role="img"
        aria-label={`${title}: ${detail}`}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      >
        <Svg width="100%" height={HEIGHT}>
          <Path
            d={createLinePath([
              getPoint(firstOffset, minValue),
              ...pastPoints,
              getPoint(0, minValue),
            ])}
            fill={colors.waterContainer}
          />
          <Rect y={TOP_MARGIN} width={width} height={1} fill={colors.border} />
          <Rect
            y={thresholdY}
            width={width}
            height={HEIGHT - thresholdY}
            fill={colors.warningContainer}
            opacity={0.85}
          />
          <Path d={createLinePath(pastPoints)} {...lineProps} />
          <Path
            d={createLinePath([todayPoint, ...futurePoints])}
            {...lineProps}
            strokeDasharray="4 4"
          />
          <Circle
            cx={todayPoint.x}
            cy={todayPoint.y}
            r={6}
            fill={colors.water}
            stroke={colors.surface}
            strokeWidth={2}
          />
        </Svg>
        <Text variant="caption" weight="medium" color="warning" style={styles.bandLabel}>
          {t(isPonded ? "chart.paddyBand" : "chart.band")}
        </Text>
      </View>
      <View style={styles.axis}>
        <Text variant="caption" color="textSecondary" style={styles.axisEnd}>
          {formatDate(addCalendarDays(day.date, -SIDE_DAY_COUNT))}
        </Text>
        <Text variant="caption" weight="semibold">
          {t("common:dates.today")}
        </Text>
        <Text variant="caption" color="textSecondary" align="right" style={styles.axisEnd}>
          {formatDate(addCalendarDays(day.date, SIDE_DAY_COUNT))}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  // The background keeps the label legible where the line of a very dry soil passes it.
  bandLabel: {
    position: "absolute",
    left: 4,
    bottom: 4,
    paddingHorizontal: 4,
    borderRadius: 6,
    backgroundColor: theme.colors.warningContainer,
  },
  axis: { flexDirection: "row", marginTop: -4 },
  axisEnd: { flex: 1 },
}));

import { Icon, Text, useFontScale } from "@neerbhoomi/ui";
import { useState } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Line, Path, Rect } from "react-native-svg";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { createLinePath } from "../../services/geometry/svgPath";
import {
  computeSeries,
  computeWaterBars,
  createAreaPath,
  type ChartData,
  type ChartQuantity,
} from "../../services/sensor/sensorChart";

export const AXIS_WIDTH = 36;
export const BAR_STYLES = {
  rain: { color: "cloud", icon: "rainy" },
  watering: { color: "water", icon: "water" },
} as const;

/** Room for the dots and the axis labels at the edges of the plot. */
const INSET = 8;
const MAX_DOT_COUNT = 12;
const MAX_ICON_COUNT = 8;
const ICON_SIZE = 16;

interface SensorPlotProps {
  data: ChartData;
  quantity: ChartQuantity;
  period: { firstDate: string; dayCount: number };
  height: number;
  formatValue: (value: number) => string;
}

/** The moisture plot also shows rain and waterings. */
export function SensorPlot({ data, quantity, period, height, formatValue }: SensorPlotProps) {
  const { colors } = useUnistyles().theme;
  const fontScale = useFontScale();
  const [width, setWidth] = useState(256);
  const frame = { ...period, width: width - INSET, height: height - 2 * INSET };
  const series = computeSeries(data, quantity, frame);
  if (!series) return null;

  const isMoisture = quantity === "moisturePct";
  const color = isMoisture ? colors.water : colors.sun;
  const points = series.segments.flat();
  const dots = points.length <= MAX_DOT_COUNT ? points : points.slice(-1);
  const bars = isMoisture ? computeWaterBars(data, frame) : [];
  const topBars = bars.filter(({ x }, index) => bars[index + 1]?.x !== x);

  return (
    <View style={styles.row}>
      <View style={[styles.axis, { width: AXIS_WIDTH * fontScale }]}>
        {series.ticks.map(({ value }) => (
          <Text key={value} variant="caption" color="textSecondary">
            {formatValue(value)}
          </Text>
        ))}
      </View>
      <View
        style={styles.plot}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      >
        <Svg width="100%" height={height}>
          <G transform={`translate(0 ${INSET})`}>
            {isMoisture && (
              <Path
                d={series.segments.map((segment) => createAreaPath(segment, frame.height)).join("")}
                fill={colors.waterContainer}
              />
            )}
            {series.ticks.map(({ value, y }) => (
              <Line key={value} x2={width} y1={y} y2={y} stroke={colors.border} />
            ))}
            {bars.map((bar) => (
              <Rect
                key={`${bar.kind} ${bar.x}`}
                x={bar.x}
                y={bar.y}
                width={bar.width}
                height={bar.height}
                rx={2}
                fill={colors[BAR_STYLES[bar.kind].color]}
              />
            ))}
            <Path
              d={series.segments.map(createLinePath).join("")}
              fill="none"
              stroke={color}
              strokeWidth={isMoisture ? 2.5 : 2}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            {dots.map(({ x, y }) => (
              <Circle
                key={x}
                cx={x}
                cy={y}
                r={5}
                fill={color}
                stroke={colors.surface}
                strokeWidth={2}
              />
            ))}
          </G>
        </Svg>
        {topBars.length <= MAX_ICON_COUNT &&
          topBars.map((bar) => (
            <View
              key={bar.x}
              style={[
                styles.icon,
                { left: bar.x + (bar.width - ICON_SIZE) / 2, bottom: height - INSET - bar.y },
              ]}
            >
              <Icon
                name={BAR_STYLES[bar.kind].icon}
                size={ICON_SIZE}
                color={BAR_STYLES[bar.kind].color}
              />
            </View>
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  axis: { flexDirection: "column-reverse", justifyContent: "space-between" },
  plot: { flex: 1 },
  icon: { position: "absolute", marginBottom: 2 },
});

import { useFontStyle } from "@neerbhoomi/ui";
import { useState } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Line, Path, Rect, Text as SvgText } from "react-native-svg";
import { useUnistyles } from "react-native-unistyles";
import { buildHistoryChart, type SeasonHistory } from "../../services/satellite/historyChart";
import type { IndexName } from "../../services/satellite/scenes";

const HEIGHT = 176;
const INITIAL_WIDTH = 300;
const AXIS_FONT_SIZE = 13;

interface HistoryChartProps {
  season: SeasonHistory;
  otherSeasons: readonly SeasonHistory[];
  indexName: IndexName;
  /** What a screen reader says. */
  label: string;
}

export function HistoryChart({ season, otherSeasons, indexName, label }: HistoryChartProps) {
  const { colors } = useUnistyles().theme;
  const { fontFamily } = useFontStyle("0", "caption");
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const chart = buildHistoryChart(season, otherSeasons, indexName, { width, height: HEIGHT });
  const { plot, line } = chart;
  const axisText = { fontFamily, fontSize: AXIS_FONT_SIZE, fill: colors.textSecondary };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <Svg width="100%" height={HEIGHT}>
        <G fill={colors.cloud} opacity={0.25}>
          {chart.cloudBands.map((band) => (
            <Rect key={band.x} {...band} y={plot.top} height={plot.bottom - plot.top} rx={2} />
          ))}
        </G>
        {chart.valueTicks.map((tick) => (
          <G key={tick.label}>
            <Line x1={plot.left} x2={plot.right} y1={tick.y} y2={tick.y} stroke={colors.border} />
            <SvgText {...axisText} x={plot.left - 9} y={tick.y + 4} textAnchor="end">
              {tick.label}
            </SvgText>
          </G>
        ))}
        {chart.dayTicks.map(({ day, x }) => (
          <SvgText key={day} {...axisText} x={x} y={HEIGHT - 5} textAnchor="middle">
            {day}
          </SvgText>
        ))}
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={chart.expectedPath} stroke={colors.primary} strokeWidth={12} opacity={0.18} />
          {chart.otherLines.map(({ seasonId, solidPath, gapPath }) => (
            <Path
              key={seasonId}
              d={solidPath + gapPath}
              stroke={colors.outline}
              strokeWidth={1.5}
            />
          ))}
          <Path d={line.gapPath} stroke={colors.primary} strokeWidth={2} strokeDasharray="1 5" />
          <Path d={line.solidPath} stroke={colors.primary} strokeWidth={2.5} />
        </G>
        {line.dots.map(({ x, y, isTrusted }) => (
          <Circle
            key={x}
            cx={x}
            cy={y}
            r={isTrusted ? 2 : 3.5}
            fill={isTrusted ? colors.primary : colors.surface}
            stroke={isTrusted ? colors.primary : colors.warning}
            strokeWidth={2}
          />
        ))}
      </Svg>
    </View>
  );
}

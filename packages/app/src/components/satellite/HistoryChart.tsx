import { useFontStyle } from "@neerbhoomi/ui";
import { useState } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Line, Path, Rect, Text as SvgText } from "react-native-svg";
import { useUnistyles } from "react-native-unistyles";
import { useFormatters } from "../../hooks/useFormatters";
import { buildHistoryChart, type SeasonHistory } from "../../services/satellite/historyChart";
import type { IndexName } from "../../services/satellite/scenes";

const HEIGHT = 176;
const INITIAL_WIDTH = 300;
const AXIS_FONT_SIZE = 13;
/** Half of a touch target. */
const MAX_TAP_DISTANCE = 24;
/** One for each other season that the chart can tell apart. */
export const OTHER_SEASON_LINES = [
  { color: "water", dashes: undefined },
  { color: "warning", dashes: "6 4" },
  { color: "outline", dashes: "1 4" },
] as const;

interface HistoryChartProps {
  season: SeasonHistory;
  otherSeasons: readonly SeasonHistory[];
  indexName: IndexName;
  /** What a screen reader says. */
  label: string;
  selectedDate?: string;
  /** Called with the date of the dot that is tapped. The date strip offers the same choice. */
  onSelectDate?: (date: string) => void;
}

export function HistoryChart(props: HistoryChartProps) {
  const { season, otherSeasons, indexName, label, selectedDate, onSelectDate } = props;
  const { colors } = useUnistyles().theme;
  const { fontFamily } = useFontStyle("0", "caption");
  const { formatDate } = useFormatters();
  const dateFont = useFontStyle(formatDate(season.startDate), "caption");
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const chart = buildHistoryChart(season, otherSeasons, indexName, { width, height: HEIGHT });
  const { plot, line } = chart;
  const axisText = { fontFamily, fontSize: AXIS_FONT_SIZE, fill: colors.textSecondary };

  function selectNearestDot(x: number) {
    const [dot] = [...line.dots].sort((a, b) => Math.abs(a.x - x) - Math.abs(b.x - x));
    if (dot && Math.abs(dot.x - x) <= MAX_TAP_DISTANCE) onSelectDate?.(dot.date);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      onStartShouldSetResponder={() => onSelectDate !== undefined}
      onResponderRelease={({ nativeEvent }) => selectNearestDot(nativeEvent.locationX)}
    >
      <Svg width="100%" height={HEIGHT} pointerEvents="none">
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
        {chart.dateTicks.map(({ date, x }) => (
          <SvgText
            key={date}
            {...axisText}
            fontFamily={dateFont.fontFamily}
            x={x}
            y={HEIGHT - 5}
            textAnchor="middle"
          >
            {formatDate(date)}
          </SvgText>
        ))}
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={chart.expectedPath} stroke={colors.primary} strokeWidth={12} opacity={0.18} />
          {chart.otherLines.map(({ seasonId, solidPath, gapPath }, index) => (
            <Path
              key={seasonId}
              d={solidPath + gapPath}
              stroke={colors[OTHER_SEASON_LINES[index]?.color ?? "outline"]}
              strokeDasharray={OTHER_SEASON_LINES[index]?.dashes}
              strokeWidth={1.5}
            />
          ))}
          <Path d={line.gapPath} stroke={colors.primary} strokeWidth={2} strokeDasharray="1 5" />
          <Path d={line.solidPath} stroke={colors.primary} strokeWidth={2.5} />
        </G>
        {line.dots.map(({ x, y, date, isTrusted }) => (
          <Circle
            key={x}
            cx={x}
            cy={y}
            r={date === selectedDate ? 6 : 2.5}
            fill={isTrusted && date !== selectedDate ? colors.primary : colors.surface}
            stroke={isTrusted ? colors.primary : colors.warning}
            strokeWidth={2}
          />
        ))}
      </Svg>
    </View>
  );
}

import { Text } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useFormatters } from "../../hooks/useFormatters";
import type { RainDay } from "../../services/weather/rainSummary";

const MAX_BAR_HEIGHT = 48;
const MIN_BAR_HEIGHT = 5;
const LABEL_WIDTH = 32;
/** Keeps a drizzle from filling the chart. */
const MIN_SCALE_MM = 15;
/** A label is about three bars wide. */
const LABEL_RADIUS_DAYS = 2;

interface RainChartProps {
  /** Consecutive days. Those from `today` on are drawn as a forecast. */
  days: readonly RainDay[];
  today: string;
}

function isPeak(depths: readonly number[], index: number): boolean {
  const firstIndex = Math.max(0, index - LABEL_RADIUS_DAYS);
  const nearbyDepths = depths.slice(firstIndex, index + LABEL_RADIUS_DAYS + 1);
  const maxDepth = Math.max(...nearbyDepths);
  return maxDepth >= 1 && firstIndex + nearbyDepths.indexOf(maxDepth) === index;
}

/** One bar a day, with the millimetres above each peak. */
export function RainChart({ days, today }: RainChartProps) {
  const { t } = useTranslation("weather");
  const { formatDate, formatDay, formatMm, formatNumber } = useFormatters();
  const [firstDay, lastDay] = [days[0], days.at(-1)];
  if (!firstDay || !lastDay) return null;
  const depths = days.map(({ rainMm }) => rainMm ?? 0);
  const scaleMm = Math.max(MIN_SCALE_MM, ...depths);
  const pastPct = (100 * days.filter(({ date }) => date < today).length) / days.length;
  const descriptions = days.flatMap(({ date, rainMm }) =>
    rainMm ? `${formatDay(date, today)} ${formatMm(rainMm)}` : [],
  );

  return (
    <View accessible role="img" aria-label={[t("detail.rain"), ...descriptions].join(", ")}>
      <View style={styles.plot}>
        <View style={styles.forecastArea(pastPct)} />
        {days.map(({ date, rainMm }, index) => (
          <View key={date} style={styles.column}>
            {isPeak(depths, index) && (
              <Text
                variant="caption"
                weight="semibold"
                color="water"
                align="center"
                maxFontSizeMultiplier={1}
                style={styles.label}
              >
                {formatNumber(rainMm ?? 0)}
              </Text>
            )}
            {rainMm ? <View style={styles.bar(rainMm / scaleMm, date >= today)} /> : null}
            {rainMm === 0 && <View style={styles.dryMark} />}
          </View>
        ))}
      </View>
      <View style={styles.axis}>
        <View style={styles.pastAxis(pastPct)}>
          <AxisLabel text={formatDate(firstDay.date)} />
        </View>
        <View style={styles.forecastAxis}>
          <AxisLabel text={formatDay(today, today)} isEmphasized />
          {lastDay.date > today && <AxisLabel text={formatDate(lastDay.date)} />}
        </View>
      </View>
    </View>
  );
}

function AxisLabel({ text, isEmphasized }: { text: string; isEmphasized?: boolean }) {
  return (
    <Text
      variant="caption"
      weight={isEmphasized ? "semibold" : "regular"}
      color={isEmphasized ? "text" : "textSecondary"}
      maxFontSizeMultiplier={1}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create((theme) => ({
  plot: { height: MAX_BAR_HEIGHT + 30, flexDirection: "row", alignItems: "flex-end" },
  forecastArea: (leftPct: number) => ({
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    left: `${leftPct}%`,
    borderTopLeftRadius: 12,
    borderTopRightRadius: 12,
    opacity: 0.6,
    backgroundColor: theme.colors.waterContainer,
  }),
  column: { flex: 1, alignItems: "center" },
  label: { width: LABEL_WIDTH, minWidth: LABEL_WIDTH },
  bar: (fraction: number, isForecast: boolean) => ({
    width: "72%",
    height: Math.max(MIN_BAR_HEIGHT, MAX_BAR_HEIGHT * fraction),
    borderRadius: 3,
    opacity: isForecast ? 0.65 : 1,
    backgroundColor: theme.colors.water,
  }),
  dryMark: { width: "72%", height: 3, borderRadius: 2, backgroundColor: theme.colors.border },
  axis: { flexDirection: "row", marginTop: 4 },
  pastAxis: (widthPct: number) => ({ flexBasis: `${widthPct}%`, flexShrink: 1 }),
  forecastAxis: { flexGrow: 1, flexDirection: "row", justifyContent: "space-between", gap: 8 },
}));

import { Card, Icon, SegmentedControl, Text, useFontScale } from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useFormatters } from "../../hooks/useFormatters";
import { useToday } from "../../hooks/useToday";
import type { Field } from "../../services/fields/field";
import {
  CHART_RANGES,
  getChartPeriod,
  sumWaterInputs,
  type ChartRange,
} from "../../services/sensor/chartPeriod";
import type { ChartData } from "../../services/sensor/sensorChart";
import { AXIS_WIDTH, BAR_STYLES, SensorPlot } from "./SensorPlot";

export function SensorChartCard({ field, report }: { field: Field; report: ChartData }) {
  const { t } = useTranslation("sensor");
  const { formatDate, formatDay, formatMm, formatCelsius, formatPercent } = useFormatters();
  const fontScale = useFontScale();
  const today = useToday(field.timeZone);
  const [range, setRange] = useState<ChartRange>("week");

  const period = getChartPeriod(report, range, today);
  const { firstDate } = period;
  const days = report.days.filter(({ date }) => date >= firstDate);

  return (
    <Card style={styles.card}>
      <SegmentedControl
        options={CHART_RANGES.map((value) => ({ value, label: t(`chart.${value}`) }))}
        value={range}
        onChange={setRange}
      />
      {days.length === 0 ? (
        <Text color="textSecondary" align="center">
          {t("chart.empty")}
        </Text>
      ) : (
        <View style={styles.plots}>
          <Text weight="semibold">{t("moisture")}</Text>
          <SensorPlot
            data={report}
            quantity="moisturePct"
            period={period}
            height={150}
            formatValue={formatPercent}
          />
          <View style={[styles.dates, { marginLeft: AXIS_WIDTH * fontScale }]}>
            {[formatDate(firstDate), formatDay(today, today)].map((label) => (
              <Text key={label} variant="caption" color="textSecondary">
                {label}
              </Text>
            ))}
          </View>
          <View style={styles.legend}>
            {sumWaterInputs(report, firstDate).map(({ kind, depthMm }) => (
              <View key={kind} style={styles.legendItem}>
                <Icon name={BAR_STYLES[kind].icon} size={16} color={BAR_STYLES[kind].color} />
                <Text variant="callout" color="textSecondary">
                  {t(`chart.${kind}`, { depth: formatMm(depthMm) })}
                </Text>
              </View>
            ))}
          </View>
          {days.some(({ tempC }) => tempC !== null) && (
            <>
              <Text weight="semibold">{t("temperature")}</Text>
              <SensorPlot
                data={report}
                quantity="tempC"
                period={period}
                height={80}
                formatValue={formatCelsius}
              />
            </>
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16 },
  plots: { gap: 4 },
  dates: { flexDirection: "row", justifyContent: "space-between", marginTop: -8 },
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: 20, marginTop: 4, marginBottom: 8 },
  legendItem: { flexDirection: "row", alignItems: "center", gap: 6 },
});

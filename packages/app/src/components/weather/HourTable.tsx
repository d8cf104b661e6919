import { Card, Icon, Text } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useFormatters } from "../../hooks/useFormatters";
import { useWeatherFormatters } from "../../hooks/weather/useWeatherFormatters";
import { isSprayHour, type WeatherDay, type WeatherHour } from "../../services/weather/forecast";

/** Each column is named after the spray verdict that its value causes. */
const COLUMNS = ["heat", "rain", "wind", "humidity"] as const;
const MAX_FONT_SCALE = 1.15;

export function HourTable({ day }: { day: WeatherDay }) {
  const { t } = useTranslation("weather");
  return (
    <Card isPadded={false} style={styles.table}>
      <View aria-hidden style={[styles.row, styles.header]}>
        <View style={styles.time} />
        {COLUMNS.map((column) => (
          <Text
            key={column}
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1}
            style={styles[column]}
          >
            {`${t(`hours.columns.${column}`)}\n${t(`units.${column}`)}`}
          </Text>
        ))}
      </View>
      {day.hours.map((hour) => (
        <HourRow key={hour.hour} hour={hour} day={day} />
      ))}
    </Card>
  );
}

function HourRow({ hour, day }: { hour: WeatherHour; day: WeatherDay }) {
  const { t } = useTranslation("weather");
  const { formatNumber } = useFormatters();
  const { formatHour, formatRoundedDown, formatValue } = useWeatherFormatters();
  const canSpray = isSprayHour(day, hour.hour);
  // On a rainy day, marking wind or humidity would suggest that the other hours are suitable.
  const isRainyDay = day.sprayVerdict === "rain";
  const values = {
    heat: formatValue(hour.temperatureC),
    rain: hour.rainMm ? formatNumber(hour.rainMm, 1) : formatValue(hour.rainMm),
    wind: formatRoundedDown(hour.windKmH),
    humidity: formatRoundedDown(hour.humidityPct),
  };
  const label = [
    formatHour(hour.hour),
    ...COLUMNS.map(
      (column) => `${t(`hours.columns.${column}`)} ${values[column]} ${t(`units.${column}`)}`,
    ),
    ...(canSpray ? [t("flags.suitable")] : []),
  ];

  return (
    <View
      accessible
      aria-label={label.join(", ")}
      style={[styles.row, canSpray && styles.sprayRow]}
    >
      <View style={styles.time}>
        <Text
          variant="callout"
          weight="medium"
          color={canSpray ? "primary" : "text"}
          maxFontSizeMultiplier={1}
        >
          {formatHour(hour.hour)}
        </Text>
        {canSpray && <Icon name="checkmark" size={15} color="primary" />}
      </View>
      {COLUMNS.map((column) => {
        const exceedsLimit =
          column === "rain" ? Boolean(hour.rainMm) : !isRainyDay && hour.sprayVerdict === column;
        const limitColor = column === "rain" ? "water" : "warning";
        return (
          <Text
            key={column}
            variant="callout"
            weight={exceedsLimit ? "semibold" : "regular"}
            color={exceedsLimit ? limitColor : "text"}
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles[column]}
          >
            {values[column]}
          </Text>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  table: { paddingBottom: 8 },
  row: {
    minHeight: 34,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 12,
    paddingRight: 2,
  },
  header: { paddingVertical: 8, borderBottomWidth: 1, borderBottomColor: theme.colors.border },
  sprayRow: { backgroundColor: theme.colors.primaryContainer },
  time: { flex: 9.5, flexDirection: "row", alignItems: "center", gap: 2 },
  heat: { flex: 6.5 },
  rain: { flex: 5 },
  wind: { flex: 7 },
  humidity: { flex: 5.5 },
}));

import { Badge, Icon, Text, Touchable, useFontScale } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useWeatherFormatters } from "../../hooks/weather/useWeatherFormatters";
import type { TemperatureRange, WeatherDay } from "../../services/weather/forecast";
import { getWeatherKind, WEATHER_ICONS } from "../../services/weather/weatherKinds";
import { TemperatureBar } from "./TemperatureBar";

/** The columns of the first line leave no room for larger text. */
const MAX_COLUMN_FONT_SCALE = 1.3;

interface DayRowProps {
  day: WeatherDay;
  today: string;
  range: TemperatureRange;
  onPress: () => void;
}

export function DayRow({ day, today, range, onPress }: DayRowProps) {
  const { t } = useTranslation("weather");
  const { formatDayName, formatPercentage, formatRain, formatTemperature, formatWind } =
    useWeatherFormatters();
  const fontScale = Math.min(useFontScale(), MAX_COLUMN_FONT_SCALE);
  const kind = getWeatherKind(day.weatherCode);
  const name = formatDayName(day.date, today);
  const values = {
    min: formatTemperature(day.tMin),
    max: formatTemperature(day.tMax),
    rain: formatRain(day.rainMm),
    wind: formatWind(day.windAvg),
    humidity: formatPercentage(day.humidityAvg),
  };
  const verdict = t(`verdicts.${day.sprayVerdict}`);
  const warnings = day.warningTypes.map((type) => t(`warnings.${type}.name`));
  const label = [name, t(`kinds.${kind}`), ...warnings, t("days.summary", values), verdict];
  const refusalIcon = day.sprayVerdict === "unknown" ? "help" : "close";

  return (
    <Touchable aria-label={label.join(". ")} onPress={onPress} style={styles.row}>
      <View style={styles.overview}>
        <Text weight="semibold" maxFontSizeMultiplier={fontScale} style={styles.name(fontScale)}>
          {name}
        </Text>
        <Icon {...WEATHER_ICONS[kind]} size={24} />
        <Text
          color="textSecondary"
          align="right"
          maxFontSizeMultiplier={fontScale}
          style={styles.temperature(fontScale)}
        >
          {values.min}
        </Text>
        <TemperatureBar day={day} range={range} />
        <Text
          weight="semibold"
          align="right"
          maxFontSizeMultiplier={fontScale}
          style={styles.temperature(fontScale)}
        >
          {values.max}
        </Text>
      </View>
      <View style={styles.details}>
        <Text variant="caption" color="textSecondary" style={styles.measures}>
          <Text
            weight={day.rainMm ? "semibold" : "regular"}
            color={day.rainMm ? "water" : undefined}
          >
            {values.rain}
          </Text>
          {` · ${values.wind} · ${values.humidity}`}
        </Text>
        <Badge
          label={verdict}
          icon={day.spraySuitable ? "checkmark" : refusalIcon}
          tone={day.spraySuitable ? "primary" : "neutral"}
        />
        {warnings.map((warning) => (
          <Badge key={warning} label={warning} icon="warning" tone="danger" />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 4, paddingVertical: 10, paddingHorizontal: 16 },
  overview: { flexDirection: "row", alignItems: "center", gap: 8 },
  name: (fontScale: number) => ({ minWidth: 88 * fontScale }),
  temperature: (fontScale: number) => ({ minWidth: 26 * fontScale }),
  details: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 6,
    rowGap: 4,
  },
  measures: { flexGrow: 1, flexShrink: 1 },
});

import { Badge, Icon, Text, Touchable } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useWeatherFormatters } from "../../hooks/weather/useWeatherFormatters";
import { FLAG_APPEARANCES, getDayFlag } from "../../services/weather/dayFlags";
import type { WeatherDay } from "../../services/weather/forecast";
import { getWeatherKind, WEATHER_ICONS } from "../../services/weather/weatherKinds";

/** The columns of the first line leave no room for larger text. */
const MAX_COLUMN_FONT_SCALE = 1.1;

interface DayRowProps {
  day: WeatherDay;
  today: string;
  onPress: () => void;
}

export function DayRow({ day, today, onPress }: DayRowProps) {
  const { t } = useTranslation("weather");
  const format = useWeatherFormatters();
  const kind = getWeatherKind(day.weatherCode);
  const name = format.formatDayName(day.date, today);
  const values = {
    min: format.formatTemperature(day.tMin),
    max: format.formatTemperature(day.tMax),
    rain: format.formatRain(day.rainMm),
    wind: format.formatWind(day.windAvg),
    humidity: format.formatPercentage(day.humidityAvg),
  };
  const label = [
    name,
    t(`kinds.${kind}`),
    ...day.warningTypes.map((type) => t(`flags.${type}`)),
    t("days.summary", values),
    format.formatSprayVerdict(day, today),
  ];

  return (
    <Touchable aria-label={label.join(". ")} onPress={onPress} style={styles.row}>
      <View style={styles.overview}>
        <Text weight="semibold" maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE} style={styles.name}>
          {name}
        </Text>
        <Icon {...WEATHER_ICONS[kind]} size={24} />
        <Text
          weight={day.rainMm ? "semibold" : "regular"}
          color={day.rainMm ? "water" : "textSecondary"}
          maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
          style={styles.rain}
        >
          {values.rain}
        </Text>
        <Text color="textSecondary" maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}>
          {values.min}
        </Text>
        <Text weight="semibold" maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}>
          {values.max}
        </Text>
      </View>
      <View style={styles.details}>
        <Text variant="caption" color="textSecondary">
          {`${values.wind} · ${values.humidity}`}
        </Text>
        <DayFlag day={day} />
      </View>
    </Touchable>
  );
}

function DayFlag({ day }: { day: WeatherDay }) {
  const { t } = useTranslation("weather");
  const flag = getDayFlag(day);
  const { icon, tone } = FLAG_APPEARANCES[flag];
  if (tone !== "neutral") return <Badge label={t(`flags.${flag}`)} icon={icon} tone={tone} />;
  return (
    <View style={styles.plainFlag}>
      <Icon name={icon} size={14} color="textSecondary" />
      <Text variant="caption" color="textSecondary">
        {t(`flags.${flag}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 8, paddingHorizontal: 16 },
  overview: { flexDirection: "row", alignItems: "center", gap: 6 },
  name: { width: "35%" },
  rain: { flex: 1 },
  details: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 6,
  },
  plainFlag: { flexDirection: "row", alignItems: "center", gap: 4 },
});

import { Icon, Notice, SectionTitle, StatGrid, StatTile, Text } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useWeatherFormatters } from "../../hooks/weather/useWeatherFormatters";
import { countDaysBetween } from "../../services/calendarDates";
import type { LocalTime, WeatherDay } from "../../services/weather/forecast";
import { getSprayOutlook, type SprayOutlook } from "../../services/weather/sprayOutlook";
import { getWeatherKind, WEATHER_ICONS } from "../../services/weather/weatherKinds";
import { HourTable } from "./HourTable";
import { WARNING_ICONS } from "./WarningNotices";

const RELIABLE_DAY_COUNT = 7;

export function DayDetail({ day, now }: { day: WeatherDay; now: LocalTime }) {
  const { t } = useTranslation("weather");
  const { formatPercentage, formatRain, formatTemperature, formatWind } = useWeatherFormatters();
  const kind = getWeatherKind(day.weatherCode);
  const outlook = getSprayOutlook(day, now);

  return (
    <>
      <View accessible style={styles.overview}>
        <Icon {...WEATHER_ICONS[kind]} size={56} />
        <View style={styles.overviewTexts}>
          <Text variant="title">
            {formatTemperature(day.tMax)}
            <Text
              weight="regular"
              color="textSecondary"
            >{` / ${formatTemperature(day.tMin)}`}</Text>
          </Text>
          <Text color="textSecondary">{t(`kinds.${kind}`)}</Text>
        </View>
      </View>
      {day.warningTypes.map((type) => (
        <Notice
          key={type}
          tone="danger"
          icon={WARNING_ICONS[type]}
          title={t(`warnings.${type}.name`)}
          message={t(`warnings.${type}.advice`)}
        />
      ))}
      <SprayNotice outlook={outlook} />
      <StatGrid>
        <StatTile value={formatRain(day.rainMm)} label={t("detail.rain")} />
        <StatTile value={formatPercentage(day.rainProbabilityPct)} label={t("detail.rainChance")} />
        <StatTile value={formatWind(day.windAvg)} label={t("detail.wind")} />
        <StatTile value={formatWind(day.gustKmH)} label={t("detail.gusts")} />
        <StatTile value={formatPercentage(day.humidityAvg)} label={t("detail.humidity")} />
        <StatTile value={formatRain(day.et0Mm)} label={t("detail.et0")} />
      </StatGrid>
      {day.hours.length > 0 && (
        <>
          <SectionTitle>{t("hours.title")}</SectionTitle>
          <HourTable hours={day.hours} outlook={outlook} />
        </>
      )}
      {countDaysBetween(now.date, day.date) >= RELIABLE_DAY_COUNT && (
        <Notice message={t("detail.farAhead")} />
      )}
    </>
  );
}

function SprayNotice({ outlook }: { outlook: SprayOutlook }) {
  const { t } = useTranslation("weather");
  const { formatOutlook, formatWindow } = useWeatherFormatters();
  const title = formatOutlook(outlook);
  switch (outlook.kind) {
    case "windows": {
      const times = outlook.windows.map(formatWindow).join(", ");
      return (
        <Notice tone="primary" title={t("spray.windows", { times })} message={t("spray.rule")} />
      );
    }
    case "wholeDay":
      return <Notice tone="primary" title={title} message={t("spray.rule")} />;
    case "over":
      return <Notice icon="time" title={title} />;
    case "unsuitable":
      return (
        <Notice
          icon={outlook.obstacle === "unknown" ? "help-circle" : "close-circle"}
          title={title}
          message={t(`spray.reasons.${outlook.obstacle}`)}
        />
      );
  }
}

const styles = StyleSheet.create({
  overview: { flexDirection: "row", alignItems: "center", gap: 16, paddingHorizontal: 4 },
  overviewTexts: { flex: 1 },
});

import { Icon, Notice, SectionTitle, StatGrid, StatTile, Text } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useWeatherFormatters } from "../../hooks/weather/useWeatherFormatters";
import { countDaysBetween } from "../../services/calendarDates";
import type { WeatherDay } from "../../services/weather/forecast";
import { getWeatherKind, WEATHER_ICONS } from "../../services/weather/weatherKinds";
import { HourTable } from "./HourTable";
import { SpokenMessage } from "./SpokenMessage";
import { WarningNotices } from "./WarningNotices";

const RELIABLE_DAY_COUNT = 7;

interface DayDetailProps {
  day: WeatherDay;
  today: string;
  isStale: boolean;
}

export function DayDetail({ day, today, isStale }: DayDetailProps) {
  const { t } = useTranslation("weather");
  const { formatPercentage, formatRain, formatTemperature, formatWind } = useWeatherFormatters();
  const kind = getWeatherKind(day.weatherCode);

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
      <WarningNotices warnings={day.warnings} today={today} />
      {isStale && <Notice tone="warning" icon="time" message={t("stale.title")} />}
      <SprayNotice day={day} today={today} />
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
          <HourTable day={day} />
        </>
      )}
      {countDaysBetween(today, day.date) >= RELIABLE_DAY_COUNT && (
        <Notice message={t("detail.farAhead")} />
      )}
    </>
  );
}

function SprayNotice({ day, today }: { day: WeatherDay; today: string }) {
  const { t } = useTranslation("weather");
  const { formatSprayVerdict } = useWeatherFormatters();
  const reason = t(`spray.reasons.${day.sprayVerdict}`);
  return (
    <Notice
      tone={day.spraySuitable ? "primary" : "neutral"}
      icon={day.spraySuitable ? "checkmark-circle" : "close-circle"}
      title={formatSprayVerdict(day, today)}
    >
      <SpokenMessage
        message={reason}
        speech={`${formatSprayVerdict(day, today, { isSpoken: true })}. ${reason}`}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({
  overview: { flexDirection: "row", alignItems: "center", gap: 16, paddingHorizontal: 4 },
  overviewTexts: { flex: 1 },
});

import { Card, Icon, Text } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useFormatters } from "../../hooks/useFormatters";
import type { PlanView } from "../../services/irrigation/planView";
import { getWeatherKind, WEATHER_ICONS } from "../../services/weather/weatherKinds";
import { CardHeading } from "./CardHeading";

const DAY_COUNT = 7;
const WATERING_ICON = { name: "water", color: "water" } as const;

/** The coming week's rain, with the next day to water marked. */
export function WeekCard({ view: { advice, day: today, queuedChange } }: { view: PlanView }) {
  const { t } = useTranslation(["irrigation", "common"]);
  const { formatDate, formatMm, formatNumber } = useFormatters();
  const days = advice.forecast.filter(({ date }) => date >= today.date).slice(0, DAY_COUNT);
  if (days.length === 0) return null;
  const totalRainMm = days.reduce((sum, { rainMm }) => sum + Math.round(rainMm ?? 0), 0);
  const rainText =
    totalRainMm > 0 ? t("week.rain", { depth: formatMm(totalRainMm) }) : t("week.noRain");
  const isDateReliable = !queuedChange && today.decision !== "last_watering_unknown";

  return (
    <Card>
      <CardHeading
        title={t("week.title", { count: days.length })}
        detail={days.every(({ rainMm }) => rainMm !== null) ? rainText : undefined}
      />
      <View style={styles.days}>
        {days.map(({ date, rainMm, weatherCode }) => {
          const isWateringDay = isDateReliable && date === today.nextIrrigationDate;
          const icon = isWateringDay ? WATERING_ICON : WEATHER_ICONS[getWeatherKind(weatherCode)];
          const roundedRainMm = Math.round(rainMm ?? 0);
          const label = [
            formatDate(date, "weekdayLong"),
            roundedRainMm > 0 && t("week.rain", { depth: formatMm(roundedRainMm) }),
            isWateringDay && t("figures.next"),
          ];
          return (
            <View
              key={date}
              accessible
              aria-label={label.filter(Boolean).join(", ")}
              style={[styles.day, isWateringDay && styles.wateringDay]}
            >
              <Text
                variant="caption"
                weight="medium"
                color={isWateringDay ? "water" : "text"}
                maxFontSizeMultiplier={1}
              >
                {date === today.date ? t("common:dates.today") : formatDate(date, "weekday")}
              </Text>
              <Icon {...icon} size={24} />
              {roundedRainMm > 0 && (
                <Text variant="caption" weight="semibold" color="water">
                  {formatNumber(roundedRainMm)}
                </Text>
              )}
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  days: { flexDirection: "row", marginHorizontal: -8, marginBottom: -4 },
  day: {
    flexGrow: 1,
    minWidth: 32,
    alignItems: "center",
    gap: 4,
    paddingVertical: 8,
    borderRadius: 14,
  },
  wateringDay: { backgroundColor: theme.colors.waterContainer },
}));

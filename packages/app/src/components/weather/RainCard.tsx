import { Card, Text } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useWeatherFormatters } from "../../hooks/weather/useWeatherFormatters";
import type { RainSummary } from "../../services/weather/rainSummary";
import { ReadAloudButton } from "../ReadAloudButton";
import { RainChart } from "./RainChart";

interface RainCardProps {
  rain: RainSummary;
  today: string;
  /** The past days of an old forecast do not tell what has fallen. */
  isStale: boolean;
}

/** The next rain, above the rain of the last two weeks and of the forecast. */
export function RainCard({ rain, today, isStale }: RainCardProps) {
  const { t } = useTranslation("weather");
  const { formatDayName, formatRain } = useWeatherFormatters();
  const { nextRain, fallenMm, dryDayCount } = rain;
  const caption = nextRain ? t("rain.next") : t("rain.period", { count: rain.forecastDayCount });
  const answer = nextRain
    ? `${formatDayName(nextRain.date, today)}, ${formatRain(nextRain.rainMm)}`
    : t(rain.hasDrizzle ? "rain.drizzle" : "rain.none");
  const facts = [
    !isStale && fallenMm !== null && t("rain.fallen", { rain: formatRain(fallenMm) }),
    !isStale &&
      dryDayCount > 0 &&
      t(rain.isDryCountExact ? "rain.dryDays" : "rain.minDryDays", { count: dryDayCount }),
  ].filter((fact) => fact !== false);
  // With every day's rain unknown, "no rain" would be a guess.
  if (rain.forecastDayCount === 0) return null;

  return (
    <Card>
      <View style={styles.heading}>
        <View accessible style={styles.answer}>
          <Text variant="callout" color="textSecondary">
            {caption}
          </Text>
          <Text variant="title" maxFontSizeMultiplier={1}>
            {answer}
          </Text>
        </View>
        <ReadAloudButton text={[`${caption}: ${answer}`, ...facts].join(". ")} />
      </View>
      <RainChart days={rain.days} today={today} />
      <View style={styles.facts}>
        {facts.map((fact) => (
          <Text key={fact} variant="callout">
            {fact}
          </Text>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: 4 },
  answer: { flex: 1 },
  facts: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: 12 },
});

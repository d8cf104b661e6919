import { Notice, Text } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useWeatherFormatters } from "../../hooks/weather/useWeatherFormatters";
import type { WeatherWarning } from "../../services/weather/forecast";
import { ReadAloudButton } from "../ReadAloudButton";

export const WARNING_ICONS = { storm: "thunderstorm", heavyRain: "rainy" } as const;

interface WarningNoticesProps {
  warnings: readonly WeatherWarning[];
  today: string;
}

/** One notice per type of warning, so that three wet days do not repeat the same advice. */
export function WarningNotices({ warnings, today }: WarningNoticesProps) {
  const { t } = useTranslation("weather");
  const { formatDayPhrase, formatRain, formatWind } = useWeatherFormatters();
  const activeWarnings = warnings.filter(({ date }) => date >= today);

  function formatTitle({ type, date, value }: WeatherWarning): string {
    return t(`warnings.${type}.title`, {
      day: formatDayPhrase(date, today),
      value: type === "storm" ? formatWind(value) : formatRain(value),
    });
  }

  return [...new Set(activeWarnings.map(({ type }) => type))].map((type) => {
    const titles = activeWarnings.filter((warning) => warning.type === type).map(formatTitle);
    const advice = t(`warnings.${type}.advice`);
    return (
      <Notice key={type} tone="danger" icon={WARNING_ICONS[type]} title={titles.join("\n")}>
        <View style={styles.body}>
          <Text variant="callout" style={styles.advice}>
            {advice}
          </Text>
          <ReadAloudButton text={[...titles, advice].join(". ")} variant="surface" />
        </View>
      </Notice>
    );
  });
}

const styles = StyleSheet.create({
  body: { flexDirection: "row", alignItems: "flex-end", gap: 8 },
  advice: { flex: 1, alignSelf: "flex-start" },
});

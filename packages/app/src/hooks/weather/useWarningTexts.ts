import { useTranslation } from "react-i18next";
import { listFirstWarnings, type WeatherWarning } from "../../services/weather/forecast";
import { useWeatherFormatters } from "./useWeatherFormatters";

/** Returns, for each type of warning, a title for each of its days and the first day's action. */
export function useWarningTexts(warnings: readonly WeatherWarning[], today: string) {
  const { t } = useTranslation("weather");
  const { formatDayPhrase, formatRain, formatTemperature, formatWind } = useWeatherFormatters();
  const valueFormatters = {
    storm: formatWind,
    heavyRain: formatRain,
    frost: formatTemperature,
    heat: formatTemperature,
  };

  return listFirstWarnings(warnings).map(({ type, action }) => {
    const titles = warnings
      .filter((warning) => warning.type === type)
      .map(({ date, value }) =>
        t(`warnings.${type}`, {
          day: formatDayPhrase(date, today),
          value: valueFormatters[type](value),
        }),
      );
    return { type, titles, action, speech: [...titles, action].join(". ") };
  });
}

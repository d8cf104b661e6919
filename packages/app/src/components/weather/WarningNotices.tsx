import { Notice } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { useWeatherFormatters } from "../../hooks/weather/useWeatherFormatters";
import { FLAG_APPEARANCES } from "../../services/weather/dayFlags";
import { listFirstWarnings, type WeatherWarning } from "../../services/weather/forecast";
import { SpokenMessage } from "./SpokenMessage";

interface WarningNoticesProps {
  warnings: readonly WeatherWarning[];
  today: string;
}

/** One notice per type of warning, with the action for the first of its days. */
export function WarningNotices({ warnings, today }: WarningNoticesProps) {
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
    return (
      <Notice key={type} {...FLAG_APPEARANCES[type]} title={titles.join("\n")}>
        <SpokenMessage message={action} speech={[...titles, action].join(". ")} />
      </Notice>
    );
  });
}

import type { IconName, Tone } from "@neerbhoomi/ui";
import type { WeatherDay, WeatherWarning } from "./forecast";

type DayFlag = WeatherDay["sprayVerdict"] | WeatherWarning["type"];

/** A flag with the neutral tone is no exception, and is drawn as plain text. */
export const FLAG_APPEARANCES: Record<DayFlag, { icon: IconName; tone: Tone }> = {
  suitable: { icon: "checkmark", tone: "neutral" },
  over: { icon: "time-outline", tone: "neutral" },
  unknown: { icon: "help", tone: "neutral" },
  rain: { icon: "close", tone: "water" },
  wind: { icon: "close", tone: "warning" },
  humidity: { icon: "close", tone: "warning" },
  frost: { icon: "snow", tone: "water" },
  heat: { icon: "thermometer", tone: "warning" },
  heavyRain: { icon: "rainy", tone: "danger" },
  storm: { icon: "thunderstorm", tone: "danger" },
};

/** Every warning rules out spraying, so one flag tells both. */
export function getDayFlag(day: WeatherDay): DayFlag {
  return day.warningTypes[0] ?? day.sprayVerdict;
}

import type { ColorRole, IconName } from "@neerbhoomi/ui";

export const WEATHER_ICONS = {
  clear: { name: "sunny", color: "sun" },
  partlyCloudy: { name: "partly-sunny", color: "sun" },
  cloudy: { name: "cloud", color: "cloud" },
  rain: { name: "rainy", color: "water" },
  snow: { name: "snow", color: "water" },
  thunderstorm: { name: "thunderstorm", color: "water" },
  unknown: { name: "remove", color: "cloud" },
} satisfies Record<string, { name: IconName; color: ColorRole }>;

type WeatherKind = keyof typeof WEATHER_ICONS;

/** The last WMO weather code of each kind. */
const KINDS_BY_MAX_CODE: [number, WeatherKind][] = [
  [1, "clear"],
  [2, "partlyCloudy"],
  [48, "cloudy"],
  [67, "rain"],
  [77, "snow"],
  [82, "rain"],
  [86, "snow"],
  [99, "thunderstorm"],
];

export function getWeatherKind(weatherCode: number | null): WeatherKind {
  if (weatherCode === null) return "unknown";
  return KINDS_BY_MAX_CODE.find(([maxCode]) => weatherCode <= maxCode)?.[1] ?? "unknown";
}

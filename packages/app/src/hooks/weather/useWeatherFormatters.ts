import { useTranslation } from "react-i18next";
import {
  createWeatherFormatters,
  type WeatherFormatters,
} from "../../services/weather/weatherFormatters";
import { useFormatters } from "../useFormatters";

export function useWeatherFormatters(): WeatherFormatters {
  const { t } = useTranslation(["weather", "common"]);
  return createWeatherFormatters(t, useFormatters());
}

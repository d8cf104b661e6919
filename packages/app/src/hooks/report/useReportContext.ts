import type { Field } from "../../services/fields/field";
import { getCalendarDate } from "../../services/calendarDates";
import type { ReportContext } from "../../services/report/reportContext";
import { useCropName } from "../crops/useCropName";
import { useCrops } from "../seasons/useCrops";
import { useSeasonMetrics } from "../seasons/useSeasonMetrics";
import { useUser } from "../session/useUser";
import { useFormatters } from "../useFormatters";
import { useLanguage } from "../useLanguage";
import { useToday } from "../useToday";
import { useWeatherFormatters } from "../weather/useWeatherFormatters";

export function useReportContext(field: Field): ReportContext {
  const formatters = useFormatters();
  const { formatDate, formatTime } = formatters;
  const { cropCode } = field.activeSeason;
  return {
    field,
    language: useLanguage(),
    today: useToday(field.timeZone),
    farmerName: useUser().name,
    crop: useCrops().data?.find(({ code }) => code === cropCode),
    cropName: useCropName()(cropCode),
    seasonMetrics: useSeasonMetrics(),
    format: {
      ...formatters,
      ...useWeatherFormatters(),
      // A report is read on later days, when "Tomorrow" would be wrong.
      formatDay: (date: string) => formatDate(date),
      formatInstant: (instant: string | number) =>
        `${formatDate(getCalendarDate(instant))}, ${formatTime(instant)}`,
    },
  };
}

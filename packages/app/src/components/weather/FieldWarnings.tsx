import { useIsFocused } from "expo-router";
import { useNow } from "../../hooks/useNow";
import { useForecastQuery } from "../../hooks/weather/useForecastQuery";
import type { Field } from "../../services/fields/field";
import { selectCurrentForecast } from "../../services/weather/forecast";
import { WarningNotices } from "./WarningNotices";

/** The field's weather warnings, for a screen that does not show its forecast. */
export function FieldWarnings({ field }: { field: Field }) {
  const { data: forecast } = useForecastQuery(field, useIsFocused());
  const nowMs = useNow();
  if (!forecast) return null;
  const { warnings, now } = selectCurrentForecast(forecast, nowMs);
  return <WarningNotices warnings={warnings} today={now.date} />;
}

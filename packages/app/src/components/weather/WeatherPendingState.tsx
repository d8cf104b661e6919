import { EmptyState } from "@neerbhoomi/ui";
import { useIsFocused } from "expo-router";
import { useTranslation } from "react-i18next";
import { useForecastQuery } from "../../hooks/weather/useForecastQuery";
import type { Field } from "../../services/fields/field";

/** Says why the field has no weather yet. */
export function WeatherPendingState({ field }: { field: Field }) {
  const { t } = useTranslation("weather");
  const isServiceDown = useForecastQuery(field, useIsFocused()).data?.isServiceDown;
  const reason = isServiceDown ? "serviceDown" : "pending";
  return (
    <EmptyState
      icon={isServiceDown ? "cloud-offline" : "partly-sunny"}
      tone={isServiceDown ? "warning" : "water"}
      title={t(`empty.${reason}.title`)}
      message={t(`empty.${reason}.message`)}
    />
  );
}

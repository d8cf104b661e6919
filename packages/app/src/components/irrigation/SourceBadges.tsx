import { Badge } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import { countDaysBetween } from "../../services/calendarDates";
import type { PlanView } from "../../services/irrigation/planView";
import { WrappingRow } from "./WrappingRow";

/** The age of each source of the advice. */
export function SourceBadges({ view: { advice, day } }: { view: PlanView }) {
  const { t } = useTranslation("irrigation");
  const { formatAge, formatPercent } = useFormatters();
  const imageDate = advice.effects.find(({ source }) => source === "satellite")?.date;
  const sensorDate = advice.effects.find(({ source }) => source === "sensor")?.date;
  const { sensorReading, weatherFetchedAt } = advice;
  const isSensorCurrent = sensorDate === day.date;

  return (
    <WrappingRow>
      {imageDate ? (
        <Badge
          icon="planet"
          tone={advice.uniformReason === "old_image" ? "warning" : "primary"}
          label={t("sources.satellite", { count: countDaysBetween(imageDate, day.date) })}
        />
      ) : (
        <Badge icon="planet" label={t("sources.noImage")} />
      )}
      {weatherFetchedAt && (
        <Badge
          icon="partly-sunny"
          tone={advice.isWeatherStale ? "warning" : "primary"}
          label={t("sources.weather", { age: formatAge(weatherFetchedAt) })}
        />
      )}
      {sensorReading && (
        <Badge
          icon="bluetooth"
          tone={isSensorCurrent ? "primary" : "neutral"}
          label={[
            formatPercent(sensorReading.moisturePct),
            ...(isSensorCurrent ? [] : [formatAge(sensorReading.at)]),
          ].join(" · ")}
        />
      )}
    </WrappingRow>
  );
}

import { Badge } from "@neerbhoomi/ui";
import { differenceInHours } from "date-fns/differenceInHours";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import { useNow } from "../../hooks/useNow";
import { countDaysBetween } from "../../services/calendarDates";
import type { PlanView } from "../../services/irrigation/planView";
import { WrappingRow } from "./WrappingRow";

/** The age of each source of the advice. */
export function SourceBadges({ view: { advice, day } }: { view: PlanView }) {
  const { t } = useTranslation("irrigation");
  const { formatAge, formatDuration, formatPercent } = useFormatters();
  const nowMs = useNow();
  const imageDate = advice.effects.find(({ source }) => source === "satellite")?.date;
  const sensorDate = advice.effects.find(({ source }) => source === "sensor")?.date;
  const { sensorReading, weatherFetchedAt } = advice;
  const isSensorCurrent = sensorDate === day.date;

  function formatShortAge(instant: string): string {
    const hourCount = differenceInHours(nowMs, instant);
    if (hourCount < 1) return formatAge(instant);
    if (hourCount < 24) return formatDuration(60 * hourCount);
    return t("sources.days", { count: Math.round(hourCount / 24) });
  }

  return (
    <WrappingRow>
      {imageDate ? (
        <Badge
          icon="planet"
          tone={advice.uniformReason === "old_image" ? "warning" : "primary"}
          label={t("sources.satellite", {
            age: t("sources.days", { count: countDaysBetween(imageDate, day.date) }),
          })}
        />
      ) : (
        <Badge icon="planet" label={t("sources.noImage")} />
      )}
      {weatherFetchedAt && (
        <Badge
          icon="partly-sunny"
          tone={advice.isWeatherStale ? "warning" : "primary"}
          label={t("sources.weather", { age: formatShortAge(weatherFetchedAt) })}
        />
      )}
      {sensorReading?.setAsideReason && (
        <Badge icon="bluetooth" tone="warning" label={t("sources.sensorNotUsed")} />
      )}
      {sensorReading && !sensorReading.setAsideReason && (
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

import { ListGroup, ListRow, SectionTitle } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import type { PlanView } from "../../services/irrigation/planView";
import type { Advice } from "../../services/irrigation/types";

type Effect = Advice["effects"][number];

/** A smaller effect counts as agreement with the estimate. */
const MIN_EFFECT_MM = 0.5;
const SOURCE_ICONS = {
  satellite: { icon: "planet", tone: "primary" },
  sensor: { icon: "bluetooth", tone: "water" },
  soil_check: { icon: "hand-left", tone: "warning" },
  rain: { icon: "rainy", tone: "water" },
  watering: { icon: "water", tone: "water" },
} as const;

function getDirection({ changeMm }: Effect) {
  if (Math.abs(changeMm) < MIN_EFFECT_MM) return "same";
  return changeMm > 0 ? "more" : "less";
}

/** Each source of the advice, with its age and the millimetres by which it changed the need. */
export function ReasonList({ view: { advice, day, dayIndex } }: { view: PlanView }) {
  const { t } = useTranslation("irrigation");
  const { formatAge, formatDate, formatDay, formatMm } = useFormatters();

  function getTitle(effect: Effect): string {
    const { source } = effect;
    if (source === "rain" || source === "watering") return t(`reasons.${source}`);
    return t(`reasons.${source}.${getDirection(effect)}`);
  }

  function getSubtitle({ source, date }: Effect): string {
    const readingTime = source === "sensor" && advice.sensorReading?.at;
    const age = readingTime ? formatAge(readingTime) : formatDay(date, day.date);
    return t(`reasons.origins.${source}`, { age });
  }

  function formatChange(effect: Effect): string {
    if (getDirection(effect) === "same") return formatMm(0);
    return `${effect.changeMm > 0 ? "+" : "−"}${formatMm(Math.abs(effect.changeMm), 0)}`;
  }

  const forecastTitle = day.nextRain
    ? t("reasons.forecastRain", {
        depth: formatMm(day.nextRain.rainMm, 0),
        date: formatDate(day.nextRain.date),
      })
    : t("reasons.forecastDry", { date: formatDate(advice.forecast.at(-1)?.date ?? day.date) });

  return (
    <>
      <SectionTitle>{t("reasons.title")}</SectionTitle>
      <ListGroup>
        {advice.effects.map((effect) => (
          <ListRow
            key={effect.source}
            {...SOURCE_ICONS[effect.source]}
            title={getTitle(effect)}
            subtitle={getSubtitle(effect)}
            value={dayIndex === 0 ? formatChange(effect) : undefined}
          />
        ))}
        {advice.weatherFetchedAt && (
          <ListRow
            icon={day.nextRain ? "rainy" : "partly-sunny"}
            tone="neutral"
            title={forecastTitle}
            subtitle={t("reasons.origins.forecast", { age: formatAge(advice.weatherFetchedAt) })}
          />
        )}
      </ListGroup>
    </>
  );
}

import type { Formatters } from "../../i18n/formatters";
import { describeAdvice, roundLitres, type TextContext } from "./adviceText";

/** Speech engines spell out abbreviations and pause at digit groups, so these avoid both. */
function createSpokenFormatters({ t, format }: TextContext): Formatters {
  function formatDuration(totalMinutes: number): string {
    const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
    return [
      hours > 0 && t("speech.hours", { count: hours }),
      minutes > 0 && t("speech.minutes", { count: minutes }),
    ]
      .filter(Boolean)
      .join(" ");
  }

  const formatLongDate = (date: string) => format.formatDate(date, "long");
  return {
    ...format,
    formatDuration,
    formatDate: formatLongDate,
    formatDay: (date, today) =>
      format.formatDay(date, today).replace(format.formatDate(date), formatLongDate(date)),
    formatMm: (depthMm) => t("speech.mm", { value: Math.round(depthMm) }),
    formatLitres: (litres) => t("speech.litres", { value: roundLitres(litres) }),
  };
}

export function createSpokenAdvice(context: TextContext): string {
  const { status, headline, stats, notes } = describeAdvice({
    ...context,
    format: createSpokenFormatters(context),
  });
  const phrases = [status, headline, ...stats.map(({ label, value }) => `${label}: ${value}`)];
  const sentences = phrases.map((phrase) => (phrase.endsWith("?") ? phrase : `${phrase}.`));
  return [...sentences, ...notes].join(" ").replace(/\s+/g, " ");
}

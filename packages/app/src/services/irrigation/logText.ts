import type { TextContext } from "./adviceText";
import type { LogEntry } from "./logEntries";

/** "Watered 40 mm" or "12 mm of rain" */
export function describeLogEntry(
  { t, format: { formatDuration, formatMm } }: Pick<TextContext, "t" | "format">,
  { kind, record }: LogEntry,
): string {
  if (kind === "rain")
    return record.rainMm ? t("week.rain", { depth: formatMm(record.rainMm) }) : t("week.noRain");
  if (record.durationMinutes)
    return t("log.watering", { amount: formatDuration(record.durationMinutes) });
  return record.mm ? t("log.watering", { amount: formatMm(record.mm) }) : t("log.fullWatering");
}

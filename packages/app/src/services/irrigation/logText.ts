import { formatRunTime, type TextContext } from "./adviceText";
import type { LogEntry } from "./logEntries";

/** "Watered 40 mm" or "12 mm of rain" */
export function describeLogEntry(
  { t, format }: Pick<TextContext, "t" | "format">,
  { kind, record }: LogEntry,
): string {
  const { formatMm } = format;
  if (kind === "rain")
    return record.rainMm ? t("week.rain", { depth: formatMm(record.rainMm) }) : t("week.noRain");
  if (record.durationMinutes)
    return t("log.watering", { amount: formatRunTime({ t, format }, record.durationMinutes) });
  return record.mm ? t("log.watering", { amount: formatMm(record.mm) }) : t("log.fullWatering");
}

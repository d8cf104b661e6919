import { convertToAmount, formatAmount } from "./amounts";
import type { LogEntry } from "./logEntries";
import type { TextContext } from "./planView";
import type { Delivery } from "./types";

/** "Watered 3 inches" or "12 mm of rain" */
export function describeLogEntry(
  { t, format }: Pick<TextContext, "t" | "format">,
  { kind, record }: LogEntry,
  delivery: Delivery | undefined,
): string {
  const { formatDuration, formatMm } = format;
  if (kind === "rain")
    return record.rainMm ? t("week.rain", { depth: formatMm(record.rainMm) }) : t("week.noRain");
  if (record.fillsSoil) return t("log.fullWatering");
  const amount = record.durationMinutes
    ? formatDuration(record.durationMinutes)
    : formatAmount({ t, format }, convertToAmount(record.mm ?? 0, delivery), delivery);
  return t(record.isRoutine ? "log.routine" : "log.watering", { amount });
}

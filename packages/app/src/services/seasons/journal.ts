import type { Schemas } from "@neerbhoomi/api";
import type { LogEntry } from "../irrigation/logEntries";
import type { Rain } from "../irrigation/types";
import type { Season } from "./season";

interface Entry<Kind, Record extends { date: string }> {
  kind: Kind;
  id: string;
  record: Record;
}

export type JournalEntry =
  | LogEntry
  /** From the weather service, where the farmer has not corrected it. */
  | Entry<"reportedRain", Rain>
  | Entry<"soilCheck", Schemas["SoilCheckResponse"]>
  | Entry<"inspection", Schemas["InspectionResponse"]>
  | Entry<"operation", Schemas["OperationResponse"]>
  | Entry<"conversation", { date: string; title: string }>;

export interface JournalMonth {
  /** "YYYY-MM" */
  month: string;
  entries: JournalEntry[];
}

/** A season reaches back to the end of the previous one. `seasons` are newest first. */
export function findSeason(entry: JournalEntry, seasons: readonly Season[]): Season | undefined {
  const { date } = entry.record;
  const candidates = seasons.filter(({ endDate }) => date <= (endDate ?? date));
  const oldest = candidates.at(-1) ?? seasons[0];
  // On the day of a change, only the server knows which came first.
  if (entry.kind !== "watering" || oldest?.endDate !== date) return oldest;
  return candidates.find(({ id }) => id === entry.seasonId) ?? oldest;
}

function listReportedRain(season: Season, entries: readonly JournalEntry[]): JournalEntry[] {
  return (season.record?.rainDays ?? [])
    .filter(({ date }) => !entries.some(({ kind, id }) => kind === "rain" && id === date))
    .map((rain) => ({ kind: "reportedRain", id: rain.date, record: rain }));
}

/** Returns 0 unless each watering is one run with a known time. */
export function sumPumpMinutes(entries: readonly JournalEntry[]): number {
  const durations = entries.flatMap(({ kind, record }) =>
    kind === "watering" ? (!record.isRoutine && record.durationMinutes) || 0 : [],
  );
  return durations.includes(0) ? 0 : durations.reduce((sum, minutes) => sum + minutes, 0);
}

/** Returns the entries of `season`, one of the field's `seasons`, by month and newest first. */
export function listJournalMonths(
  entries: readonly JournalEntry[],
  season: Season,
  seasons: readonly Season[],
): JournalMonth[] {
  const ownEntries = [...entries, ...listReportedRain(season, entries)]
    .filter((entry) => findSeason(entry, seasons)?.id === season.id)
    .sort((first, second) => second.record.date.localeCompare(first.record.date));
  const months = new Set(ownEntries.map(({ record }) => record.date.slice(0, "YYYY-MM".length)));
  return [...months].map((month) => ({
    month,
    entries: ownEntries.filter(({ record }) => record.date.startsWith(month)),
  }));
}

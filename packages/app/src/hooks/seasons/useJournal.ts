import { getCalendarDate } from "../../services/calendarDates";
import type { Field } from "../../services/fields/field";
import { addUnsentRequest, listLogEntries } from "../../services/irrigation/logEntries";
import { EMPTY_PAGE } from "../../services/queue/listUpdates";
import type { JournalEntry } from "../../services/seasons/journal";
import type { QueryState } from "../api/queryState";
import { useApiQuery } from "../api/useApiQuery";
import { useArchive } from "../conversations/useArchive";
import { useUnsentItems } from "../queue/useUnsentItems";
import { useIsOnline } from "../useIsOnline";

interface JournalQuery extends QueryState<JournalEntry[]> {
  /** Offline with a list that is not cached, of which the data holds only the queued entries. */
  isPartial: boolean;
}

/** Returns what happened in the field, in all of its seasons. */
export function useJournal(field: Field): JournalQuery {
  const input = { path: { fieldId: field.id } };
  const options = { fallbackData: EMPTY_PAGE, enabled: field.isOnServer };
  const events = useApiQuery("GET /fields/{fieldId}/irrigation-events", input, options);
  const rains = useApiQuery("GET /fields/{fieldId}/rain-corrections", input, options);
  const soilChecks = useApiQuery("GET /fields/{fieldId}/soil-checks", input, options);
  const inspections = useApiQuery("GET /fields/{fieldId}/inspections", input, options);
  const operations = useApiQuery("GET /fields/{fieldId}/operations", input, options);
  const conversations = useArchive().data ?? [];
  const unsentItems = useUnsentItems();
  const isOnline = useIsOnline();

  const entries: JournalEntry[] = [
    ...listLogEntries(events.data?.items ?? [], rains.data?.items ?? []).map((entry) =>
      addUnsentRequest(entry, field.id, unsentItems),
    ),
    ...(soilChecks.data?.items ?? []).map((record): JournalEntry => ({
      kind: "soilCheck",
      id: record.date,
      record,
    })),
    ...(inspections.data?.items ?? []).map((record): JournalEntry => ({
      kind: "inspection",
      id: record.id,
      record,
    })),
    ...(operations.data?.items ?? []).map((record): JournalEntry => ({
      kind: "operation",
      id: record.id,
      record,
    })),
    ...conversations
      .filter(({ fieldId }) => fieldId === field.id)
      .map(({ id, title, lastTurnAt }): JournalEntry => ({
        kind: "conversation",
        id,
        record: { title, date: getCalendarDate(lastTurnAt, field.timeZone) },
      })),
  ];
  const queries = [events, rains, soilChecks, inspections, operations];
  const dataUpdatedAt = Math.min(...queries.map((query) => query.dataUpdatedAt));
  const isComplete = dataUpdatedAt > 0 || !field.isOnServer;
  return {
    data: isComplete || !isOnline ? entries : undefined,
    isPartial: !isComplete && !isOnline,
    dataUpdatedAt,
    error: queries.find((query) => query.error)?.error ?? null,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}

import { EMPTY_PAGE } from "../../services/queue/listUpdates";
import { isForRecord } from "../../services/queue/writes";
import type { QueryState } from "../api/queryState";
import type { Field } from "../../services/fields/field";
import { listLogEntries, type LogEntry } from "../../services/irrigation/logEntries";
import { useApiQuery } from "../api/useApiQuery";
import { useUnsentItems } from "../queue/useUnsentItems";
import { useIsOnline } from "../useIsOnline";

interface WaterLogQuery extends QueryState<LogEntry[]> {
  /** Offline without a cached log: the data holds only the queued entries. */
  isPartial: boolean;
}

export function useWaterLog(field: Field): WaterLogQuery {
  const input = { path: { fieldId: field.id } };
  const options = { fallbackData: EMPTY_PAGE };
  const events = useApiQuery("GET /fields/{fieldId}/irrigation-events", input, options);
  const rains = useApiQuery("GET /fields/{fieldId}/rain-corrections", input, options);
  const dataUpdatedAt = Math.min(events.dataUpdatedAt, rains.dataUpdatedAt);
  const unsentItems = useUnsentItems();
  const isLoaded = dataUpdatedAt > 0;
  const isPartial = !useIsOnline() && !isLoaded;
  const entries = listLogEntries(events.data?.items ?? [], rains.data?.items ?? []).map(
    (entry) => ({
      ...entry,
      request: unsentItems
        .filter((item) => isForRecord(item, ["fields", field.id, entry.kind, entry.id]))
        .at(-1),
    }),
  );
  return {
    data: isLoaded || isPartial ? entries : undefined,
    isPartial,
    dataUpdatedAt,
    error: events.error ?? rains.error,
    refetch: () => Promise.all([events.refetch(), rains.refetch()]),
  };
}

import type { QueryState } from "../api/queryState";
import type { Field } from "../../services/fields/field";
import { listLogEntries, type LogEntry } from "../../services/irrigation/logEntries";
import { useApiQuery } from "../api/useApiQuery";
import { useIsOnline } from "../useIsOnline";
import { useWaterRequests } from "./useWaterRequests";

interface WaterLogQuery extends QueryState<LogEntry[]> {
  /** Offline without a cached log: the data holds only the queued entries. */
  isPartial: boolean;
}

export function useWaterLog(field: Field): WaterLogQuery {
  const input = { path: { fieldId: field.id } };
  const events = useApiQuery("GET /fields/{fieldId}/irrigation-events", input);
  const rains = useApiQuery("GET /fields/{fieldId}/rain-corrections", input);
  const dataUpdatedAt = Math.min(events.dataUpdatedAt, rains.dataUpdatedAt);
  const requests = useWaterRequests(field.id, dataUpdatedAt);
  const isLoaded = dataUpdatedAt > 0;
  const isPartial = !useIsOnline() && !isLoaded;
  const entries = listLogEntries(events.data?.items ?? [], rains.data?.items ?? [], requests);
  return {
    data: isLoaded || isPartial ? entries : undefined,
    isPartial,
    dataUpdatedAt,
    error: events.error ?? rains.error,
    refetch: () => Promise.all([events.refetch(), rains.refetch()]),
  };
}

import type { Schemas } from "@neerbhoomi/api";
import { EMPTY_PAGE } from "../../services/queue/listUpdates";
import type { QueryState } from "../api/queryState";
import { addSyncState, type Field } from "../../services/fields/field";
import { useApiQuery } from "../api/useApiQuery";
import { useQueue } from "../queue/useQueue";
import { useQueueItems } from "../queue/useQueueItems";

export const POLL_INTERVAL_MS = 15_000;

/** True for a new field, and again after a change of its boundary or crop. */
function isAwaitingFirstImage({ overview }: Schemas["FieldResponse"]): boolean {
  return overview.cloudSituation === "pending";
}

/** Returns the account's fields, oldest first, including changes that wait in the queue. */
export function useFields(): QueryState<Field[]> {
  const { data, dataUpdatedAt, error, refetch } = useApiQuery("GET /fields", undefined, {
    fallbackData: EMPTY_PAGE,
    refetchInterval: ({ state }) =>
      state.data?.items.some(isAwaitingFirstImage) ? POLL_INTERVAL_MS : false,
  });
  const items = useQueueItems(useQueue());
  const fields = data?.items.map((field) => addSyncState(field, items));
  return {
    data: dataUpdatedAt || fields?.length ? fields : undefined,
    dataUpdatedAt,
    error,
    refetch,
  };
}

/** The data is null when the account has no field with `fieldId`. */
export function useField(fieldId: string): QueryState<Field | null> {
  const query = useFields();
  return { ...query, data: query.data && (query.data.find(({ id }) => id === fieldId) ?? null) };
}

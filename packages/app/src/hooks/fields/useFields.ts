import type { Schemas } from "@neerbhoomi/api";
import type { QueryState } from "../api/queryState";
import { getCurrentTime } from "../../services/clock";
import { FIELD_ROUTES, overlayFieldRequests, type Field } from "../../services/fields/field";
import { useApiQuery } from "../api/useApiQuery";
import { useQueuedRequests } from "../queue/useQueuedRequests";

const POLL_INTERVAL_MS = 15_000;
const MAX_POLLED_AGE_MS = 15 * 60_000;

function isAwaitingFirstImage({ overview, createdAt }: Schemas["FieldResponse"]): boolean {
  const ageMs = getCurrentTime() - Date.parse(createdAt);
  return overview.cloudSituation === "pending" && ageMs < MAX_POLLED_AGE_MS;
}

/** Returns the account's fields, oldest first, including changes that wait in the queue. */
export function useFields(): QueryState<Field[]> {
  const { data, dataUpdatedAt, error, refetch } = useApiQuery("GET /fields", undefined, {
    refetchInterval: ({ state }) =>
      state.data?.items.some(isAwaitingFirstImage) ? POLL_INTERVAL_MS : false,
  });
  // Any positive time keeps a delivered field listed until the first list arrives.
  const requests = useQueuedRequests(FIELD_ROUTES, Math.max(dataUpdatedAt, 1));
  const fields = overlayFieldRequests(data?.items ?? [], requests);
  return { data: data || fields.length > 0 ? fields : undefined, dataUpdatedAt, error, refetch };
}

/** The data is null when the account has no field with `fieldId`. */
export function useField(fieldId: string): QueryState<Field | null> {
  const query = useFields();
  return { ...query, data: query.data && (query.data.find(({ id }) => id === fieldId) ?? null) };
}

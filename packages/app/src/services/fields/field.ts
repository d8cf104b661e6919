import type { Schemas } from "@neerbhoomi/api";
import { listUnsentItems } from "../queue/pendingChanges";
import { hasRoute, type QueuedRequest, type QueueItem } from "../queue/queuedRequests";

/** A field as the server has it, with the changes that are still in the queue. */
export type Field = Omit<Schemas["FieldResponse"], "userId"> & {
  /** False while only the queue has the field. It then has no zones, and its routes answer 404. */
  isOnServer: boolean;
  /** Covers the field and every record under it. */
  syncStatus: "synced" | "pending" | "rejected";
  /** What the field's form has to correct. */
  rejectedRequest?: QueuedRequest<"POST /fields" | "PATCH /fields/{fieldId}">;
};

export function addSyncState(field: Schemas["FieldResponse"], items: readonly QueueItem[]): Field {
  const unsentItems = listUnsentItems(items, ["fields", field.id]);
  const rejectedItems = unsentItems.filter(({ status }) => status === "rejected");
  const unsentStatus = rejectedItems.length > 0 ? "rejected" : "pending";
  return {
    ...field,
    isOnServer: !unsentItems.some((item) => hasRoute(item, "POST /fields")),
    syncStatus: unsentItems.length > 0 ? unsentStatus : "synced",
    rejectedRequest: rejectedItems.find(
      (item) => hasRoute(item, "POST /fields") || hasRoute(item, "PATCH /fields/{fieldId}"),
    ),
  };
}

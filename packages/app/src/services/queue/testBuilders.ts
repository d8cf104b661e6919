import type { QueueItem, WriteRoute } from "./queuedRequests";

/** Returns a pending request of the field with the id "field". */
export function buildItem(route: WriteRoute, changes: Partial<QueueItem> = {}): QueueItem {
  const path = { fieldId: "field", ...changes.path };
  return { id: route, route, status: "pending", createdAt: 0, ...changes, path };
}

import type { QueryKey } from "@tanstack/react-query";
import { getQueryInput } from "../api/apiQuery";
import type { QueueItem } from "./queuedRequests";
import type { CachedData, QueryName, RecordKey } from "./writeDeclaration";
import { getDeclaration, getFieldId, isWithinRecord } from "./writes";

/** Returns the pending and rejected items of the record with `key` and of its descendants. */
export function listUnsentItems(items: readonly QueueItem[], key: RecordKey = []): QueueItem[] {
  return items.filter((item) => item.status !== "delivered" && isWithinRecord(item, key));
}

/** Returns the items whose effect is missing from data that was fetched at `dataUpdatedAt`. */
export function listItemsSince(items: readonly QueueItem[], dataUpdatedAt: number): QueueItem[] {
  return items.filter((item) => (item.deliveredAt ?? Infinity) >= dataUpdatedAt);
}

/** An item or a query outside any field concerns every field. */
export function concernsField(item: QueueItem, fieldId: string | number | undefined): boolean {
  const itemFieldId = getFieldId(item);
  return !fieldId || !itemFieldId || itemFieldId === fieldId;
}

/** Returns `data` of the query with `queryKey` as it will be once `items` have been delivered. */
export function applyPendingChanges<Name extends QueryName>(
  items: readonly QueueItem[],
  queryKey: readonly [Name, ...unknown[]],
  data: CachedData[Name],
  dataUpdatedAt: number,
): CachedData[Name] {
  const fieldId = getQueryInput(queryKey).path?.fieldId;
  return listItemsSince(items, dataUpdatedAt).reduce((result, item) => {
    const { updates, isShownWhenRejected } = getDeclaration(item);
    const update = updates[queryKey[0]];
    const isShown = item.status !== "rejected" || isShownWhenRejected;
    return update && isShown && concernsField(item, fieldId) ? update(result, item) : result;
  }, data);
}

export function invalidatesQuery(item: QueueItem, queryKey: QueryKey): boolean {
  const { invalidates } = getDeclaration(item);
  const names = typeof invalidates === "function" ? invalidates(item) : invalidates;
  const isNamed = names === "all" || names.some((name) => name === queryKey[0]);
  return isNamed && concernsField(item, getQueryInput(queryKey).path?.fieldId);
}

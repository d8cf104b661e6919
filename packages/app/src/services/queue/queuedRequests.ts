import {
  resolveRoute,
  type AnyRequestInput,
  type ErrorDescription,
  type RequestInput,
  type Route,
} from "@neerbhoomi/api";

export type WriteRoute = Exclude<Route, `GET ${string}`>;

interface DeliveryState {
  id: string;
  status: "pending" | "rejected" | "delivered";
  /** Why the server rejected the request. */
  error?: ErrorDescription;
  /** Epoch milliseconds on the phone's clock, like `dataUpdatedAt` of a query. */
  createdAt: number;
  deliveredAt?: number;
}

export interface QueueItem extends DeliveryState, AnyRequestInput {
  route: string;
}

/** A queue item whose `route` narrows the types of its `path` and `body`. */
export type QueuedRequest<R extends WriteRoute = WriteRoute> = R extends unknown
  ? DeliveryState & { route: R } & RequestInput<R>
  : never;

export function getMethod(item: QueueItem): string {
  return resolveRoute(item.route, item.path).method;
}

/** Returns the URL of the record that `item` creates, changes or deletes. */
function getRecordUrl(item: QueueItem): string {
  const { method, url } = resolveRoute(item.route, item.path);
  if (method !== "POST") return url;
  return `${url}/${item.body && "id" in item.body ? String(item.body.id) : item.id}`;
}

function isWithinRecord(item: QueueItem, parent: QueueItem): boolean {
  return `${getRecordUrl(item)}/`.startsWith(`${getRecordUrl(parent)}/`);
}

/** Returns the later, undelivered items that need the record that `item` creates. */
export function listDependents(items: readonly QueueItem[], item: QueueItem): QueueItem[] {
  if (!["POST", "PUT"].includes(getMethod(item))) return [];
  return items
    .slice(items.indexOf(item) + 1)
    .filter((later) => later.status !== "delivered" && isWithinRecord(later, item));
}

/** Returns the rejected items and the items that they hold back. */
function listBlocked(items: readonly QueueItem[]): QueueItem[] {
  return items
    .filter((item) => item.status === "rejected")
    .flatMap((item) => [item, ...listDependents(items, item)]);
}

export function findNextDeliverable(items: readonly QueueItem[]): QueueItem | undefined {
  const blocked = listBlocked(items);
  return items.find((item) => item.status === "pending" && !blocked.includes(item));
}

/** Drops the blocked items whose record a later item deletes: nothing is left to correct. */
export function dropObsoleteItems(items: readonly QueueItem[]): QueueItem[] {
  const obsolete = listBlocked(items).filter((item) =>
    items
      .slice(items.indexOf(item) + 1)
      .some((later) => getMethod(later) === "DELETE" && isWithinRecord(item, later)),
  );
  return items.filter((item) => !obsolete.includes(item));
}

/** Appends `newItem`. If it corrects a rejected item, that item is removed. */
export function addItem(items: readonly QueueItem[], newItem: QueueItem): QueueItem[] {
  const corrected = items.find(
    (item) =>
      item.status === "rejected" &&
      item.route === newItem.route &&
      getRecordUrl(item) === getRecordUrl(newItem),
  );
  // A corrected creation must stay ahead of the items that it held back.
  if (corrected && listDependents(items, corrected).length > 0) {
    return items.map((item) => (item === corrected ? newItem : item));
  }
  return [...items.filter((item) => item !== corrected), newItem];
}

/** Returns the items of `routes` whose effect is missing from data fetched at `dataUpdatedAt`. */
export function selectUnreflected<R extends WriteRoute>(
  items: readonly QueueItem[],
  routes: readonly R[],
  dataUpdatedAt: number,
): QueuedRequest<R>[] {
  const selected: unknown[] = items.filter(
    (item) =>
      routes.some((route) => route === item.route) &&
      (item.deliveredAt ?? Infinity) >= dataUpdatedAt,
  );
  return selected as QueuedRequest<R>[];
}

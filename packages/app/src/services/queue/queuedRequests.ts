import type { AnyRequestInput, ErrorDescription, RequestInput, Route } from "@neerbhoomi/api";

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
  return item.route.slice(0, item.route.indexOf(" "));
}

export function hasRoute<R extends WriteRoute>(
  item: QueueItem,
  route: R,
): item is QueueItem & QueuedRequest<R> {
  return item.route === route;
}

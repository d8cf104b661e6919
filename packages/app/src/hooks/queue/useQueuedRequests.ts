import {
  selectUnreflected,
  type QueuedRequest,
  type WriteRoute,
} from "../../services/queue/queuedRequests";
import { useQueue } from "./useQueue";
import { useQueueItems } from "./useQueueItems";

/**
 * Returns, in order, the requests of `routes` to overlay on data fetched at `dataUpdatedAt`.
 * Without data, those are the undelivered ones. Overlay by record id: after a lost reply, the
 * data can already hold the record of a pending request.
 */
export function useQueuedRequests<R extends WriteRoute>(
  routes: readonly R[],
  dataUpdatedAt?: number,
): QueuedRequest<R>[] {
  return selectUnreflected(useQueueItems(useQueue()), routes, dataUpdatedAt || Infinity);
}

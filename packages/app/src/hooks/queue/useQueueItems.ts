import { useSyncExternalStore } from "react";
import type { QueueItem } from "../../services/queue/queuedRequests";
import type { RequestQueue } from "../../services/queue/requestQueue";

type QueueStore = Pick<RequestQueue, "subscribe" | "getItems">;

const NO_ITEMS: readonly QueueItem[] = [];
const emptyQueue: QueueStore = { subscribe: () => () => {}, getItems: () => NO_ITEMS };

export function useQueueItems(queue: QueueStore = emptyQueue): readonly QueueItem[] {
  return useSyncExternalStore(queue.subscribe, queue.getItems);
}

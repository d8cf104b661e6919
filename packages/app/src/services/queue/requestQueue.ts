import { ApiError, type AnyRequestInput, type ApiClient, type RequestInput } from "@neerbhoomi/api";
import { createListeners } from "../listeners";
import type { KeyValueStoreService } from "../platform/keyValueStore";
import { readJson, trySetItem } from "../storedJson";
import { dropObsoleteItems, findNextDeliverable, listDependents } from "./deliveryOrder";
import { getMethod, type QueueItem } from "./queuedRequests";
import type { DeclaredRoute } from "./writes";

const STORAGE_KEY = "requestQueue";
const MIN_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;
/** A request that keeps causing HTTP 500 is rejected, so that it does not block the queue. */
const MAX_INTERNAL_ERRORS = 5;
/** Delivered items are overlaid on cached data until that data is fetched again. */
const MAX_DELIVERED_ITEMS = 50;

export interface RequestQueue {
  /**
   * Stores a request, starts its delivery and returns the item's id. The request must be
   * idempotent. It corrects a rejected request with the same route and record.
   */
  enqueue<R extends DeclaredRoute>(route: R, input: RequestInput<R>): string;
  /** Adds a write that the server has made in a call, so that cached data shows it too. */
  addDelivered(route: string, input: AnyRequestInput): void;
  /** Removes an item and the items that depend on it. To undo a write, enqueue its inverse. */
  discard(itemId: string): void;
  /** Sends a rejected item again, unchanged. */
  retry(itemId: string): void;
  /** Delivers in order, and resolves when nothing more can be delivered now. */
  flush(): Promise<void>;
  /** Enables delivery. Returns the function that disables it. */
  start(): () => void;
  getItems(): readonly QueueItem[];
  /** Returns the newest pending item that only memory holds, because the storage is full. */
  findUnstoredItem(): QueueItem | undefined;
  subscribe(listener: () => void): () => void;
}

interface RequestQueueOptions {
  storage: Pick<KeyValueStoreService, "getItem" | "setItem">;
  send: ApiClient["send"];
  createId: () => string;
  /** Follows a rejection too, which often means that another phone has changed the record. */
  onSettled: (item: QueueItem) => void;
}

/** Creates the durable, ordered queue through which an account's changes reach the server. */
export function createRequestQueue({
  storage,
  send,
  createId,
  onSettled,
}: RequestQueueOptions): RequestQueue {
  const listeners = createListeners();
  // After the phone's clock has been set back, no fetch would be newer than such a delivery.
  let items = (readJson<QueueItem[]>(storage, STORAGE_KEY) ?? []).filter(
    ({ deliveredAt = 0 }) => deliveredAt <= Date.now(),
  );
  let storedItems = items;
  let isStarted = false;
  let delivery: Promise<void> = Promise.resolve();
  let isFlushWaiting = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  /** By item object, so that the count starts again after `retry`. */
  const internalErrorCounts = new WeakMap<QueueItem, number>();

  function saveItems(newItems: QueueItem[]): void {
    const expired = newItems
      .filter((item) => item.status === "delivered")
      .slice(0, -MAX_DELIVERED_ITEMS);
    items = dropObsoleteItems(newItems).filter((item) => !expired.includes(item));
    if (trySetItem(storage, STORAGE_KEY, JSON.stringify(items))) storedItems = items;
    listeners.notify();
  }

  function updateItem(itemId: string, changes: Partial<QueueItem>): void {
    saveItems(items.map((item) => (item.id === itemId ? { ...item, ...changes } : item)));
  }

  /** Returns the changes to `item`, or null when it has to be sent again later. */
  async function sendItem(item: QueueItem): Promise<Partial<QueueItem> | null> {
    try {
      await send(item.route, item);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const internalErrorCount =
        (internalErrorCounts.get(item) ?? 0) + Number(error.status === 500);
      internalErrorCounts.set(item, internalErrorCount);
      // After a 401, the item waits for the account's next sign-in.
      const canSucceedLater = error.isRetryable || error.status === 401;
      if (canSucceedLater && internalErrorCount < MAX_INTERNAL_ERRORS) return null;
      const isAlreadyDeleted = error.status === 404 && getMethod(item) === "DELETE";
      if (!isAlreadyDeleted)
        return { status: "rejected", error: { code: error.code, details: error.details } };
    }
    return { status: "delivered", deliveredAt: Date.now() };
  }

  async function deliverItems(): Promise<void> {
    isFlushWaiting = false;
    clearTimeout(retryTimer);
    if (isStarted && items !== storedItems) saveItems(items);
    for (
      let item = findNextDeliverable(items);
      item && isStarted;
      item = findNextDeliverable(items)
    ) {
      const changes = await sendItem(item);
      // A later session of this account may own the storage by now.
      if (!isStarted) return;
      if (!changes) {
        retryTimer = setTimeout(
          flush,
          Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS),
        );
        failureCount += 1;
        return;
      }
      failureCount = 0;
      updateItem(item.id, changes);
      onSettled(item);
    }
  }

  /** One pass runs at a time, and at most one more waits behind it. */
  function flush(): Promise<void> {
    if (!isFlushWaiting) delivery = delivery.then(deliverItems, deliverItems);
    isFlushWaiting = true;
    return delivery;
  }

  return {
    enqueue(route, input) {
      const id = createId();
      const request = input as AnyRequestInput;
      saveItems([...items, { ...request, id, route, status: "pending", createdAt: Date.now() }]);
      void flush();
      return id;
    },
    addDelivered(route, input) {
      const times = { createdAt: Date.now(), deliveredAt: Date.now() };
      const item: QueueItem = { ...input, ...times, id: createId(), route, status: "delivered" };
      saveItems([...items, item]);
      onSettled(item);
    },
    discard(itemId) {
      const discarded = items
        .filter((item) => item.id === itemId)
        .flatMap((item) => [item, ...listDependents(items, item)]);
      saveItems(items.filter((item) => !discarded.includes(item)));
    },
    retry(itemId) {
      updateItem(itemId, { status: "pending", error: undefined });
      void flush();
    },
    start() {
      isStarted = true;
      void flush();
      return () => {
        isStarted = false;
        clearTimeout(retryTimer);
      };
    },
    flush,
    getItems: () => items,
    findUnstoredItem: () =>
      items
        .filter(
          ({ id, status }) => status === "pending" && !storedItems.some((item) => item.id === id),
        )
        .at(-1),
    subscribe: listeners.subscribe,
  };
}

import { ApiError, type AnyRequestInput, type ResponseBody } from "@neerbhoomi/api";
import {
  dehydrate,
  focusManager,
  hydrate,
  onlineManager,
  QueryClient,
  type DehydratedState,
  type Query,
} from "@tanstack/react-query";
import type { KeyValueStoreService } from "../platform/keyValueStore";
import { readJson } from "../storedJson";

declare module "@tanstack/react-query" {
  interface Register {
    /** `isPersisted: false` keeps short-lived results, such as a search, out of the offline cache. */
    queryMeta: { isPersisted?: boolean };
  }
}

const STORAGE_KEY = "queryCache";
/** Increment when the app can no longer display the replies that an earlier version cached. */
const CACHE_VERSION = 1;
const SAVE_DELAY_MS = 500;
const STALE_TIME_MS = 60_000;
export const RECOVERY_INTERVAL_MS = 30_000;
const MAX_PERSISTED_AGE_MS = 90 * 24 * 60 * 60_000;

function shouldRetry(failureCount: number, error: Error): boolean {
  const isRetryable = error instanceof ApiError && error.isRetryable && error.code !== "timeout";
  return isRetryable && failureCount < 1 && onlineManager.isOnline();
}

export function createQueryClient(): QueryClient {
  // "always": without a network a request fails at once; paused, it would leave a spinner running.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: "always",
        refetchOnReconnect: true,
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        retry: shouldRetry,
      },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

/** Data is kept after a failed refetch too: that is when it is needed. */
function shouldPersistQuery({ state, meta }: Query): boolean {
  return (
    meta?.isPersisted !== false &&
    state.data !== undefined &&
    Date.now() - state.dataUpdatedAt < MAX_PERSISTED_AGE_MS
  );
}

/** The field list also shows a deletion that another phone has made. */
function belongsToDeletedField(queryClient: QueryClient, { queryKey }: Query): boolean {
  const fieldId = (queryKey[1] as AnyRequestInput | undefined)?.path?.fieldId;
  const fields = queryClient.getQueryData<ResponseBody<"GET /fields">>(["GET /fields", {}])?.items;
  if (!fieldId || !fields) return false;
  return !fields.some(({ id }) => id === fieldId);
}

/** Replaces the content of `queryClient` with the cache in `storage`. */
export function restoreQueryCache(queryClient: QueryClient, storage: KeyValueStoreService): void {
  queryClient.getQueryCache().clear();
  const persisted = readJson<{ version: number; state: DehydratedState }>(storage, STORAGE_KEY);
  if (persisted?.version === CACHE_VERSION) hydrate(queryClient, persisted.state);
  // After the phone's clock has been set back, data from its future would never become stale.
  void queryClient.invalidateQueries({
    predicate: ({ state }) => state.dataUpdatedAt > Date.now(),
  });
}

export function eraseQueryCache(storage: KeyValueStoreService): void {
  storage.removeItem(STORAGE_KEY);
}

/** Keeps `storage` up to date with `queryClient`. The returned function writes once more and stops. */
export function persistQueryCache(
  queryClient: QueryClient,
  storage: KeyValueStoreService,
): () => void {
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  function savePendingChanges(): void {
    if (saveTimer === undefined) return;
    clearTimeout(saveTimer);
    saveTimer = undefined;
    const state = dehydrate(queryClient, {
      shouldDehydrateQuery: (query) =>
        shouldPersistQuery(query) && !belongsToDeletedField(queryClient, query),
    });
    storage.setItem(STORAGE_KEY, JSON.stringify({ version: CACHE_VERSION, state }));
  }

  const unsubscribeFromCache = queryClient.getQueryCache().subscribe((event) => {
    if (event.type === "updated" || event.type === "removed") {
      saveTimer ??= setTimeout(savePendingChanges, SAVE_DELAY_MS);
    }
  });
  // Timers do not run in the background, where the system can end the app.
  const unsubscribeFromFocus = focusManager.subscribe(savePendingChanges);
  return () => {
    unsubscribeFromCache();
    unsubscribeFromFocus();
    savePendingChanges();
  };
}

/** Refetches after a write. A reply that is in flight may predate the write, so it is dropped. */
export async function refreshQueries(queryClient: QueryClient): Promise<void> {
  await queryClient.cancelQueries({ predicate: (query) => !query.isStatic() });
  await queryClient.invalidateQueries();
}

function hasOutdatedData({ state: { data, error } }: Query): boolean {
  return data !== undefined && error instanceof ApiError && error.isRetryable;
}

/** Keeps refetching outdated data, since no event on the phone signals the server's recovery. */
export function startQueryRecovery(queryClient: QueryClient): () => void {
  const timer = setInterval(() => {
    if (!focusManager.isFocused() || !onlineManager.isOnline()) return;
    void queryClient.refetchQueries({
      type: "active",
      fetchStatus: "idle",
      predicate: hasOutdatedData,
    });
  }, RECOVERY_INTERVAL_MS);
  return () => clearInterval(timer);
}

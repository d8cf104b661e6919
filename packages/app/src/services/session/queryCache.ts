import { ApiError } from "@neerbhoomi/api";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { hydrate, onlineManager, QueryClient, type Query } from "@tanstack/react-query";
import {
  persistQueryClientSubscribe,
  type PersistedClient,
} from "@tanstack/react-query-persist-client";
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
const CACHE_VERSION = "1";
const STALE_TIME_MS = 60_000;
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

/** Replaces the content of `queryClient` with the cache in `storage`. */
export function restoreQueryCache(queryClient: QueryClient, storage: KeyValueStoreService): void {
  queryClient.getQueryCache().clear();
  const persisted = readJson<PersistedClient>(storage, STORAGE_KEY);
  if (persisted?.buster === CACHE_VERSION) hydrate(queryClient, persisted.clientState);
}

/** Writes each change of `queryClient` to `storage` until the returned function is called. */
export function persistQueryCache(
  queryClient: QueryClient,
  storage: KeyValueStoreService,
): () => void {
  let isStopped = false;
  const persister = createAsyncStoragePersister({
    key: STORAGE_KEY,
    // Writes are throttled, so one can be due after the account has signed out.
    storage: { ...storage, setItem: (key, value) => isStopped || storage.setItem(key, value) },
  });
  const unsubscribe = persistQueryClientSubscribe({
    queryClient,
    persister,
    buster: CACHE_VERSION,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  });
  return () => {
    isStopped = true;
    unsubscribe();
  };
}

/** Refetches after a write. A reply that is in flight may predate the write, so it is dropped. */
export async function refreshQueries(queryClient: QueryClient): Promise<void> {
  await queryClient.cancelQueries({ type: "active", predicate: (query) => !query.isStatic() });
  await queryClient.invalidateQueries();
}

import { ApiError } from "@neerbhoomi/api";
import { focusManager, onlineManager, QueryClient, type Query } from "@tanstack/react-query";
import { changesPumpTurns } from "../farm/sharedPumpQueries";
import { invalidatesQuery } from "../queue/pendingChanges";
import type { QueueItem } from "../queue/queuedRequests";
import type { StoredCache } from "./queryCache";

declare module "@tanstack/react-query" {
  interface Register {
    /** `isPersisted: false` keeps short-lived results, such as a search, out of the offline cache. */
    queryMeta: { isPersisted?: boolean };
  }
}

const STALE_TIME_MS = 60_000;
export const RECOVERY_INTERVAL_MS = 30_000;

function shouldRetry(failureCount: number, error: Error): boolean {
  const isRetryable = error instanceof ApiError && error.isRetryable && error.code !== "timeout";
  return isRetryable && failureCount < 1 && onlineManager.isOnline();
}

/** `getStoredCache` returns the cache of the account that is signed in, if there is one. */
export function createQueryClient(getStoredCache: () => StoredCache | undefined): QueryClient {
  const findCache = ({ meta }: Query) =>
    meta?.isPersisted === false ? undefined : getStoredCache();
  // "always": without a network a request fails at once; paused, it would leave a spinner running.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: "always",
        refetchOnReconnect: true,
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        retry: shouldRetry,
        persister: (queryFn, context, query) =>
          findCache(query)?.fetchAndStore(queryFn, context, query) ?? queryFn(context),
      },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
  queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type === "added") findCache(query)?.restoreQuery(query);
  });
  return queryClient;
}

/**
 * Refetches what `item` changed, or without it everything. A reply that is in flight may predate
 * the write, so it is dropped.
 */
export async function refreshQueries(queryClient: QueryClient, item?: QueueItem): Promise<void> {
  const predicate = (query: Query) =>
    !query.isStatic() &&
    (!item ||
      invalidatesQuery(item, query.queryKey) ||
      changesPumpTurns(queryClient, item, query.queryKey));
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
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

import { useInfiniteQuery } from "@tanstack/react-query";
import { getCurrentTime } from "../../services/clock";
import { applyPendingChanges } from "../../services/queue/pendingChanges";
import type { QueryState } from "../api/queryState";
import {
  searchArchive,
  type HistoryFilter,
  type HistoryItem,
} from "../../services/conversations/archiveSearch";
import { useApi } from "../api/useApi";
import { useQueue } from "../queue/useQueue";
import { useQueueItems } from "../queue/useQueueItems";
import { useIsOnline } from "../useIsOnline";
import { useArchive } from "./useArchive";

interface History {
  query: QueryState<HistoryItem[]>;
  isLoadingMore: boolean;
  loadMore: () => void;
  deleteAll: () => void;
}

/** Returns the conversations that match `filter`: the server's, or until then the phone's. */
export function useHistory(filter: HistoryFilter): History {
  const api = useApi();
  const queue = useQueue();
  const isOnline = useIsOnline();
  const archive = useArchive();
  const pages = useInfiniteQuery({
    queryKey: ["GET /conversations", "pages", filter],
    queryFn: async ({ pageParam, signal }) => {
      // Each page has its own time: a further page renews dataUpdatedAt, but not the earlier pages.
      const requestedAt = Date.now();
      const query = { ...filter, cursor: pageParam };
      return { ...(await api.request("GET /conversations", { query }, { signal })), requestedAt };
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    gcTime: 0,
    meta: { isPersisted: false },
  });
  const queueItems = useQueueItems(queue);

  function selectItems(): HistoryItem[] | undefined {
    if (pages.data) {
      return pages.data.pages.flatMap(
        (page) =>
          applyPendingChanges(queueItems, ["GET /conversations"], page, page.requestedAt).items,
      );
    }
    const items = archive.data && searchArchive(archive.data, filter);
    // The server searches more, so it is too early to say that nothing matches.
    return items?.length === 0 && pages.isPending && isOnline ? undefined : items;
  }
  const items = selectItems();

  function deleteAll() {
    // A filter can hide conversations that the archive lacks, and the clock can lag a minute.
    const knownTimes = [...(archive.data ?? []), ...(items ?? [])].map((item) => item.lastTurnAt);
    const times = [new Date(getCurrentTime()).toISOString(), ...knownTimes];
    const until = times.sort((first, second) => Date.parse(first) - Date.parse(second)).at(-1);
    queue.enqueue("DELETE /conversations", { query: { until } });
  }

  return {
    query: {
      data: items,
      dataUpdatedAt: pages.dataUpdatedAt || archive.dataUpdatedAt,
      error: pages.error,
      refetch: () => Promise.all([pages.refetch(), archive.refetch()]),
    },
    isLoadingMore: pages.isFetchingNextPage,
    loadMore: () => pages.hasNextPage && !pages.isFetching && void pages.fetchNextPage(),
    deleteAll,
  };
}

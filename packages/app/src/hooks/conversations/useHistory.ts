import { useInfiniteQuery } from "@tanstack/react-query";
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
    queryFn: ({ pageParam, signal }) =>
      api.request("GET /conversations", { query: { ...filter, cursor: pageParam } }, { signal }),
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
          applyPendingChanges(queueItems, ["GET /conversations"], page, pages.dataUpdatedAt).items,
      );
    }
    const items = archive.data && searchArchive(archive.data, filter);
    // The server searches more, so it is too early to say that nothing matches.
    return items?.length === 0 && pages.isPending && isOnline ? undefined : items;
  }
  const items = selectItems();

  function deleteAll() {
    const times = [...(archive.data ?? []), ...(items ?? [])].map((item) => item.lastTurnAt);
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

import { useInfiniteQuery } from "@tanstack/react-query";
import type { QueryState } from "../api/queryState";
import {
  searchArchive,
  type HistoryFilter,
  type HistoryItem,
} from "../../services/conversations/archiveSearch";
import { CONVERSATION_ROUTES, isDeleted } from "../../services/conversations/conversationOverlay";
import { useApi } from "../api/useApi";
import { useQueue } from "../queue/useQueue";
import { useQueuedRequests } from "../queue/useQueuedRequests";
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
  const requests = useQueuedRequests(CONVERSATION_ROUTES, pages.dataUpdatedAt);

  function selectItems(): HistoryItem[] | undefined {
    if (pages.data) {
      const items = pages.data.pages.flatMap((page) => page.items);
      return items.filter((item) => !isDeleted(item, requests));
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

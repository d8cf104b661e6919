import { ApiError } from "@neerbhoomi/api";
import { applyPendingChanges } from "../../services/queue/pendingChanges";
import type { QueryState } from "../api/queryState";
import type { Conversation } from "../../services/conversations/archive";
import { useApiQuery } from "../api/useApiQuery";
import { useQueue } from "../queue/useQueue";
import { useQueueItems } from "../queue/useQueueItems";
import { useArchive } from "./useArchive";

/** Returns the server's transcript, or until then the phone's. The data is null once deleted. */
export function useConversation(conversationId: string): QueryState<Conversation | null> {
  const archive = useArchive();
  const { data, dataUpdatedAt, error, refetch } = useApiQuery(
    "GET /conversations/{conversationId}",
    { path: { conversationId } },
    { gcTime: 0, meta: { isPersisted: false } },
  );
  const items = useQueueItems(useQueue());

  if (error instanceof ApiError && error.status === 404) {
    return { data: null, dataUpdatedAt: 0, error: null, refetch };
  }
  if (data) {
    const [conversation] = applyPendingChanges(
      items,
      ["conversationArchive"],
      [data],
      dataUpdatedAt,
    );
    return { data: conversation ?? null, dataUpdatedAt, error, refetch };
  }
  const archived = archive.data?.find(({ id }) => id === conversationId);
  return { data: archived, dataUpdatedAt: archive.dataUpdatedAt, error, refetch };
}

import { ApiError } from "@neerbhoomi/api";
import type { QueryState } from "../api/queryState";
import type { Conversation } from "../../services/conversations/archive";
import {
  CONVERSATION_ROUTES,
  overlayConversationRequests,
} from "../../services/conversations/conversationOverlay";
import { useApiQuery } from "../api/useApiQuery";
import { useQueuedRequests } from "../queue/useQueuedRequests";
import { useArchive } from "./useArchive";

/** Returns the server's transcript, or until then the phone's. The data is null once deleted. */
export function useConversation(conversationId: string): QueryState<Conversation | null> {
  const archive = useArchive();
  const { data, dataUpdatedAt, error, refetch } = useApiQuery(
    "GET /conversations/{conversationId}",
    { path: { conversationId } },
    { gcTime: 0, meta: { isPersisted: false } },
  );
  const requests = useQueuedRequests(CONVERSATION_ROUTES, dataUpdatedAt);

  if (error instanceof ApiError && error.status === 404) {
    return { data: null, dataUpdatedAt: 0, error: null, refetch };
  }
  if (data) {
    return {
      data: overlayConversationRequests([data], requests)[0] ?? null,
      dataUpdatedAt,
      error,
      refetch,
    };
  }
  const archived = archive.data?.find(({ id }) => id === conversationId);
  return { data: archived, dataUpdatedAt: archive.dataUpdatedAt, error, refetch };
}

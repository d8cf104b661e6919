import { useQuery } from "@tanstack/react-query";
import type { QueryState } from "../api/queryState";
import { createArchiveQuery, type Conversation } from "../../services/conversations/archive";
import {
  CONVERSATION_ROUTES,
  overlayConversationRequests,
} from "../../services/conversations/conversationOverlay";
import { useQueuedRequests } from "../queue/useQueuedRequests";
import { useSession } from "../session/useSession";

/** Returns the transcripts on the phone, including changes that wait in the queue. */
export function useArchive(): QueryState<Conversation[]> {
  const { api, storage } = useSession();
  const { data, dataUpdatedAt, error, refetch } = useQuery(createArchiveQuery(api, storage));
  const requests = useQueuedRequests(CONVERSATION_ROUTES, dataUpdatedAt);
  const conversations = data && overlayConversationRequests(data.conversations, requests);
  return { data: conversations, dataUpdatedAt, error, refetch };
}

import { useQuery } from "@tanstack/react-query";
import type { QueryState } from "../../components/query/QueryView";
import {
  readArchive,
  readSyncTime,
  synchronizeArchive,
  type Archive,
  type Conversation,
} from "../../services/conversations/archive";
import {
  CONVERSATION_ROUTES,
  overlayConversationRequests,
} from "../../services/conversations/conversationOverlay";
import { useQueuedRequests } from "../queue/useQueuedRequests";
import { useSession } from "../session/useSession";

/** Returns the transcripts on the phone, including changes that wait in the queue. */
export function useArchive(): QueryState<Conversation[]> {
  const { api, storage } = useSession();
  const { data, dataUpdatedAt, error, refetch } = useQuery({
    queryKey: ["conversationArchive"],
    queryFn: ({ client, queryKey, signal }) =>
      synchronizeArchive(api, storage, client.getQueryData<Archive>(queryKey), signal),
    initialData: () => readArchive(storage),
    initialDataUpdatedAt: () => readSyncTime(storage),
    structuralSharing: false,
    meta: { isPersisted: false },
  });
  const requests = useQueuedRequests(CONVERSATION_ROUTES, dataUpdatedAt);
  const conversations = data && overlayConversationRequests(data.conversations, requests);
  return { data: conversations, dataUpdatedAt, error, refetch };
}

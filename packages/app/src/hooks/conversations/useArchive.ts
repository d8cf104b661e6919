import { useQuery } from "@tanstack/react-query";
import { applyPendingChanges } from "../../services/queue/pendingChanges";
import type { QueryState } from "../api/queryState";
import { createArchiveQuery, type Conversation } from "../../services/conversations/archive";
import { useQueueItems } from "../queue/useQueueItems";
import { useSession } from "../session/useSession";

/** Returns the transcripts on the phone, including changes that wait in the queue. */
export function useArchive(): QueryState<Conversation[]> {
  const { api, storage, queue } = useSession();
  const { data, dataUpdatedAt, error, refetch } = useQuery(createArchiveQuery(api, storage));
  const items = useQueueItems(queue);
  const conversations =
    data && applyPendingChanges(items, ["conversationArchive"], data.conversations, dataUpdatedAt);
  return { data: conversations, dataUpdatedAt, error, refetch };
}

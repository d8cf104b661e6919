import type { ApiClient, Schemas } from "@neerbhoomi/api";
import type { QueryClient, QueryFunctionContext } from "@tanstack/react-query";
import type { KeyValueStoreService } from "../platform/keyValueStore";
import { readJson, trySetItem } from "../storedJson";

export type Conversation = Schemas["ConversationResponse"];

/** The newest transcripts, for reading and searching offline. */
interface Archive {
  /** The latest turn first. */
  conversations: Conversation[];
  cursor: string | null;
}

/** Not in the query cache, which rewrites a row after each fetch and lets it expire. */
const ARCHIVE_KEY = "conversationArchive";
const SYNCED_AT_KEY = "conversationArchiveSyncedAt";
const QUERY_KEY = ["conversationArchive"];
const EMPTY_ARCHIVE: Archive = { conversations: [], cursor: null };

export function readArchive(storage: KeyValueStoreService): Archive | undefined {
  return readJson<Archive>(storage, ARCHIVE_KEY) ?? undefined;
}

function readSyncTime(storage: KeyValueStoreService): number {
  return Number(storage.getItem(SYNCED_AT_KEY));
}

export function applyChanges(archive: Archive, changes: Schemas["ConversationChanges"]): Archive {
  const known = new Map(
    [...archive.conversations, ...changes.items].map((item) => [item.id, item]),
  );
  const conversations = changes.retainedIds.flatMap((id) => known.get(id) ?? []);
  const isUnchanged =
    changes.items.length === 0 && conversations.length === archive.conversations.length;
  return isUnchanged ? archive : { conversations, cursor: changes.nextCursor };
}

/** Fetches what has changed since `previous`, and stores and returns the result. */
async function synchronizeArchive(
  api: ApiClient,
  storage: KeyValueStoreService,
  previous: Archive | undefined,
  signal: AbortSignal,
): Promise<Archive> {
  let archive = previous ?? EMPTY_ARCHIVE;
  let hasMore = true;
  while (hasMore) {
    const query = { cursor: archive.cursor };
    const changes = await api.request("GET /conversations/changes", { query }, { signal });
    archive = applyChanges(archive, changes);
    hasMore = changes.hasMore;
  }
  const isStored =
    archive === previous || trySetItem(storage, ARCHIVE_KEY, JSON.stringify(archive));
  if (isStored) trySetItem(storage, SYNCED_AT_KEY, String(Date.now()));
  return archive;
}

/** Adds an exchange of a call. The cursor stays, so the next synchronization replaces it. */
export function archiveExchange(
  queryClient: QueryClient,
  storage: KeyValueStoreService,
  { conversation, turns }: Schemas["CallSaved"],
): void {
  const { conversations, cursor } =
    queryClient.getQueryData<Archive>(QUERY_KEY) ?? readArchive(storage) ?? EMPTY_ARCHIVE;
  const earlierTurns = conversations.find(({ id }) => id === conversation.id)?.turns ?? [];
  const laterTurns = turns.filter((turn) => !earlierTurns.some(({ id }) => id === turn.id));
  const archive: Archive = {
    conversations: [
      { ...conversation, turns: [...earlierTurns, ...laterTurns] },
      ...conversations.filter(({ id }) => id !== conversation.id),
    ],
    cursor,
  };
  trySetItem(storage, ARCHIVE_KEY, JSON.stringify(archive));
  queryClient.setQueryData(QUERY_KEY, archive, { updatedAt: readSyncTime(storage) });
}

export function createArchiveQuery(api: ApiClient, storage: KeyValueStoreService) {
  return {
    queryKey: QUERY_KEY,
    queryFn: ({ client, queryKey, signal }: QueryFunctionContext) =>
      synchronizeArchive(api, storage, client.getQueryData<Archive>(queryKey), signal),
    initialData: () => readArchive(storage),
    initialDataUpdatedAt: () => readSyncTime(storage),
    structuralSharing: false,
    meta: { isPersisted: false },
  };
}

import type { ApiClient, Schemas } from "@neerbhoomi/api";
import type { QueryFunctionContext } from "@tanstack/react-query";
import type { KeyValueStoreService } from "../platform/keyValueStore";
import { readJson, trySetItem } from "../storedJson";

export type Conversation = Schemas["ConversationResponse"];

/** The newest transcripts, for reading and searching offline. */
export interface Archive {
  /** The latest turn first. */
  conversations: Conversation[];
  cursor: string | null;
}

/** Not in the query cache, which rewrites a row after each fetch and lets it expire. */
const ARCHIVE_KEY = "conversationArchive";
const SYNCED_AT_KEY = "conversationArchiveSyncedAt";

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
  let archive = previous ?? { conversations: [], cursor: null };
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

export function createArchiveQuery(api: ApiClient, storage: KeyValueStoreService) {
  return {
    queryKey: ["conversationArchive"],
    queryFn: ({ client, queryKey, signal }: QueryFunctionContext) =>
      synchronizeArchive(api, storage, client.getQueryData<Archive>(queryKey), signal),
    initialData: () => readArchive(storage),
    initialDataUpdatedAt: () => readSyncTime(storage),
    structuralSharing: false,
    meta: { isPersisted: false },
  };
}

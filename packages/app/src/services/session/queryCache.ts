import type { ResponseBody } from "@neerbhoomi/api";
import {
  experimental_createQueryPersister,
  type PersistedQuery,
} from "@tanstack/query-persist-client-core";
import {
  hashKey,
  type Query,
  type QueryFunctionContext,
  type QueryKey,
} from "@tanstack/react-query";
import { LANGUAGES } from "../../i18n/languages";
import { getQueryInput } from "../api/apiQuery";
import type { KeyValueStoreService } from "../platform/keyValueStore";
import { invalidatesQuery, listItemsSince } from "../queue/pendingChanges";
import type { RequestQueue } from "../queue/requestQueue";
import { readJson, trySetItem } from "../storedJson";
import { extractVersion1Queries } from "./cacheUpgrade";

const PREFIX = "query";
/**
 * Increment when the app can no longer display the replies that an earlier version cached, and
 * carry the farmer's records over in cacheUpgrade.ts.
 */
const CACHE_VERSION = "2";
const MAX_AGE_MS = 90 * 24 * 60 * 60_000;

/** An account's replies on disk, one row per query. A row is parsed when its query is first used. */
export interface StoredCache {
  restoreQuery(query: Query): void;
  fetchAndStore(
    queryFn: (context: QueryFunctionContext) => unknown,
    context: QueryFunctionContext,
    query: Query,
  ): Promise<unknown>;
}

function getRowKey(queryKey: QueryKey): string {
  return `${PREFIX}-${hashKey(queryKey)}`;
}

function listStoredQueryKeys(storage: KeyValueStoreService): QueryKey[] {
  const rowKeys = storage.getAllKeys().filter((key) => key.startsWith(`${PREFIX}-`));
  return rowKeys.map((key) => JSON.parse(key.slice(PREFIX.length + 1)) as QueryKey);
}

export function eraseQueryCache(storage: KeyValueStoreService): void {
  listStoredQueryKeys(storage).forEach((queryKey) => storage.removeItem(getRowKey(queryKey)));
}

/** The field list also shows a deletion that another phone has made. */
function eraseDeletedFields(
  storage: KeyValueStoreService,
  fields: ResponseBody<"GET /fields">,
): void {
  for (const queryKey of listStoredQueryKeys(storage)) {
    const fieldId = getQueryInput(queryKey).path?.fieldId;
    if (fieldId && !fields.items.some(({ id }) => id === fieldId))
      storage.removeItem(getRowKey(queryKey));
  }
}

function listKeysInEachLanguage(queryKey: QueryKey): QueryKey[] {
  const { query, ...input } = getQueryInput(queryKey);
  if (!query || !("language" in query)) return [];
  return LANGUAGES.map((language) => [queryKey[0], { ...input, query: { ...query, language } }]);
}

/** After a change of language without a network, advice in the old one is better than none. */
function findRow(storage: KeyValueStoreService, queryKey: QueryKey): PersistedQuery | undefined {
  for (const key of [queryKey, ...listKeysInEachLanguage(queryKey)]) {
    const row = readJson<PersistedQuery>(storage, getRowKey(key));
    if (row?.buster === CACHE_VERSION && Date.now() - row.state.dataUpdatedAt <= MAX_AGE_MS)
      return row;
  }
  return undefined;
}

export function openStoredCache(
  storage: KeyValueStoreService,
  queue: Pick<RequestQueue, "getItems">,
): StoredCache {
  for (const query of extractVersion1Queries(storage))
    trySetItem(
      storage,
      getRowKey(query.queryKey),
      JSON.stringify({ ...query, buster: CACHE_VERSION }),
    );

  const { persisterFn } = experimental_createQueryPersister({
    storage: { ...storage, setItem: (key, value) => trySetItem(storage, key, value) },
    prefix: PREFIX,
    buster: CACHE_VERSION,
    maxAge: MAX_AGE_MS,
  });

  function isOutdated({
    queryKey,
    state: { dataUpdatedAt, isInvalidated },
  }: PersistedQuery): boolean {
    const hasLaterWrite = listItemsSince(queue.getItems(), dataUpdatedAt).some(
      (item) => item.status === "delivered" && invalidatesQuery(item, queryKey),
    );
    // After the phone's clock has been set back, data from its future would never become stale.
    return isInvalidated || hasLaterWrite || dataUpdatedAt > Date.now();
  }

  return {
    // The persister would restore a row asynchronously and first date it now, which would hide
    // delivered changes and pass an old reply off as the result of a fetch.
    restoreQuery(query) {
      const row = findRow(storage, query.queryKey);
      if (!row) return;
      const { data, dataUpdatedAt } = row.state;
      const isInvalidated = row.queryHash !== query.queryHash || isOutdated(row);
      query.setState({ status: "success", data, dataUpdatedAt, isInvalidated });
    },
    async fetchAndStore(queryFn, context, query) {
      const data = await persisterFn(queryFn, context, query);
      if (query.queryKey[0] === "GET /fields")
        eraseDeletedFields(storage, data as ResponseBody<"GET /fields">);
      return data;
    },
  };
}

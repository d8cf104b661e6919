import { ApiError, type ResponseBody } from "@neerbhoomi/api";
import {
  CancelledError,
  hashKey,
  type Query,
  type QueryClient,
  type QueryFunction,
  type QueryKey,
} from "@tanstack/react-query";
import { createApiQuery } from "../api/apiQuery";
import type { Language } from "../../i18n/languages";
import { REFERENCE_MAX_AGE_MS } from "../api/referenceData";
import { createArchiveQuery } from "../conversations/archive";
import type { Session } from "./session";

const MAX_FIELD_COUNT = 10;
const MAX_AGE_MS = 3 * 60 * 60_000;
const IDLE_CHECK_INTERVAL_MS = 1_000;
/** These can concern a single field, which must not keep the others out of the cache. */
const SKIPPED_STATUSES: (number | null)[] = [404, 500];
const SEASON_ROUTES = [
  "GET /fields/{fieldId}/seasons",
  "GET /fields/{fieldId}/irrigation-events",
  "GET /fields/{fieldId}/rain-corrections",
  "GET /fields/{fieldId}/soil-checks",
  "GET /fields/{fieldId}/inspections",
  "GET /fields/{fieldId}/operations",
] as const;

interface PrefetchOptions {
  queryClient: QueryClient;
  session: Pick<Session, "api" | "storage">;
  selectedFieldId: string | undefined;
  language: Language;
  signal: AbortSignal;
}

interface PrefetchQuery {
  queryKey: QueryKey;
  queryFn: QueryFunction;
  /** For reference data, which a write does not make stale. */
  maxAgeMs?: number;
}

function listFieldQueries({ session: { api }, language }: PrefetchOptions, fieldId: string) {
  const path = { fieldId };
  return [
    createApiQuery(api, "GET /fields/{fieldId}/irrigation", { path, query: { language } }),
    createApiQuery(api, "GET /fields/{fieldId}/weather", { path, query: { language } }),
    createApiQuery(api, "GET /fields/{fieldId}/operation-advice", { path, query: { language } }),
    createApiQuery(api, "GET /fields/{fieldId}/scenes", { path }),
    createApiQuery(api, "GET /fields/{fieldId}/cloud-guidance", { path, query: { language } }),
    createApiQuery(api, "GET /fields/{fieldId}/insight", { path, query: { language } }),
  ];
}

function listSeasonQueries({ session: { api } }: PrefetchOptions, fieldId: string) {
  return SEASON_ROUTES.map((route) => createApiQuery(api, route, { path: { fieldId } }));
}

function listQueries(options: PrefetchOptions): PrefetchQuery[] {
  const { queryClient, session, selectedFieldId } = options;
  const { queryKey } = createApiQuery(session.api, "GET /fields");
  const fields = queryClient.getQueryData<ResponseBody<"GET /fields">>(queryKey)?.items;
  // Sign-out clears the cache before React aborts the signal.
  if (!fields) return [];
  const orderedFields = [
    ...fields.filter(({ id }) => id === selectedFieldId),
    ...fields.filter(({ id }) => id !== selectedFieldId),
  ].slice(0, MAX_FIELD_COUNT);
  return [
    ...orderedFields.flatMap(({ id }) => listFieldQueries(options, id)),
    ...orderedFields.flatMap(({ id }) => listSeasonQueries(options, id)),
    { ...createApiQuery(session.api, "GET /products"), maxAgeMs: REFERENCE_MAX_AGE_MS },
    createArchiveQuery(session.api, session.storage),
  ];
}

/** An active query is left to its screen, where a refetch would replace an error by a skeleton. */
function needsPrefetch(queryClient: QueryClient, options: PrefetchQuery): boolean {
  // Building the query restores its stored reply.
  const query = queryClient.getQueryCache().build(queryClient, options);
  const isStale = options.maxAgeMs
    ? Date.now() - query.state.dataUpdatedAt >= options.maxAgeMs
    : query.isStaleByTime(MAX_AGE_MS);
  return isStale && !query.isActive();
}

function isApiQuery({ queryKey: [route] }: Query): boolean {
  return String(route).startsWith("GET ");
}

/** Resolves early when `signal` aborts, so that no timer outlives the session. */
function waitForIdleCheck(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finishWaiting, IDLE_CHECK_INTERVAL_MS);
    signal.addEventListener("abort", finishWaiting);

    function finishWaiting(): void {
      clearTimeout(timer);
      signal.removeEventListener("abort", finishWaiting);
      resolve();
    }
  });
}

/** Caches what unopened screens need offline, one request at a time while no other is in flight. */
export async function prefetchOfflineData(options: PrefetchOptions): Promise<void> {
  const { queryClient, signal } = options;
  const skippedKeys = new Set<string>();
  // The visible screen has not started its requests yet.
  await waitForIdleCheck(signal);

  while (!signal.aborted) {
    if (queryClient.isFetching({ predicate: isApiQuery }) > 0) {
      await waitForIdleCheck(signal);
      continue;
    }
    // Searched from the start each time: a delivered write cancels and invalidates queries.
    const nextQuery = listQueries(options).find(
      (query) => !skippedKeys.has(hashKey(query.queryKey)) && needsPrefetch(queryClient, query),
    );
    if (!nextQuery) return;
    try {
      await queryClient.query({ ...nextQuery, staleTime: MAX_AGE_MS });
    } catch (error) {
      if (error instanceof CancelledError) continue;
      if (!(error instanceof ApiError && SKIPPED_STATUSES.includes(error.status))) return;
      skippedKeys.add(hashKey(nextQuery.queryKey));
    }
  }
}

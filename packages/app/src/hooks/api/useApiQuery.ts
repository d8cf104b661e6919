import type { ResponseBody } from "@neerbhoomi/api";
import { useQuery, type UseQueryOptions, type UseQueryResult } from "@tanstack/react-query";
import { createApiQuery, type QueryInput, type ReadRoute } from "../../services/api/apiQuery";
import { applyPendingChanges } from "../../services/queue/pendingChanges";
import type { CachedData } from "../../services/queue/writeDeclaration";
import { useQueueItems } from "../queue/useQueueItems";
import { useSession } from "../session/useSession";

interface ApiQueryOptions<R extends ReadRoute> extends Omit<
  UseQueryOptions<ResponseBody<R>>,
  "queryKey" | "queryFn" | "select"
> {
  /** Receives the pending changes while there is no reply. `dataUpdatedAt` is then 0. */
  fallbackData?: ResponseBody<R>;
}

/** The input is optional where the route requires no parameter. */
type ApiQueryArguments<R extends ReadRoute> =
  object extends QueryInput<R>
    ? [input?: QueryInput<R>, options?: ApiQueryOptions<R>]
    : [input: QueryInput<R>, options?: ApiQueryOptions<R>];

/** Reads `route` through the account's offline cache, with the changes that wait in the queue. */
export function useApiQuery<R extends ReadRoute>(
  route: R,
  ...[input, options]: ApiQueryArguments<R>
): UseQueryResult<ResponseBody<R>> {
  const { api, queue } = useSession();
  const items = useQueueItems(queue);
  const query = useQuery({ ...createApiQuery(api, route, input), ...options });
  const reply = (query.data ?? options?.fallbackData) as CachedData[R] | undefined;
  const data = reply && applyPendingChanges(items, [route, input], reply, query.dataUpdatedAt);
  return { ...query, data } as UseQueryResult<ResponseBody<R>>;
}

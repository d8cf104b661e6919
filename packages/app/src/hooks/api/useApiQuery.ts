import type { RequestArguments, ResponseBody } from "@neerbhoomi/api";
import { useQuery, type UseQueryOptions, type UseQueryResult } from "@tanstack/react-query";
import { createApiQuery, type ReadRoute } from "../../services/api/apiQuery";
import { useApi } from "./useApi";

type ApiQueryOptions<R extends ReadRoute, Data> = Omit<
  UseQueryOptions<ResponseBody<R>, Error, Data>,
  "queryKey" | "queryFn"
>;

/** Reads `route` through the account's offline cache. */
export function useApiQuery<R extends ReadRoute, Data = ResponseBody<R>>(
  route: R,
  ...[input, options]: RequestArguments<R, ApiQueryOptions<R, Data>>
): UseQueryResult<Data> {
  return useQuery({ ...createApiQuery(useApi(), route, input), ...options });
}

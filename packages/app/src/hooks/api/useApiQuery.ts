import type {
  AnyRequestInput,
  ApiClient,
  RequestArguments,
  RequestInput,
  ResponseBody,
  Route,
} from "@neerbhoomi/api";
import {
  useQuery,
  type QueryFunction,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useApi } from "./useApi";

type ReadRoute = Extract<Route, `GET ${string}`>;

type ApiQueryOptions<R extends ReadRoute, Data> = Omit<
  UseQueryOptions<ResponseBody<R>, Error, Data>,
  "queryKey" | "queryFn"
>;

/** Returns the key and function of a query, for `useQueries` and the QueryClient's methods. */
export function createApiQuery<R extends ReadRoute>(
  api: ApiClient,
  route: R,
  input?: RequestInput<R>,
): { queryKey: QueryKey; queryFn: QueryFunction<ResponseBody<R>> } {
  return {
    queryKey: [route, input ?? {}],
    queryFn: ({ signal }) =>
      api.send(route, input as AnyRequestInput, { signal }) as Promise<ResponseBody<R>>,
  };
}

/** Reads `route` through the account's offline cache. */
export function useApiQuery<R extends ReadRoute, Data = ResponseBody<R>>(
  route: R,
  ...[input, options]: RequestArguments<R, ApiQueryOptions<R, Data>>
): UseQueryResult<Data> {
  return useQuery({ ...createApiQuery(useApi(), route, input), ...options });
}

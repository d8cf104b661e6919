import type {
  AnyRequestInput,
  ApiClient,
  RequestInput,
  ResponseBody,
  Route,
} from "@neerbhoomi/api";
import type { QueryFunction, QueryKey } from "@tanstack/react-query";

export type ReadRoute = Extract<Route, `GET ${string}`>;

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

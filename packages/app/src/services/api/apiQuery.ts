import type {
  AnyRequestInput,
  ApiClient,
  RequestInput,
  ResponseBody,
  Route,
} from "@neerbhoomi/api";
import type { QueryFunction, QueryKey } from "@tanstack/react-query";
import type { Language } from "../../i18n/languages";
import { fetchFieldList } from "../fields/fieldList";

export type ReadRoute = Extract<Route, `GET ${string}`>;

type ParameterName<Query> = Query extends object ? keyof Query : never;

/** A route's `language` is required here, so that a reply with text has it in its query key. */
export type QueryInput<R extends ReadRoute> = RequestInput<R> &
  ("language" extends ParameterName<RequestInput<R>["query"]>
    ? { query: { language: Language } }
    : unknown);

/** Returns the key and function of a query, for `useQueries` and the QueryClient's methods. */
export function createApiQuery<R extends ReadRoute>(
  api: ApiClient,
  route: R,
  input?: QueryInput<R>,
): { queryKey: QueryKey; queryFn: QueryFunction<ResponseBody<R>> } {
  return {
    queryKey: [route, input ?? {}],
    queryFn: ({ client, queryKey, signal }) => {
      const reply =
        route === "GET /fields"
          ? fetchFieldList(api, client.getQueryData(queryKey), signal)
          : api.send(route, input as AnyRequestInput, { signal });
      return reply as Promise<ResponseBody<R>>;
    },
  };
}

export function getQueryInput([, input]: QueryKey): AnyRequestInput {
  return (input ?? {}) as AnyRequestInput;
}

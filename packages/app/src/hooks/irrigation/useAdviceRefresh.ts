import { useQueryClient, type Query } from "@tanstack/react-query";
import type { ReadRoute } from "../../services/api/apiQuery";

const ADVICE_ROUTES: ReadRoute[] = ["GET /fields", "GET /fields/{fieldId}/irrigation"];

function isAdviceQuery({ queryKey }: Query): boolean {
  return ADVICE_ROUTES.some((route) => route === queryKey[0]);
}

/**
 * Returns the function that refetches the advice, in two requests. If the advice has changed, the
 * cards around it would contradict it, so they follow in the background.
 */
export function useAdviceRefresh(): () => Promise<void> {
  const queryClient = useQueryClient();
  const filters = { predicate: isAdviceQuery, type: "active" } as const;
  const listReplies = () => queryClient.getQueriesData(filters).map(([, reply]) => reply);

  return async () => {
    // An unchanged reply keeps its identity.
    const previousReplies = listReplies();
    await queryClient.refetchQueries(filters);
    if (listReplies().some((reply) => !previousReplies.includes(reply)))
      void queryClient.invalidateQueries({ predicate: (query) => !isAdviceQuery(query) });
  };
}

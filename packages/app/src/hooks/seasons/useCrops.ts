import type { QueryState } from "../api/queryState";
import type { Crop } from "../../services/seasons/planting";
import { useApiQuery } from "../api/useApiQuery";

const STALE_TIME_MS = 7 * 24 * 60 * 60_000;

/** Returns the crops, most asked about first. */
export function useCrops(): QueryState<Crop[]> {
  const query = useApiQuery("GET /crops", undefined, {
    // "static" keeps a recent list out of the refetch that follows every write.
    staleTime: ({ state }) =>
      !state.isInvalidated && Date.now() - state.dataUpdatedAt < STALE_TIME_MS ? "static" : 0,
  });
  return { ...query, data: query.data?.items };
}

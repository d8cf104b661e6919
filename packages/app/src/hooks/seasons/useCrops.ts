import type { QueryState } from "../api/queryState";
import type { Crop } from "../../services/seasons/planting";
import { useApiQuery } from "../api/useApiQuery";

const STALE_TIME_MS = 7 * 24 * 60 * 60_000;

/** Returns the crops, most asked about first. */
export function useCrops(): QueryState<Crop[]> {
  return useApiQuery("GET /crops", undefined, {
    select: (page) => page.items,
    // "static" keeps a recent list out of the refetch that follows every write.
    staleTime: ({ state }) => (Date.now() - state.dataUpdatedAt < STALE_TIME_MS ? "static" : 0),
  });
}

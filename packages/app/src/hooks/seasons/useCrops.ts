import { getReferenceStaleTime } from "../../services/api/referenceData";
import type { QueryState } from "../api/queryState";
import type { Crop } from "../../services/seasons/planting";
import { useApiQuery } from "../api/useApiQuery";

/** Returns the crops, most asked about first. */
export function useCrops(): QueryState<Crop[]> {
  const query = useApiQuery("GET /crops", undefined, {
    staleTime: getReferenceStaleTime,
  });
  return { ...query, data: query.data?.items };
}

import { getReferenceStaleTime } from "../../services/api/referenceData";
import type { Product } from "../../services/operations/operation";
import { useApiQuery } from "../api/useApiQuery";

/** Returns the fertilizers and sprays, or none until they have been fetched once. */
export function useProducts(isEnabled = true): readonly Product[] {
  const { data } = useApiQuery("GET /products", undefined, {
    enabled: isEnabled,
    staleTime: getReferenceStaleTime,
  });
  return data?.items ?? [];
}

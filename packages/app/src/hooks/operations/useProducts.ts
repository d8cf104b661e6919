import { PRODUCTS_STALE_TIME_MS, type Product } from "../../services/operations/operation";
import { useApiQuery } from "../api/useApiQuery";

/** Returns the fertilizers and sprays, or none until they have been fetched once. */
export function useProducts(isEnabled = true): readonly Product[] {
  const { data } = useApiQuery("GET /products", undefined, {
    enabled: isEnabled,
    // "static" keeps a recent list out of the refetch that follows every write.
    staleTime: ({ state }) =>
      Date.now() - state.dataUpdatedAt < PRODUCTS_STALE_TIME_MS ? "static" : 0,
  });
  return data?.items ?? [];
}

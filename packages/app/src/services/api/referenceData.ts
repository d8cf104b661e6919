import type { QueryState } from "@tanstack/react-query";

/** The lists of crops and products change only with a release of the server. */
export const REFERENCE_MAX_AGE_MS = 7 * 24 * 60 * 60_000;

/** "static" keeps a recent list out of the refetch that follows every write. */
export function getReferenceStaleTime({ state }: { state: QueryState }): "static" | 0 {
  const isRecent = Date.now() - state.dataUpdatedAt < REFERENCE_MAX_AGE_MS;
  return isRecent && !state.isInvalidated ? "static" : 0;
}

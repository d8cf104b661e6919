import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useIsOnline } from "../useIsOnline";
import { usePlatform } from "../usePlatform";

const CHECK_INTERVAL_MS = 60 * 60_000;

/** Downloads updates in the background. The data is true when a restart would apply one. */
export function useAppUpdate(): UseQueryResult<boolean> {
  const { updates } = usePlatform();
  return useQuery({
    queryKey: ["appUpdate"],
    queryFn: () => updates.downloadUpdate(),
    enabled: useIsOnline(),
    // Unlike a number, "static" also prevents the refetch that follows every write.
    staleTime: ({ state }) => (Date.now() - state.dataUpdatedAt < CHECK_INTERVAL_MS ? "static" : 0),
    meta: { isPersisted: false },
  });
}

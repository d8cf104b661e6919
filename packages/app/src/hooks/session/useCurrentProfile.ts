import { skipToken, useQuery, type QueryClient } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { applyPendingChanges } from "../../services/queue/pendingChanges";
import { saveUser, type User } from "../../services/session/credentials";
import type { Session } from "../../services/session/session";
import { useQueueItems } from "../queue/useQueueItems";
import { usePlatform } from "../usePlatform";

/** Keeps the profile of `session` fresh and stored, and overlays its queued changes. */
export function useCurrentProfile(session: Session | null, queryClient: QueryClient): User | null {
  const { keyValueStore } = usePlatform();
  const items = useQueueItems(session?.queue);
  const { data: fetchedUser, dataUpdatedAt } = useQuery(
    {
      queryKey: ["GET /users/me", session?.userId],
      queryFn: session
        ? ({ signal }) => session.api.request("GET /users/me", {}, { signal })
        : skipToken,
    },
    queryClient,
  );

  useEffect(() => {
    if (fetchedUser) saveUser(keyValueStore, fetchedUser);
  }, [fetchedUser, keyValueStore]);

  return useMemo(() => {
    if (!session) return null;
    const user = fetchedUser ?? session.storedUser;
    return applyPendingChanges(items, ["GET /users/me"], user, dataUpdatedAt);
  }, [session, items, fetchedUser, dataUpdatedAt]);
}

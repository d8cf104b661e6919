import { useQuery } from "@tanstack/react-query";
import { useApi } from "../api/useApi";
import { useUser } from "../session/useUser";
import { useIsOnline } from "../useIsOnline";
import { usePlatform } from "../usePlatform";
import { useNotificationAccess } from "./useNotificationAccess";

const RETRY_INTERVAL_MS = 60_000;

/**
 * Gives this phone's push token to the signed-in account. It bypasses the offline queue, because
 * fetching the token needs a network, and a registration is not work that the farmer could lose.
 */
export function usePushRegistration(): { hasFailed: boolean; retry: () => void } {
  const { notifications } = usePlatform();
  const api = useApi();
  const { pushToken: registeredToken } = useUser();
  const { access } = useNotificationAccess();
  const isEnabled = useIsOnline() && access === "granted";

  const { isError, refetch } = useQuery({
    queryKey: ["pushRegistration", registeredToken],
    async queryFn({ signal }) {
      const pushToken = await notifications.fetchPushToken();
      // Also sent when unchanged, because the server ties the token to the session that sent it.
      await api.request("PATCH /users/me", { body: { pushToken } }, { signal });
      return pushToken;
    },
    enabled: isEnabled,
    staleTime: "static",
    gcTime: 0,
    retryOnMount: false,
    refetchInterval: ({ state }) => state.status === "error" && RETRY_INTERVAL_MS,
    meta: { isPersisted: false },
  });
  return { hasFailed: isEnabled && isError && !registeredToken, retry: () => void refetch() };
}

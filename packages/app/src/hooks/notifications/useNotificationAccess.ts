import { useQuery, useQueryClient } from "@tanstack/react-query";
import { trySetItem } from "../../services/storedJson";
import { useSession } from "../session/useSession";
import { usePlatform } from "../usePlatform";

const QUERY_KEY = ["notificationAccess"];
const REQUESTED_KEY = "hasRequestedNotifications";

type NotificationAccess = "granted" | "unrequested" | "refused";

interface NotificationAccessState {
  /** Undefined until the phone has answered. */
  access: NotificationAccess | undefined;
  requestAccess: () => Promise<void>;
}

/** Reads the permission again whenever the app returns, since the phone's settings can change it. */
export function useNotificationAccess(): NotificationAccessState {
  const { notifications } = usePlatform();
  const { storage } = useSession();
  const queryClient = useQueryClient();

  async function readAccess(): Promise<NotificationAccess> {
    const permission = await notifications.getPermission();
    if (permission === "granted") return "granted";
    // Android reports the same state before the first request and after the first refusal.
    return permission === "blocked" || storage.getItem(REQUESTED_KEY) ? "refused" : "unrequested";
  }

  async function requestAccess() {
    await notifications.requestPermission();
    trySetItem(storage, REQUESTED_KEY, "true");
    await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
  }

  const { data: access } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: readAccess,
    staleTime: 0,
    meta: { isPersisted: false },
  });
  return { access, requestAccess };
}

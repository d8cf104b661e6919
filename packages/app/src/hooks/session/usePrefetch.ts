import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { prefetchOfflineData } from "../../services/session/prefetch";
import { useSelectedField } from "../fields/useSelectedField";
import { useQueueItems } from "../queue/useQueueItems";
import { useIsForeground } from "../useIsForeground";
import { useIsOnline } from "../useIsOnline";
import { useLanguage } from "../useLanguage";
import { useSession } from "./useSession";

/**
 * Fills the offline cache when the app starts, comes to the foreground or regains its network,
 * and after a change of language or a delivered write.
 */
export function usePrefetch(): void {
  const queryClient = useQueryClient();
  const session = useSession();
  const language = useLanguage();
  const { query, field } = useSelectedField();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const canPrefetch = isOnline && isForeground && query.dataUpdatedAt > 0;
  const lastDeliveredItem = useQueueItems(session.queue)
    .filter(({ status }) => status === "delivered")
    .at(-1);

  const startPrefetch = useEffectEvent((signal: AbortSignal) =>
    prefetchOfflineData({ queryClient, session, selectedFieldId: field?.id, language, signal }),
  );
  useEffect(() => {
    if (!canPrefetch) return;
    const controller = new AbortController();
    void startPrefetch(controller.signal);
    return () => controller.abort();
  }, [canPrefetch, language, lastDeliveredItem]);
}

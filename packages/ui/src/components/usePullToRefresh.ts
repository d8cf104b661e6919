import { useState } from "react";

/** Returns the props of a list or RefreshControl, whose indicator shows until `reload` settles. */
export function usePullToRefresh(reload?: () => unknown): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshContent() {
    setIsRefreshing(true);
    void Promise.resolve(reload?.()).finally(() => setIsRefreshing(false));
  }

  return { refreshing: isRefreshing, onRefresh: refreshContent };
}

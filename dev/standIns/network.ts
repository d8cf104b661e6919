import type { NetworkService } from "@neerbhoomi/app/src/services/platform/network";

export const network: NetworkService = {
  subscribe(listener) {
    const reportState = () => listener(navigator.onLine);
    const subscription = new AbortController();
    window.addEventListener("online", reportState, { signal: subscription.signal });
    window.addEventListener("offline", reportState, { signal: subscription.signal });
    reportState();
    return () => subscription.abort();
  },
};

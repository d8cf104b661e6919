import type { NetworkService } from "@neerbhoomi/app/src/services/platform/network";
import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

export const network: NetworkService = {
  subscribe(listener) {
    let needsInitialState = true;
    // isInternetReachable is not used: Android clears it on slow links that still carry requests.
    const subscription = addNetworkStateListener(({ isConnected }) => {
      needsInitialState = false;
      listener(isConnected !== false);
    });
    void getNetworkStateAsync().then(({ isConnected }) => {
      if (needsInitialState) listener(isConnected !== false);
    });
    return () => {
      needsInitialState = false;
      subscription.remove();
    };
  },
};

import type { NetworkService } from "@neerbhoomi/app/src/services/platform/network";
import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { AppState } from "react-native";

export const network: NetworkService = {
  subscribe(listener) {
    let needsState = false;

    async function readState() {
      needsState = true;
      const { isConnected } = await getNetworkStateAsync();
      if (needsState) listener(isConnected !== false);
    }

    const subscriptions = [
      // isInternetReachable is not used: Android clears it on slow links that still carry requests.
      addNetworkStateListener(({ isConnected }) => {
        needsState = false;
        listener(isConnected !== false);
      }),
      // Android hides the network from an app that it blocks in the background, and expo-network
      // sends no event when the block ends.
      AppState.addEventListener("change", (state) => state === "active" && void readState()),
    ];
    void readState();
    return () => {
      needsState = false;
      subscriptions.forEach((subscription) => subscription.remove());
    };
  },
};

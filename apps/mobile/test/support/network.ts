import type { NetworkService } from "@neerbhoomi/app/src/services/platform/network";
import axios, { AxiosError, getAdapter } from "axios";
import { EventEmitter, once } from "node:events";

const listeners = new Set<(isOnline: boolean) => void>();
const failedRequests = new EventEmitter();
let isOnline = true;
let isServerReachable = true;

const httpAdapter = getAdapter("http");
axios.defaults.adapter = async (config) => {
  if (!isOnline || !isServerReachable) {
    failedRequests.emit(String(config.url));
    throw new AxiosError("The test is offline", AxiosError.ERR_NETWORK, config);
  }
  // Without keep-alive, the server cannot close an idle connection just as a request reuses it.
  config.headers.set("Connection", "close");
  // A loaded machine can block the event loop for longer than the app's timeout.
  const response = await httpAdapter({ ...config, timeout: 0, proxy: false });
  // A slow reply that arrives during an outage must not correct a clock that the test has shifted.
  if (!isOnline || !isServerReachable) delete response.headers.date;
  return response;
};

export const network: NetworkService = {
  subscribe(listener) {
    listeners.add(listener);
    listener(isOnline);
    return () => void listeners.delete(listener);
  },
};

/** While the state is offline, every HTTP request fails, the test's own included. */
export function setNetworkState(newIsOnline: boolean): void {
  isOnline = newIsOnline;
  listeners.forEach((listener) => listener(isOnline));
}

/** While the server is unreachable, every request fails although the phone has a network. */
export function setServerReachable(isReachable: boolean): void {
  isServerReachable = isReachable;
}

/** Waits for the next request to `url` that fails for lack of a network or a server. */
export async function waitForFailedRequest(url: string): Promise<void> {
  await once(failedRequests, url);
}

import { createApiClient, type ApiClient } from "@neerbhoomi/api";
import { usePlatform } from "../usePlatform";

/** Returns a client for the routes that need no token. */
export function usePublicApi(): ApiClient {
  return createApiClient({ baseUrl: usePlatform().config.apiUrl });
}

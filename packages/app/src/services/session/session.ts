import { createApiClient, type ApiClient, type ApiError } from "@neerbhoomi/api";
import { focusManager, onlineManager, type QueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { synchronizeClock } from "../clock";
import type { PlatformServices } from "../platform/platformServices";
import { createRequestQueue, type RequestQueue } from "../queue/requestQueue";
import {
  createAccountStorage,
  type AccountStorage,
  type Credentials,
  type User,
} from "./credentials";
import { openStoredCache, type StoredCache } from "./queryCache";
import { refreshQueries, startQueryRecovery } from "./queryClient";

/** Everything that belongs to the signed-in account. */
export interface Session {
  token: string;
  userId: string;
  /** The profile as it was stored when the session opened. `useUser` has the current one. */
  storedUser: User;
  storage: AccountStorage;
  api: ApiClient;
  queue: RequestQueue;
  cache: StoredCache;
  /** Starts delivery and query recovery. Returns the function that stops them. */
  start(onUnauthorized: (error: ApiError) => void): () => void;
}

export function openSession(
  { token, user }: Credentials,
  platform: PlatformServices,
  queryClient: QueryClient,
): Session {
  let handleUnauthorized: ((error: ApiError) => void) | undefined;
  const storage = createAccountStorage(platform.keyValueStore, user.id);
  const api = createApiClient({
    baseUrl: platform.config.apiUrl,
    token,
    onServerTime: synchronizeClock,
    onUnauthorized: (error) => handleUnauthorized?.(error),
  });
  const queue = createRequestQueue({
    storage,
    send: api.send,
    createId: randomUUID,
    onSettled: (item) => void refreshQueries(queryClient, item),
  });
  const cache = openStoredCache(storage, queue);
  queryClient.getQueryCache().clear();

  function start(onUnauthorized: (error: ApiError) => void): () => void {
    handleUnauthorized = onUnauthorized;
    const stopFunctions = [
      queue.start(),
      startQueryRecovery(queryClient),
      onlineManager.subscribe((isOnline) => isOnline && void queue.flush()),
      focusManager.subscribe((isFocused) => isFocused && void queue.flush()),
    ];
    return () => {
      handleUnauthorized = undefined;
      stopFunctions.forEach((stop) => stop());
    };
  }

  return { token, userId: user.id, storedUser: user, storage, api, queue, cache, start };
}

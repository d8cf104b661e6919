import { createRequestQueue } from "@neerbhoomi/app/src/services/queue/requestQueue";
import { createAccountStorage } from "@neerbhoomi/app/src/services/session/credentials";
import { randomUUID } from "node:crypto";
import type { renderApp } from "./renderApp";

/** Returns a queue that delivers nothing. The app finds its requests after a restart. */
export function openStoredQueue({ api, services, user }: Awaited<ReturnType<typeof renderApp>>) {
  const storage = createAccountStorage(services.keyValueStore, user.id);
  return createRequestQueue({ storage, send: api.send, createId: randomUUID, onSettled() {} });
}

import { ApiError, type ApiClient } from "@neerbhoomi/api";
import {
  createRequestQueue,
  type RequestQueue,
} from "@neerbhoomi/app/src/services/queue/requestQueue";
import { randomUUID } from "node:crypto";
import { createMemoryStore } from "./memoryStore";

export const FAULTS = [
  "none",
  "droppedRequest",
  "droppedReply",
  "duplicateDelivery",
  "restartBeforeRequest",
  "restartBeforeReply",
] as const;

interface FaultyQueue {
  getQueue(): RequestQueue;
  /** Delivers through the remaining faults, and stops the queue. */
  drain(): Promise<void>;
}

/** Starts the real queue on a transport that applies the next of `faults` to each request. */
export function startFaultyQueue(
  send: ApiClient["send"],
  faults: readonly (typeof FAULTS)[number][],
): FaultyQueue {
  const storage = createMemoryStore();
  const remainingFaults = [...faults];
  let queue = createQueue();
  let stopQueue = queue.start();

  function createQueue(): RequestQueue {
    return createRequestQueue({
      storage,
      createId: randomUUID,
      onSettled: () => {},
      async send(route, input) {
        const fault = remainingFaults.shift();
        if (fault === "restartBeforeRequest") return restart();
        if (fault === "droppedRequest") throw new ApiError("network_error", fault);
        await Promise.all([
          send(route, input),
          fault === "duplicateDelivery" && send(route, input),
        ]);
        if (fault === "droppedReply") throw new ApiError("timeout", fault);
        if (fault === "restartBeforeReply") restart();
      },
    });
  }

  /** Replaces the queue with one that knows only what the previous one stored. */
  function restart(): void {
    stopQueue();
    queue = createQueue();
    stopQueue = queue.start();
  }

  async function drain(): Promise<void> {
    // Each fault ends at most one pass.
    for (let passIndex = 0; passIndex <= faults.length; passIndex += 1) await queue.flush();
    stopQueue();
  }

  return { getQueue: () => queue, drain };
}

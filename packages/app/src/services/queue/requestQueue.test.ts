import { ApiError, resolveRoute } from "@neerbhoomi/api";
import { createMemoryStore } from "@neerbhoomi/dev/testing/memoryStore";
import { randomUUID } from "node:crypto";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { selectUnreflected } from "./queuedRequests";
import { createRequestQueue } from "./requestQueue";

const NETWORK_ERROR = new ApiError("network_error", "no reply");
const INVALID_INPUT = new ApiError("boundary_too_small", "area is below 0.05 ha", 422);
const EVENTS_ROUTE = "POST /fields/{fieldId}/irrigation-events";

/** `errors` are thrown by the first requests, in order. */
function startQueue(errors: ApiError[] = [], storage = createMemoryStore()) {
  const accepted: string[] = [];
  const queue = createRequestQueue({
    storage,
    createId: randomUUID,
    onDelivered: () => {},
    async send(route, input) {
      if (errors.length > 0) throw errors.shift();
      const { method, url } = resolveRoute(route, input.path);
      accepted.push([method, url, ...Object.values(input.body ?? {})].join(" "));
    },
  });
  return { queue, accepted, storage, stop: queue.start() };
}

async function startQueueWithRejectedField() {
  const context = startQueue([INVALID_INPUT]);
  const itemId = context.queue.enqueue("POST /fields", { body: { id: "a" } });
  context.queue.enqueue(EVENTS_ROUTE, { path: { fieldId: "a" }, body: { id: "event" } });
  await context.queue.flush();
  return { ...context, itemId };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test("a request without a reply is retried before any later one", async () => {
  const { queue, accepted } = startQueue([NETWORK_ERROR, NETWORK_ERROR]);
  queue.enqueue("POST /fields", { body: { id: "a" } });
  queue.enqueue("POST /fields", { body: { id: "b" } });

  await vi.runAllTimersAsync();

  expect(accepted).toEqual(["POST /fields a", "POST /fields b"]);
});

test("a request refused for an expired token is delivered by the next session", async () => {
  const expired = startQueue([new ApiError("unauthorized", "token expired", 401)]);
  expired.queue.enqueue("POST /fields", { body: { id: "a" } });
  await expired.queue.flush();
  expired.stop();

  const { queue, accepted } = startQueue([], expired.storage);
  await queue.flush();

  expect(accepted).toEqual(["POST /fields a"]);
});

test("a rejected request stays in the queue with its error", async () => {
  const { queue } = await startQueueWithRejectedField();

  expect(queue.getItems()[0]).toMatchObject({
    status: "rejected",
    error: { code: "boundary_too_small" },
  });
});

test("a rejected creation holds back only the requests of its record", async () => {
  const { queue, accepted } = await startQueueWithRejectedField();

  queue.enqueue("POST /fields", { body: { id: "ab" } });
  await queue.flush();

  expect(accepted).toEqual(["POST /fields ab"]);
});

test("a rejected edit holds back nothing", async () => {
  const { queue, accepted } = startQueue([INVALID_INPUT]);
  queue.enqueue("PATCH /fields/{fieldId}", { path: { fieldId: "a" }, body: {} });
  queue.enqueue(EVENTS_ROUTE, { path: { fieldId: "a" }, body: { id: "event" } });

  await queue.flush();

  expect(accepted).toEqual(["POST /fields/a/irrigation-events event"]);
});

test("a corrected creation is delivered before the requests that it held back", async () => {
  const { queue, accepted } = await startQueueWithRejectedField();

  queue.enqueue("POST /fields", { body: { id: "a", name: "corrected" } });
  await queue.flush();

  expect(accepted).toEqual(["POST /fields a corrected", "POST /fields/a/irrigation-events event"]);
});

test("retry sends a rejected request again", async () => {
  const { queue, accepted, itemId } = await startQueueWithRejectedField();

  queue.retry(itemId);
  await queue.flush();

  expect(accepted[0]).toBe("POST /fields a");
});

test("discarding a creation discards the requests that depend on it", async () => {
  const { queue, itemId } = await startQueueWithRejectedField();

  queue.discard(itemId);

  expect(queue.getItems()).toEqual([]);
});

test("deleting a record that was never created leaves nothing unsynced", async () => {
  const { queue } = startQueue([INVALID_INPUT, new ApiError("not_found", "no such field", 404)]);
  queue.enqueue("POST /fields", { body: { id: "a" } });
  queue.enqueue("DELETE /fields/{fieldId}", { path: { fieldId: "a" } });

  await queue.flush();

  expect(queue.getItems().map((item) => item.status)).toEqual(["delivered"]);
});

test("a request that keeps causing HTTP 500 stops blocking the queue", async () => {
  const { queue } = startQueue(Array(5).fill(new ApiError("internal_server_error", "bug", 500)));
  queue.enqueue("POST /fields", { body: { id: "a" } });
  queue.enqueue("POST /fields", { body: { id: "b" } });

  await vi.runAllTimersAsync();

  expect(queue.getItems().map((item) => item.status)).toEqual(["rejected", "delivered"]);
});

test("enqueue throws and adds nothing when the storage is full", () => {
  const { queue, storage } = startQueue();
  vi.spyOn(storage, "setItem").mockImplementation(() => {
    throw new Error("disk is full");
  });

  expect(() => queue.enqueue("POST /fields", { body: { id: "a" } })).toThrow("disk is full");
  expect(queue.getItems()).toEqual([]);
});

test("a delivered request is overlaid only on data fetched before its delivery", async () => {
  const { queue } = startQueue();
  queue.enqueue("POST /fields", { body: { id: "a" } });
  await queue.flush();

  expect(selectUnreflected(queue.getItems(), ["POST /fields"], Date.now() - 1)).toHaveLength(1);
  expect(selectUnreflected(queue.getItems(), ["POST /fields"], Date.now() + 1)).toHaveLength(0);
});

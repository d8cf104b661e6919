import { ApiError, resolveRoute } from "@neerbhoomi/api";
import { createMemoryStore } from "@neerbhoomi/dev/testing/memoryStore";
import { randomUUID } from "node:crypto";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { listItemsSince } from "./pendingChanges";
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
    onSettled: () => {},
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

test("a rejected creation blocks only the requests of its record", async () => {
  const { queue, accepted } = await startQueueWithRejectedField();

  queue.enqueue("POST /fields", { body: { id: "ab" } });
  await queue.flush();

  expect(accepted).toEqual(["POST /fields ab"]);
});

test("a rejected edit blocks nothing", async () => {
  const { queue, accepted } = startQueue([INVALID_INPUT]);
  queue.enqueue("PATCH /fields/{fieldId}", { path: { fieldId: "a" }, body: {} });
  queue.enqueue(EVENTS_ROUTE, { path: { fieldId: "a" }, body: { id: "event" } });

  await queue.flush();

  expect(accepted).toEqual(["POST /fields/a/irrigation-events event"]);
});

test("a corrected creation is delivered before the requests that it blocked", async () => {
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

test.each([
  [{ theme: "dark" }, [{ name: "", areaUnit: "cent" }]],
  [{ name: "Asha" }, [{ areaUnit: "cent" }]],
  [{ name: "Asha", areaUnit: "acre" }, []],
])("a later PATCH of %j leaves %j rejected", async (body, expectedBodies) => {
  const { queue } = startQueue([INVALID_INPUT]);
  queue.enqueue("PATCH /users/me", { body: { name: "", areaUnit: "cent" } });
  await queue.flush();

  queue.enqueue("PATCH /users/me", { body });

  const rejectedItems = queue.getItems().filter(({ status }) => status === "rejected");
  expect(rejectedItems.map((item) => item.body)).toEqual(expectedBodies);
});

test("a correction that was queued before the rejection is delivered", async () => {
  const { queue, accepted } = startQueue([INVALID_INPUT]);
  for (const liftM of [-1, 10])
    queue.enqueue("PUT /fields/{fieldId}/irrigation-setup", {
      path: { fieldId: "a" },
      body: { liftM },
    });

  await queue.flush();

  expect(accepted).toEqual(["PUT /fields/a/irrigation-setup 10"]);
});

function startQueueWithFullStorage(errors: ApiError[]) {
  const context = startQueue(errors);
  const write = vi.spyOn(context.storage, "setItem").mockImplementation(() => {
    throw new Error("database or disk is full");
  });
  context.queue.enqueue("POST /fields", { body: { id: "a" } });
  return { ...context, freeStorage: () => write.mockRestore() };
}

test("a request is delivered although the storage is full", async () => {
  const { queue, accepted } = startQueueWithFullStorage([]);

  await queue.flush();

  expect(accepted).toEqual(["POST /fields a"]);
});

test("an undelivered request is stored once the storage has space", async () => {
  const { queue, storage, freeStorage } = startQueueWithFullStorage([NETWORK_ERROR, NETWORK_ERROR]);
  await queue.flush();

  freeStorage();
  await queue.flush();

  expect(startQueue([], storage).queue.getItems()).toMatchObject([{ status: "pending" }]);
});

test("a delivered request is overlaid only on data fetched before its delivery", async () => {
  const { queue } = startQueue();
  queue.enqueue("POST /fields", { body: { id: "a" } });
  await queue.flush();

  expect(listItemsSince(queue.getItems(), Date.now() - 1)).toHaveLength(1);
  expect(listItemsSince(queue.getItems(), Date.now() + 1)).toHaveLength(0);
});

test("the HTTP 500 replies to a discarded request do not count against the next", async () => {
  const { queue, accepted } = startQueue(
    Array(5).fill(new ApiError("internal_server_error", "bug", 500)),
  );
  const itemId = queue.enqueue("POST /fields", { body: { id: "a" } });
  for (let attempt = 0; attempt < 4; attempt += 1) await queue.flush();

  queue.discard(itemId);
  queue.enqueue("POST /fields", { body: { id: "b" } });
  await vi.runAllTimersAsync();

  expect(accepted).toEqual(["POST /fields b"]);
});

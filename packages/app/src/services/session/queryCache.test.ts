import { createMemoryStore } from "@neerbhoomi/dev/testing/memoryStore";
import { QueryObserver } from "@tanstack/react-query";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { buildItem } from "../queue/testBuilders";
import { openStoredCache } from "./queryCache";
import { createQueryClient } from "./queryClient";

const DAY_MS = 86_400_000;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createPlanKey(fieldId: string, language = "en") {
  return ["GET /fields/{fieldId}/irrigation", { path: { fieldId }, query: { language } }];
}

function startApp(storage, queueItems = []) {
  const cache = openStoredCache(storage, { getItems: () => queueItems });
  const queryClient = createQueryClient(() => cache);
  return {
    readQuery: (queryKey) => new QueryObserver(queryClient, { queryKey }).getCurrentResult(),
    async receiveReply(queryKey, data, meta?) {
      await queryClient.query({ queryKey, queryFn: () => data, staleTime: 0, meta });
      await vi.runAllTimersAsync();
    },
  };
}

async function createStorageWithPlans() {
  const storage = createMemoryStore();
  for (const fieldId of ["a", "b"])
    await startApp(storage).receiveReply(createPlanKey(fieldId), `plan ${fieldId}`);
  return storage;
}

test("a stored reply is available before the first render, with its fetch time", async () => {
  const storage = await createStorageWithPlans();
  const dataUpdatedAt = Date.now();
  vi.advanceTimersByTime(DAY_MS);

  expect(startApp(storage).readQuery(createPlanKey("b"))).toMatchObject({
    data: "plan b",
    dataUpdatedAt,
  });
});

test("a query reads no other field's row", async () => {
  const storage = await createStorageWithPlans();
  const getItem = vi.spyOn(storage, "getItem");

  startApp(storage).readQuery(createPlanKey("a"));

  expect(JSON.stringify(getItem.mock.results)).not.toContain("plan b");
});

test("a reply rewrites only its own row", async () => {
  const storage = await createStorageWithPlans();
  const setItem = vi.spyOn(storage, "setItem");

  await startApp(storage).receiveReply(createPlanKey("a"), "new plan");

  expect(setItem.mock.calls.map(([, row]) => JSON.parse(row).state.data)).toEqual(["new plan"]);
});

test("a reply is not restored after 90 days", async () => {
  const storage = await createStorageWithPlans();
  vi.advanceTimersByTime(91 * DAY_MS);

  expect(startApp(storage).readQuery(createPlanKey("a")).data).toBeUndefined();
});

test("a reply with isPersisted: false is not stored", async () => {
  const storage = createMemoryStore();

  await startApp(storage).receiveReply(["GET /places"], [], { isPersisted: false });

  expect(storage.getAllKeys()).toEqual([]);
});

test("a language without a stored reply falls back on another, marked stale", async () => {
  const storage = await createStorageWithPlans();

  expect(startApp(storage).readQuery(createPlanKey("a", "ta"))).toMatchObject({
    data: "plan a",
    isStale: true,
  });
});

test("a reply that predates a delivered write is restored as stale", async () => {
  const storage = await createStorageWithPlans();
  const write = buildItem("PATCH /fields/{fieldId}", {
    path: { fieldId: "a" },
    status: "delivered",
    deliveredAt: Date.now(),
  });

  expect(startApp(storage, [write]).readQuery(createPlanKey("a")).isStale).toBe(true);
});

test("the replies of a field that has left the list are erased", async () => {
  const storage = await createStorageWithPlans();

  await startApp(storage).receiveReply(["GET /fields", {}], { items: [{ id: "a" }] });

  const { readQuery } = startApp(storage);
  expect(["a", "b"].map((id) => readQuery(createPlanKey(id)).data)).toEqual(["plan a", undefined]);
});

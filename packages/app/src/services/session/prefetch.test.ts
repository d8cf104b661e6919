import { ApiError } from "@neerbhoomi/api";
import { QueryObserver } from "@tanstack/react-query";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { buildItem } from "../queue/testBuilders";
import { prefetchOfflineData } from "./prefetch";
import { createQueryClient, refreshQueries } from "./queryClient";
import type { Session } from "./session";

const HOUR_MS = 3_600_000;
const LATENCY_MS = 100;
const RESOURCES = [
  "irrigation",
  "weather",
  "operation-advice",
  "scenes",
  "cloud-guidance",
  "insight",
];
const SEASON_RESOURCES = [
  "seasons",
  "irrigation-events",
  "rain-corrections",
  "soil-checks",
  "inspections",
  "operations",
];

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function listExpectedRequests(...fieldIds: string[]) {
  const listRequests = (names: string[]) =>
    fieldIds.flatMap((id) => names.map((name) => `${id}/${name}`));
  return [...listRequests(RESOURCES), ...listRequests(SEASON_RESOURCES), "archive"];
}

function createApp(fieldIds: string[], errors: Record<string, ApiError> = {}) {
  const requests: string[] = [];
  const controller = new AbortController();
  const queryClient = createQueryClient(() => undefined);
  queryClient.setQueryData(["GET /fields", {}], { items: fieldIds.map((id) => ({ id })) });
  queryClient.setQueryData(["GET /products", {}], { items: [] });

  async function sendRequest(route: string, { path }: { path?: { fieldId: string } } = {}) {
    const accountName = route === "GET /products" ? "products" : "archive";
    const name = path ? `${path.fieldId}/${route.split("/").at(-1)}` : accountName;
    requests.push(name);
    await new Promise((resolve) => setTimeout(resolve, LATENCY_MS));
    if (errors[name]) throw errors[name];
    return { items: [], retainedIds: [], hasMore: false };
  }
  const session = {
    api: { send: sendRequest, request: sendRequest },
    storage: { getItem: () => null, setItem: vi.fn() },
  } as unknown as Session;

  /** Advances to the time of the first request. */
  async function startPrefetch(selectedFieldId?: string) {
    const { signal } = controller;
    void prefetchOfflineData({ queryClient, session, selectedFieldId, language: "en", signal });
    await vi.advanceTimersToNextTimerAsync();
  }
  async function runPrefetch(selectedFieldId?: string) {
    requests.length = 0;
    await startPrefetch(selectedFieldId);
    await vi.runAllTimersAsync();
    return requests;
  }
  return { requests, controller, queryClient, startPrefetch, runPrefetch };
}

test("the selected field comes first, and the conversations last", async () => {
  const { runPrefetch } = createApp(["a", "b", "c"]);

  expect(await runPrefetch("b")).toEqual(listExpectedRequests("b", "a", "c"));
});

test.each([
  { dayCount: 6, isExpected: false },
  { dayCount: 7, isExpected: true },
])("products of $dayCount days ago are fetched again: $isExpected", async (item) => {
  const { runPrefetch } = createApp(["a"]);
  vi.setSystemTime(Date.now() + item.dayCount * 24 * HOUR_MS);

  expect((await runPrefetch()).includes("products")).toBe(item.isExpected);
});

test("at most ten fields are fetched, the selected one among them", async () => {
  const { runPrefetch } = createApp([..."abcdefghijkl"]);

  expect(await runPrefetch("l")).toEqual(listExpectedRequests(..."labcdefghi"));
});

test("a request waits for the reply to the previous one", async () => {
  const { requests, startPrefetch } = createApp(["a"]);
  await startPrefetch();

  await vi.advanceTimersByTimeAsync(1.5 * LATENCY_MS);

  expect(requests).toEqual(["a/irrigation", "a/weather"]);
});

test("nothing is requested until the visible screen has its data", async () => {
  const { requests, queryClient, startPrefetch } = createApp(["a"]);
  void queryClient.query({
    queryKey: ["GET /sensors"],
    queryFn: () => new Promise((resolve) => setTimeout(() => resolve({}), 5_000)),
  });

  await startPrefetch();
  await vi.advanceTimersByTimeAsync(3_000);
  expect(requests).toEqual([]);

  await vi.runAllTimersAsync();
  expect(requests).toEqual(listExpectedRequests("a"));
});

test("a query that failed on an open screen is left to that screen", async () => {
  const { queryClient, runPrefetch } = createApp(["a"]);
  new QueryObserver(queryClient, {
    queryKey: [
      "GET /fields/{fieldId}/irrigation",
      { path: { fieldId: "a" }, query: { language: "en" } },
    ],
    queryFn: () => Promise.reject(new Error("thrown by a test")),
  }).subscribe(() => {});

  expect(await runPrefetch()).toEqual(listExpectedRequests("a").slice(1));
});

test.each([
  [2.9, []],
  [3.1, listExpectedRequests("a")],
])("only data older than three hours is fetched again: %d hours", async (ageHours, expected) => {
  const { runPrefetch } = createApp(["a"]);
  await runPrefetch();

  vi.advanceTimersByTime(ageHours * HOUR_MS);

  expect(await runPrefetch()).toEqual(expected);
});

test("a network failure ends the prefetch", async () => {
  const { runPrefetch } = createApp(["a", "b"], { "a/weather": new ApiError("timeout", "") });

  expect(await runPrefetch()).toEqual(["a/irrigation", "a/weather"]);
});

test("a deleted field does not block the others", async () => {
  const error = new ApiError("not_found", "", 404);
  const { runPrefetch } = createApp(["a", "b"], { "a/irrigation": error });

  expect(await runPrefetch()).toEqual(listExpectedRequests("a", "b"));
});

test("an aborted prefetch sends no further request", async () => {
  const { requests, controller, startPrefetch } = createApp(["a"]);
  await startPrefetch();

  controller.abort();
  await vi.runAllTimersAsync();

  expect(requests).toEqual(["a/irrigation"]);
});

test("a cache that sign-out has cleared stays empty", async () => {
  const { queryClient, startPrefetch } = createApp(["a"]);
  await startPrefetch();

  queryClient.clear();
  await vi.runAllTimersAsync();

  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});

test("advice that was in flight during a write is requested again", async () => {
  const { requests, queryClient, startPrefetch } = createApp(["a"]);
  await startPrefetch();

  await refreshQueries(
    queryClient,
    buildItem("PATCH /fields/{fieldId}", { path: { fieldId: "a" } }),
  );
  await vi.runAllTimersAsync();

  expect(requests).toEqual(["a/irrigation", ...listExpectedRequests("a")]);
});

test("an aborted prefetch leaves no timer", async () => {
  const { controller, startPrefetch } = createApp(["a"]);
  const start = startPrefetch();

  controller.abort();

  expect(vi.getTimerCount()).toBe(0);
  await start;
});

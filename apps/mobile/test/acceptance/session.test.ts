import { saveCredentials } from "@neerbhoomi/app/src/services/session/credentials";
import { createSessionManager } from "@neerbhoomi/app/src/services/session/sessionManager";
import { REVOCATION_RETRY_INTERVAL_MS } from "@neerbhoomi/app/src/services/session/tokenRevocation";
import { createAccount, fetchLastCode, getApiUrl } from "@neerbhoomi/dev/testing/accounts";
import { createMemoryStore } from "@neerbhoomi/dev/testing/memoryStore";
import { onlineManager, QueryObserver } from "@tanstack/react-query";
import { waitFor } from "@testing-library/react-native";
import { setNetworkState, setServerReachable, waitForFailedRequest } from "../support/network";

const DEFAULT_LANGUAGE = { language: "en", isExplicit: false } as const;
const QUERY_KEY = ["GET /sensors"];

let stopManager = () => {};

function startManager(platform) {
  stopManager();
  const manager = createSessionManager(platform);
  stopManager = manager.start();
  return manager;
}

function readCachedData({ queryClient }) {
  return new QueryObserver(queryClient, { queryKey: QUERY_KEY }).getCurrentResult().data;
}

/** Starts a session offline, with one cached query and one queued change. */
async function startOfflineSession({ isExpired = false } = {}) {
  const account = await createAccount("no_fields");
  const platform = {
    config: { apiUrl: getApiUrl() },
    keyValueStore: createMemoryStore(),
    secureStore: createMemoryStore(),
    print: { deletePdfs: jest.fn() },
    notifications: { cancelAllAlarms: jest.fn() },
  };
  saveCredentials(platform, isExpired ? { ...account, token: "expired" } : account);
  setNetworkState(false);
  const manager = startManager(platform);
  const { queue } = manager.getState().session;
  await manager.queryClient.query({ queryKey: QUERY_KEY, queryFn: () => ["Canal plot"] });
  await waitFor(() => expect(platform.keyValueStore.getAllKeys().join()).toContain(QUERY_KEY[0]));
  queue.enqueue("PATCH /users/me", { body: { name: "Queued name" } });
  await queue.flush();
  return { account, platform, manager, queue };
}

async function startExpiredSession() {
  const context = await startOfflineSession({ isExpired: true });
  setNetworkState(true);
  await context.queue.flush();
  return context;
}

beforeEach(() => setNetworkState(true));
afterEach(() => stopManager());

test("a restart without a network restores the cache and the queue", async () => {
  const { platform } = await startOfflineSession();

  const manager = startManager(platform);

  expect(readCachedData(manager)).toEqual(["Canal plot"]);
  expect(manager.getState().session.queue.getItems()).toHaveLength(1);
});

test("a refused token ends the session", async () => {
  const { manager } = await startExpiredSession();

  expect(manager.getState()).toEqual({ session: null, endReason: "expired" });
});

test("the queue of an expired session is delivered after the next sign-in", async () => {
  const { manager, account } = await startExpiredSession();

  await manager.signIn(account.token, DEFAULT_LANGUAGE);
  await manager.getState().session.queue.flush();

  expect(await account.api.request("GET /users/me")).toMatchObject({ name: "Queued name" });
});

test("the next account gets neither the cache nor the queue of an expired session", async () => {
  const { manager } = await startExpiredSession();

  await manager.signIn((await createAccount("no_fields")).token, DEFAULT_LANGUAGE);

  expect(readCachedData(manager)).toBeUndefined();
  expect(manager.getState().session.queue.getItems()).toEqual([]);
});

test("sign-out erases the account's data from the phone", async () => {
  const { manager, platform } = await startOfflineSession();

  manager.signOut();

  expect(platform.keyValueStore.getAllKeys()).toEqual([]);
});

test("a change that is queued after sign-out stores nothing", async () => {
  const { manager, platform, queue } = await startOfflineSession();
  manager.signOut();

  queue.enqueue("PATCH /users/me", { body: { theme: "dark" } });

  expect(platform.keyValueStore.getAllKeys()).toEqual([]);
});

test("signing out deletes the account's reports", async () => {
  const { manager, platform } = await startOfflineSession();

  manager.signOut();

  expect(platform.print.deletePdfs).toHaveBeenCalledTimes(1);
});

test("signing out cancels the account's alarms", async () => {
  const { manager, platform } = await startOfflineSession();

  manager.signOut();

  expect(platform.notifications.cancelAllAlarms).toHaveBeenCalledTimes(1);
});

test("an expired session keeps the alarm of a running pump", async () => {
  const { platform } = await startExpiredSession();

  expect(platform.notifications.cancelAllAlarms).not.toHaveBeenCalled();
});

async function signOutWithoutServer(manager) {
  const failure = waitForFailedRequest("/auth/sign-out");
  manager.signOut();
  await failure;
}

function waitForRevocation({ api }) {
  return waitFor(() => expect(api.request("GET /users/me")).rejects.toMatchObject({ status: 401 }));
}

test("the token of an offline sign-out is revoked when the network returns", async () => {
  const { manager, account } = await startOfflineSession();
  onlineManager.setOnline(false);
  await signOutWithoutServer(manager);

  setNetworkState(true);
  onlineManager.setOnline(true);

  await waitForRevocation(account);
});

test("a sign-out that fails while the phone has a network is retried", async () => {
  const setIntervalSpy = jest.spyOn(globalThis, "setInterval");
  const { manager, account } = await startOfflineSession();
  const [runRetry] = setIntervalSpy.mock.calls.find(
    ([, ms]) => ms === REVOCATION_RETRY_INTERVAL_MS,
  );
  setIntervalSpy.mockRestore();
  setServerReachable(false);
  setNetworkState(true);
  await signOutWithoutServer(manager);
  setServerReachable(true);

  runRetry();

  await waitForRevocation(account);
});

test("a deletion on another phone erases the account's data from this one", async () => {
  const { account, platform } = await startOfflineSession();
  stopManager();
  setNetworkState(true);
  await account.api.request("POST /users/me/deletion-code");
  const body = { code: await fetchLastCode(account.user.phone) };
  await account.api.request("POST /users/me/deletion", { body });

  await startManager(platform).getState().session.queue.flush();

  expect(platform.keyValueStore.getAllKeys()).toEqual([]);
});

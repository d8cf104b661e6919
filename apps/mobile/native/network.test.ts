import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { setImmediate as flushPromises } from "node:timers/promises";
import { AppState } from "react-native";
import { network } from "./network";

jest.mock("expo-network", () => ({
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: false })),
  addNetworkStateListener: jest.fn(() => ({ remove() {} })),
}));

test("the initial state is reported", async () => {
  const listener = jest.fn();
  network.subscribe(listener);
  await flushPromises();
  expect(listener.mock.calls).toEqual([[false]]);
});

test("a late initial state does not replace a newer one", async () => {
  const listener = jest.fn();
  network.subscribe(listener);
  jest.mocked(addNetworkStateListener).mock.lastCall[0]({ isConnected: true });
  await flushPromises();
  expect(listener.mock.calls).toEqual([[true]]);
});

test("the state is read again when the app returns to the foreground", async () => {
  const listener = jest.fn();
  network.subscribe(listener);
  await flushPromises();

  jest.mocked(getNetworkStateAsync).mockResolvedValueOnce({ isConnected: true });
  jest.mocked(AppState.addEventListener).mock.lastCall[1]("active");
  await flushPromises();

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

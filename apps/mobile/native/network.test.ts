import { addNetworkStateListener } from "expo-network";
import { setImmediate as flushPromises } from "node:timers/promises";
import { network } from "./network";

jest.mock("expo-network", () => ({
  getNetworkStateAsync: async () => ({ isConnected: false }),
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

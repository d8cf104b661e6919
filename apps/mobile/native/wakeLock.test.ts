import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { setImmediate as flushPromises } from "node:timers/promises";
import { wakeLock } from "./wakeLock";

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

test("releasing one wake lock leaves another one active", async () => {
  const activate = jest.mocked(activateKeepAwakeAsync).mockResolvedValue();
  const releaseFirstLock = wakeLock.keepScreenAwake();
  wakeLock.keepScreenAwake();

  releaseFirstLock();
  await flushPromises();

  const [firstCall, secondCall] = activate.mock.calls;
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([firstCall]);
  expect(firstCall).not.toEqual(secondCall);
});

import { reloadAppAsync } from "expo";
import { updates } from "./updates";

jest.mock("expo", () => ({ reloadAppAsync: jest.fn() }));
jest.mock("expo-updates", () => ({ __esModule: true }));

const library = jest.requireMock("expo-updates");

function offerUpdate({ isUpdate = false, isRollBackToEmbedded = false }) {
  library.checkForUpdateAsync.mockResolvedValue({ isAvailable: isUpdate, isRollBackToEmbedded });
  library.fetchUpdateAsync.mockResolvedValue({ isNew: isUpdate, isRollBackToEmbedded });
}

beforeEach(() => {
  Object.assign(library, {
    isEnabled: true,
    checkForUpdateAsync: jest.fn(),
    fetchUpdateAsync: jest.fn(),
    reloadAsync: jest.fn(),
  });
});

test("a new update is ready after its download", async () => {
  offerUpdate({ isUpdate: true });
  expect(await updates.downloadUpdate()).toBe(true);
});

test("a rollback to the build's bundle counts as an update", async () => {
  offerUpdate({ isRollBackToEmbedded: true });
  expect(await updates.downloadUpdate()).toBe(true);
});

test("nothing is downloaded when the server has no update", async () => {
  offerUpdate({});
  expect(await updates.downloadUpdate()).toBe(false);
  expect(library.fetchUpdateAsync).not.toHaveBeenCalled();
});

test("a restart loads the downloaded update", async () => {
  await updates.restartApp();
  expect(library.reloadAsync).toHaveBeenCalled();
});

test("a build with updates disabled does not check for one", async () => {
  library.isEnabled = false;
  expect(await updates.downloadUpdate()).toBe(false);
  expect(library.checkForUpdateAsync).not.toHaveBeenCalled();
});

test("a build with updates disabled can still restart", async () => {
  library.isEnabled = false;
  await updates.restartApp();
  expect(reloadAppAsync).toHaveBeenCalled();
});

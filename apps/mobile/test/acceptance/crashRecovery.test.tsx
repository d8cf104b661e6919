import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { waitForProfile } from "../support/profile";
import { pressButton, renderApp, setOnline, t } from "../support/renderApp";

jest.mock("@neerbhoomi/app/src/screens/settings/HelpScreen", () => ({
  HelpScreen() {
    throw new TypeError("thrown by a test");
  },
}));

/** Crashes the app while a change of theme is waiting in the queue. */
async function crashApp() {
  const app = await renderApp({
    scenario: "no_fields",
    services: {
      crashReports: { reportError: jest.fn() },
      updates: { downloadUpdate: async () => false, restartApp: jest.fn() },
    },
  });
  await screen.findByText(/Add a field to get irrigation advice/);
  setOnline(false);
  act(() => router.navigate("/settings"));
  await pressButton(t("settings:theme.title"));
  fireEvent.press(await screen.findByText(t("settings:theme.dark.name")));
  await pressButton(t("settings:help.title"));
  await screen.findByText(t("settings:crash.title"));
  return app;
}

// React logs each error that a boundary catches.
beforeEach(() => void jest.spyOn(console, "error").mockImplementation(() => {}));

test("a rendering error is reported", async () => {
  const { services } = await crashApp();

  expect(services.crashReports.reportError).toHaveBeenCalledWith(new TypeError("thrown by a test"));
});

test("the recovery screen restarts the app", async () => {
  const { services } = await crashApp();

  await pressButton(t("settings:crash.restart"));

  expect(services.updates.restartApp).toHaveBeenCalled();
});

test("downloading again erases the cached replies", async () => {
  const { keyValueStore } = (await crashApp()).services;
  const readStorage = () => keyValueStore.getAllKeys().map(keyValueStore.getItem).join();
  expect(readStorage()).toContain("GET /fields");

  await pressButton(t("settings:crash.reload"));

  expect(readStorage()).not.toContain("GET /fields");
});

test("downloading again keeps unsynced work", async () => {
  const { api, restart } = await crashApp();

  await pressButton(t("settings:crash.reload"));
  setOnline(true);
  await restart();

  await waitForProfile(api, { theme: "dark" });
});

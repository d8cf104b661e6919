import { act, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { getPathname, pressButton, renderApp, t } from "../support/renderApp";

async function renderWithUpdate() {
  const updates = { downloadUpdate: async () => true, restartApp: jest.fn() };
  await renderApp({
    scenario: "no_fields",
    services: { updates },
    standIns: { callAudio: { access: "granted" } },
  });
  await screen.findByText(t("settings:update.ready"));
  return updates;
}

async function openRoute(route: string) {
  act(() => router.push(route));
  await waitFor(() => expect(getPathname()).toBe(route));
}

function queryRestartButton() {
  return screen.queryByText(t("settings:update.restart"), { includeHiddenElements: true });
}

test("a downloaded update waits until the farmer asks for the restart", async () => {
  const updates = await renderWithUpdate();
  expect(updates.restartApp).not.toHaveBeenCalled();

  await pressButton(t("settings:update.restart"));

  expect(updates.restartApp).toHaveBeenCalledTimes(1);
});

test("the banner can be dismissed", async () => {
  await renderWithUpdate();

  await pressButton(t("settings:update.later"));

  await waitFor(() => expect(queryRestartButton()).not.toBeOnTheScreen());
});

test.each(["/call", "/field/new"])(
  "no restart is offered while %s is open below another screen",
  async (route) => {
    await renderWithUpdate();

    await openRoute(route);
    await openRoute("/settings/about");

    await screen.findByText(t("settings:update.appliesAtStart"));
    expect(queryRestartButton()).not.toBeOnTheScreen();
  },
);

test("the banner returns when only the tabs are open again", async () => {
  await renderWithUpdate();
  await openRoute("/field/new");

  act(() => router.back());

  expect(await screen.findByText(t("settings:update.ready"))).toBeOnTheScreen();
});

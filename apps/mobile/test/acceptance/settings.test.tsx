import { createApiClient } from "@neerbhoomi/api";
import type { PlatformServices } from "@neerbhoomi/app/src/services/platform/platformServices";
import { loadCredentials } from "@neerbhoomi/app/src/services/session/credentials";
import {
  createAccount,
  createWrongCode,
  fetchLastCode,
  getApiUrl,
} from "@neerbhoomi/dev/testing/accounts";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import axios from "axios";
import { waitForProfile } from "../support/profile";
import {
  chooseOption,
  getPathname,
  pressButton,
  renderApp,
  renderSignedOutApp,
  setOnline,
  t,
} from "../support/renderApp";
import { enterCode, signIn } from "../support/signIn";

function renderSettings() {
  return renderApp({ scenario: "no_fields", route: "/settings" });
}

async function chooseDarkTheme() {
  await pressButton(t("settings:theme.title"));
  await chooseOption(t("settings:theme.dark.name"));
}

function listAccountKeys({ keyValueStore }: PlatformServices) {
  return keyValueStore.getAllKeys().filter((key) => key.startsWith("account/"));
}

/** Waits for the reply to the first request whose body holds `bodyText`. */
async function waitForReply(sendRequest: jest.SpyInstance, bodyText: string) {
  const findIndex = () =>
    sendRequest.mock.calls.findIndex(([{ data }]) => data?.includes(bodyText));
  await waitFor(() => expect(findIndex()).not.toBe(-1));
  await sendRequest.mock.results[findIndex()].value;
}

async function requestDeletionCode() {
  const app = await renderApp({ scenario: "weather_fair", route: "/settings" });
  await pressButton(t("settings:deletion.action"));
  await pressButton(t("settings:deletion.sendCode"));
  await screen.findByText(t("settings:deletion.codeTitle"));
  return app;
}

test("a new name reaches the server", async () => {
  const { api } = await renderSettings();

  await pressButton(t("settings:editName"));
  fireEvent.changeText(await screen.findByLabelText(t("account:profile.name")), " Sunita ");
  await pressButton(t("common:actions.save"));

  await waitForProfile(api, { name: "Sunita" });
});

test("a language applies at once, also offline", async () => {
  await renderSettings();
  setOnline(false);

  await chooseOption("தமிழ்");

  expect(await screen.findByText("நில அளவு")).toBeOnTheScreen();
});

test("a theme chosen offline reaches the server later", async () => {
  const { api } = await renderSettings();
  setOnline(false);
  await chooseDarkTheme();

  setOnline(true);

  await waitForProfile(api, { theme: "dark" });
});

test("the bigha is saved with its size", async () => {
  const { api } = await renderSettings();

  await pressButton(t("settings:areaUnit"));
  await chooseOption(t("account:areaUnit.bigha"));
  fireEvent.changeText(await screen.findByLabelText(t("account:bigha.label")), "1.6");
  await pressButton(t("common:actions.save"));

  await waitForProfile(api, { areaUnit: "bigha", bighasPerAcre: 1.6 });
});

test("signing out with unsynced work warns, and then erases it", async () => {
  const { services } = await renderSettings();
  setOnline(false);
  await chooseDarkTheme();

  await pressButton(t("settings:signOut.action"));
  await screen.findByText(t("settings:signOut.lossWarning"));
  await pressButton(t("settings:signOut.confirmLoss"));

  await waitFor(() => expect(getPathname()).toBe("/sign-in"));
  expect(listAccountKeys(services)).toEqual([]);
});

test("a late sign-out of the previous session keeps this phone's alerts", async () => {
  const { api: previousSession, user } = await createAccount("no_fields");
  const pushToken = `ExponentPushToken[${user.id}]`;
  await previousSession.request("PATCH /users/me", { body: { pushToken } });
  const sendRequest = jest.spyOn(axios.defaults, "adapter");
  const { services } = await renderSignedOutApp({
    standIns: { notifications: { permission: "granted", pushToken } },
  });
  await signIn(user.phone.slice(-10));
  await waitForReply(sendRequest, pushToken);

  await previousSession.request("POST /auth/sign-out");

  const api = createApiClient({ baseUrl: getApiUrl(), token: loadCredentials(services).token });
  expect(await api.request("GET /users/me")).toMatchObject({ pushToken });
});

test("the right code deletes the account and erases it from the phone", async () => {
  const { api, user, services } = await requestDeletionCode();

  enterCode(await fetchLastCode(user.phone));

  await screen.findByText(t("account:signIn.footnote"));
  await expect(api.request("GET /users/me")).rejects.toMatchObject({ status: 401 });
  expect(listAccountKeys(services)).toEqual([]);
});

test("a wrong code keeps the account", async () => {
  const { api, user } = await requestDeletionCode();

  enterCode(await createWrongCode(user.phone));

  await screen.findByText(t("account:errors.code_wrong", { remainingTries: 4 }));
  expect((await api.request("GET /fields")).items).not.toEqual([]);
});

test("the phone is erased when the reply to a deletion was lost", async () => {
  const { api, user, services, restart } = await requestDeletionCode();
  const code = await fetchLastCode(user.phone);
  setOnline(false);
  enterCode(code);
  await screen.findByText(t("common:errors.network_error"));
  setOnline(true);
  await api.request("POST /users/me/deletion", { body: { code } });

  await restart("/assistant");

  await screen.findByText(t("account:signIn.footnote"));
  expect(listAccountKeys(services)).toEqual([]);
});

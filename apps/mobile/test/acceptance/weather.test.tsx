import type { ApiClient } from "@neerbhoomi/api";
import { notificationControls } from "@neerbhoomi/dev/standIns/notifications";
import { focusManager } from "@tanstack/react-query";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { randomUUID } from "node:crypto";
import { answerQuestions, drawAtLocation, fakeMap, RECTANGLE } from "../support/drawing";
import { waitForProfile } from "../support/profile";
import { getPathname, pressButton, renderApp, setOnline, t } from "../support/renderApp";

const PUSH_TOKEN = `ExponentPushToken[${randomUUID()}]`;
const RAIN_WARNING = /^Heavy rain \w+ · 70\smm$/;

function renderWithPhone(scenario: string, route: string, phoneState: object) {
  return renderApp({ scenario, route, standIns: { notifications: phoneState } });
}

/** Runs the server's alert job, and returns all that it has sent to the account's phone. */
async function runAlertCheck(api: ApiClient) {
  const reply = await api.send("POST /dev/alert-checks", {});
  return (reply as { items: { title: string; data: Record<string, unknown> }[] }).items;
}

test("acceptance check 8: 70 mm of rain tomorrow sends one alert, and refreshing sends none", async () => {
  const { api, restart } = await renderWithPhone("weather_heavy_rain", "/weather", {});
  await pressButton(t("notifications:invitation"));
  await waitForProfile(api, { pushToken: expect.any(String) });
  expect(await runAlertCheck(api)).toMatchObject([{ title: expect.stringMatching(RAIN_WARNING) }]);

  await restart("/weather");
  await screen.findByText(RAIN_WARNING);

  expect(await runAlertCheck(api)).toHaveLength(1);
});

test("a tap on an alert leaves the open screen for that field's weather", async () => {
  const { api, fieldIds } = await renderWithPhone("weather_two_fields", "/", {
    permission: "granted",
  });
  await waitForProfile(api, { pushToken: expect.any(String) });
  const [alert] = await runAlertCheck(api);
  act(() => router.push(`/field/${fieldIds[0]}/season`));

  act(() => notificationControls.tapNotification(alert?.data ?? {}));

  await screen.findByText(RAIN_WARNING);
  expect([getPathname(), router.canDismiss()]).toEqual(["/weather", false]);
});

test("a tap that starts the app opens that field's weather", async () => {
  const { fieldIds, restart } = await renderWithPhone("weather_two_fields", "/", {});
  notificationControls.changePhoneState({ launchData: { topic: "weather", fieldId: fieldIds[1] } });

  await restart();

  await screen.findByText(RAIN_WARNING);
  expect(getPathname()).toBe("/weather");
});

test("a tap on a reminder opens the Irrigation tab", async () => {
  const { fieldIds } = await renderWithPhone("weather_fair", "/weather", {});
  await screen.findByText(t("weather:credit"));

  act(() => notificationControls.tapNotification({ topic: "watering", fieldId: fieldIds[0] }));

  await waitFor(() => expect(getPathname()).toBe("/"));
});

test("starting the app does not ask for permission", async () => {
  const { services } = await renderWithPhone("weather_fair", "/weather", {});
  await screen.findByText(t("weather:credit"));
  expect(await services.notifications.getPermission()).toBe("requestable");
});

test("saving a field asks for permission and registers the phone", async () => {
  const { api } = await renderApp({
    scenario: "no_fields",
    route: "/weather",
    services: { map: fakeMap },
    standIns: { notifications: { pushToken: PUSH_TOKEN } },
  });
  await pressButton(t("fields:addField"));
  await drawAtLocation(RECTANGLE);
  await pressButton(t("drawing:next"));
  await answerQuestions();

  await pressButton(t("fields:form.save"));

  await waitForProfile(api, { pushToken: PUSH_TOKEN });
});

test("turning on the reminder asks for permission and registers the phone", async () => {
  const { api } = await renderWithPhone("weather_fair", "/weather", { pushToken: PUSH_TOKEN });
  fireEvent.press(await screen.findByRole("switch", { name: t("notifications:watering.title") }));
  await waitForProfile(api, { wateringReminderEnabled: true, pushToken: PUSH_TOKEN });
});

test("turning on only the reminder leaves weather alerts off", async () => {
  const { api } = await renderWithPhone("weather_fair", "/weather", {});
  fireEvent.press(await screen.findByRole("switch", { name: t("notifications:watering.title") }));
  await waitForProfile(api, { wateringReminderEnabled: true, weatherAlertsEnabled: false });
});

test("turning off alerts is saved", async () => {
  const { api } = await renderWithPhone("weather_fair", "/weather", { permission: "granted" });
  fireEvent.press(await screen.findByRole("switch", { name: t("notifications:weather.title") }));
  await waitForProfile(api, { weatherAlertsEnabled: false });
});

test("allowing notifications in the phone's settings registers the phone on return", async () => {
  const { api } = await renderWithPhone("weather_fair", "/weather", { permission: "blocked" });
  await screen.findByText(t("notifications:refused.title"));

  act(() => focusManager.setFocused(false));
  notificationControls.changePhoneState({ permission: "granted", pushToken: PUSH_TOKEN });
  act(() => focusManager.setFocused(true));

  await waitForProfile(api, { pushToken: PUSH_TOKEN });
});

test("a failed registration can be retried", async () => {
  const phoneState = { permission: "granted", pushToken: null };
  const { api } = await renderWithPhone("weather_fair", "/weather", phoneState);
  await screen.findByText(t("notifications:failed.title"));

  notificationControls.changePhoneState({ pushToken: PUSH_TOKEN });
  await pressButton(t("common:actions.retry"));

  await waitForProfile(api, { pushToken: PUSH_TOKEN });
});

test("the forecast and its warning are readable after an offline start", async () => {
  const { restart } = await renderWithPhone("weather_heavy_rain", "/weather", {});
  await screen.findByText(RAIN_WARNING);

  setOnline(false);
  await restart("/weather");

  expect(await screen.findByText(RAIN_WARNING)).toBeOnTheScreen();
  expect(screen.getByText(/^No connection · updated/)).toBeOnTheScreen();
});

test.each(["/weather", "/"])("%s warns of frost with its action", async (route) => {
  await renderWithPhone("weather_frost", route, {});
  expect(await screen.findByText(/^Water the potato lightly on \w+ evening/)).toBeOnTheScreen();
});

test.each(["/weather", "/"])("%s reports an outage of the weather service", async (route) => {
  await renderWithPhone("weather_service_down", route, {});
  expect(await screen.findByText(t("weather:empty.serviceDown.title"))).toBeOnTheScreen();
});

test("the rain card counts the days since the last rain", async () => {
  await renderWithPhone("weather_fair", "/weather", {});
  expect(await screen.findByText("12 days without rain")).toBeOnTheScreen();
});

test("wind and humidity just under their limits are not shown as the limits", async () => {
  await renderWithPhone("weather_near_limits", "/weather", {});
  expect(await screen.findByText(/^14\skm\/h · 84\s%$/)).toBeOnTheScreen();
});

test("a storm day's row and sheet give the same verdict", async () => {
  await renderWithPhone("weather_storm", "/weather", {});
  const verdict = "Do not spray tomorrow: storm";

  fireEvent.press(await screen.findByRole("button", { name: new RegExp(verdict) }));

  expect(await screen.findByText(verdict)).toBeOnTheScreen();
});

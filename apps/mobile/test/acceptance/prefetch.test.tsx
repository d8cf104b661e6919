import { focusManager } from "@tanstack/react-query";
import { act, screen, waitFor } from "@testing-library/react-native";
import axios from "axios";
import { RefreshControl } from "react-native";
import { waitForArchive } from "../support/archive";
import { chooseOption, pressButton, renderApp, setOnline, t } from "../support/renderApp";

afterEach(() => jest.restoreAllMocks());

/** Opens only the Irrigation tab. */
async function renderPrefetchedApp(scenario: string) {
  const app = await renderApp({ scenario });
  await waitForArchive(app);
  return app;
}

test("the weather of a field that was never selected is shown offline", async () => {
  const { api, restart } = await renderPrefetchedApp("weather_two_fields");
  const [firstField, secondField] = (await api.request("GET /fields")).items;
  setOnline(false);
  await restart("/weather");

  await pressButton(new RegExp(firstField!.name));
  await chooseOption(new RegExp(secondField!.name));

  expect(await screen.findByText(/^Heavy rain \w+ · 70\smm$/)).toBeOnTheScreen();
});

test("advice that was never opened is shown offline", async () => {
  const app = await renderApp({ scenario: "irrigation_water_today", route: "/settings" });
  await waitForArchive(app);
  setOnline(false);

  await app.restart("/");

  expect(await screen.findByText("Water today")).toBeOnTheScreen();
});

test("a field that was never opened shows its scene, guidance and insight offline", async () => {
  const { api, fieldIds, restart } = await renderPrefetchedApp("satellite_clouded");
  const path = { fieldId: fieldIds[0]! };
  const insight = await api.request("GET /fields/{fieldId}/insight", { path });
  setOnline(false);

  await restart(`/field/${path.fieldId}`);

  expect(await screen.findByText(/^Clouded\. Showing /)).toBeOnTheScreen();
  expect(screen.getByText(t("satellite:guidance.steps"))).toBeOnTheScreen();
  expect(screen.getByText(insight.title)).toBeOnTheScreen();
});

test("conversations are listed offline although their tab was never opened", async () => {
  const { restart } = await renderPrefetchedApp("conversation_history");
  setOnline(false);

  await restart("/assistant");

  expect(await screen.findByRole("button", { name: /Mustard price/ })).toBeOnTheScreen();
});

test.each([
  ["regains its network", setOnline],
  [
    "comes to the foreground",
    (isFocused: boolean) => act(() => focusManager.setFocused(isFocused)),
  ],
])("an interrupted prefetch finishes when the app %s", async (_name, setAvailable) => {
  const app = await renderApp({ scenario: "weather_fair" });
  await screen.findByText("Canal plot");
  setAvailable(false);

  setAvailable(true);

  await waitForArchive(app);
});

test("a pull to refresh after the prefetch takes two requests", async () => {
  const sendRequest: jest.SpyInstance = jest.spyOn(axios.defaults, "adapter");
  const { fieldIds } = await renderPrefetchedApp("irrigation_water_today");
  await screen.findByText("Water today");
  sendRequest.mockClear();
  const getRefreshControl = () => screen.UNSAFE_getByType(RefreshControl).props;

  act(() => getRefreshControl().onRefresh());
  await waitFor(() => expect(getRefreshControl().refreshing).toBe(false));

  const urls = sendRequest.mock.calls.map(([{ url }]) => url);
  expect(urls).toEqual(["/fields", `/fields/${fieldIds[0]}/irrigation`]);
});

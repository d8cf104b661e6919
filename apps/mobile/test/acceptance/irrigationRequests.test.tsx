import { act, screen, waitFor } from "@testing-library/react-native";
import axios from "axios";
import { RefreshControl } from "react-native";
import { renderApp, t } from "../support/renderApp";

// These tests count the screen's own requests; prefetch.test.tsx counts those that follow them.
jest.mock("@neerbhoomi/app/src/hooks/session/usePrefetch", () => ({ usePrefetch() {} }));

const WATER_TODAY = "Water today";
/** The cards under the advice request these once it is drawn. */
const CARD_RESOURCES = ["soil-check-advice", "operation-advice", "weather"];
const sendToServer = axios.getAdapter(axios.defaults.adapter);
const sendRequest = jest.fn(sendToServer);
axios.defaults.adapter = sendRequest;

beforeEach(() => {
  sendRequest.mockReset().mockImplementation(sendToServer);
});

/** Leaves out what the app requests once when it starts, whichever screen is open. */
function listRequestedUrls() {
  const startUrls = ["/users/me", "/crops", "/sensors"];
  const urls = sendRequest.mock.calls.map(([{ url }]) => String(url));
  return urls.filter((url) => !startUrls.includes(url) && !url.includes("/dev/"));
}

function getRefreshControl() {
  return screen.UNSAFE_getByType(RefreshControl).props;
}

test("Irrigation draws from its cache while no request has been answered", async () => {
  const { restart } = await renderApp({ scenario: "irrigation_water_today" });
  await screen.findByText(WATER_TODAY);
  sendRequest.mockImplementation(() => new Promise(() => {}));

  await restart();

  expect(await screen.findByText(WATER_TODAY)).toBeOnTheScreen();
});

test.each([
  ["irrigation_water_today", WATER_TODAY],
  ["irrigation_clouded", t("satellite:guidance.steps")],
  ["irrigation_sensor_jump", t("sensor:question.yes")],
  ["sensor_out_of_soil", t("sensor:suspect.title")],
])("the advice of %s takes two requests to open and two to refresh", async (scenario, text) => {
  const { fieldIds } = await renderApp({ scenario });
  await screen.findByText(text);
  const fieldUrl = `/fields/${fieldIds[0]}`;
  const adviceUrls = ["/fields", `${fieldUrl}/irrigation`];
  const openingUrls = [...adviceUrls, ...CARD_RESOURCES.map((name) => `${fieldUrl}/${name}`)];
  await waitFor(() => expect(listRequestedUrls()).toEqual(openingUrls));

  act(() => getRefreshControl().onRefresh());
  await waitFor(() => expect(getRefreshControl().refreshing).toBe(false));

  expect(listRequestedUrls()).toEqual([...openingUrls, ...adviceUrls]);
});

test("a refresh that brings new advice also renews the week's jobs", async () => {
  const { api, fieldIds } = await renderApp({ scenario: "operations_due" });
  await screen.findByText("Look for yellow rust");
  const path = { fieldId: String(fieldIds[0]) };
  await api.request("PATCH /fields/{fieldId}", { path, body: { cropCode: "chickpea" } });

  act(() => getRefreshControl().onRefresh());

  await waitFor(() => expect(screen.queryByText("Look for yellow rust")).not.toBeOnTheScreen());
});

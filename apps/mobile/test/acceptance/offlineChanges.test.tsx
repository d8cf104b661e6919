import { DAY_MS } from "@neerbhoomi/dev/testing/clock";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { waitForArchive } from "../support/archive";
import { shiftPhoneClock } from "../support/clock";
import { drawAtLocation, fakeMap, RECTANGLE } from "../support/drawing";
import { waitForProfile } from "../support/profile";
import { openStoredQueue } from "../support/queue";
import {
  chooseOption,
  openScreen,
  pressButton,
  renderApp,
  setOnline,
  t,
} from "../support/renderApp";

const WATERING_ORDER = /^(Run the pump \d|Give .* of water$)/;

afterEach(() => jest.restoreAllMocks());

async function renderOfflineApp(options: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await waitForArchive(app);
  setOnline(false);
  return app;
}

function fillStorage({ keyValueStore }) {
  jest.spyOn(keyValueStore, "setItem").mockImplementation(() => {
    throw new Error("database or disk is full");
  });
}

async function markIrrigated() {
  await pressButton(t("irrigation:actions.markIrrigated"));
  await pressButton(t("common:actions.save"));
}

test("a changed drum time replaces the pump hours by a notice", async () => {
  await renderOfflineApp({ scenario: "irrigation_water_today", route: "/field/{fieldId}/pump" });
  fireEvent.changeText(
    await screen.findByLabelText(t("irrigation:setup.inputs.drumFillSeconds")),
    "30",
  );
  await screen.findByDisplayValue("30");

  await pressButton(t("common:actions.save"));

  expect(await screen.findByText(t("irrigation:headlines.queued.correction"))).toBeOnTheScreen();
  expect(screen.queryByText(WATERING_ORDER)).toBeNull();
});

test("Field detail shows a queued watering as Irrigation does", async () => {
  const { fieldIds, restart } = await renderOfflineApp({ scenario: "irrigation_water_today" });
  await markIrrigated();
  await screen.findByText(t("irrigation:headlines.queued.watering"));

  await restart(`/field/${fieldIds[0]}`);

  expect(await screen.findByText(t("irrigation:headlines.queued.watering"))).toBeOnTheScreen();
  expect(screen.queryByText(/Run the pump/)).toBeNull();
});

test("pairing a sensor at 40 % withdraws the order to water", async () => {
  const { fieldIds, restart } = await renderOfflineApp({
    scenario: "sensor_none",
    standIns: { bluetooth: { moisturePct: 40 } },
  });
  await screen.findByText(WATERING_ORDER);
  openScreen(`/field/${fieldIds[0]}/sensor`);

  await pressButton(t("sensor:scan.start"));
  await pressButton(/Flower care/);
  await screen.findAllByText(/^40\s?%/);
  await restart();

  expect(await screen.findByText(t("irrigation:headlines.queued.correction"))).toBeOnTheScreen();
  expect(screen.queryByText(WATERING_ORDER)).toBeNull();
});

test("a rejected name stays listed after a change of theme", async () => {
  const app = await renderApp({ scenario: "no_fields" });
  const name = "A".repeat(300);
  openStoredQueue(app).enqueue("PATCH /users/me", { body: { name } });
  await app.restart("/settings");
  await screen.findByText(t("sync:notice.rejected"));

  await pressButton(t("settings:theme.title"));
  fireEvent.press(await screen.findByText(t("settings:theme.dark.name")));
  await waitForProfile(app.api, { theme: "dark" });

  await pressButton(t("sync:notice.review"));
  expect(await screen.findByText(t("settings:changes.name", { name }))).toBeOnTheScreen();
});

test("an edit of a field that another phone has deleted can be found and discarded", async () => {
  const app = await renderOfflineApp({ scenario: "irrigation_not_yet" });
  const path = { fieldId: app.fieldIds[0] };
  openStoredQueue(app).enqueue("PATCH /fields/{fieldId}", { path, body: { name: "North plot" } });
  setOnline(true);
  await app.api.request("DELETE /fields/{fieldId}", { path });
  await app.restart("/fields");

  await pressButton(t("sync:notice.review"));
  await screen.findByText(t("sync:fieldDeleted"));
  await pressButton(t("common:actions.discard"));
  await pressButton(t("sync:discard.confirm"));

  expect(await screen.findByText(t("sync:empty.title"))).toBeOnTheScreen();
});

test("after a change of language, an unopened field is in that language offline", async () => {
  const app = await renderApp({ scenario: "irrigation_water_today", route: "/settings" });
  const path = { fieldId: app.fieldIds[0] };
  await waitForArchive(app);
  await chooseOption(/हिन्दी|हिंदी/);
  await waitForProfile(app.api, { language: "hi" });
  const { title } = await app.api.request("GET /fields/{fieldId}/insight", {
    path,
    query: { language: "hi" },
  });
  const { getAllKeys, getItem } = app.services.keyValueStore;
  await waitFor(() =>
    expect(
      getAllKeys().some((key) => key.includes("/insight") && getItem(key).includes(title)),
    ).toBe(true),
  );

  setOnline(false);
  await app.restart(`/field/${path.fieldId}`);

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test("with a full storage, the app shows new advice", async () => {
  const { services } = await renderApp({ scenario: "irrigation_water_today" });
  fillStorage(services);

  await markIrrigated();

  await waitFor(() => {
    expect(screen.queryAllByText(WATERING_ORDER).length).toBe(0);
    expect(screen.queryAllByText(t("irrigation:statuses.queued")).length).toBe(0);
  });
  expect(screen.getByText(t("seasons:title"))).toBeOnTheScreen();
});

test("with a full storage, a field can be drawn", async () => {
  const { services, restart } = await renderApp({
    scenario: "no_fields",
    services: { map: fakeMap },
  });
  fillStorage(services);
  await restart("/field/new");

  await drawAtLocation(RECTANGLE);

  expect(await screen.findAllByText(/0\.60\sha/)).not.toHaveLength(0);
});

test("with a full storage and no network, the app says that a change is not saved", async () => {
  const { services } = await renderOfflineApp({ scenario: "irrigation_water_today" });
  fillStorage(services);

  await markIrrigated();

  expect(await screen.findByText(t("sync:storageFull.message"))).toBeOnTheScreen();
});

test("after day 1 of a longer run, the next day shows the advice for day 2", async () => {
  const app = await renderApp({ scenario: "irrigation_limited_power" });
  const { api, fieldIds, restart } = app;
  await waitForArchive(app);
  const { advice } = await api.request("GET /fields/{fieldId}/irrigation", {
    path: { fieldId: fieldIds[0] },
  });
  await screen.findByText(WATERING_ORDER);
  setOnline(false);
  await markIrrigated();
  await screen.findByText(t("irrigation:headlines.queued.watering"));

  shiftPhoneClock(DAY_MS);
  await restart();

  expect(await screen.findByText(WATERING_ORDER)).toBeOnTheScreen();
  expect(screen.getByText(advice.followedDays[0].text.note)).toBeOnTheScreen();
});

import { createBluetooth } from "@neerbhoomi/dev/standIns/bluetooth";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { focusManager } from "@tanstack/react-query";
import { pressButton, renderApp, setOnline, t } from "../support/renderApp";

type Element = ReturnType<typeof screen.getByText>;
type App = Awaited<ReturnType<typeof renderApp>>;

const SENSOR_ROUTE = "/field/{fieldId}/sensor";
const OUT_OF_RANGE = { devices: [], scanDurationMs: 0 };

function openSensorScreen(scenario: string, bluetooth: object = {}) {
  return renderApp({ scenario, route: SENSOR_ROUTE, standIns: { bluetooth } });
}

function getPath({ fieldIds }: App) {
  return { path: { fieldId: fieldIds[0]! } };
}

function getReport(app: App) {
  return app.api.request("GET /fields/{fieldId}/sensor/report", getPath(app));
}

async function listSensors({ api }: App) {
  return (await api.request("GET /sensors")).items;
}

/** Returns the view that a screen reader announces together with `element`. */
function findGroup(element: Element | null): Element | null {
  if (!element) return null;
  return String(element.type) === "View" && element.props.accessible
    ? element
    : findGroup(element.parent);
}

async function pairSensor(name = "Flower care") {
  await pressButton(t("sensor:scan.start"));
  await pressButton(new RegExp(name));
}

test.each([
  [40, "Flower care"],
  [40, "SoilProbe"],
  // A relative probe, on whose scale a soil with 40 % of water reads about 100.
  [99, "prst"],
])(
  "acceptance check 12: a frame of %d %% from %s makes today's need 0 mm",
  async (moisturePct, name) => {
    const app = await openSensorScreen("sensor_none", { moisturePct });
    const planBefore = await app.api.request("GET /fields/{fieldId}/irrigation", getPath(app));
    expect(planBefore.netMm).toBeGreaterThan(70);

    await pairSensor(name);
    expect(await screen.findByText(t("sensor:meaning.wet"))).toBeOnTheScreen();
    await pressButton(t("common:actions.back"));

    expect(await screen.findByText("Your sensor reads wet")).toBeOnTheScreen();
    const needStat = findGroup(screen.getByText(t("irrigation:figures.need")));
    expect(needStat).toHaveTextContent(/(^|\D)0\smm/);
  },
);

test("a frame of 40 % from a relative probe is converted before it is judged", async () => {
  await openSensorScreen("sensor_none", { moisturePct: 40 });

  await pairSensor("prst");

  expect(await screen.findByText(t("sensor:meaning.dry"))).toBeOnTheScreen();
});

test("acceptance check 12: yesterday's 40 % does not zero today's need", async () => {
  await renderApp({ scenario: "sensor_wet_yesterday", standIns: { bluetooth: OUT_OF_RANGE } });

  expect(await screen.findByText("Give 5 inches of water")).toBeOnTheScreen();
});

test("an implausible reading gets a warning and does not zero the need", async () => {
  await renderApp({ scenario: "sensor_unsynced", standIns: { bluetooth: { moisturePct: 95 } } });

  expect(await screen.findByText(t("sensor:suspect.title"))).toBeOnTheScreen();
  expect(screen.queryByText("Your sensor reads wet")).toBeNull();
});

test("opening the app within range reads the sensor and its stored history", async () => {
  const app = await renderApp({ scenario: "sensor_unsynced" });
  await screen.findByText("No water today");

  // The scenario has 28 days of readings, and lacks yesterday and today.
  await waitFor(async () => expect((await getReport(app)).days).toHaveLength(30), {
    interval: 300,
  });
});

test("a sensor that is paired offline reaches the server after a restart, with one reading", async () => {
  const app = await openSensorScreen("sensor_none");
  await screen.findByText(t("sensor:introduction.title"));
  setOnline(false);
  await pairSensor();
  expect(await screen.findByText(t("sensor:sync.queued", { count: 1 }))).toBeOnTheScreen();

  await app.restart(`/field/${app.fieldIds[0]}/sensor`);
  setOnline(true);

  expect(await screen.findByText(t("sensor:meaning.dry"))).toBeOnTheScreen();
  expect((await getReport(app)).readings).toHaveLength(1);
});

test("a sensor that cannot be read is not paired", async () => {
  const app = await openSensorScreen("sensor_none", { connection: "fails" });

  await pairSensor();

  expect(await screen.findByText(t("sensor:scan.failed.message"))).toBeOnTheScreen();
  expect(await listSensors(app)).toEqual([]);
});

test("the scan starts by itself when the farmer returns with Bluetooth on", async () => {
  let isOn = false;
  const bluetooth = createBluetooth(() => ({ state: isOn ? "ready" : "off" }));
  await renderApp({ scenario: "sensor_none", route: SENSOR_ROUTE, services: { bluetooth } });
  await pressButton(t("sensor:scan.start"));
  await screen.findByText(t("sensor:bluetooth.off.title"));

  act(() => focusManager.setFocused(false));
  isOn = true;
  act(() => focusManager.setFocused(true));

  expect(await screen.findByText("Flower care")).toBeOnTheScreen();
});

test("the phone's location marks where the sensor stands", async () => {
  const app = await openSensorScreen("sensor_none");
  const { centroid } = await app.api.request("GET /fields/{fieldId}", getPath(app));
  jest
    .spyOn(app.services.location, "getCurrentFix")
    .mockResolvedValueOnce({ ...centroid, accuracyM: 4 });
  await pairSensor();

  fireEvent.press(await screen.findByText(t("sensor:position.unmarked.title")));
  await pressButton(t("sensor:position.useLocation"));
  await pressButton(t("common:actions.save"));

  await waitFor(async () => expect(await listSensors(app)).toMatchObject([{ position: centroid }]));
});

test("one tap on the Irrigation screen logs the watering that the sensor noticed", async () => {
  const app = await renderApp({ scenario: "sensor_unlogged_watering" });
  const { unexplainedJump } = await getReport(app);
  expect(await screen.findByText(/^Did you water on \w+day\?$/)).toBeOnTheScreen();

  await pressButton(t("sensor:question.yes"));

  await waitFor(async () =>
    expect((await getReport(app)).waterInputs.at(-1)?.date).toBe(unexplainedJump?.localDate),
  );
});

test("unpairing returns to the introduction and deletes the sensor", async () => {
  const app = await openSensorScreen("sensor_paired");

  fireEvent.press(await screen.findByText(t("sensor:unpair.action")));
  await pressButton(t("sensor:unpair.confirm"));

  expect(await screen.findByText(t("sensor:introduction.title"))).toBeOnTheScreen();
  await waitFor(async () => expect(await listSensors(app)).toEqual([]));
});

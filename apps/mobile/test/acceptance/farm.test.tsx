import { notificationControls } from "@neerbhoomi/dev/standIns/notifications";
import { focusManager } from "@tanstack/react-query";
import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { shiftPhoneClock } from "../support/clock";
import {
  chooseOption,
  openScreen,
  pressButton,
  renderApp,
  setOnline,
  t,
} from "../support/renderApp";

const HOUR_MS = 3_600_000;
const TONIGHTS_JOB = "Run the pump 10 pm to 5 am";

type App = Awaited<ReturnType<typeof renderApp>>;

afterEach(() => jest.restoreAllMocks());

async function listLoggedMinutes({ api, fieldIds }: App) {
  const path = { fieldId: String(fieldIds[0]) };
  const { items } = await api.request("GET /fields/{fieldId}/irrigation-events", { path });
  return items.flatMap(({ durationMinutes }) => durationMinutes ?? []);
}

async function openOffline(scenario = "farm_five_plots") {
  const app = await renderApp({ scenario, standIns: { notifications: { permission: "granted" } } });
  await screen.findByText(t("farm:week.title", { name: "Tube well" }));
  setOnline(false);
  return app;
}

async function restartAfter(app: App, hours: number) {
  shiftPhoneClock(hours * HOUR_MS);
  await app.restart();
}

test("five plots: tonight's job needs no tap, and two taps log it", async () => {
  const app = await renderApp({ scenario: "farm_five_plots" });
  await screen.findByText(TONIGHTS_JOB);

  await pressButton(t("irrigation:actions.markIrrigated"));
  await pressButton(t("common:actions.save"));

  await waitFor(async () => expect(await listLoggedMinutes(app)).toEqual([420]));
});

test("the card of a single field on night power says Tonight", async () => {
  await renderApp({ scenario: "farm_one_plot_tonight", route: "/fields" });

  expect(await screen.findByText(t("farm:turns.tonight"))).toBeOnTheScreen();
});

test("a later visit opens on tonight's field, whichever was chosen before", async () => {
  const app = await openOffline();
  await chooseOption(/Sadak wala/);

  await restartAfter(app, 2);

  expect(await screen.findByRole("radio", { name: /Bagiya/, checked: true })).toBeOnTheScreen();
});

test("a return to the app opens on the first field of the new plan", async () => {
  const { api } = await renderApp({ scenario: "farm_five_plots" });
  await screen.findByText(t("farm:week.title", { name: "Tube well" }));
  const [{ fieldId }] = (await api.request("GET /farm-plan")).fields;
  act(() => focusManager.setFocused(false));
  await api.request("PATCH /fields/{fieldId}", {
    path: { fieldId },
    body: { irrigationType: "rainfed" },
  });
  const path = (await api.request("GET /farm-plan")).fields[0];
  const { name } = await api.request("GET /fields/{fieldId}", { path });

  shiftPhoneClock(2 * HOUR_MS);
  act(() => focusManager.setFocused(true));

  expect(
    await screen.findByRole("radio", { name: new RegExp(name), checked: true }),
  ).toBeOnTheScreen();
  expect(path.fieldId).not.toBe(fieldId);
});

test("a timer logs its pump time without a power cut, across restarts and offline", async () => {
  const app = await openOffline();
  await pressButton(t("farm:timer.start"));
  await restartAfter(app, 2);
  await pressButton(t("farm:timer.pause"));
  await restartAfter(app, 5);
  await pressButton(t("farm:timer.resume"));
  await restartAfter(app, 6);

  await pressButton(t("farm:timer.stop"));
  setOnline(true);

  // The test's own seconds count as pump time.
  await waitFor(async () =>
    expect(await listLoggedMinutes(app)).toEqual([expect.closeTo(180, -1)]),
  );
});

test("a started timer schedules the notification to stop", async () => {
  await openOffline();

  await pressButton(t("farm:timer.start"));

  expect(notificationControls.listAlarms()).toMatchObject([
    { delayMs: expect.closeTo(7 * HOUR_MS, -4) },
  ]);
});

test("a power cut cancels the notification to stop", async () => {
  await openOffline();
  await pressButton(t("farm:timer.start"));

  await pressButton(t("farm:timer.pause"));

  expect(notificationControls.listAlarms()).toEqual([]);
});

test("deleting a field cancels its notification to stop", async () => {
  const { fieldIds } = await openOffline();
  await pressButton(t("farm:timer.start"));

  openScreen(`/field/${fieldIds[0]}/edit`);
  await pressButton(t("fields:menu.delete"));
  fireEvent.press(screen.getAllByRole("button", { name: t("fields:menu.delete") }).at(-1));

  expect(notificationControls.listAlarms()).toEqual([]);
});

test("an abandoned timer logs only the confirmed time", async () => {
  const app = await openOffline();
  await pressButton(t("farm:timer.start"));
  await restartAfter(app, 30);

  await pressButton(/^It ran 7/);
  setOnline(true);

  await waitFor(async () => expect(await listLoggedMinutes(app)).toEqual([420]));
});

test("switching fields moves the timer to the night's next field", async () => {
  await openOffline("farm_two_plots_tonight");
  await pressButton(t("farm:timer.start"));

  await pressButton(t("farm:timer.switchField", { name: "Nahar wala" }));

  expect(await screen.findByRole("radio", { name: /Pump is on/ })).toHaveTextContent(/Nahar wala/);
});

test("after a week away, an answered field leaves the card", async () => {
  await restartAfter(await openOffline(), 8 * 24);

  fireEvent.press(
    within(await screen.findByLabelText("Bagiya")).getByText(t("irrigation:actions.no")),
  );

  await waitFor(() => expect(screen.getAllByText(t("irrigation:actions.no"))).toHaveLength(4));
});

test("one rain correction covers the neighbouring fields", async () => {
  const { api, fieldIds } = await renderApp({ scenario: "farm_rain_question" });

  await pressButton(t("irrigation:actions.no"));

  const path = { fieldId: String(fieldIds[2]) };
  await waitFor(async () => {
    const { items } = await api.request("GET /fields/{fieldId}/rain-corrections", { path });
    expect(items).toMatchObject([{ rainMm: 0 }]);
  });
});

test("saving from the empty Horsepower tab keeps the drum test", async () => {
  const { api } = await renderApp({ scenario: "farm_five_plots", route: "/field/{fieldId}/pump" });
  fireEvent.changeText(await screen.findByLabelText(t("farm:source.name")), "Old well");
  fireEvent.press(screen.getByText(t("irrigation:setup.methods.horsepower.label")));
  await screen.findByLabelText(t("irrigation:setup.inputs.horsepower"));

  await pressButton(t("common:actions.save"));

  await waitFor(async () =>
    expect((await api.request("GET /farm-plan")).sources).toMatchObject([
      { details: { name: "Old well" }, pump: { drumLitres: 200 } },
    ]),
  );
});

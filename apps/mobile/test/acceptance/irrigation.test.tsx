import { countDaysBetween } from "@neerbhoomi/app/src/services/calendarDates";
import { DAY_MS } from "@neerbhoomi/dev/testing/clock";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { shiftPhoneClock } from "../support/clock";
import {
  chooseOption,
  getPathname,
  pressButton,
  renderApp,
  setOnline,
  t,
} from "../support/renderApp";

const WATER_TODAY = "Water today";

afterEach(() => jest.restoreAllMocks());

async function markIrrigated() {
  await pressButton(t("irrigation:actions.markIrrigated"));
  await pressButton(t("common:actions.save"));
}

test("acceptance check 3: without fields, Irrigation offers to add one", async () => {
  await renderApp({ scenario: "no_fields" });
  expect(await screen.findByText("Add a field to get irrigation advice")).toBeOnTheScreen();

  await pressButton("Add field");

  await waitFor(() => expect(getPathname()).toBe("/field/new"));
});

test("acceptance check 7: ET0 5 mm and Kc 1.15 give a need of 5.75 mm and its litres", async () => {
  const { api } = await renderApp({ scenario: "irrigation_unknown_watering" });
  const { items } = await api.request("GET /fields");
  const expectedLitres = Math.round(5.75 * Number(items[0]?.areaHa) * 10_000);

  expect(await screen.findByText("5.75 mm")).toBeOnTheScreen();
  expect(screen.getByText(`${expectedLitres.toLocaleString("en-IN")} L`)).toBeOnTheScreen();
  expect(screen.getByText("5 mm")).toBeOnTheScreen();
  expect(screen.getByText("1.15")).toBeOnTheScreen();
});

test("the answer about the last watering turns the question into advice", async () => {
  await renderApp({ scenario: "irrigation_unknown_watering" });

  await pressButton(t("irrigation:actions.pickDay"));
  await pressButton(t("irrigation:lastWatering.never"));

  expect(await screen.findByText(WATER_TODAY)).toBeOnTheScreen();
});

test("Mark irrigated logs the advised pump time", async () => {
  const { api, fieldIds } = await renderApp({ scenario: "irrigation_water_today" });

  await markIrrigated();

  await screen.findByText("Done for today");
  const { items } = await api.request("GET /fields/{fieldId}/irrigation-events", {
    path: { fieldId: String(fieldIds[0]) },
  });
  expect(items[0]).toMatchObject({ durationMinutes: 630, flowLitresPerHour: 72_000 });
});

test("a watering logged offline stops the card from saying water today", async () => {
  const { restart } = await renderApp({ scenario: "irrigation_water_today" });
  await screen.findByText(WATER_TODAY);
  setOnline(false);

  await markIrrigated();
  await screen.findByText(t("irrigation:headlines.queued.watering"));
  await restart();

  expect(await screen.findByText(t("irrigation:headlines.queued.watering"))).toBeOnTheScreen();
  expect(screen.queryByText(WATER_TODAY)).toBeNull();
});

test("a field edited offline does not show the advice for its previous inputs", async () => {
  const { fieldIds, restart } = await renderApp({ scenario: "irrigation_water_today" });
  await screen.findByText(WATER_TODAY);
  setOnline(false);
  await restart(`/field/${fieldIds[0]}/edit`);

  fireEvent.press(await screen.findByText(t("fields:irrigationTypes.flood")));
  await chooseOption(t("fields:irrigationTypes.drip"));
  await pressButton(t("fields:form.save"));

  expect(await screen.findByText(t("irrigation:waiting.sync.title"))).toBeOnTheScreen();
  expect(screen.queryByText(WATER_TODAY)).toBeNull();
});

test("a later day offline shows that day's projection", async () => {
  const { api, fieldIds, restart } = await renderApp({ scenario: "irrigation_not_yet" });
  const path = { fieldId: String(fieldIds[0]) };
  const { date, advice } = await api.request("GET /fields/{fieldId}/irrigation", { path });
  await screen.findByText("No water today");
  setOnline(false);

  shiftPhoneClock(countDaysBetween(date, advice.days[0].nextIrrigationDate) * DAY_MS);
  await restart();

  expect(await screen.findByText(WATER_TODAY)).toBeOnTheScreen();
  expect(screen.getByText(t("irrigation:notices.projection"))).toBeOnTheScreen();
});

test("the advice is read aloud offline, with its units as words", async () => {
  const { services } = await renderApp({ scenario: "irrigation_water_today" });
  await screen.findByText(WATER_TODAY);
  setOnline(false);

  await pressButton(t("common:readAloud.start"));

  expect(services.speech.speak).toHaveBeenCalledWith(
    expect.stringContaining("Water today. Run the pump 10 hours 30 minutes."),
    "en",
  );
});

test("denying the modelled rain brings the watering back", async () => {
  await renderApp({ scenario: "irrigation_rain_question" });

  await pressButton(t("irrigation:actions.no"));

  expect(await screen.findByText(WATER_TODAY)).toBeOnTheScreen();
});

test("a timed drum turns the depth into pump hours", async () => {
  await renderApp({ scenario: "irrigation_no_pump" });
  fireEvent.press(await screen.findByText(t("irrigation:links.noPump")));

  fireEvent.changeText(
    await screen.findByLabelText(t("irrigation:setup.inputs.drumLitres")),
    "200",
  );
  fireEvent.changeText(screen.getByLabelText(t("irrigation:setup.inputs.drumFillSeconds")), "20");
  await screen.findByDisplayValue("20");
  await pressButton(t("common:actions.save"));

  expect(await screen.findByText("Run the pump 16 hours")).toBeOnTheScreen();
});

test("a watering can be corrected in the log", async () => {
  const { api, fieldIds } = await renderApp({
    scenario: "irrigation_log",
    route: "/field/{fieldId}/season",
  });
  fireEvent.press(await screen.findByText("Watered 3.9 inches"));

  fireEvent.changeText(await screen.findByDisplayValue("3.94"), "3");
  await screen.findByDisplayValue("3");
  await pressButton(t("common:actions.save"));

  const path = { fieldId: String(fieldIds[0]) };
  await waitFor(async () => {
    const { items } = await api.request("GET /fields/{fieldId}/irrigation-events", { path });
    expect(items.map(({ mm }) => mm)).toContain(45.72);
  });
});

test("a no to the question about a watering brings the advice back, also offline", async () => {
  await renderApp({ scenario: "irrigation_unlogged" });
  await screen.findByText("Did you water?");
  setOnline(false);

  await pressButton(t("irrigation:actions.no"));

  expect(await screen.findByText("Run the pump 10½ hours")).toBeOnTheScreen();
});

test("a confirmed drip run becomes the week's routine", async () => {
  await renderApp({ scenario: "irrigation_coconut" });

  await pressButton(t("irrigation:actions.confirmRoutine"));
  await pressButton(t("common:actions.save"));

  expect(await screen.findByText("This week’s routine")).toBeOnTheScreen();
  expect(screen.getByText("Give each plant 70 litres a day")).toBeOnTheScreen();
});

test("no standing water makes a paddy due", async () => {
  await renderApp({ scenario: "irrigation_ponded_paddy" });

  await pressButton(t("irrigation:actions.noStandingWater"));

  expect(await screen.findByText(WATER_TODAY)).toBeOnTheScreen();
});

test("a limit of one watering gives its day", async () => {
  await renderApp({ scenario: "irrigation_not_yet" });
  fireEvent.press(await screen.findByText(t("irrigation:options.remainingWateringCount.title")));

  await chooseOption(t("irrigation:options.remainingWateringCount.value", { count: 1 }));

  expect(await screen.findByText(t("irrigation:options.limitedTitle"))).toBeOnTheScreen();
});

test("canal turns at an interval are stored", async () => {
  const { api, fieldIds } = await renderApp({
    scenario: "irrigation_no_pump",
    route: "/field/{fieldId}/pump",
  });
  fireEvent.press(await screen.findByText(t("irrigation:setup.canalModes.interval")));
  await screen.findByText(t("irrigation:setup.canalTurnDate"));

  await pressButton(t("common:actions.save"));

  const path = { fieldId: String(fieldIds[0]) };
  await waitFor(async () => {
    const { setup, date } = await api.request("GET /fields/{fieldId}/irrigation", { path });
    expect(setup).toMatchObject({ canalIntervalDays: 10, canalTurnDate: date });
  });
});

test("Irrigation credits the weather's provider", async () => {
  await renderApp({ scenario: "irrigation_not_yet" });

  expect(await screen.findByRole("link", { name: t("weather:credit") })).toBeOnTheScreen();
});
